import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import BarChart from '../../components/BarChart';
import Card from '../../components/Card';
import Row from '../../components/Row';
import {useLanguage} from '../../context/LanguageContext';
import {getMonthlyAverage} from '../../domain/budget';
import {formatRoundedAmount} from '../../domain/money';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {SCREEN_MARGIN, spacing} from '../../theme/metrics';

/** Renders nothing if monthlyTotals, the result of listMonthlyTotals, holds no spending. */
function SpendingTrend({monthlyTotals, currency}) {
  const {t, formatMonth, joinList} = useLanguage();
  const formatMoney = useMoneyFormatter();
  const averageMinorUnits = getMonthlyAverage(monthlyTotals);
  if (averageMinorUnits === null) {
    return null;
  }

  const bars = monthlyTotals.map(({month, minorUnits}, index) => ({
    key: month,
    label: formatMonth(month, 'shortMonth'),
    value: minorUnits,
    valueText: formatRoundedAmount(minorUnits, currency),
    isHighlighted: index === monthlyTotals.length - 1,
  }));
  const spokenTotals = joinList(
    monthlyTotals.map(
      ({month, minorUnits}) =>
        `${formatMonth(month, 'month')} ${formatMoney(minorUnits, currency)}`,
    ),
  );

  return (
    <Card style={styles.card}>
      <Row justify="space-between" isWrapped>
        <AppText role="heading" variant="subtitle">
          {t('budget.trend')}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {t('budget.trendAverage', {
            amount: formatMoney(averageMinorUnits, currency),
          })}
        </AppText>
      </Row>
      <BarChart bars={bars} label={`${t('budget.trend')}: ${spokenTotals}`} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    marginHorizontal: SCREEN_MARGIN,
    marginTop: spacing.lg,
  },
});

export default SpendingTrend;
