import {SCHEMA_VERSION} from '../database/migrations';
import {readAllTables} from '../queries/allTables';
import {BackupError} from './BackupError';
import {
  decryptBackup,
  encryptBackup,
  MAXIMUM_BACKUP_BYTE_COUNT,
} from './encryption';

export const BACKUP_STAGES = ['reading', 'encrypting', 'verifying'];

/**
 * Resolves to the bytes of a backup of every profile, once they have been
 * decrypted and compared. onStage receives each of BACKUP_STAGES as it starts.
 */
export async function createBackup(
  {crypto, utf8},
  database,
  {password, createdAt, onStage},
) {
  onStage?.('reading');
  const tables = await readAllTables(database);
  const json = JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    createdAt,
    tables,
  });

  onStage?.('encrypting');
  const fileBytes = await encryptBackup(crypto, utf8.encode(json), password);
  if (fileBytes.length > MAXIMUM_BACKUP_BYTE_COUNT) {
    throw new BackupError(
      'tooLarge',
      `fileBytes.length ${fileBytes.length} exceeds the ${MAXIMUM_BACKUP_BYTE_COUNT} that restore accepts`,
    );
  }

  onStage?.('verifying');
  if (utf8.decode(await decryptBackup(crypto, fileBytes, password)) !== json) {
    throw new Error('Decrypted fileBytes differs from the plaintext');
  }
  return fileBytes;
}
