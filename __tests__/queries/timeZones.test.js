/** @jest-environment ./__tests__/support/timeZoneEnvironment.js */
import {getLocalDate, listDatesEndingOn} from '../../src/domain/dates';
import {createTimestamp} from '../../src/domain/times';
import {listMedals} from '../../src/queries/medals';
import {
  saveMeditationSession,
  sumMeditationMinutes,
} from '../../src/queries/meditationSessions';
import {getLatestWearDate, saveWearEntry} from '../../src/queries/wearEntries';
import {createTestDatabase, PROFILE_ID} from '../support/database';
import {
  CAIRO,
  describeInEachTimeZone,
  NEW_YORK,
  RIYADH,
  setTimeZone,
} from '../support/timeZones';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function logWearAt(timestamp) {
  const entry = {
    id: timestamp,
    date: getLocalDate(timestamp),
    perfumeIds: ['guerlain-shalimar'],
    mood: 'calm',
    occasion: 'work',
  };
  return saveWearEntry(database, PROFILE_ID, entry, timestamp);
}

test('21 to 27 April 2026 in Cairo, which includes a 23-hour day, earns streak_7', async () => {
  setTimeZone(CAIRO);

  for (const date of listDatesEndingOn('2026-04-27', 7)) {
    await logWearAt(createTimestamp(date, '23:30'));
  }

  expect(await listMedals(database, PROFILE_ID)).toContainEqual(
    expect.objectContaining({
      code: 'streak_7',
      earnedAt: '2026-04-27T20:30:00.000Z',
    }),
  );
});

test('an entry logged on 1 March in Riyadh stays on 1 March in New York', async () => {
  setTimeZone(RIYADH);
  await logWearAt('2027-02-28T22:00:00.000Z');

  setTimeZone(NEW_YORK);

  expect(await getLatestWearDate(database, PROFILE_ID)).toBe('2027-03-01');
});

describeInEachTimeZone(() => {
  test('meditation minutes are summed from local midnight', async () => {
    await saveMeditationSession(database, PROFILE_ID, {
      id: 'before',
      startedAt: new Date('2027-01-03T23:59').toISOString(),
      minutes: 5,
    });
    await saveMeditationSession(database, PROFILE_ID, {
      id: 'after',
      startedAt: new Date('2027-01-04T00:00').toISOString(),
      minutes: 10,
    });

    expect(await sumMeditationMinutes(database, PROFILE_ID, '2027-01-04')).toBe(
      10,
    );
  });
});
