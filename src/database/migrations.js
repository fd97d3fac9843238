import {INITIAL_SCHEMA} from './initialSchema';

// MIGRATIONS[n] upgrades user_version n to n + 1. A released migration never changes.
const MIGRATIONS = [INITIAL_SCHEMA];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Sets the connection's pragmas and applies pending migrations in one transaction. */
export async function prepareDatabase(database) {
  await database.execute('PRAGMA foreign_keys = ON');
  await database.execute('PRAGMA secure_delete = ON');
  // Ten years of a family's rows overflow the default page cache of 2 MB.
  await database.execute('PRAGMA cache_size = -16384');
  // Android gives SQLite no writable temporary directory.
  await database.execute('PRAGMA temp_store = MEMORY');

  const [{user_version: storedVersion}] = await database.execute(
    'PRAGMA user_version',
  );
  if (storedVersion > SCHEMA_VERSION) {
    throw new Error(
      `user_version ${storedVersion} is newer than SCHEMA_VERSION ${SCHEMA_VERSION}`,
    );
  }
  if (storedVersion < SCHEMA_VERSION) {
    const statements = [
      ...MIGRATIONS.slice(storedVersion).flat(),
      `PRAGMA user_version = ${SCHEMA_VERSION}`,
    ];
    await database.executeBatch(statements.map(sql => ({sql})));
  }
}
