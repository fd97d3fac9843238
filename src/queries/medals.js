import {v4 as createId} from 'uuid';
import {MEDALS} from '../domain/medals';
import {getCurrentStreak} from './wearStatistics';

// Each query binds profileId once. Dates in a streak share one (date - row number).
const METRIC_QUERIES = {
  entryCount: 'SELECT count(*) FROM wearEntries WHERE profileId = ?',
  wornPerfumeCount:
    'SELECT count(DISTINCT perfumeId) FROM wearEntryPerfumes WHERE profileId = ?',
  ownedCount:
    "SELECT count(*) FROM collectionItems WHERE profileId = ? AND kind = 'owned'",
  streakLength: `
    SELECT count(*) FROM (
      SELECT julianday(date) - row_number() OVER (ORDER BY date) AS streakKey
      FROM wearEntries WHERE profileId = ?
    ) GROUP BY streakKey ORDER BY count(*) DESC LIMIT 1`,
};

/** Returns the commands that award each newly reached medal; append them to the batch that changes the diary. */
export function buildMedalCommands(profileId, timestamp) {
  return MEDALS.map(({code, metric, target}) => ({
    sql: `
      INSERT INTO medals (id, profileId, code, earnedAt)
      SELECT ?, ?, ?, ?
      WHERE NOT EXISTS (SELECT 1 FROM medals WHERE profileId = ? AND code = ?)
        AND (${METRIC_QUERIES[metric]}) >= ?`,
    params: [
      createId(),
      profileId,
      code,
      timestamp,
      profileId,
      code,
      profileId,
      target,
    ],
  }));
}

/** Newest first. */
export function listMedals(database, profileId) {
  return database.execute(
    'SELECT * FROM medals WHERE profileId = ? ORDER BY earnedAt DESC, rowid DESC',
    [profileId],
  );
}

/** Returns each metric by name. streakLength is the current streak, the one that can still grow. */
export async function getMedalProgress(database, profileId, today) {
  const [counts] = await database.execute(
    `SELECT (${METRIC_QUERIES.entryCount}) AS entryCount,
      (${METRIC_QUERIES.wornPerfumeCount}) AS wornPerfumeCount,
      (${METRIC_QUERIES.ownedCount}) AS ownedCount`,
    [profileId, profileId, profileId],
  );
  return {
    ...counts,
    streakLength: await getCurrentStreak(database, profileId, today),
  };
}

export function markMedalCelebrated(database, profileId, code) {
  return database.execute(
    'UPDATE medals SET isCelebrated = 1 WHERE profileId = ? AND code = ?',
    [profileId, code],
  );
}
