/** Returns the rows that addCustomPerfumes takes, each with its pyramid. */
export async function listCustomPerfumes(database, profileId) {
  const perfumeRows = await database.execute(
    'SELECT * FROM customPerfumes WHERE profileId = ? ORDER BY createdAt',
    [profileId],
  );
  const noteRows = await database.execute(
    'SELECT * FROM customPerfumeNotes WHERE profileId = ? ORDER BY position',
    [profileId],
  );

  const perfumesById = new Map(
    perfumeRows.map(row => [
      row.id,
      {...row, pyramid: {top: [], heart: [], base: []}},
    ]),
  );
  for (const {customPerfumeId, tier, noteId} of noteRows) {
    perfumesById.get(customPerfumeId)?.pyramid[tier].push(noteId);
  }
  return [...perfumesById.values()];
}
