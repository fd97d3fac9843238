import {
  deleteMeditationSession,
  listLatestMeditationSessions,
  sumMeditationMinutes,
} from '../../src/queries/meditationSessions';
import {
  endMeditationTimer,
  getMeditationTimer,
  pauseMeditationTimer,
  resumeMeditationTimer,
  startMeditationTimer,
} from '../../src/queries/meditationTimers';
import {
  createTestDatabase,
  OTHER_PROFILE_ID,
  PROFILE_ID,
} from '../support/database';

let database;

const toTimestamp = time => `2027-01-10T${time}.000Z`;
const getTimer = () => getMeditationTimer(database, PROFILE_ID);
const listSessions = (profileId = PROFILE_ID) =>
  listLatestMeditationSessions(database, profileId, 10);

async function applyToTimer(mutation, time, profileId = PROFILE_ID) {
  return mutation(database, profileId, await getTimer(), toTimestamp(time));
}

beforeEach(async () => {
  database = await createTestDatabase();
  await startMeditationTimer(database, PROFILE_ID, 10, toTimestamp('07:00:00'));
});

test('stores the end time', async () => {
  expect((await getTimer()).endsAt).toBe(toTimestamp('07:10:00'));
});

test('a second start keeps the first timer', async () => {
  await startMeditationTimer(database, PROFILE_ID, 5, toTimestamp('07:01:00'));

  expect((await getTimer()).minutes).toBe(10);
});

test('resuming moves the end time by the length of the pause', async () => {
  await applyToTimer(pauseMeditationTimer, '07:04:00');
  await applyToTimer(resumeMeditationTimer, '08:00:00');

  expect((await getTimer()).endsAt).toBe(toTimestamp('08:06:00'));
});

test('records only the full length, however late the timer is ended', async () => {
  await applyToTimer(endMeditationTimer, '19:00:00');

  expect(await listSessions()).toMatchObject([
    {startedAt: toTimestamp('07:00:00'), minutes: 10},
  ]);
});

test('ending removes the timer', async () => {
  await applyToTimer(endMeditationTimer, '07:10:00');

  expect(await getTimer()).toBeNull();
});

test('records one session when the timer is ended twice at once', async () => {
  await Promise.all([
    applyToTimer(endMeditationTimer, '07:10:00'),
    applyToTimer(endMeditationTimer, '07:10:00'),
  ]);

  expect(await listSessions()).toHaveLength(1);
});

test('stopping early records the whole minutes', async () => {
  await applyToTimer(endMeditationTimer, '07:01:59');

  expect(await listSessions()).toMatchObject([{minutes: 1}]);
});

test('stopping within the first minute records nothing', async () => {
  await applyToTimer(endMeditationTimer, '07:00:59');

  expect(await listSessions()).toEqual([]);
});

test('paused time is not recorded', async () => {
  await applyToTimer(pauseMeditationTimer, '07:04:00');
  await applyToTimer(endMeditationTimer, '09:00:00');

  expect(await listSessions()).toMatchObject([{minutes: 4}]);
});

test('another profile cannot see the timer', async () => {
  expect(await getMeditationTimer(database, OTHER_PROFILE_ID)).toBeNull();
});

test.each([
  ['pause', pauseMeditationTimer],
  ['end', endMeditationTimer],
])('another profile cannot %s the timer', async (_action, mutation) => {
  const expectedTimer = await getTimer();

  await applyToTimer(mutation, '07:05:00', OTHER_PROFILE_ID);

  expect(await getTimer()).toEqual(expectedTimer);
});

test('another profile cannot see a session', async () => {
  await applyToTimer(endMeditationTimer, '07:10:00');

  expect(await listSessions(OTHER_PROFILE_ID)).toEqual([]);
  expect(
    await sumMeditationMinutes(database, OTHER_PROFILE_ID, '2027-01-01'),
  ).toBe(0);
});

test('another profile cannot delete a session', async () => {
  await applyToTimer(endMeditationTimer, '07:10:00');
  const [session] = await listSessions();

  await deleteMeditationSession(database, OTHER_PROFILE_ID, session);

  expect(await listSessions()).toEqual([session]);
});
