import moment from 'moment';
import {addDays} from './dates';
import {createTimestamp} from './times';

export const MAXIMUM_SLEEP_HOURS = 16;

/** date is the wake date. A bedTime later in the day than wakeTime is on the day before. */
export function getSleepInterval({date, bedTime, wakeTime}) {
  const bedDate = bedTime > wakeTime ? addDays(date, -1) : date;
  return {
    bedAt: createTimestamp(bedDate, bedTime),
    wakeAt: createTimestamp(date, wakeTime),
  };
}

/** Returns elapsed minutes, which differ from the clock's across a DST change. */
export function getSleepMinutes({bedAt, wakeAt}) {
  return moment(wakeAt).diff(bedAt, 'minutes');
}

/** Returns the form error of the interval in values, or undefined. nearbyLogs may include the log being edited. */
export function validateSleepInterval(values, nearbyLogs) {
  const interval = getSleepInterval(values);
  const minuteCount = getSleepMinutes(interval);
  if (minuteCount <= 0) {
    return {key: 'wellbeing.sleep.errors.notAfterBedtime'};
  }
  if (minuteCount > MAXIMUM_SLEEP_HOURS * 60) {
    return {
      key: 'wellbeing.sleep.errors.tooLong',
      values: {maximumHours: MAXIMUM_SLEEP_HOURS},
    };
  }
  const hasOverlap = nearbyLogs.some(
    log =>
      log.id !== values.id &&
      log.bedAt < interval.wakeAt &&
      interval.bedAt < log.wakeAt,
  );
  return hasOverlap ? {key: 'wellbeing.sleep.errors.overlap'} : undefined;
}

/** Returns {days: [{date, minutes}], averageMinutes}. The average skips dates without a log, and is null if none has one. */
export function summarizeSleep(logs, dates) {
  const sumMinutes = someLogs =>
    someLogs.reduce((total, log) => total + getSleepMinutes(log), 0);
  const includedLogs = logs.filter(log => dates.includes(log.date));
  const loggedDateCount = new Set(includedLogs.map(log => log.date)).size;

  return {
    days: dates.map(date => ({
      date,
      minutes: sumMinutes(includedLogs.filter(log => log.date === date)),
    })),
    averageMinutes:
      loggedDateCount > 0
        ? Math.round(sumMinutes(includedLogs) / loggedDateCount)
        : null,
  };
}
