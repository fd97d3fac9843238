import {addDays, countDaysBetween} from '../domain/dates';

const RECENT_ENTRY_COUNT = 60;

/** Counts the consecutive logged days that end today or, while today is not logged, yesterday. */
export async function getCurrentStreak(database, profileId, today) {
  const [{endDate}] = await database.execute(
    'SELECT max(date) AS endDate FROM wearEntries WHERE profileId = ? AND date BETWEEN ? AND ?',
    [profileId, addDays(today, -1), today],
  );
  if (!endDate) {
    return 0;
  }
  const [{startDate}] = await database.execute(
    `SELECT date AS startDate FROM wearEntries AS entry
    WHERE profileId = ? AND date <= ? AND NOT EXISTS (
      SELECT 1 FROM wearEntries WHERE profileId = entry.profileId AND date = date(entry.date, '-1 day')
    )
    ORDER BY date DESC LIMIT 1`,
    [profileId, endDate],
  );
  return countDaysBetween(startDate, endDate) + 1;
}

/** Returns {wearCount, headacheCount, lastWornDate}; lastWornDate is null if it was never worn. */
export async function getPerfumeWearSummary(database, profileId, perfumeId) {
  const [summary] = await database.execute(
    `SELECT count(*) AS wearCount, total(entry.hadHeadache) AS headacheCount, max(entry.date) AS lastWornDate
    FROM wearEntryPerfumes AS worn JOIN wearEntries AS entry ON entry.id = worn.wearEntryId
    WHERE worn.profileId = ? AND worn.perfumeId = ?`,
    [profileId, perfumeId],
  );
  return summary;
}

/** Returns the perfumes of the latest entries, most recently worn first. */
export async function listRecentlyWornPerfumeIds(database, profileId) {
  const rows = await database.execute(
    `SELECT worn.perfumeId
    FROM (SELECT id, date FROM wearEntries WHERE profileId = ? ORDER BY date DESC LIMIT ?) AS entry
    JOIN wearEntryPerfumes AS worn ON worn.wearEntryId = entry.id
    ORDER BY entry.date DESC, worn.position`,
    [profileId, RECENT_ENTRY_COUNT],
  );
  return [...new Set(rows.map(row => row.perfumeId))];
}
