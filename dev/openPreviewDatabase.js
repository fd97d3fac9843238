import {get as readStoredValue, set as storeValue} from 'idb-keyval';
import initSqlJs from 'sql.js';
import {prepareDatabase} from '../src/database/migrations';
import {getPreviewOption} from './previewOptions';
import {insertSampleProfiles} from './samples/insertSampleProfiles';
import {createDatabase} from './standIns/database';

const SQLITE_BINARY_URL = require('sql.js/dist/sql-wasm-browser.wasm');

/** Opens SQLite, stored in IndexedDB. The sample profiles have a database of their own. */
export async function openPreviewDatabase() {
  const hasSamples = getPreviewOption('samples') !== null;
  const storageKey = hasSamples ? 'nafha-samples' : 'nafha';
  const sqlJs = await initSqlJs({locateFile: () => SQLITE_BINARY_URL});
  const storedBytes = await readStoredValue(storageKey);
  let isPersisting = false;

  const database = createDatabase(new sqlJs.Database(storedBytes), {
    getFailure: () => getPreviewOption('failure'),
    onWrite: () =>
      isPersisting && storeValue(storageKey, database.exportBytes()),
  });
  if (hasSamples && !storedBytes) {
    await prepareDatabase(database);
    await insertSampleProfiles(database, new Date(), navigator.language);
  }
  isPersisting = true;
  return database;
}
