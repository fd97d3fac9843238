import {MAXIMUM_DAILY_WATER_ML} from '../domain/water';
import {buildDeleteCommand} from './commands';

const DAY_TOTAL_QUERY =
  'SELECT coalesce(sum(ml), 0) AS totalMl FROM waterLogs WHERE profileId = ? AND date = ?';

export async function getWaterTotal(database, profileId, date) {
  const [{totalMl}] = await database.execute(DAY_TOTAL_QUERY, [
    profileId,
    date,
  ]);
  return totalMl;
}

/** Returns one {date, totalMl} for each of dates, which are in ascending order. */
export async function listWaterTotals(database, profileId, dates) {
  const rows = await database.execute(
    'SELECT date, sum(ml) AS totalMl FROM waterLogs WHERE profileId = ? AND date BETWEEN ? AND ? GROUP BY date',
    [profileId, dates[0], dates.at(-1)],
  );
  return dates.map(
    date => rows.find(row => row.date === date) ?? {date, totalMl: 0},
  );
}

/** Newest first. */
export function listWaterLogs(database, profileId, date) {
  return database.execute(
    'SELECT * FROM waterLogs WHERE profileId = ? AND date = ? ORDER BY createdAt DESC, rowid DESC',
    [profileId, date],
  );
}

/**
 * Resolves to false, and adds nothing, if the day would pass MAXIMUM_DAILY_WATER_ML.
 * The check and the insert are one statement, so concurrent calls cannot pass it together.
 */
export async function addWaterLog(database, profileId, log, timestamp) {
  const {id, date, ml, createdAt = timestamp} = log;
  const insertedRows = await database.execute(
    `INSERT INTO waterLogs (id, profileId, date, ml, createdAt)
    SELECT ?, ?, ?, ?, ? WHERE (${DAY_TOTAL_QUERY}) <= ?
    RETURNING id`,
    [
      id,
      profileId,
      date,
      ml,
      createdAt,
      profileId,
      date,
      MAXIMUM_DAILY_WATER_ML - ml,
    ],
  );
  return insertedRows.length > 0;
}

export function deleteWaterLog(database, profileId, log) {
  return database.executeBatch([
    buildDeleteCommand('waterLogs', profileId, log.id),
  ]);
}
