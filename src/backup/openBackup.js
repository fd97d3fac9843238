import {SCHEMA_VERSION} from '../database/migrations';
import {BackupError} from './BackupError';
import {
  checkBackupHeader,
  decryptBackup,
  MAXIMUM_BACKUP_BYTE_COUNT,
} from './encryption';
import {findPayloadViolation} from './payloadValidation';

/** Resolves to {fileName, fileBytes}, or null on cancellation. The picker's copy never stays in the cache. */
export async function pickBackupFile({documentPicker, files}) {
  const {status, uri, fileName} = await documentPicker.pickFile({
    maximumByteCount: MAXIMUM_BACKUP_BYTE_COUNT,
  });
  if (status === 'cancelled') {
    return null;
  }
  if (status === 'tooLarge') {
    throw new BackupError(
      'tooLarge',
      `The picked file exceeds ${MAXIMUM_BACKUP_BYTE_COUNT} bytes`,
    );
  }
  try {
    const fileBytes = await files.readFile(uri);
    checkBackupHeader(fileBytes);
    return {fileName, fileBytes};
  } finally {
    await files.deleteFile(uri);
  }
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError('cannotOpen', 'The plaintext is not JSON');
  }
}

/** Resolves to the validated {schemaVersion, createdAt, tables}, or rejects with a BackupError. It writes nothing. */
export async function openBackup({crypto, utf8}, fileBytes, password) {
  const payload = parseJson(
    utf8.decode(await decryptBackup(crypto, fileBytes, password)),
  );
  const schemaVersion = payload?.schemaVersion;
  if (Number.isInteger(schemaVersion) && schemaVersion > SCHEMA_VERSION) {
    throw new BackupError(
      'newerVersion',
      `schemaVersion ${schemaVersion} is newer than ${SCHEMA_VERSION}`,
    );
  }

  const violation = findPayloadViolation(payload);
  if (violation) {
    throw new BackupError('cannotOpen', violation);
  }
  return payload;
}
