import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/metrics';
import AppText from './AppText';
import Arch from './Arch';
import CatalogImage from './CatalogImage';
import Icon from './Icon';

/** Shows an unlabeled bottle (bottleId) or an icon in an arch, if given; children are the actions. */
function EmptyState({bottleId, icon, title, message, children}) {
  return (
    <View style={styles.container}>
      {bottleId && (
        <Arch width={168} height={200}>
          <CatalogImage
            imageKey={`bottles/${bottleId}`}
            style={styles.bottle}
          />
        </Arch>
      )}
      {icon && (
        <Arch width={80} height={92} style={styles.iconArch}>
          <Icon glyph={icon} size={32} color="accent" />
        </Arch>
      )}
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      {message && (
        <AppText variant="paragraph" color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xl,
  },
  bottle: {width: 132, height: 165},
  iconArch: {paddingBottom: spacing.xl},
  actions: {minWidth: 220, gap: spacing.sm, marginTop: spacing.xs},
});

export default EmptyState;
