import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import BudgetLimitBar from '../../components/BudgetLimitBar';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Skeleton from '../../components/Skeleton';
import {useLanguage} from '../../context/LanguageContext';
import {useProfile} from '../../context/ProfileContext';
import {useToday} from '../../context/TodayContext';
import {getBudgetUsage, summarizePurchases} from '../../domain/budget';
import {getMonth} from '../../domain/dates';
import {formatAmount} from '../../domain/money';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {useQuery} from '../../hooks/useQuery';
import {listMonthPurchases} from '../../queries/purchases';

const MAXIMUM_FIGURE_LENGTH = 10;

function SpendingFigures({purchases}) {
  const {t} = useLanguage();
  const {currency, monthlyBudgetMinorUnits: limitMinorUnits} =
    useProfile().profile;
  const formatMoney = useMoneyFormatter();
  const {totalMinorUnits} = summarizePurchases(purchases, currency);
  const totalText = formatMoney(totalMinorUnits, currency, {isCompact: true});
  const isLong = totalText.length > MAXIMUM_FIGURE_LENGTH;
  const usage =
    limitMinorUnits && getBudgetUsage(totalMinorUnits, limitMinorUnits);

  return (
    <Column gap="sm" style={styles.figures}>
      <AppText
        variant={isLong ? 'subtitle' : 'figure'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={isLong ? 1 : 1.15}>
        {totalText}
      </AppText>
      {usage ? (
        <BudgetLimitBar
          usage={usage}
          caption={t('budget.limit.usageOfAmount', {
            percent: usage.percent,
            amount: formatAmount(limitMinorUnits, currency, {isCompact: true}),
          })}
        />
      ) : (
        <AppText variant="detail" color="textSecondary">
          {t('budget.limit.none')}
        </AppText>
      )}
    </Column>
  );
}

function SpendingCard() {
  const navigation = useNavigation();
  const {t, formatMonth} = useLanguage();
  const month = getMonth(useToday());
  const {
    data: purchases,
    isLoading,
    hasError,
  } = useQuery(listMonthPurchases, month);

  return (
    <Column isFlexible>
      <Card
        onPress={() => navigation.navigate('Budget', {month: null})}
        style={styles.card}>
        <AppText variant="detail" color="textSecondary">
          {t('budget.spentIn', {month: formatMonth(month, 'month')})}
        </AppText>
        {isLoading && <Skeleton height={64} />}
        {hasError && (
          <AppText variant="label">{t('common.failures.query.title')}</AppText>
        )}
        {purchases && <SpendingFigures purchases={purchases} />}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: 0},
  figures: {flexGrow: 1, justifyContent: 'space-between'},
});

export default SpendingCard;
