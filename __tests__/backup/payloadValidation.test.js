import {findPayloadViolation} from '../../src/backup/payloadValidation';
import {ROW_SCHEMAS} from '../../src/backup/rowSchemas';
import {readFixturePayload} from '../support/backup';
import {
  findViolationAfter,
  findViolationWithValue,
} from '../support/payloadViolations';

const {tables: TABLES} = readFixturePayload();
const [OWN_PROFILE] = TABLES.profiles;

test.each([
  [
    'a merged comment above the form limit',
    'collectionItems',
    'comment',
    'x'.repeat(20002),
  ],
  [
    'a perfume that left the catalog',
    'collectionItems',
    'perfumeId',
    'retired-perfume',
  ],
  ['a note that left the catalog', 'triggerNotes', 'noteId', 'retired-note'],
  [
    'a program that left the catalog',
    'programProgress',
    'programId',
    'retired-program',
  ],
  [
    'a bottle that left the catalog',
    'customPerfumes',
    'bottleId',
    'retired-bottle',
  ],
  ['a leap day', 'waterLogs', 'date', '2024-02-29'],
  ['a name of 30 emoji', 'profiles', 'name', '🌹'.repeat(30)],
  [
    'one million in a three-decimal currency',
    'purchases',
    'amountMinorUnits',
    1e9,
  ],
  ['a size of 0.01 ml', 'collectionItems', 'sizeMl', 0.01],
])('accepts %s', (_name, tableName, columnName, value) => {
  expect(findViolationWithValue(tableName, columnName, value)).toBeUndefined();
});

test('accepts a wear entry dated after today', () => {
  const violation = findViolationAfter(({wearEntries, wearEntryPerfumes}) =>
    [...wearEntries, ...wearEntryPerfumes].forEach(
      row => (row.date = '2999-01-01'),
    ),
  );

  expect(violation).toBeUndefined();
});

test('accepts a profile without any other row', () => {
  const tables = Object.fromEntries(
    Object.keys(TABLES).map(tableName => [tableName, []]),
  );

  expect(
    findPayloadViolation({
      ...readFixturePayload(),
      tables: {...tables, profiles: [OWN_PROFILE]},
    }),
  ).toBeUndefined();
});

test.each([
  ['profiles', 'name', ''],
  ['profiles', 'name', 'x'.repeat(31)],
  ['profiles', 'color', 'teal'],
  ['profiles', 'color', '#12345'],
  ['profiles', 'currency', 'ZZZ'],
  ['profiles', 'waterGoalMl', 0],
  ['profiles', 'isMedalTimelineVisible', true],
  ['profiles', 'createdAt', '2027-01-10'],
  ['purchases', 'amountMinorUnits', 12.5],
  ['purchases', 'amountMinorUnits', 0],
  ['purchases', 'amountMinorUnits', 1e9 + 1],
  ['purchases', 'perfumeId', ''],
  ['collectionItems', 'rating', 4.25],
  ['collectionItems', 'rating', 5.5],
  ['collectionItems', 'sizeMl', 0],
  ['collectionItems', 'kind', 'borrowed'],
  ['wearEntries', 'date', '2026-02-29'],
  ['wearEntries', 'date', '2026-1-5'],
  ['wearEntries', 'date', '٢٠٢٦-٠١-٠٥'],
  ['wearEntries', 'mood', 'angry'],
  ['medals', 'code', 'streak_365'],
  ['medals', 'earnedAt', '2027-01-10T10:00:00.000+03:00'],
  ['medals', 'earnedAt', '2027-01-10T25:00:00.000Z'],
  ['meditationSessions', 'minutes', 61],
  ['customPerfumes', 'year', 999],
  ['customPerfumeNotes', 'tier', 'middle'],
  ['stories', 'text', null],
])('refuses %s.%s = %j', (tableName, columnName, value) => {
  expect(findViolationWithValue(tableName, columnName, value)).toMatch(
    new RegExp(`${tableName}\\.\\d+\\.${columnName}`),
  );
});

test.each([
  ['a custom occasion without its text', 'wearEntries', 'occasion', 'custom'],
  ['a night of no duration', 'sleepLogs', 'wakeAt', TABLES.sleepLogs[0].bedAt],
  ['a night above 16 hours', 'sleepLogs', 'bedAt', '2020-01-01T00:00:00.000Z'],
  [
    'a timer that is both paused and running',
    'meditationTimers',
    'endsAt',
    '2027-01-10T07:00:00.000Z',
  ],
  [
    'both a catalog brand and a typed brand',
    'customPerfumes',
    'brandId',
    'dior',
  ],
])('refuses %s', (_name, tableName, columnName, value) => {
  expect(findViolationWithValue(tableName, columnName, value)).toMatch(
    `${tableName}.0: inconsistent columns`,
  );
});

test.each(Object.keys(ROW_SCHEMAS))(
  'refuses an object in any column of %s',
  tableName => {
    const acceptedNames = Object.keys(TABLES[tableName][0]).filter(
      name => !findViolationWithValue(tableName, name, {}),
    );

    expect(acceptedNames).toEqual([]);
  },
);

test.each(Object.keys(ROW_SCHEMAS))(
  'refuses a payload without %s',
  tableName => {
    expect(findViolationAfter(tables => delete tables[tableName])).toMatch(
      tableName,
    );
  },
);

test('refuses a row without one of its nullable columns', () => {
  expect(findViolationAfter(tables => delete tables.stories[0].source)).toMatch(
    'stories.0.source',
  );
});

test('refuses a payload without profiles', () => {
  expect(findViolationAfter(tables => (tables.profiles = []))).toMatch(
    'tables.profiles: invalid',
  );
});

test.each([0, '1', 0.5, undefined])(
  'refuses schemaVersion %j',
  schemaVersion => {
    expect(
      findPayloadViolation({...readFixturePayload(), schemaVersion}),
    ).toMatch('schemaVersion');
  },
);
