import {createFiles} from '../../dev/standIns/files';
import {encryptBackup} from '../../src/backup/encryption';
import {pickBackupFile} from '../../src/backup/openBackup';
import {SCHEMA_VERSION} from '../../src/database/migrations';
import {
  backUpDatabase,
  createFixtureDatabase,
  dumpDatabase,
  FAST_BACKUP_SERVICES,
  PASSWORD,
  readFixture,
  readFixturePayload,
  restoreDatabase,
} from '../support/backup';
import {createTestDatabase} from '../support/database';

const {crypto, utf8} = FAST_BACKUP_SERVICES;

let validBytes;

beforeAll(async () => {
  validBytes = await backUpDatabase(
    await createFixtureDatabase(),
    FAST_BACKUP_SERVICES,
  );
});

/** Expects a restore to reject with code and to leave every row as it was. */
async function expectRefusal(fileBytes, code) {
  const database = await createTestDatabase();
  const rowsBefore = await dumpDatabase(database);

  await expect(
    restoreDatabase(database, fileBytes, FAST_BACKUP_SERVICES),
  ).rejects.toMatchObject({code});

  expect(await dumpDatabase(database)).toEqual(rowsBefore);
}

// Each part's name, an index inside it (negative from the end) and the error code once it is modified.
const FILE_PARTS = [
  ['magic', 4, 'notBackup'],
  ['salt', 5, 'cannotOpen'],
  ['nonce', 21, 'cannotOpen'],
  ['first ciphertext byte', 33, 'cannotOpen'],
  ['last ciphertext byte', -17, 'cannotOpen'],
  ['tag', -1, 'cannotOpen'],
];

test.each(FILE_PARTS)(
  'refuses a flipped bit in the %s',
  async (_name, index, code) => {
    const byte = validBytes.at(index);

    await expectRefusal(
      validBytes.with(index, byte % 2 === 0 ? byte + 1 : byte - 1),
      code,
    );
  },
);

test.each([
  ['start', 0, 'notBackup'],
  ['magic', 3, 'notBackup'],
  ['salt', 12, 'notBackup'],
  ['nonce', 27, 'notBackup'],
  ['ciphertext', 200, 'cannotOpen'],
  ['end of the ciphertext', -16, 'cannotOpen'],
  ['tag', -1, 'cannotOpen'],
])('refuses a file truncated at the %s', async (_name, end, code) => {
  await expectRefusal(validBytes.slice(0, end), code);
});

test('refuses a file with an appended byte', async () => {
  await expectRefusal(Uint8Array.from([...validBytes, 10]), 'cannotOpen');
});

function serializeModifiedPayload(modifyTables) {
  const payload = readFixturePayload();
  modifyTables(payload.tables);
  return JSON.stringify(payload);
}

test.each([
  ['empty text', ''],
  ['truncated JSON', '{"schemaVersion":1,'],
  ['null', 'null'],
  ['an array', '[]'],
  [
    'a wrong type',
    serializeModifiedPayload(tables => (tables.waterLogs[0].ml = '250')),
  ],
  [
    'a duplicate key',
    serializeModifiedPayload(tables => tables.stories.push(tables.stories[0])),
  ],
  [
    'a dangling reference',
    serializeModifiedPayload(tables => (tables.purchases = [])),
  ],
  [
    'an unknown table',
    serializeModifiedPayload(tables => (tables.friends = [])),
  ],
  [
    'an unknown column',
    serializeModifiedPayload(tables => (tables.stories[0].title = 'x')),
  ],
])('refuses a well-encrypted file that holds %s', async (_name, text) => {
  await expectRefusal(
    await encryptBackup(crypto, utf8.encode(text), PASSWORD),
    'cannotOpen',
  );
});

test('asks for an update when schemaVersion is newer, whatever the tables hold', async () => {
  const json = JSON.stringify({
    schemaVersion: SCHEMA_VERSION + 1,
    tables: {friends: []},
  });

  await expectRefusal(
    await encryptBackup(crypto, utf8.encode(json), PASSWORD),
    'newerVersion',
  );
});

describe('pickBackupFile', () => {
  async function createPickerServices(bytes) {
    const files = createFiles();
    const uri = await files.writeCacheFile('picked-file', bytes);
    return {
      uri,
      files,
      documentPicker: {
        pickFile: async () => ({status: 'picked', uri, fileName: 'a.pdbk'}),
      },
    };
  }

  test('deletes the copy of a backup from the cache', async () => {
    const services = await createPickerServices(readFixture('backup.pdbk'));

    await pickBackupFile(services);

    await expect(services.files.readFile(services.uri)).rejects.toThrow(
      'ENOENT',
    );
  });

  test('deletes the copy of a refused file from the cache', async () => {
    const services = await createPickerServices(utf8.encode('a letter'));

    await expect(pickBackupFile(services)).rejects.toMatchObject({
      code: 'notBackup',
    });

    await expect(services.files.readFile(services.uri)).rejects.toThrow(
      'ENOENT',
    );
  });

  test('refuses a file above 100 MB without reading it', async () => {
    const pickFile = jest.fn(async () => ({status: 'tooLarge'}));

    await expect(
      pickBackupFile({documentPicker: {pickFile}}),
    ).rejects.toMatchObject({code: 'tooLarge'});

    expect(pickFile).toHaveBeenCalledWith({
      maximumByteCount: 100 * 1024 * 1024,
    });
  });

  test('resolves to null on cancellation', async () => {
    const documentPicker = {pickFile: async () => ({status: 'cancelled'})};

    expect(await pickBackupFile({documentPicker})).toBeNull();
  });
});
