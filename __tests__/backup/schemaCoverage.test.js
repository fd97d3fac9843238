import {ROW_SCHEMAS} from '../../src/backup/rowSchemas';
import {FOREIGN_KEYS, UNIQUE_KEYS} from '../../src/backup/tableRelations';
import {
  countAllRows,
  deleteAllRows,
  getColumnNames,
  TABLE_NAMES,
  vacuumDatabase,
} from '../../src/queries/allTables';
import {deleteProfile} from '../../src/queries/profiles';
import {
  createFixtureDatabase,
  dumpDatabase,
  listTableNames,
  readFixturePayload,
} from '../support/backup';

const {tables: TABLES} = readFixturePayload();

const mapTables = (tables, mapRows) =>
  Object.fromEntries(
    Object.entries(tables).map(([tableName, rows]) => [
      tableName,
      mapRows(rows),
    ]),
  );

let database;

beforeEach(async () => {
  database = await createFixtureDatabase();
});

test('backs up every table of the schema', async () => {
  expect([...TABLE_NAMES].sort()).toEqual(
    (await listTableNames(database)).sort(),
  );
});

test('validates every column of the schema', async () => {
  const schemaColumnNames = mapTables(await getColumnNames(database), names =>
    names.sort(),
  );

  expect(
    mapTables(ROW_SCHEMAS, ({shape}) => Object.keys(shape).sort()),
  ).toEqual(schemaColumnNames);
});

test.each(TABLE_NAMES)(
  'validates every unique index of %s',
  async tableName => {
    const indexes = await database.execute(
      `SELECT (SELECT group_concat(name) FROM pragma_index_info(list.name)) AS columnNames
    FROM pragma_index_list(?) AS list WHERE list."unique"`,
      [tableName],
    );

    expect(UNIQUE_KEYS[tableName].map(String).sort()).toEqual(
      indexes.map(index => index.columnNames).sort(),
    );
  },
);

test('validates every foreign key of the schema', async () => {
  const keys = await database.execute(
    'SELECT keys."from", keys."table" FROM sqlite_schema, pragma_foreign_key_list(name) AS keys',
  );

  expect(FOREIGN_KEYS).toEqual(
    Object.fromEntries(keys.map(key => [key.from, key.table])),
  );
});

test('has fixture rows of both profiles in every table', async () => {
  const ownerCounts = mapTables(
    await dumpDatabase(database),
    rows => new Set(rows.map(row => row.profileId ?? row.id)).size,
  );

  expect(new Set(Object.values(ownerCounts))).toEqual(new Set([2]));
});

test('counts the rows of every table', async () => {
  expect(await countAllRows(database)).toEqual(
    mapTables(TABLES, rows => rows.length),
  );
});

test("deletes one profile's rows from every table, and no other row", async () => {
  const profileId = TABLES.profiles[0].id;

  await deleteProfile(database, profileId);

  expect(await dumpDatabase(database)).toEqual(
    mapTables(TABLES, rows =>
      rows.filter(row => (row.profileId ?? row.id) !== profileId),
    ),
  );
});

test('deletes all rows from every table', async () => {
  await deleteAllRows(database);

  expect(Object.values(await dumpDatabase(database)).flat()).toEqual([]);
});

test('leaves no deleted text in the database file', async () => {
  const marker = 'سرّ private';
  // Texts of varied lengths fill interior, leaf and overflow pages.
  await database.execute(
    `WITH RECURSIVE numbers (number) AS (SELECT 1 UNION ALL SELECT number + 1 FROM numbers WHERE number < 600)
    INSERT INTO stories SELECT ?1 || (number * 7919 % 1000), ?2, 'story', ?1 || hex(zeroblob(number * 5)) || ?1, ?1, ?1 FROM numbers`,
    [marker, TABLES.profiles[0].id],
  );
  const findTexts = () => {
    const file = Buffer.from(database.exportBytes());
    return [
      marker,
      ...TABLES.profiles.flatMap(({id, name}) => [id, name]),
    ].filter(text => file.includes(text));
  };
  expect(findTexts()).toHaveLength(5);

  await deleteAllRows(database);
  await vacuumDatabase(database);

  expect(findTexts()).toEqual([]);
});
