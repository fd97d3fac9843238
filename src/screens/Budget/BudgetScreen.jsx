import Plus from 'lucide-react-native/icons/plus';
import AppList from '../../components/AppList';
import Column from '../../components/Column';
import Deferred from '../../components/Deferred';
import PurchaseRow from '../../components/PurchaseRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Skeleton from '../../components/Skeleton';
import TabHeader from '../../components/TabHeader';
import TextButton from '../../components/TextButton';
import {useLanguage} from '../../context/LanguageContext';
import {useProfile} from '../../context/ProfileContext';
import {useToday} from '../../context/TodayContext';
import {summarizePurchases} from '../../domain/budget';
import {getMonth} from '../../domain/dates';
import {useQuery} from '../../hooks/useQuery';
import {
  hasPurchases,
  listMonthlyTotals,
  listMonthPurchases,
} from '../../queries/purchases';
import CategoryChart from './CategoryChart';
import MonthCard from './MonthCard';
import NoPurchases from './NoPurchases';
import OtherCurrencyTotals from './OtherCurrencyTotals';
import SpendingTrend from './SpendingTrend';

async function getBudgetMonth(database, profileId, month, currency) {
  const purchases = await listMonthPurchases(database, profileId, month);
  return {
    purchases,
    summary: summarizePurchases(purchases, currency),
    monthlyTotals: await listMonthlyTotals(
      database,
      profileId,
      month,
      currency,
    ),
    hasAnyPurchase: await hasPurchases(database, profileId),
  };
}

/** Shows params.month. Without it, the screen follows the current month across midnight. */
function BudgetScreen({navigation, route}) {
  const {t} = useLanguage();
  const {currency} = useProfile().profile;
  const currentMonth = getMonth(useToday());
  const month = route.params?.month ?? currentMonth;
  const monthQuery = useQuery(getBudgetMonth, month, currency);
  const {purchases = [], summary, monthlyTotals = []} = monthQuery.data ?? {};
  const openForm = purchaseId =>
    navigation.navigate('PurchaseForm', {purchaseId, budgetMonth: month});

  const header = (
    <Column gap="sm">
      <Column isInset gap="lg">
        <MonthCard
          month={month}
          currentMonth={currentMonth}
          summary={summary}
          onMonthChange={newMonth =>
            navigation.setParams({
              month: newMonth === currentMonth ? null : newMonth,
            })
          }
        />
        {summary?.totalMinorUnits > 0 && (
          <CategoryChart
            categoryTotals={summary.categoryTotals}
            currency={currency}
          />
        )}
        {summary?.otherCurrencyTotals.length > 0 && (
          <OtherCurrencyTotals totals={summary.otherCurrencyTotals} />
        )}
      </Column>
      <Section
        title={t('budget.purchases')}
        action={
          <TextButton
            icon={Plus}
            title={t('common.add')}
            label={t('budget.addPurchase')}
            onPress={openForm}
          />
        }
      />
    </Column>
  );

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Budget')} />
      <Deferred fallback={<Skeleton />}>
        <AppList
          resetKey={month}
          data={purchases}
          renderItem={({item}) => (
            <PurchaseRow
              purchase={item}
              isYearOmitted={month !== currentMonth}
              onPress={() => openForm(item.id)}
            />
          )}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <QueryView query={monthQuery}>
              {({hasAnyPurchase}) => (
                <NoPurchases
                  month={month}
                  hasOtherPurchases={hasAnyPurchase}
                  onAdd={openForm}
                />
              )}
            </QueryView>
          }
          ListFooterComponent={
            <SpendingTrend monthlyTotals={monthlyTotals} currency={currency} />
          }
        />
      </Deferred>
    </Screen>
  );
}

export default BudgetScreen;
