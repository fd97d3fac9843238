import {addDays, countDaysBetween} from './dates';

/**
 * Counts the consecutive days that end today or, while today is not logged,
 * yesterday. dates are distinct, newest first, and not after today.
 */
export function countCurrentStreak(dates, today) {
  if (dates[0] !== today && dates[0] !== addDays(today, -1)) {
    return 0;
  }
  const gapIndex = dates.findIndex(
    (date, index) => countDaysBetween(date, dates[0]) !== index,
  );
  return gapIndex === -1 ? dates.length : gapIndex;
}
