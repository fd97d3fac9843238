import {createTimestamp} from '../domain/times';
import {buildDeleteCommand, buildUpsertCommand} from './commands';

/** Newest first. */
export function listLatestMeditationSessions(database, profileId, limit) {
  return database.execute(
    'SELECT * FROM meditationSessions WHERE profileId = ? ORDER BY startedAt DESC LIMIT ?',
    [profileId, limit],
  );
}

/** Sums the sessions that started on the local date startDate or later. */
export async function sumMeditationMinutes(database, profileId, startDate) {
  const [{minuteCount}] = await database.execute(
    'SELECT coalesce(sum(minutes), 0) AS minuteCount FROM meditationSessions WHERE profileId = ? AND startedAt >= ?',
    [profileId, createTimestamp(startDate, '00:00')],
  );
  return minuteCount;
}

export function saveMeditationSession(
  database,
  profileId,
  {id, startedAt, minutes},
) {
  return database.executeBatch([
    buildUpsertCommand('meditationSessions', {
      id,
      profileId,
      startedAt,
      minutes,
    }),
  ]);
}

export function deleteMeditationSession(database, profileId, session) {
  return database.executeBatch([
    buildDeleteCommand('meditationSessions', profileId, session.id),
  ]);
}
