import {prepareDatabase, SCHEMA_VERSION} from '../../src/database/migrations';
import {
  dumpDatabase,
  readFixture,
  readFixturePayload,
  readSchema,
  restoreDatabase,
} from '../support/backup';
import {createTestDatabase, openEmptyDatabase} from '../support/database';

// The files of a released version are never regenerated. toMatchObject lets a
// later version add tables and columns, but not lose a row or a value.
const SCHEMA_VERSIONS = Array.from(
  {length: SCHEMA_VERSION},
  (_, index) => index + 1,
);

async function openFixtureDatabase(schemaVersion) {
  const database = await openEmptyDatabase({
    bytes: Array.from(readFixture('database.sqlite', schemaVersion)),
  });
  await prepareDatabase(database);
  return database;
}

describe.each(SCHEMA_VERSIONS)('schema version %i', schemaVersion => {
  const {tables} = readFixturePayload(schemaVersion);

  test('opens its database file with every row', async () => {
    expect(
      await dumpDatabase(await openFixtureDatabase(schemaVersion)),
    ).toMatchObject(tables);
  });

  test('migrates its database file to the schema of a new install', async () => {
    expect(await readSchema(await openFixtureDatabase(schemaVersion))).toEqual(
      await readSchema(await createTestDatabase()),
    );
  });

  test('restores its backup with every row', async () => {
    const database = await createTestDatabase();

    await restoreDatabase(database, readFixture('backup.pdbk', schemaVersion));

    expect(await dumpDatabase(database)).toMatchObject(tables);
  });
});
