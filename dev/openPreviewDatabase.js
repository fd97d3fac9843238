import {get as readStoredValue, set as storeValue} from 'idb-keyval';
import initSqlJs from 'sql.js';
import {prepareDatabase} from '../src/database/migrations';
import {getLocalDate} from '../src/domain/dates';
import {getPreviewOption} from './previewOptions';
import {insertSampleProfiles} from './samples/insertSampleProfiles';
import {insertLargeDiary} from './samples/largeDiary';
import {createDatabase} from './standIns/database';

const SQLITE_BINARY_URL = require('sql.js/dist/sql-wasm-browser.wasm');

/** Opens SQLite, stored in IndexedDB. Each set of samples has a database of its own. */
export async function openPreviewDatabase() {
  const sampleSet = getPreviewOption('samples');
  const storageKey =
    sampleSet === null ? 'nafha' : `nafha-samples-${sampleSet}`;
  const sqlJs = await initSqlJs({locateFile: () => SQLITE_BINARY_URL});
  const storedBytes = await readStoredValue(storageKey);
  let isPersisting = false;

  const database = createDatabase(new sqlJs.Database(storedBytes), {
    getFailure: () => getPreviewOption('failure'),
    onWrite: () =>
      isPersisting && storeValue(storageKey, database.exportBytes()),
  });
  if (sampleSet !== null && !storedBytes) {
    await prepareDatabase(database);
    await (sampleSet === 'large'
      ? insertLargeDiary(database, getLocalDate(new Date()))
      : insertSampleProfiles(database, new Date(), navigator.language));
  }
  isPersisting = true;
  return database;
}
