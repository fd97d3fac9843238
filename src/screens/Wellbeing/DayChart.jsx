import BarChart from '../../components/BarChart';
import {useLanguage} from '../../context/LanguageContext';
import {useToday} from '../../context/TodayContext';

const EMPTY_CHART_HEIGHT = 24;

/** One bar per day, with today highlighted. A day is {date, value, valueText, spokenValue}. */
function DayChart({days, height}) {
  const {t, formatDate, joinList} = useLanguage();
  const today = useToday();
  const spokenDays = days.map(
    day => `${formatDate(day.date, 'weekday')} ${day.spokenValue}`,
  );

  return (
    <BarChart
      height={days.some(day => day.value > 0) ? height : EMPTY_CHART_HEIGHT}
      label={`${t('wellbeing.lastSevenDays')}: ${joinList(spokenDays)}`}
      bars={days.map(({date, value, valueText}) => ({
        key: date,
        label: formatDate(date, 'weekdayInitial'),
        value,
        valueText: value > 0 ? valueText : undefined,
        isHighlighted: date === today,
      }))}
    />
  );
}

export default DayChart;
