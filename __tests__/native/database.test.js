import {PLATFORMS} from './mocks/platform';
import {createSqliteHybridObject} from './mocks/sqliteHybridObject';

let mockHybridObject;

jest.mock('react-native-fs', () => require('./mocks/fileSystem'));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {createHybridObject: () => mockHybridObject},
}));

const CREATE_TABLE = 'CREATE TABLE notes (name TEXT UNIQUE)';
const INSERT_NOTE = 'INSERT INTO notes VALUES (?)';
const SELECT_NOTES = 'SELECT name FROM notes';

describe.each(PLATFORMS)('openDatabase on %s', platform => {
  let openDatabase;
  let RNFS;

  /** Discards all JavaScript state and keeps the native state, as a reload does. */
  function reloadJavaScript() {
    jest.resetModules();
    require('react-native').Platform.OS = platform;
    RNFS = require('react-native-fs').default;
    ({openDatabase} = require('../../src/native/database'));
  }

  async function openDatabaseWithTable() {
    const database = await openDatabase();
    await database.execute(CREATE_TABLE);
    return database;
  }

  beforeEach(async () => {
    mockHybridObject = await createSqliteHybridObject();
    reloadJavaScript();
  });

  test('opens the file in a directory that iCloud backup excludes', async () => {
    jest.spyOn(RNFS, 'mkdir');
    await openDatabase();
    expect(RNFS.mkdir).toHaveBeenCalledWith('/app data/documents/db', {
      NSURLIsExcludedFromBackupKey: true,
    });
    expect(mockHybridObject.open).toHaveBeenCalledWith('nafha.db', 'db');
  });

  test('resolves a query to row objects', async () => {
    const database = await openDatabaseWithTable();
    await database.execute(INSERT_NOTE, ['ورد']);
    expect(await database.execute(SELECT_NOTES)).toEqual([{name: 'ورد'}]);
  });

  test('rejects invalid SQL', async () => {
    const database = await openDatabase();
    await expect(database.execute('SELEKT')).rejects.toThrow('syntax error');
  });

  test('runs a query that is issued while a batch is pending', async () => {
    const database = await openDatabaseWithTable();
    const [, rows] = await Promise.all([
      database.executeBatch([{sql: INSERT_NOTE, params: ['oud']}]),
      database.execute(SELECT_NOTES),
    ]);
    expect(rows).toEqual([{name: 'oud'}]);
  });

  test('runs a batch statement whose params are empty', async () => {
    const database = await openDatabase();
    await database.executeBatch([
      {sql: CREATE_TABLE, params: []},
      {sql: INSERT_NOTE, params: ['oud']},
    ]);
    expect(await database.execute(SELECT_NOTES)).toEqual([{name: 'oud'}]);
  });

  test('accepts an empty batch', async () => {
    const database = await openDatabase();
    await expect(database.executeBatch([])).resolves.toBeUndefined();
  });

  test('rolls back a batch when a statement fails', async () => {
    const database = await openDatabaseWithTable();
    const statement = {sql: INSERT_NOTE, params: ['oud']};
    await expect(database.executeBatch([statement, statement])).rejects.toThrow(
      'UNIQUE',
    );
    expect(await database.execute(SELECT_NOTES)).toEqual([]);
  });

  test('can be called again while the database is open', async () => {
    await openDatabaseWithTable();
    const database = await openDatabase();
    expect(await database.execute(SELECT_NOTES)).toEqual([]);
  });

  test('can be retried after a failure to open', async () => {
    mockHybridObject.open.mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    });
    await expect(openDatabase()).rejects.toThrow('unable to open');
    const database = await openDatabaseWithTable();
    expect(await database.execute(SELECT_NOTES)).toEqual([]);
  });

  test('reopens after a JavaScript reload', async () => {
    await openDatabaseWithTable();
    reloadJavaScript();
    const database = await openDatabase();
    expect(await database.execute(SELECT_NOTES)).toEqual([]);
  });
});
