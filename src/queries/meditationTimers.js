import {v4 as createId} from 'uuid';
import {
  getCompletedMinutes,
  getEndTimestamp,
  getRemainingMilliseconds,
  MILLISECONDS_PER_MINUTE,
} from '../domain/meditation';

/** Returns the profile's running or paused timer, or null. */
export async function getMeditationTimer(database, profileId) {
  const [timer] = await database.execute(
    'SELECT * FROM meditationTimers WHERE profileId = ?',
    [profileId],
  );
  return timer ?? null;
}

/** Does nothing if the profile already has a timer. */
export function startMeditationTimer(database, profileId, minutes, timestamp) {
  const endsAt = getEndTimestamp(timestamp, minutes * MILLISECONDS_PER_MINUTE);
  return database.execute(
    'INSERT INTO meditationTimers (profileId, startedAt, minutes, endsAt) VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING',
    [profileId, timestamp, minutes, endsAt],
  );
}

export function pauseMeditationTimer(database, profileId, timer, timestamp) {
  return database.execute(
    'UPDATE meditationTimers SET endsAt = NULL, remainingMilliseconds = ? WHERE profileId = ? AND endsAt IS NOT NULL',
    [getRemainingMilliseconds(timer, timestamp), profileId],
  );
}

export function resumeMeditationTimer(database, profileId, timer, timestamp) {
  return database.execute(
    'UPDATE meditationTimers SET endsAt = ?, remainingMilliseconds = NULL WHERE profileId = ? AND endsAt IS NULL',
    [getEndTimestamp(timestamp, timer.remainingMilliseconds), profileId],
  );
}

/**
 * Deletes timer and records its completed minutes, if any, as a session; resolves to
 * that number. The session is copied from the timer's row, so a repeated call records nothing.
 */
export async function endMeditationTimer(
  database,
  profileId,
  timer,
  timestamp,
) {
  const minutes = getCompletedMinutes(timer, timestamp);
  await database.executeBatch([
    {
      sql: `INSERT INTO meditationSessions (id, profileId, startedAt, minutes)
      SELECT ?, profileId, startedAt, ? FROM meditationTimers
      WHERE profileId = ? AND startedAt = ? AND ? > 0`,
      params: [createId(), minutes, profileId, timer.startedAt, minutes],
    },
    {
      sql: 'DELETE FROM meditationTimers WHERE profileId = ? AND startedAt = ?',
      params: [profileId, timer.startedAt],
    },
  ]);
  return minutes;
}
