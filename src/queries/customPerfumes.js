import {
  buildDeleteCommand,
  buildInsertCommand,
  buildUpsertCommand,
} from './commands';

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

export function saveCustomPerfume(database, profileId, perfume, timestamp) {
  const {
    id,
    name,
    brandId = null,
    brandName = null,
    year = null,
    form,
    bottleId,
    pyramid,
  } = perfume;
  return database.executeBatch([
    buildUpsertCommand('customPerfumes', {
      id,
      profileId,
      name: name.trim(),
      brandId,
      brandName,
      year,
      form,
      bottleId,
      createdAt: timestamp,
    }),
    {
      sql: 'DELETE FROM customPerfumeNotes WHERE profileId = ? AND customPerfumeId = ?',
      params: [profileId, id],
    },
    ...Object.entries(pyramid).flatMap(([tier, noteIds]) =>
      noteIds.map((noteId, position) =>
        buildInsertCommand('customPerfumeNotes', {
          profileId,
          customPerfumeId: id,
          tier,
          noteId,
          position,
        }),
      ),
    ),
  ]);
}

/** Counts the rows that refer to a perfume: {itemCount, entryCount, purchaseCount}. */
export async function getPerfumeUsage(database, profileId, perfumeId) {
  const countRows = async tableName => {
    const [{rowCount}] = await database.execute(
      `SELECT count(*) AS rowCount FROM ${tableName} WHERE profileId = ? AND perfumeId = ?`,
      [profileId, perfumeId],
    );
    return rowCount;
  };
  return {
    itemCount: await countRows('collectionItems'),
    entryCount: await countRows('wearEntryPerfumes'),
    purchaseCount: await countRows('purchases'),
  };
}

/** Deletes the perfume and its collection items. Wear entries and purchases keep its id. */
export function deleteCustomPerfume(database, profileId, perfumeId) {
  return database.executeBatch([
    {
      sql: 'DELETE FROM collectionItems WHERE profileId = ? AND perfumeId = ?',
      params: [profileId, perfumeId],
    },
    buildDeleteCommand('customPerfumes', profileId, perfumeId),
  ]);
}
