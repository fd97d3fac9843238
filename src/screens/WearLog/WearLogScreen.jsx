import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import AppList from '../../components/AppList';
import Column from '../../components/Column';
import Deferred from '../../components/Deferred';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Skeleton from '../../components/Skeleton';
import TabHeader from '../../components/TabHeader';
import TextButton from '../../components/TextButton';
import {useLanguage} from '../../context/LanguageContext';
import {useToday} from '../../context/TodayContext';
import {getMonth} from '../../domain/dates';
import {useQuery} from '../../hooks/useQuery';
import {
  getLatestWearDate,
  listMonthWearEntries,
} from '../../queries/wearEntries';
import EmptyMonth from './EmptyMonth';
import StreakBar from './StreakBar';
import WearCalendar from './WearCalendar';
import WearEntryRow from './WearEntryRow';

function WearLogScreen({navigation}) {
  const {t, formatMonth} = useLanguage();
  const today = useToday();
  // null follows the current month across midnight.
  const [chosenMonth, setChosenMonth] = useState(null);
  const currentMonth = getMonth(today);
  const month = chosenMonth ?? currentMonth;
  const entriesQuery = useQuery(listMonthWearEntries, month);
  const {data: latestDate} = useQuery(getLatestWearDate);
  const entries = entriesQuery.data ?? [];
  const openEntry = date => navigation.navigate('WearEntry', {date});

  const header = (
    <Column gap="xs">
      <Column isInset gap="sm">
        <StreakBar />
        <WearCalendar
          month={month}
          entries={entries}
          latestDate={latestDate}
          onMonthChange={newMonth =>
            setChosenMonth(newMonth === currentMonth ? null : newMonth)
          }
          onDayPress={openEntry}
        />
      </Column>
      <Section
        title={
          month === currentMonth ? t('wear.thisMonth') : formatMonth(month)
        }
        action={
          <TextButton
            icon={Plus}
            title={t('wear.logToday')}
            onPress={() => openEntry(today)}
          />
        }
      />
    </Column>
  );

  return (
    <Screen>
      <TabHeader title={t('wear.title')} />
      <Deferred fallback={<Skeleton />}>
        <AppList
          data={entries}
          renderItem={({item}) => (
            <WearEntryRow entry={item} onPress={() => openEntry(item.date)} />
          )}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <QueryView query={entriesQuery}>
              {() => <EmptyMonth hasOtherEntries={Boolean(latestDate)} />}
            </QueryView>
          }
        />
      </Deferred>
    </Screen>
  );
}

export default WearLogScreen;
