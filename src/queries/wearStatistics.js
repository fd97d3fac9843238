import {countCurrentStreak} from '../domain/streaks';

const RECENT_ENTRY_COUNT = 60;

export async function getCurrentStreak(database, profileId, today) {
  const [{datesJson}] = await database.execute(
    `SELECT json_group_array(date) AS datesJson
    FROM (SELECT date FROM wearEntries WHERE profileId = ? AND date <= ? ORDER BY date DESC)`,
    [profileId, today],
  );
  return countCurrentStreak(JSON.parse(datesJson), today);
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
