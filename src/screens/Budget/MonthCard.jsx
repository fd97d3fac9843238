import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import MonthSwitcher from '../../components/MonthSwitcher';
import {radii, spacing} from '../../theme/metrics';
import MonthlyLimitButton from './MonthlyLimitButton';
import MonthTotal from './MonthTotal';

/** summary is the result of summarizePurchases, or undefined until the month has loaded. */
function MonthCard({month, currentMonth, summary, onMonthChange}) {
  return (
    <Card fill="accentSurface" style={styles.card}>
      <MonthSwitcher
        month={month}
        lastMonth={currentMonth}
        variant="subtitle"
        onChange={onMonthChange}
      />
      <View style={styles.total}>
        {summary ? (
          <MonthTotal totalMinorUnits={summary.totalMinorUnits} />
        ) : (
          <AppText
            aria-hidden
            variant="largeFigure"
            color="textSecondary"
            isCentered>
            —
          </AppText>
        )}
      </View>
      <MonthlyLimitButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.none, padding: spacing.xs, borderRadius: radii.hero},
  total: {paddingHorizontal: spacing.md},
});

export default MonthCard;
