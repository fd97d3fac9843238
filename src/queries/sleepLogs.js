import {addDays} from '../domain/dates';
import {getSleepInterval} from '../domain/sleep';
import {buildDeleteCommand, buildUpsertCommand} from './commands';

/** Returns the logs whose wake date is from startDate to endDate inclusive. */
export function listSleepLogs(database, profileId, startDate, endDate) {
  return database.execute(
    'SELECT * FROM sleepLogs WHERE profileId = ? AND date BETWEEN ? AND ? ORDER BY date, wakeAt',
    [profileId, startDate, endDate],
  );
}

/** Returns the logs that a log with the wake date `date` could overlap. */
export function listSleepLogsAround(database, profileId, date) {
  return listSleepLogs(
    database,
    profileId,
    addDays(date, -1),
    addDays(date, 1),
  );
}

/** Newest first. */
export function listLatestSleepLogs(database, profileId, limit) {
  return database.execute(
    'SELECT * FROM sleepLogs WHERE profileId = ? ORDER BY date DESC, wakeAt DESC LIMIT ?',
    [profileId, limit],
  );
}

/** Creates or updates the log with this id. */
export function saveSleepLog(database, profileId, {id, date, bedAt, wakeAt}) {
  return database.executeBatch([
    buildUpsertCommand('sleepLogs', {id, profileId, date, bedAt, wakeAt}),
  ]);
}

/** Saves a log given as {id, date, bedTime, wakeTime}, in local time. */
export function saveSleepTimes(database, profileId, values) {
  return saveSleepLog(database, profileId, {
    ...values,
    ...getSleepInterval(values),
  });
}

export function deleteSleepLog(database, profileId, log) {
  return database.executeBatch([
    buildDeleteCommand('sleepLogs', profileId, log.id),
  ]);
}
