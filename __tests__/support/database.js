import initSqlJs from 'sql.js';
import {createDatabase} from '../../dev/standIns/database';
import {prepareDatabase} from '../../src/database/migrations';
import {createProfile} from '../../src/queries/profiles';
import {PROFILE_COLORS} from '../../src/theme/colors';

export const TIMESTAMP = '2027-01-10T07:00:00.000Z';
export const TODAY = '2027-01-10';
export const PROFILE_ID = 'profile-a';
export const OTHER_PROFILE_ID = 'profile-b';

/** Opens SQLite in memory, without migrating it. options are those of createDatabase, plus the file's bytes. */
export async function openEmptyDatabase({bytes, ...options} = {}) {
  const sqlJs = await initSqlJs();
  return createDatabase(new sqlJs.Database(bytes), options);
}

/** Returns a migrated database with the profiles "A" (PROFILE_ID) and "B" (OTHER_PROFILE_ID). */
export async function createTestDatabase(options) {
  const database = await openEmptyDatabase(options);
  await prepareDatabase(database);
  const profile = {emoji: '🌿', color: PROFILE_COLORS.teal, currency: 'SAR'};
  await createProfile(database, PROFILE_ID, {...profile, name: 'A'}, TIMESTAMP);
  await createProfile(
    database,
    OTHER_PROFILE_ID,
    {...profile, name: 'B'},
    TIMESTAMP,
  );
  return database;
}
