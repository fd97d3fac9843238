import Flower from 'lucide-react-native/icons/flower-2';
import Leaf from 'lucide-react-native/icons/leaf';
import Moon from 'lucide-react-native/icons/moon';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import {useLanguage} from '../../context/LanguageContext';
import {useTheme} from '../../context/ThemeContext';
import {radii, spacing} from '../../theme/metrics';

const PERIOD_ICONS = {
  spring: Flower,
  summer: Sun,
  autumn: Leaf,
  winter: Snowflake,
  day: Sunrise,
  night: Moon,
};

function SeasonsAndTimes({perfume}) {
  const {t, joinList} = useLanguage();
  const {colors} = useTheme();
  const suitedPeriods = [...perfume.seasons, ...perfume.times];
  const getName = period => t(`perfume.periods.${period}`);

  return (
    <Row
      role="img"
      accessible
      aria-label={t('perfume.suits', {
        periods: joinList(suitedPeriods.map(getName)),
      })}
      gap="none"
      justify="space-between">
      {Object.entries(PERIOD_ICONS).map(([period, icon]) => {
        const isSuited = suitedPeriods.includes(period);
        return (
          <View key={period} style={styles.period}>
            <View
              style={[
                styles.disc,
                {backgroundColor: isSuited ? colors.accent : colors.surface},
              ]}>
              <Icon
                glyph={icon}
                size={20}
                color={isSuited ? 'onAccent' : 'textSecondary'}
              />
            </View>
            <AppText
              variant="caption"
              weight={isSuited ? 'semibold' : 'regular'}
              color={isSuited ? 'accent' : 'textSecondary'}
              maxFontSizeMultiplier={1.15}>
              {getName(period)}
            </AppText>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  period: {flexGrow: 1, alignItems: 'center', gap: spacing.xs},
  disc: {padding: 10, borderRadius: radii.round},
});

export default SeasonsAndTimes;
