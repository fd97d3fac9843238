import {v4 as createId} from 'uuid';
import {
  addWaterLog,
  deleteWaterLog,
  getWaterTotal,
  listWaterLogs,
  listWaterTotals,
} from '../../src/queries/waterLogs';
import {
  createTestDatabase,
  OTHER_PROFILE_ID,
  PROFILE_ID,
  TIMESTAMP,
  TODAY,
} from '../support/database';

const YESTERDAY = '2027-01-09';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function addWater(
  ml,
  {id = createId(), date = TODAY, profileId = PROFILE_ID} = {},
) {
  return addWaterLog(database, profileId, {id, date, ml}, TIMESTAMP);
}

const getTodayTotal = () => getWaterTotal(database, PROFILE_ID, TODAY);

test('accepts an addition that reaches exactly 10,000 ml', async () => {
  await addWater(9750);

  expect(await addWater(250)).toBe(true);
  expect(await getTodayTotal()).toBe(10000);
});

test('refuses an addition that would pass 10,000 ml', async () => {
  await addWater(9750);

  expect(await addWater(500)).toBe(false);
  expect(await getTodayTotal()).toBe(9750);
});

test('holds the cap under concurrent additions', async () => {
  await Promise.all(Array.from({length: 30}, () => addWater(500)));

  expect(await getTodayTotal()).toBe(10000);
});

test('applies the cap to each date separately', async () => {
  await addWater(10000, {date: YESTERDAY});

  expect(await addWater(250)).toBe(true);
});

test('applies the cap to each profile separately', async () => {
  await addWater(10000, {profileId: OTHER_PROFILE_ID});

  expect(await addWater(250)).toBe(true);
});

test('reports 0 ml for a date without logs', async () => {
  await addWater(250);
  await addWater(500);

  expect(
    await listWaterTotals(database, PROFILE_ID, [YESTERDAY, TODAY]),
  ).toEqual([
    {date: YESTERDAY, totalMl: 0},
    {date: TODAY, totalMl: 750},
  ]);
});

test('a restored log keeps its time', async () => {
  await addWater(250);
  const [log] = await listWaterLogs(database, PROFILE_ID, TODAY);
  await deleteWaterLog(database, PROFILE_ID, log);

  await addWaterLog(database, PROFILE_ID, log, '2027-01-10T12:00:00.000Z');

  expect(await listWaterLogs(database, PROFILE_ID, TODAY)).toEqual([log]);
});

test('another profile cannot see a log', async () => {
  await addWater(250);

  expect(await listWaterLogs(database, OTHER_PROFILE_ID, TODAY)).toEqual([]);
  expect(await listWaterTotals(database, OTHER_PROFILE_ID, [TODAY])).toEqual([
    {date: TODAY, totalMl: 0},
  ]);
});

test('another profile cannot delete a log', async () => {
  await addWater(250, {id: 'log'});

  await deleteWaterLog(database, OTHER_PROFILE_ID, {id: 'log'});

  expect(await getTodayTotal()).toBe(250);
});
