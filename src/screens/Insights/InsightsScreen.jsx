import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {useLanguage} from '../../context/LanguageContext';
import {useToday} from '../../context/TodayContext';
import {getMonth, getPeriodRange} from '../../domain/dates';
import {useQuery} from '../../hooks/useQuery';
import {getLatestWearDate} from '../../queries/wearEntries';
import CostPerWear from './CostPerWear';
import LongestUnworn from './LongestUnworn';
import PeriodCharts from './PeriodCharts';
import PeriodPicker from './PeriodPicker';

function InsightsScreen({navigation}) {
  const {t} = useLanguage();
  const today = useToday();
  const [period, setPeriod] = useState({unit: 'month', month: getMonth(today)});
  const latestDateQuery = useQuery(getLatestWearDate);

  return (
    <Screen>
      <Header title={t('more.routes.Insights')} />
      <QueryView query={latestDateQuery}>
        {latestDate => (
          <ScrollContent>
            {latestDate ? (
              <>
                <PeriodPicker value={period} onChange={setPeriod} />
                <PeriodCharts {...getPeriodRange(period)} />
              </>
            ) : (
              <EmptyState
                bottleId="ribbed-teal"
                title={t('insights.empty')}
                message={t('insights.emptyHint')}>
                <Button
                  icon={Plus}
                  title={t('wear.logToday')}
                  onPress={() =>
                    navigation.navigate('WearEntry', {date: today})
                  }
                />
              </EmptyState>
            )}
            <LongestUnworn />
            <CostPerWear />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

export default InsightsScreen;
