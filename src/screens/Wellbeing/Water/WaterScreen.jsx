import Column from '../../../components/Column';
import Header from '../../../components/Header';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Section from '../../../components/Section';
import {useLanguage} from '../../../context/LanguageContext';
import {formatNumber} from '../../../domain/numbers';
import {useQuery} from '../../../hooks/useQuery';
import {listWaterTotals} from '../../../queries/waterLogs';
import DayChart from '../DayChart';
import {useRecentDates} from '../useRecentDates';
import WaterGoalRow from './WaterGoalRow';
import WaterLogList from './WaterLogList';
import WaterSummary from './WaterSummary';

function WaterScreen() {
  const {t} = useLanguage();
  const totalsQuery = useQuery(listWaterTotals, useRecentDates());
  const createChartDay = ({date, totalMl}) => ({
    date,
    value: totalMl,
    valueText: formatNumber(totalMl),
    spokenValue: t('wellbeing.water.amount', {ml: totalMl}),
  });

  return (
    <Screen>
      <Header title={t('wellbeing.water.title')} />
      <QueryView query={totalsQuery}>
        {totals => (
          <ScrollContent gap="md">
            <Column isInset>
              <WaterSummary title={t('dates.today')} />
            </Column>
            <WaterGoalRow />
            <Section title={t('wellbeing.lastSevenDays')}>
              <Column isInset>
                <DayChart days={totals.map(createChartDay)} />
              </Column>
            </Section>
            <Section title={t('wellbeing.water.todayLogs')}>
              <WaterLogList />
            </Section>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

export default WaterScreen;
