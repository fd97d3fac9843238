import {trimToNull} from '../domain/text';
import {buildDeleteCommand, buildUpsertCommand} from './commands';

const EXCERPT_LENGTH = 600;

/** Newest first, each with the start of its text as excerpt. */
export function listStories(database, profileId) {
  return database.execute(
    'SELECT id, kind, source, createdAt, substr(text, 1, ?) AS excerpt FROM stories WHERE profileId = ? ORDER BY createdAt DESC',
    [EXCERPT_LENGTH, profileId],
  );
}

export async function getStory(database, profileId, storyId) {
  const [story] = await database.execute(
    'SELECT * FROM stories WHERE profileId = ? AND id = ?',
    [profileId, storyId],
  );
  return story ?? null;
}

export function saveStory(
  database,
  profileId,
  {id, kind, text, source, createdAt},
  timestamp,
) {
  return database.executeBatch([
    buildUpsertCommand('stories', {
      id,
      profileId,
      kind,
      text: text.trim(),
      source: trimToNull(source ?? ''),
      createdAt: createdAt ?? timestamp,
    }),
  ]);
}

export function deleteStory(database, profileId, story) {
  return database.executeBatch([
    buildDeleteCommand('stories', profileId, story.id),
  ]);
}
