import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN, spacing} from '../theme/metrics';
import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * A full-width row with the screen margin. With onPress it is a control, spoken
 * as its text content; children go under the subtitle.
 */
function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  hasChevron = false,
  style,
  children,
  ...containerProps
}) {
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {leading}
      <Column isFlexible style={styles.text}>
        <AppText
          variant="subtitle"
          color={titleColor}
          isVerbatim
          numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="detail" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
        {children}
      </Column>
      {trailing}
      {hasChevron && (
        <Icon
          glyph={ChevronRight}
          size={18}
          color="textSecondary"
          isDirectional
        />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
  },
  text: {gap: 2},
});

export default ListRow;
