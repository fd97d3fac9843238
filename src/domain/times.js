import moment from 'moment';

// A time is a local wall-clock time as 'HH:mm', from '00:00' to '23:59'.
const TIME_FORMAT = 'HH:mm';
const HOURS_PER_PERIOD = 12;

export function padToTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** Returns the local time of a Date or an ISO 8601 timestamp. */
export function getLocalTime(instant) {
  return moment(instant).format(TIME_FORMAT);
}

/** Returns the ISO 8601 timestamp of a local date and time. A time that DST skips moves forward. */
export function createTimestamp(date, time) {
  return moment(`${date}T${time}`).toISOString();
}

/** Returns the parts on a 12-hour clock: hour is 1 to 12, and period is 'am' or 'pm'. */
export function getTimeParts(time) {
  const [hourOfDay, minute] = time.split(':').map(Number);
  return {
    hour: hourOfDay % HOURS_PER_PERIOD || HOURS_PER_PERIOD,
    minute,
    period: hourOfDay < HOURS_PER_PERIOD ? 'am' : 'pm',
  };
}

/** The inverse of getTimeParts. */
export function joinTimeParts({hour, minute, period}) {
  const hourOfDay =
    (hour % HOURS_PER_PERIOD) + (period === 'pm' ? HOURS_PER_PERIOD : 0);
  return `${padToTwoDigits(hourOfDay)}:${padToTwoDigits(minute)}`;
}

/** Returns the whole hours and the remaining minutes of a duration. */
export function splitMinutes(minuteCount) {
  return {hours: Math.floor(minuteCount / 60), minutes: minuteCount % 60};
}

/** Formats 430 as '7:10'. */
export function formatHoursAndMinutes(minuteCount) {
  const {hours, minutes} = splitMinutes(minuteCount);
  return `${hours}:${padToTwoDigits(minutes)}`;
}
