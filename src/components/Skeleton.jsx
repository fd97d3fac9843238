import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../context/LanguageContext';
import {useTheme} from '../context/ThemeContext';
import {radii, spacing} from '../theme/metrics';
import Column from './Column';
import Row from './Row';

const ROW_COUNT = 4;

/** A loading placeholder: one block of the given height, or list rows without it. */
function Skeleton({height}) {
  const {t} = useLanguage();
  const {colors} = useTheme();
  const fill = {backgroundColor: colors.surface};

  return (
    <View role="progressbar" aria-label={t('common.loading')} accessible>
      {height ? (
        <View style={[styles.block, fill, {height}]} />
      ) : (
        <Column isInset gap="lg" style={styles.rows}>
          {Array.from({length: ROW_COUNT}, (_, index) => (
            <Row key={index} gap="md">
              <View style={[styles.image, fill]} />
              <Column isFlexible gap="sm">
                <View style={[styles.title, fill]} />
                <View style={[styles.subtitle, fill]} />
              </Column>
            </Row>
          ))}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {borderRadius: radii.card},
  rows: {paddingVertical: spacing.sm},
  image: {width: 64, height: 76, borderRadius: radii.control},
  title: {width: '60%', height: 16, borderRadius: radii.control},
  subtitle: {width: '40%', height: 12, borderRadius: radii.control},
});

export default Skeleton;
