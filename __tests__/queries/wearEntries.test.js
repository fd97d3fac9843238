import {
  getWearEntry,
  listMonthWearEntries,
} from '../../src/queries/wearEntries';
import {
  getCurrentStreak,
  getPerfumeWearSummary,
  listRecentlyWornPerfumeIds,
} from '../../src/queries/wearStatistics';
import {createTestDatabase, PROFILE_ID, TODAY} from '../support/database';
import {
  SAUVAGE,
  saveTestEntries,
  saveTestEntry,
  SHALIMAR,
} from '../support/records';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

test('rejects a second entry for one date', async () => {
  await saveTestEntry(database, {id: 'first'});

  await expect(saveTestEntry(database, {id: 'second'})).rejects.toThrow(
    'UNIQUE',
  );
});

test('keeps the order in which perfumes were chosen', async () => {
  await saveTestEntry(database, {perfumeIds: [SHALIMAR, SAUVAGE]});

  expect((await getWearEntry(database, PROFILE_ID, TODAY)).perfumeIds).toEqual([
    SHALIMAR,
    SAUVAGE,
  ]);
});

test('drops the custom text when a listed occasion is chosen', async () => {
  await saveTestEntry(database, {occasion: 'work', customOccasion: 'Wedding'});

  expect(
    (await getWearEntry(database, PROFILE_ID, TODAY)).customOccasion,
  ).toBeNull();
});

test('leaves the entry unchanged when part of the write fails', async () => {
  await saveTestEntry(database);

  await expect(
    saveTestEntry(database, {mood: 'tired', perfumeIds: [SAUVAGE, SAUVAGE]}),
  ).rejects.toThrow();

  expect(await getWearEntry(database, PROFILE_ID, TODAY)).toMatchObject({
    mood: 'calm',
    perfumeIds: [SHALIMAR],
  });
});

test('lists only the entries of the month', async () => {
  await saveTestEntries(database, [9, 10]);

  expect(
    (await listMonthWearEntries(database, PROFILE_ID, '2027-01')).map(
      entry => entry.date,
    ),
  ).toEqual(['2027-01-01']);
});

test.each([
  ['ends today', [0, 1, 2, 4], 3],
  ['ends yesterday', [1, 2], 2],
  ['ended two days ago', [2, 3], 0],
])(
  'measures a streak that %s',
  async (_description, dayOffsets, expectedLength) => {
    await saveTestEntries(database, dayOffsets);

    expect(await getCurrentStreak(database, PROFILE_ID, TODAY)).toBe(
      expectedLength,
    );
  },
);

test('summarizes the wears and headaches of a perfume', async () => {
  await saveTestEntries(database, [1, 2, 3], {hadHeadache: true});
  await saveTestEntries(database, [4]);

  expect(await getPerfumeWearSummary(database, PROFILE_ID, SHALIMAR)).toEqual({
    wearCount: 4,
    headacheCount: 3,
    lastWornDate: '2027-01-09',
  });
});

test('lists the most recently worn perfume first', async () => {
  await saveTestEntries(database, [5, 2]);
  await saveTestEntries(database, [1], {perfumeIds: [SAUVAGE]});

  expect(await listRecentlyWornPerfumeIds(database, PROFILE_ID)).toEqual([
    SAUVAGE,
    SHALIMAR,
  ]);
});
