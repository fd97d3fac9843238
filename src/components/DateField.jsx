import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useState} from 'react';
import {useLanguage} from '../context/LanguageContext';
import {useToday} from '../context/TodayContext';
import {getMonth} from '../domain/dates';
import Column from './Column';
import MonthCalendar from './MonthCalendar';
import PickerField from './PickerField';
import Sheet from './Sheet';

/** Picks today or an earlier date. */
function DateField({label, value, onChange, error}) {
  const {formatDate} = useLanguage();
  const today = useToday();
  const [visibleMonth, setVisibleMonth] = useState(null);

  function selectDate(date) {
    setVisibleMonth(null);
    onChange(date);
  }

  return (
    <>
      <PickerField
        label={label}
        icon={CalendarDays}
        valueText={formatDate(value)}
        error={error}
        onPress={() => setVisibleMonth(getMonth(value))}
      />
      {visibleMonth && (
        <Sheet title={label} onClose={() => setVisibleMonth(null)}>
          <Column isInset>
            <MonthCalendar
              month={visibleMonth}
              lastMonth={getMonth(today)}
              markings={{[value]: {isSelected: true}}}
              onMonthChange={setVisibleMonth}
              onDayPress={selectDate}
            />
          </Column>
        </Sheet>
      )}
    </>
  );
}

export default DateField;
