export async function listTriggerNoteIds(database, profileId) {
  const rows = await database.execute(
    'SELECT noteId FROM triggerNotes WHERE profileId = ? ORDER BY addedAt, rowid',
    [profileId],
  );
  return rows.map(row => row.noteId);
}

export function addTriggerNote(database, profileId, noteId, timestamp) {
  return database.execute(
    'INSERT INTO triggerNotes (profileId, noteId, addedAt) VALUES (?, ?, ?) ON CONFLICT DO NOTHING',
    [profileId, noteId, timestamp],
  );
}

export function removeTriggerNote(database, profileId, noteId) {
  return database.execute(
    'DELETE FROM triggerNotes WHERE profileId = ? AND noteId = ?',
    [profileId, noteId],
  );
}
