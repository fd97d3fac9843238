import {
  createCipheriv,
  createDecipheriv,
  pbkdf2Sync,
  randomBytes,
  webcrypto,
} from 'node:crypto';
import {utf8} from '../../dev/standIns/utf8';
import {decryptBackup, encryptBackup} from '../../src/backup/encryption';
import {
  backUpDatabase,
  createFixtureDatabase,
  encryptText,
  PASSWORD,
  readFixturePayload,
} from '../support/backup';

const deriveKey = salt => pbkdf2Sync(PASSWORD, salt, 200000, 32, 'sha256');

async function decryptText(fileBytes, password) {
  return utf8.decode(await decryptBackup(webcrypto, fileBytes, password));
}

test('writes a file that createDecipheriv alone decrypts', async () => {
  const file = Buffer.from(await backUpDatabase(await createFixtureDatabase()));

  const decipher = createDecipheriv(
    'aes-256-gcm',
    deriveKey(file.subarray(5, 21)),
    file.subarray(21, 33),
  );
  decipher.setAuthTag(file.subarray(-16));
  const plaintext = Buffer.concat([
    decipher.update(file.subarray(33, -16)),
    decipher.final(),
  ]);

  expect(JSON.parse(plaintext)).toEqual(readFixturePayload());
});

test('reads a file that createCipheriv wrote', async () => {
  const salt = randomBytes(16);
  const nonce = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', deriveKey(salt), nonce);
  const file = Buffer.concat([
    Buffer.from('PDBK1'),
    salt,
    nonce,
    cipher.update('نفحة'),
    cipher.final(),
    cipher.getAuthTag(),
  ]);

  expect(await decryptText(file, PASSWORD)).toBe('نفحة');
});

test('starts the file with PDBK1', async () => {
  expect(utf8.decode((await encryptText('')).subarray(0, 5))).toBe('PDBK1');
});

test.each([
  ['salt', 5, 21],
  ['nonce', 21, 33],
])('draws a new %s for each file', async (_name, start, end) => {
  const [first, second] = await Promise.all([
    encryptText('text'),
    encryptText('text'),
  ]);

  expect(first.slice(start, end)).not.toEqual(second.slice(start, end));
});

test('encrypts only the bytes of a subarray', async () => {
  const fileBytes = await encryptBackup(
    webcrypto,
    utf8.encode('rosewood').subarray(4),
    PASSWORD,
  );

  expect(await decryptText(fileBytes, PASSWORD)).toBe('wood');
});

test('accepts the password in another Unicode normalization form', async () => {
  expect(
    await decryptText(await encryptText('text'), PASSWORD.normalize('NFD')),
  ).toBe('text');
});

test.each([
  ['another password', 'another password'],
  ['a trailing space', `${PASSWORD} `],
  ['another case', PASSWORD.toUpperCase()],
  ['an empty password', ''],
])('rejects %s', async (_name, password) => {
  await expect(
    decryptText(await encryptText('text'), password),
  ).rejects.toMatchObject({code: 'cannotOpen'});
});
