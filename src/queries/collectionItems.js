import {v4 as createId} from 'uuid';
import {mergeItems} from '../domain/collection';
import {trimToNull} from '../domain/text';
import {
  buildDeleteCommand,
  buildInsertCommand,
  buildUpsertCommand,
} from './commands';
import {buildMedalCommands} from './medals';

/** Returns every item, newest first, each with its perfume's wearCount. */
export function listCollectionItems(database, profileId) {
  return database.execute(
    `SELECT *, (
      SELECT count(*) FROM wearEntryPerfumes WHERE profileId = item.profileId AND perfumeId = item.perfumeId
    ) AS wearCount
    FROM collectionItems AS item WHERE profileId = ? ORDER BY addedAt DESC, rowid DESC`,
    [profileId],
  );
}

/** Returns the owned perfumes, then the samples, each newest first. */
export async function listCollectedPerfumeIds(database, profileId) {
  const rows = await database.execute(
    "SELECT perfumeId FROM collectionItems WHERE profileId = ? AND kind <> 'wishlist' ORDER BY kind, addedAt DESC",
    [profileId],
  );
  return rows.map(row => row.perfumeId);
}

export function listPerfumeItems(database, profileId, perfumeId) {
  return database.execute(
    'SELECT * FROM collectionItems WHERE profileId = ? AND perfumeId = ?',
    [profileId, perfumeId],
  );
}

export async function getCollectionItem(database, profileId, itemId) {
  const [item] = await database.execute(
    'SELECT * FROM collectionItems WHERE profileId = ? AND id = ?',
    [profileId, itemId],
  );
  return item ?? null;
}

/** Adds each perfume that has no item of this kind yet. Returns how many were added. */
export async function addCollectionItems(
  database,
  profileId,
  {perfumeIds, kind},
  timestamp,
) {
  const existingRows = await database.execute(
    'SELECT perfumeId FROM collectionItems WHERE profileId = ? AND kind = ?',
    [profileId, kind],
  );
  const existingIds = new Set(existingRows.map(row => row.perfumeId));
  const newIds = perfumeIds.filter(perfumeId => !existingIds.has(perfumeId));

  await database.executeBatch([
    ...newIds.map(perfumeId =>
      buildInsertCommand('collectionItems', {
        id: createId(),
        profileId,
        perfumeId,
        kind,
        addedAt: timestamp,
      }),
    ),
    ...buildMedalCommands(profileId, timestamp),
  ]);
  return newIds.length;
}

async function findOwnPurchaseId(database, profileId, purchaseId) {
  const [purchase] = await database.execute(
    'SELECT id FROM purchases WHERE profileId = ? AND id = ?',
    [profileId, purchaseId],
  );
  return purchase?.id ?? null;
}

/**
 * Creates, updates or restores item. If its perfume already has another item
 * of the same kind, the two are merged. Returns the stored item.
 */
export async function saveCollectionItem(database, profileId, item, timestamp) {
  const row = {
    id: item.id,
    profileId,
    perfumeId: item.perfumeId,
    kind: item.kind,
    rating: item.rating ?? null,
    comment: trimToNull(item.comment ?? ''),
    sizeMl: item.sizeMl ?? null,
    purchaseId: await findOwnPurchaseId(
      database,
      profileId,
      item.purchaseId ?? null,
    ),
    addedAt: item.addedAt ?? timestamp,
  };
  const perfumeItems = await listPerfumeItems(
    database,
    profileId,
    row.perfumeId,
  );
  const duplicateItem = perfumeItems.find(
    ({id, kind}) => kind === row.kind && id !== row.id,
  );
  const storedItem = duplicateItem ? mergeItems(duplicateItem, row) : row;

  await database.executeBatch([
    ...(duplicateItem
      ? [buildDeleteCommand('collectionItems', profileId, row.id)]
      : []),
    buildUpsertCommand('collectionItems', storedItem),
    ...buildMedalCommands(profileId, timestamp),
  ]);
  return storedItem;
}

export function deleteCollectionItem(database, profileId, item) {
  return database.executeBatch([
    buildDeleteCommand('collectionItems', profileId, item.id),
  ]);
}
