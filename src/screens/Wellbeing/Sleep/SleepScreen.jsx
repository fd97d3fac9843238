import MoonStar from 'lucide-react-native/icons/moon-star';
import Plus from 'lucide-react-native/icons/plus';
import BottomBar from '../../../components/BottomBar';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import EmptyState from '../../../components/EmptyState';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import {useLanguage} from '../../../context/LanguageContext';
import {listLatestSleepLogs} from '../../../queries/sleepLogs';
import HistoryList from '../HistoryList';
import SleepChartCard from './SleepChartCard';
import SleepRow from './SleepRow';

function SleepScreen({navigation}) {
  const {t} = useLanguage();

  return (
    <Screen>
      <Header title={t('wellbeing.sleep.title')} />
      <HistoryList
        queryFunction={listLatestSleepLogs}
        renderRecord={log => (
          <SleepRow
            log={log}
            onPress={() => navigation.navigate('SleepForm', {log})}
          />
        )}
        header={
          <Column gap="md">
            <Column isInset>
              <SleepChartCard
                title={t('wellbeing.lastSevenDays')}
                chartHeight={110}
              />
            </Column>
            <Section title={t('wellbeing.history')} />
          </Column>
        }
        emptyState={
          <EmptyState
            icon={MoonStar}
            title={t('wellbeing.sleep.empty')}
            message={t('wellbeing.sleep.emptyHint')}
          />
        }
      />
      <BottomBar>
        <Button
          title={t('wellbeing.sleep.add')}
          icon={Plus}
          isFlexible
          onPress={() => navigation.navigate('SleepForm')}
        />
      </BottomBar>
    </Screen>
  );
}

export default SleepScreen;
