import {StyleSheet, View} from 'react-native';
import {Calendar} from 'react-native-calendars';
import {useLanguage} from '../context/LanguageContext';
import {spacing} from '../theme/metrics';
import AppText from './AppText';
import CalendarDay from './CalendarDay';
import MonthSwitcher from './MonthSwitcher';
import Row from './Row';

const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

// The library's own header takes its names from a global locale.
const EmptyHeader = () => null;

/** markings maps a date to the marking of CalendarDay. Future days without a description are disabled. */
function MonthCalendar({
  month,
  lastMonth,
  markings,
  onMonthChange,
  onDayPress,
}) {
  const {weekdayInitials, firstWeekdayIndex} = useLanguage();
  const orderedInitials = [
    ...weekdayInitials.slice(firstWeekdayIndex),
    ...weekdayInitials.slice(0, firstWeekdayIndex),
  ];

  return (
    <View>
      <MonthSwitcher
        month={month}
        lastMonth={lastMonth}
        onChange={onMonthChange}
      />
      <Row aria-hidden gap="none" style={styles.weekdays}>
        {orderedInitials.map((initial, index) => (
          <AppText
            key={index}
            variant="caption"
            color="textSecondary"
            isCentered
            style={styles.weekday}>
            {initial}
          </AppText>
        ))}
      </Row>
      <Calendar
        key={month}
        current={`${month}-01`}
        firstDay={firstWeekdayIndex}
        markedDates={markings}
        onDayPress={({dateString}) => onDayPress(dateString)}
        hideExtraDays
        customHeader={EmptyHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: {paddingVertical: spacing.xs},
  weekday: {flex: 1},
  calendar: {paddingLeft: 0, paddingRight: 0},
});

export default MonthCalendar;
