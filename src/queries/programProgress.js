/** Returns a {programId, day} row for each day that is done. */
export function listProgramProgress(database, profileId) {
  return database.execute(
    'SELECT programId, day FROM programProgress WHERE profileId = ? ORDER BY programId, day',
    [profileId],
  );
}

export function markProgramDayDone(
  database,
  profileId,
  {programId, day},
  timestamp,
) {
  return database.execute(
    'INSERT INTO programProgress (profileId, programId, day, doneAt) VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING',
    [profileId, programId, day, timestamp],
  );
}

export function unmarkProgramDay(database, profileId, {programId, day}) {
  return database.execute(
    'DELETE FROM programProgress WHERE profileId = ? AND programId = ? AND day = ?',
    [profileId, programId, day],
  );
}

export function restartProgram(database, profileId, programId) {
  return database.execute(
    'DELETE FROM programProgress WHERE profileId = ? AND programId = ?',
    [profileId, programId],
  );
}
