import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import DonutChart from '../../components/DonutChart';
import Row from '../../components/Row';
import {useLanguage} from '../../context/LanguageContext';
import {useTheme} from '../../context/ThemeContext';
import {formatAmount} from '../../domain/money';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {getChartColors} from '../../theme/chartColors';
import {radii, spacing} from '../../theme/metrics';

function CategoryChart({categoryTotals, currency}) {
  const {t, joinList} = useLanguage();
  const {colors} = useTheme();
  const formatMoney = useMoneyFormatter();
  const chartColors = getChartColors(colors.accent);
  const segments = categoryTotals.map(({category, minorUnits}, index) => ({
    key: category,
    title: t(`budget.categoryTotals.${category}`),
    value: minorUnits,
    color: chartColors[index],
  }));
  const totals = joinList(
    segments.map(
      ({title, value}) => `${title} ${formatMoney(value, currency)}`,
    ),
  );

  return (
    <Row gap="xl">
      <DonutChart
        segments={segments}
        size={124}
        label={t('budget.categoryChart', {totals})}
      />
      <Column isFlexible gap="sm" aria-hidden>
        {segments.map(({key, title, value, color}) => (
          <Row key={key}>
            <View style={[styles.swatch, {backgroundColor: color}]} />
            <Row
              gap="none"
              justify="space-between"
              isWrapped
              style={styles.legendText}>
              <AppText variant="label" weight="regular">
                {title}
              </AppText>
              <AppText
                variant="label"
                weight={value > 0 ? 'semibold' : 'regular'}
                color={value > 0 ? 'textPrimary' : 'textSecondary'}>
                {formatAmount(value, currency)}
              </AppText>
            </Row>
          </Row>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: {width: 10, height: 10, borderRadius: radii.round},
  legendText: {flex: 1, columnGap: spacing.sm},
});

export default CategoryChart;
