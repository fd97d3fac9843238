import {buildDeleteCommand, buildUpsertCommand} from './commands';

/** Newest first. */
export function listLatestNutritionNotes(database, profileId, limit) {
  return database.execute(
    'SELECT * FROM nutritionNotes WHERE profileId = ? ORDER BY date DESC, createdAt DESC LIMIT ?',
    [profileId, limit],
  );
}

export async function countNutritionNotes(database, profileId, date) {
  const [{noteCount}] = await database.execute(
    'SELECT count(*) AS noteCount FROM nutritionNotes WHERE profileId = ? AND date = ?',
    [profileId, date],
  );
  return noteCount;
}

/** Creates or updates the note with this id. A restored note keeps its createdAt. */
export function saveNutritionNote(database, profileId, note, timestamp) {
  return database.executeBatch([
    buildUpsertCommand('nutritionNotes', {
      id: note.id,
      profileId,
      date: note.date,
      text: note.text.trim(),
      createdAt: note.createdAt ?? timestamp,
    }),
  ]);
}

export function deleteNutritionNote(database, profileId, note) {
  return database.executeBatch([
    buildDeleteCommand('nutritionNotes', profileId, note.id),
  ]);
}
