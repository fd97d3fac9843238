import fc from 'fast-check';
import {generateLargeDiary} from '../../dev/samples/largeDiary';
import {insertSampleProfiles} from '../../dev/samples/insertSampleProfiles';
import {findPayloadViolation} from '../../src/backup/payloadValidation';
import {replaceAllTables, TABLE_NAMES} from '../../src/queries/allTables';
import {
  backUpDatabase,
  createDatabaseWithTables,
  createFixtureDatabase,
  dumpDatabase,
  FAST_BACKUP_SERVICES,
  readFixturePayload,
  readSchema,
  restoreDatabase,
} from '../support/backup';
import {createTestDatabase, TIMESTAMP} from '../support/database';

const FRAGMENTS = [
  'عُود',
  'مِسْك',
  '🌹',
  '👨‍👩‍👧',
  "'",
  '"',
  '\\',
  '\n',
  '\t',
  ' ',
  '\u200F',
  '\u2028',
  'null',
  '007',
  '{"a":[1]}',
  "');--",
  '?',
  'e\u0301',
];
const text = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...FRAGMENTS),
    fc.string({unit: 'grapheme', minLength: 1, maxLength: 1}),
  ),
  minLength: 1,
});
const optionalText = fc.option(text, {freq: 3});

/** Generates the fixture's rows of a table in any order, with generated values in columns. */
function generateRows(rows, columns) {
  return fc
    .tuple(
      ...rows.map(row =>
        fc.record(columns).map(values => ({...row, ...values})),
      ),
    )
    .chain(newRows => fc.shuffledSubarray(newRows, {minLength: rows.length}));
}

function generateTables() {
  const {tables} = readFixturePayload();
  const generatedColumns = {
    profiles: {
      name: text.map(name => Array.from(name).slice(0, 30).join('')),
      monthlyBudgetMinorUnits: fc.option(fc.integer({min: 1, max: 1e9})),
    },
    purchases: {title: text, amountMinorUnits: fc.integer({min: 1, max: 1e9})},
    collectionItems: {
      comment: optionalText,
      rating: fc.option(
        fc.integer({min: 1, max: 10}).map(halves => halves / 2),
      ),
      sizeMl: fc.option(
        fc.integer({min: 1, max: 500000}).map(hundredths => hundredths / 100),
      ),
    },
    wearEntries: {note: optionalText},
    medals: {isCelebrated: fc.constantFrom(0, 1)},
    nutritionNotes: {text},
    stories: {text, source: optionalText},
    customPerfumes: {name: text},
  };
  const arbitraries = Object.entries(generatedColumns).map(
    ([tableName, columns]) => [
      tableName,
      generateRows(tables[tableName], columns),
    ],
  );
  return fc
    .record(Object.fromEntries(arbitraries))
    .map(generatedTables => ({...tables, ...generatedTables}));
}

/** Resolves to the rows of another database, which had rows of its own, after it restored a backup of database. */
async function copyThroughBackup(database) {
  const target = await createTestDatabase();
  await restoreDatabase(
    target,
    await backUpDatabase(database, FAST_BACKUP_SERVICES),
    FAST_BACKUP_SERVICES,
  );
  return dumpDatabase(target);
}

test('restores generated data to identical rows in the same order', async () => {
  await fc.assert(
    fc.asyncProperty(generateTables(), async tables => {
      expect(
        await copyThroughBackup(await createDatabaseWithTables(tables)),
      ).toEqual(tables);
    }),
    {seed: 5, numRuns: 30},
  );
});

test("restores what the app's own queries store", async () => {
  const database = await createTestDatabase();
  await insertSampleProfiles(database, new Date(TIMESTAMP), 'ar');

  expect(await copyThroughBackup(database)).toEqual(
    await dumpDatabase(database),
  );
});

test('keeps the order of a table that spans several INSERT statements', async () => {
  const {tables} = readFixturePayload();
  const waterLogs = Array.from({length: 1001}, (_, index) => ({
    ...tables.waterLogs[0],
    id: `water-${1001 - index}`,
  }));

  const restoredTables = await copyThroughBackup(
    await createDatabaseWithTables({...tables, waterLogs}),
  );

  expect(restoredTables.waterLogs).toEqual(waterLogs);
});

test('keeps the existing rows when any one write of a restore fails', async () => {
  const database = await createFixtureDatabase();
  await database.execute(
    "UPDATE stories SET text = 'Written after the backup'",
  );
  const rowsBefore = await dumpDatabase(database);
  const {tables} = readFixturePayload();
  const failingCommand = {sql: 'INSERT INTO missingTable DEFAULT VALUES'};
  const recordBatch = jest.fn();
  await replaceAllTables({...database, executeBatch: recordBatch}, tables);
  const [[{length: writeCount}]] = recordBatch.mock.calls;

  for (let index = 0; index < writeCount; index += 1) {
    const executeBatch = commands =>
      database.executeBatch(commands.with(index, failingCommand));
    await expect(
      replaceAllTables({...database, executeBatch}, tables),
    ).rejects.toThrow('missingTable');
    expect(await dumpDatabase(database)).toEqual(rowsBefore);
  }
});

test('keeps every table and index definition', async () => {
  expect(await readSchema(await createFixtureDatabase())).toEqual(
    await readSchema(await createTestDatabase()),
  );
});

describe('the large diary', () => {
  let tables;

  beforeAll(() => {
    tables = generateLargeDiary();
  });

  test('is a valid backup', () => {
    expect(
      findPayloadViolation({...readFixturePayload(), tables}),
    ).toBeUndefined();
  });

  test('has the row counts that the benchmarks state', () => {
    const tableNames = [
      'profiles',
      'collectionItems',
      'wearEntries',
      'purchases',
      'waterLogs',
      'sleepLogs',
    ];

    expect(tableNames.map(tableName => tables[tableName].length / 5)).toEqual([
      1, 500, 3650, 2000, 3650, 3650,
    ]);
  });

  test('has rows in every table', () => {
    expect(
      TABLE_NAMES.filter(tableName => tables[tableName].length === 0),
    ).toEqual([]);
  });
});
