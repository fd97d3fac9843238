import {UNIQUE_KEYS} from '../../src/backup/tableRelations';
import {readFixturePayload} from '../support/backup';
import {
  findViolationAfter,
  findViolationWithValue,
} from '../support/payloadViolations';

const {tables: TABLES} = readFixturePayload();
const [, OTHER_PROFILE] = TABLES.profiles;
const findOtherId = tableName =>
  TABLES[tableName].find(row => row.profileId === OTHER_PROFILE.id).id;

test.each(Object.keys(UNIQUE_KEYS))(
  'refuses a repeated row in %s',
  tableName => {
    expect(
      findViolationAfter(tables =>
        tables[tableName].push(tables[tableName][0]),
      ),
    ).toMatch(`${tableName} repeats`);
  },
);

test.each(['collectionItems', 'wearEntries', 'medals'])(
  'refuses a row of %s repeated under a new id',
  tableName => {
    const violation = findViolationAfter(tables =>
      tables[tableName].push({...tables[tableName][0], id: 'new-id'}),
    );

    expect(violation).toMatch(`${tableName} repeats a value of (profileId`);
  },
);

test.each([
  ['stories', 'profileId'],
  ['collectionItems', 'purchaseId'],
  ['wearEntryPerfumes', 'wearEntryId'],
  ['customPerfumeNotes', 'customPerfumeId'],
])('refuses a dangling %s.%s', (tableName, columnName) => {
  expect(findViolationWithValue(tableName, columnName, 'missing-id')).toMatch(
    `${columnName} references no row`,
  );
});

test.each([
  ['collectionItems', 'purchaseId', 'purchases'],
  ['wearEntryPerfumes', 'wearEntryId', 'wearEntries'],
  ['customPerfumeNotes', 'customPerfumeId', 'customPerfumes'],
  ['collectionItems', 'perfumeId', 'customPerfumes'],
  ['wearEntryPerfumes', 'perfumeId', 'customPerfumes'],
  ['purchases', 'perfumeId', 'customPerfumes'],
])(
  "refuses %s.%s that references another profile's %s",
  (tableName, columnName, parentTableName) => {
    expect(
      findViolationWithValue(
        tableName,
        columnName,
        findOtherId(parentTableName),
      ),
    ).toMatch(`${columnName} references no row`);
  },
);

test('refuses a wear entry without a perfume', () => {
  expect(findViolationAfter(tables => (tables.wearEntryPerfumes = []))).toMatch(
    'has no wearEntryPerfumes row',
  );
});

test('refuses a custom perfume that takes a catalog id', () => {
  const violation = findViolationAfter(tables =>
    tables.customPerfumes.push({
      ...tables.customPerfumes[0],
      id: 'dior-sauvage',
    }),
  );

  expect(violation).toMatch('is a catalog id');
});

test("refuses a worn perfume whose date differs from its entry's", () => {
  expect(
    findViolationWithValue('wearEntryPerfumes', 'date', '2020-01-01'),
  ).toMatch("differs from its entry's");
});
