import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../context/LanguageContext';
import {useTheme} from '../context/ThemeContext';
import {useToday} from '../context/TodayContext';
import {radii, TOUCH_TARGET} from '../theme/metrics';
import AppText from './AppText';
import Touchable from './Touchable';

/** The dayComponent of react-native-calendars. marking is {isSelected, dotColors, description}. */
function CalendarDay({date, marking = {}, onPress}) {
  const {colors} = useTheme();
  const {formatDate, joinList} = useLanguage();
  const today = useToday();
  const {isSelected = false, dotColors = [], description} = marking;
  // Not the library's maxDate, which exempts the current day of its own clock.
  const isDisabled = date.dateString > today && !description;
  const restingColor = isDisabled ? 'textDisabled' : 'textPrimary';

  return (
    <Touchable
      label={joinList(
        [formatDate(date.dateString, 'weekdayDayMonth'), description].filter(
          Boolean,
        ),
      )}
      isDisabled={isDisabled}
      onPress={() => onPress(date)}
      style={styles.day}>
      <View
        style={[styles.number, isSelected && {backgroundColor: colors.accent}]}>
        <AppText
          weight={isSelected ? 'semibold' : 'regular'}
          color={isSelected ? 'onAccent' : restingColor}
          maxFontSizeMultiplier={1.3}>
          {date.day}
        </AppText>
      </View>
      <View style={styles.dots}>
        {dotColors.map((color, index) => (
          <View key={index} style={[styles.dot, {backgroundColor: color}]} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    height: TOUCH_TARGET + 2,
    gap: 2,
  },
  number: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  dots: {flexDirection: 'row', gap: 2},
  dot: {width: 6, height: 6, borderRadius: radii.round},
});

export default CalendarDay;
