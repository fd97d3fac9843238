import moment from 'moment';

// A date is a local calendar day as 'YYYY-MM-DD', and a month is 'YYYY-MM'.
// Arithmetic runs in UTC, where every day has 24 hours.
const DATE_FORMAT = 'YYYY-MM-DD';
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const MONTH_FORMAT = 'YYYY-MM';
const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

/** Returns the local calendar date of a Date or an ISO 8601 timestamp. */
export function getLocalDate(instant) {
  return moment(instant).format(DATE_FORMAT);
}

/** Date rolls 30 February over to March, which changes the day. moment is too slow for every row of a backup. */
export function isValidDate(date) {
  return (
    DATE_PATTERN.test(date) &&
    new Date(date).getUTCDate() === Number(date.slice(-2))
  );
}

export function addDays(date, dayCount) {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function countDaysBetween(startDate, endDate) {
  // Date.parse reads a date without a time as UTC, and is far cheaper than moment over a whole collection.
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** Returns dayCount consecutive dates, oldest first, ending with endDate. */
export function listDatesEndingOn(endDate, dayCount) {
  return Array.from({length: dayCount}, (_, index) =>
    addDays(endDate, index - dayCount + 1),
  );
}

/** monthIndex counts from 0 for January, and weekdayIndex from 0 for Sunday. */
export function getDateParts(date) {
  const [year, monthNumber, day] = date.split('-').map(Number);
  const monthIndex = monthNumber - 1;
  const weekdayIndex = new Date(Date.UTC(year, monthIndex, day)).getUTCDay();
  return {year, monthIndex, day, weekdayIndex};
}

export function getMonth(date) {
  return date.slice(0, MONTH_FORMAT.length);
}

export function addMonths(month, monthCount) {
  return moment
    .utc(month, MONTH_FORMAT)
    .add(monthCount, 'months')
    .format(MONTH_FORMAT);
}

export function getMonthRange(month) {
  return {
    startDate: `${month}-01`,
    endDate: moment.utc(month, MONTH_FORMAT).endOf('month').format(DATE_FORMAT),
  };
}

/** Returns the range of month itself, of its year, or of all time, as unit is 'month', 'year' or 'all'. */
export function getPeriodRange({unit, month}) {
  if (unit === 'month') {
    return getMonthRange(month);
  }
  const [firstYear, lastYear] =
    unit === 'year' ? [month.slice(0, 4), month.slice(0, 4)] : ['0001', '9999'];
  return {startDate: `${firstYear}-01-01`, endDate: `${lastYear}-12-31`};
}

export function getMillisecondsUntilNextHour(instant) {
  return moment(instant).endOf('hour').diff(instant) + 1;
}

/** Returns 'morning' (05:00-11:59), 'afternoon' (12:00-16:59) or 'evening'. */
export function getDayPeriod(instant) {
  const hour = instant.getHours();
  if (hour >= 5 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}
