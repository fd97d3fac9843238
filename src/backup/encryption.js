import {BackupError} from './BackupError';

// The file layout is specified in docs/backup.md.
const MAGIC = 'PDBK1';
const MAGIC_BYTES = Uint8Array.from(MAGIC, letter => letter.charCodeAt(0));
const SALT_LENGTH = 16;
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;
const ITERATION_COUNT = 200000;

const SALT_OFFSET = MAGIC_BYTES.length;
const NONCE_OFFSET = SALT_OFFSET + SALT_LENGTH;
const CIPHERTEXT_OFFSET = NONCE_OFFSET + NONCE_LENGTH;

export const MAXIMUM_BACKUP_MEGABYTES = 100;
export const MAXIMUM_BACKUP_BYTE_COUNT = MAXIMUM_BACKUP_MEGABYTES * 1024 * 1024;

async function deriveKey({subtle}, password, salt) {
  const passwordKey = await subtle.importKey(
    'raw',
    new TextEncoder().encode(password.normalize('NFC')),
    'PBKDF2',
    false,
    ['deriveKey'],
  );
  return subtle.deriveKey(
    {name: 'PBKDF2', hash: 'SHA-256', salt, iterations: ITERATION_COUNT},
    passwordKey,
    {name: 'AES-GCM', length: 256},
    false,
    ['encrypt', 'decrypt'],
  );
}

/** Throws a BackupError unless fileBytes has the magic and room for the salt, nonce and tag. */
export function checkBackupHeader(fileBytes) {
  const hasMagic = MAGIC_BYTES.every(
    (byte, index) => fileBytes[index] === byte,
  );
  if (!hasMagic || fileBytes.length < CIPHERTEXT_OFFSET + TAG_LENGTH) {
    throw new BackupError(
      'notBackup',
      `fileBytes has no complete ${MAGIC} header`,
    );
  }
}

/** crypto has the WebCrypto members subtle and getRandomValues. Resolves to the file's bytes. */
export async function encryptBackup(crypto, plaintextBytes, password) {
  const salt = crypto.getRandomValues(new Uint8Array(SALT_LENGTH));
  const nonce = crypto.getRandomValues(new Uint8Array(NONCE_LENGTH));
  const key = await deriveKey(crypto, password, salt);
  // WebCrypto appends the tag to the ciphertext.
  const ciphertext = await crypto.subtle.encrypt(
    {name: 'AES-GCM', iv: nonce},
    key,
    plaintextBytes,
  );

  const fileBytes = new Uint8Array(CIPHERTEXT_OFFSET + ciphertext.byteLength);
  fileBytes.set(MAGIC_BYTES);
  fileBytes.set(salt, SALT_OFFSET);
  fileBytes.set(nonce, NONCE_OFFSET);
  fileBytes.set(new Uint8Array(ciphertext), CIPHERTEXT_OFFSET);
  return fileBytes;
}

/** Resolves to the plaintext bytes. A wrong password and a modified file reject with the same BackupError. */
export async function decryptBackup(crypto, fileBytes, password) {
  checkBackupHeader(fileBytes);
  const salt = fileBytes.subarray(SALT_OFFSET, NONCE_OFFSET);
  const nonce = fileBytes.subarray(NONCE_OFFSET, CIPHERTEXT_OFFSET);
  const key = await deriveKey(crypto, password, salt);
  try {
    return new Uint8Array(
      await crypto.subtle.decrypt(
        {name: 'AES-GCM', iv: nonce},
        key,
        fileBytes.subarray(CIPHERTEXT_OFFSET),
      ),
    );
  } catch (error) {
    throw new BackupError(
      'cannotOpen',
      `AES-GCM decryption failed: ${error.message}`,
    );
  }
}
