import {
  getPeriodWears,
  listHeadacheDayGroups,
  listOwnedByLastWear,
  listPerfumeCosts,
} from '../../src/queries/insights';
import {createTestDatabase, PROFILE_ID, TODAY} from '../support/database';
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

test('counts wears and moods within the period', async () => {
  await saveTestEntries(database, [0, 1, 20], {mood: 'happy'});
  await saveTestEntries(database, [2], {perfumeIds: [SAUVAGE, SHALIMAR]});

  expect(
    await getPeriodWears(database, PROFILE_ID, '2027-01-01', TODAY),
  ).toMatchObject({
    dayCount: 3,
    mostWorn: [
      {perfumeId: SHALIMAR, wearCount: 3, happy: 2, calm: 1},
      {perfumeId: SAUVAGE, wearCount: 1},
    ],
  });
});

test('ranks the more recently worn of two equally worn perfumes first', async () => {
  await saveTestEntries(database, [0]);
  await saveTestEntries(database, [2], {perfumeIds: [SAUVAGE]});

  const {perfumeWears} = await getPeriodWears(
    database,
    PROFILE_ID,
    '2027-01-01',
    TODAY,
  );

  expect(perfumeWears.map(row => row.perfumeId)).toEqual([SHALIMAR, SAUVAGE]);
});

test('lists a perfume that was never worn before a worn one', async () => {
  await saveTestItem(database);
  await saveTestItem(database, {perfumeId: SAUVAGE});
  await saveTestEntries(database, [40, 50]);

  expect(await listOwnedByLastWear(database, PROFILE_ID)).toEqual([
    {perfumeId: SAUVAGE, lastWornDate: null},
    {perfumeId: SHALIMAR, lastWornDate: '2026-12-01'},
  ]);
});

test('counts a purchase once when both it and an item name the perfume', async () => {
  await saveTestPurchase(database, {
    perfumeId: SHALIMAR,
    amountMinorUnits: 9000,
  });
  await saveTestItem(database, {purchaseId: 'purchase'});
  await saveTestEntries(database, [0, 1, 2]);

  expect(await listPerfumeCosts(database, PROFILE_ID)).toEqual([
    {perfumeId: SHALIMAR, currency: 'SAR', totalMinorUnits: 9000, wearCount: 3},
  ]);
});

test('counts a purchase that only an item links', async () => {
  await saveTestPurchase(database);
  await saveTestItem(database, {purchaseId: 'purchase'});
  await saveTestEntries(database, [0]);

  expect(await listPerfumeCosts(database, PROFILE_ID)).toMatchObject([
    {perfumeId: SHALIMAR},
  ]);
});

test('ranks the cost of a perfume that is worn less than five without a purchase', async () => {
  await saveTestEntries(database, [0, 1], {
    perfumeIds: ['a', 'b', 'c', 'd', 'e'],
  });
  await saveTestEntries(database, [2]);
  await saveTestPurchase(database, {perfumeId: SHALIMAR});

  expect(await listPerfumeCosts(database, PROFILE_ID)).toMatchObject([
    {perfumeId: SHALIMAR, wearCount: 1},
  ]);
});

test('keeps costs in different currencies apart', async () => {
  await saveTestPurchase(database, {id: 'first', perfumeId: SHALIMAR});
  await saveTestPurchase(database, {
    id: 'second',
    perfumeId: SHALIMAR,
    currency: 'KWD',
  });
  await saveTestEntries(database, [0]);

  expect(await listPerfumeCosts(database, PROFILE_ID)).toHaveLength(2);
});

test('groups days by perfumes and headache', async () => {
  await saveTestEntries(database, [0, 1], {hadHeadache: true});
  await saveTestEntries(database, [2]);

  expect(await listHeadacheDayGroups(database, PROFILE_ID)).toEqual([
    {perfumeIds: [SHALIMAR], hadHeadache: false, dayCount: 1},
    {perfumeIds: [SHALIMAR], hadHeadache: true, dayCount: 2},
  ]);
});
