import {webcrypto} from 'node:crypto';
import {BACKUP_STAGES, createBackup} from '../../src/backup/createBackup';
import {MAXIMUM_BACKUP_BYTE_COUNT} from '../../src/backup/encryption';
import {openBackup} from '../../src/backup/openBackup';
import {
  backUpDatabase,
  createFixtureDatabase,
  FAST_BACKUP_SERVICES,
  PASSWORD,
  readFixturePayload,
} from '../support/backup';
import {TIMESTAMP} from '../support/database';

function replaceEncrypt(encrypt) {
  const {crypto, utf8} = FAST_BACKUP_SERVICES;
  return {utf8, crypto: {...crypto, subtle: {...crypto.subtle, encrypt}}};
}

test('reports each stage in order', async () => {
  const onStage = jest.fn();

  await createBackup(FAST_BACKUP_SERVICES, await createFixtureDatabase(), {
    password: PASSWORD,
    createdAt: TIMESTAMP,
    onStage,
  });

  expect(onStage.mock.calls.flat()).toEqual(BACKUP_STAGES);
});

test('rejects a file that decrypts to other bytes', async () => {
  const services = replaceEncrypt((algorithm, key, bytes) =>
    webcrypto.subtle.encrypt(algorithm, key, bytes.subarray(1)),
  );

  await expect(
    backUpDatabase(await createFixtureDatabase(), services),
  ).rejects.toThrow('differs from the plaintext');
});

test('rejects a file that restore would refuse as too large', async () => {
  const services = replaceEncrypt(
    async () => new ArrayBuffer(MAXIMUM_BACKUP_BYTE_COUNT),
  );

  await expect(
    backUpDatabase(await createFixtureDatabase(), services),
  ).rejects.toMatchObject({code: 'tooLarge'});
});

test('reads every table before a write that follows the first row read', async () => {
  const database = await createFixtureDatabase();
  async function execute(sql, params) {
    const rows = await database.execute(sql, params);
    if (!sql.includes('pragma_table_info')) {
      await database.execute('DELETE FROM profiles');
    }
    return rows;
  }

  const fileBytes = await backUpDatabase({execute}, FAST_BACKUP_SERVICES);

  expect(await openBackup(FAST_BACKUP_SERVICES, fileBytes, PASSWORD)).toEqual(
    readFixturePayload(),
  );
});
