import MonthCalendar from '../../components/MonthCalendar';
import {useLanguage} from '../../context/LanguageContext';
import {useToday} from '../../context/TodayContext';
import {getMonth} from '../../domain/dates';
import {MOOD_COLORS} from '../../theme/colors';

const MAXIMUM_DOT_COUNT = 3;

function WearCalendar({month, entries, latestDate, onMonthChange, onDayPress}) {
  const {t, joinList} = useLanguage();
  const today = useToday();

  const markings = Object.fromEntries(
    entries.map(({date, mood, perfumeIds}) => [
      date,
      {
        dotColors: perfumeIds
          .slice(0, MAXIMUM_DOT_COUNT)
          .map(() => MOOD_COLORS[mood]),
        description: joinList([
          t('common.perfumeCount', {count: perfumeIds.length}),
          t(`wear.moods.${mood}`),
        ]),
      },
    ]),
  );
  markings[today] = {...markings[today], isSelected: true};
  // After travel westward the latest entry can be in next month.
  const lastMonth = getMonth(latestDate > today ? latestDate : today);

  return (
    <MonthCalendar
      month={month}
      lastMonth={lastMonth}
      markings={markings}
      onMonthChange={onMonthChange}
      onDayPress={onDayPress}
    />
  );
}

export default WearCalendar;
