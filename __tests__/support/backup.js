import {webcrypto} from 'node:crypto';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {utf8} from '../../dev/standIns/utf8';
import {createBackup} from '../../src/backup/createBackup';
import {encryptBackup} from '../../src/backup/encryption';
import {openBackup} from '../../src/backup/openBackup';
import {prepareDatabase, SCHEMA_VERSION} from '../../src/database/migrations';
import {replaceAllTables} from '../../src/queries/allTables';
import {openEmptyDatabase, TIMESTAMP} from './database';

/** The password of every backup in __tests__/fixtures. */
export const PASSWORD = 'عود café 🌹';
export const BACKUP_SERVICES = {crypto: webcrypto, utf8};

export function readFixture(fileName, schemaVersion = SCHEMA_VERSION) {
  return readFileSync(
    path.join(__dirname, '../fixtures', `v${schemaVersion}`, fileName),
  );
}

/** Returns a new copy of a payload that has the profiles "Sara" and "أبو خالد", and rows in every table. */
export function readFixturePayload(schemaVersion) {
  return JSON.parse(readFixture('payload.json', schemaVersion));
}

export async function createDatabaseWithTables(tables, options) {
  const database = await openEmptyDatabase(options);
  await prepareDatabase(database);
  await replaceAllTables(database, tables);
  return database;
}

export function createFixtureDatabase(options) {
  return createDatabaseWithTables(readFixturePayload().tables, options);
}

export function encryptText(text) {
  return encryptBackup(webcrypto, utf8.encode(text), PASSWORD);
}

export function backUpDatabase(database, services = BACKUP_SERVICES) {
  return createBackup(services, database, {
    password: PASSWORD,
    createdAt: TIMESTAMP,
  });
}

export async function restoreDatabase(
  database,
  fileBytes,
  services = BACKUP_SERVICES,
) {
  const {tables} = await openBackup(services, fileBytes, PASSWORD);
  await replaceAllTables(database, tables);
}

export async function listTableNames(database) {
  const rows = await database.execute(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  return rows.map(row => row.name);
}

export function readSchema(database) {
  return database.execute('SELECT name, sql FROM sqlite_schema ORDER BY name');
}

/** Reads every table of the schema in storage order, without the backup's own queries. */
export async function dumpDatabase(database) {
  const tables = {};
  for (const tableName of await listTableNames(database)) {
    tables[tableName] = await database.execute(
      `SELECT * FROM ${tableName} NOT INDEXED`,
    );
  }
  return tables;
}

/** Services that derive keys with one PBKDF2 iteration, for tests that open many files. */
export const FAST_BACKUP_SERVICES = {
  utf8,
  crypto: {
    getRandomValues: bytes => webcrypto.getRandomValues(bytes),
    subtle: {
      importKey: (...args) => webcrypto.subtle.importKey(...args),
      encrypt: (...args) => webcrypto.subtle.encrypt(...args),
      decrypt: (...args) => webcrypto.subtle.decrypt(...args),
      deriveKey: (algorithm, ...args) =>
        webcrypto.subtle.deriveKey({...algorithm, iterations: 1}, ...args),
    },
  },
};
