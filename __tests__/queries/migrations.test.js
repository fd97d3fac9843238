import {prepareDatabase, SCHEMA_VERSION} from '../../src/database/migrations';
import {listProfiles} from '../../src/queries/profiles';
import {createTestDatabase, openEmptyDatabase} from '../support/database';

test('migrates an empty file to the current version', async () => {
  const database = await openEmptyDatabase();

  await prepareDatabase(database);

  expect(await database.execute('PRAGMA user_version')).toEqual([
    {user_version: SCHEMA_VERSION},
  ]);
});

test('keeps the rows of a current database', async () => {
  const database = await createTestDatabase();

  await prepareDatabase(database);

  expect(await listProfiles(database)).toHaveLength(2);
});

test('refuses a database from a newer release', async () => {
  const database = await createTestDatabase();
  await database.execute(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);

  await expect(prepareDatabase(database)).rejects.toThrow('newer');
});

test('keeps foreign keys on after the preview saves the file', async () => {
  const database = await createTestDatabase();

  database.exportBytes();

  expect(await database.execute('PRAGMA foreign_keys')).toEqual([
    {foreign_keys: 1},
  ]);
});
