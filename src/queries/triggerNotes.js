export async function listTriggerNoteIds(database, profileId) {
  const rows = await database.execute(
    'SELECT noteId FROM triggerNotes WHERE profileId = ? ORDER BY addedAt, rowid',
    [profileId],
  );
  return rows.map(row => row.noteId);
}
