import {addCollectionItems} from '../../src/queries/collectionItems';
import {listMedals} from '../../src/queries/medals';
import {deleteWearEntry} from '../../src/queries/wearEntries';
import {createTestDatabase, PROFILE_ID, TIMESTAMP} from '../support/database';
import {saveTestEntries, saveTestEntry} from '../support/records';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

const listIndices = length => Array.from({length}, (_, index) => index);
const listPerfumeIds = length =>
  listIndices(length).map(index => `perfume-${index}`);
const listCodes = async () =>
  (await listMedals(database, PROFILE_ID)).map(medal => medal.code);

test('awards first_wear once', async () => {
  await saveTestEntries(database, [0, 2]);

  expect(await listCodes()).toEqual(['first_wear']);
});

test.each([
  ['streak_7', 6, false],
  ['streak_7', 7, true],
  ['streak_30', 29, false],
  ['streak_30', 30, true],
])(
  '%s after %i consecutive days is earned: %s',
  async (code, dayCount, isExpected) => {
    await saveTestEntries(database, listIndices(dayCount));

    expect((await listCodes()).includes(code)).toBe(isExpected);
  },
);

test('does not count seven days with a gap as a streak', async () => {
  await saveTestEntries(database, [0, 1, 2, 4, 5, 6, 7]);

  expect(await listCodes()).not.toContain('streak_7');
});

test('counts a backfilled day in a past streak', async () => {
  await saveTestEntries(database, [20, 21, 22, 24, 25, 26, 23]);

  expect(await listCodes()).toContain('streak_7');
});

test.each([
  [9, false],
  [10, true],
])(
  'variety_10 after %i perfumes is earned: %s',
  async (perfumeCount, isExpected) => {
    await saveTestEntry(database, {perfumeIds: listPerfumeIds(perfumeCount)});

    expect((await listCodes()).includes('variety_10')).toBe(isExpected);
  },
);

test.each([
  [24, 'owned', false],
  [25, 'owned', true],
  [25, 'sample', false],
])(
  'collector_25 with %i %s items is earned: %s',
  async (itemCount, kind, isExpected) => {
    await addCollectionItems(
      database,
      PROFILE_ID,
      {perfumeIds: listPerfumeIds(itemCount), kind},
      TIMESTAMP,
    );

    expect((await listCodes()).includes('collector_25')).toBe(isExpected);
  },
);

test('keeps a medal after its entry is deleted', async () => {
  await saveTestEntry(database, {id: 'entry'});

  await deleteWearEntry(database, PROFILE_ID, {id: 'entry'});

  expect(await listCodes()).toEqual(['first_wear']);
});
