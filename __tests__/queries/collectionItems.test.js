import {
  addCollectionItems,
  deleteCollectionItem,
  getCollectionItem,
  listCollectionItems,
} from '../../src/queries/collectionItems';
import {
  createTestDatabase,
  OTHER_PROFILE_ID,
  PROFILE_ID,
  TIMESTAMP,
} from '../support/database';
import {
  SAUVAGE,
  saveTestEntries,
  saveTestItem,
  saveTestPurchase,
  SHALIMAR,
} from '../support/records';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

const listItems = () => listCollectionItems(database, PROFILE_ID);

test('skips perfumes that already have an item of the kind', async () => {
  await saveTestItem(database);

  const addedCount = await addCollectionItems(
    database,
    PROFILE_ID,
    {perfumeIds: [SHALIMAR, SAUVAGE], kind: 'owned'},
    TIMESTAMP,
  );

  expect(addedCount).toBe(1);
  expect(await listItems()).toHaveLength(2);
});

test('allows one item per kind for a perfume', async () => {
  await saveTestItem(database, {kind: 'owned'});
  await saveTestItem(database, {kind: 'sample'});

  expect(await listItems()).toHaveLength(2);
});

test('merges a wishlist item into the owned one and keeps both comments', async () => {
  const ownedItem = await saveTestItem(database, {comment: 'Mine', sizeMl: 50});
  const wishlistItem = await saveTestItem(database, {
    kind: 'wishlist',
    comment: 'Want the extrait',
    rating: 4.5,
  });

  await saveTestItem(database, {...wishlistItem, kind: 'owned'});

  expect(await listItems()).toEqual([
    expect.objectContaining({
      id: ownedItem.id,
      comment: 'Mine\n\nWant the extrait',
      rating: 4.5,
      sizeMl: 50,
    }),
  ]);
});

test('restores a deleted item with all its fields and its purchase link', async () => {
  await saveTestPurchase(database);
  const item = await saveTestItem(database, {
    rating: 3.5,
    comment: 'Warm',
    sizeMl: 1.5,
    purchaseId: 'purchase',
    addedAt: '2026-01-01T00:00:00.000Z',
  });
  await deleteCollectionItem(database, PROFILE_ID, item);

  await saveTestItem(database, item);

  expect(await getCollectionItem(database, PROFILE_ID, item.id)).toEqual({
    ...item,
    purchaseId: 'purchase',
  });
});

test("does not link another profile's purchase", async () => {
  await saveTestPurchase(database, {profileId: OTHER_PROFILE_ID});

  const item = await saveTestItem(database, {purchaseId: 'purchase'});

  expect(item.purchaseId).toBeNull();
});

test('rejects a rating that is not a half step', async () => {
  await expect(saveTestItem(database, {rating: 3.3})).rejects.toThrow('CHECK');
});

test('stores SQL in a comment as text', async () => {
  const comment = "'); DROP TABLE collectionItems; --";

  await saveTestItem(database, {comment});

  expect((await listItems())[0].comment).toBe(comment);
});

test('counts the wears of each item', async () => {
  await saveTestItem(database);
  await saveTestEntries(database, [0, 3]);

  expect((await listItems())[0].wearCount).toBe(2);
});
