import RNFS from 'react-native-fs';
import {NitroSQLite, open} from 'react-native-nitro-sqlite';

const DATABASE_NAME = 'nafha.db';
const DATABASE_DIRECTORY_NAME = 'db';

let connection;

/** Resolves to `{execute, executeBatch}`. Later calls reuse the open connection. */
export async function openDatabase() {
  await RNFS.mkdir(`${RNFS.DocumentDirectoryPath}/${DATABASE_DIRECTORY_NAME}`, {
    NSURLIsExcludedFromBackupKey: true,
  });
  if (!connection) {
    closeStaleConnection();
    connection = open({name: DATABASE_NAME, location: DATABASE_DIRECTORY_NAME});
  }
  return {execute, executeBatch};
}

/** A native connection outlives a JavaScript reload and makes `open` throw. */
function closeStaleConnection() {
  try {
    NitroSQLite.native.close(DATABASE_NAME);
  } catch {
    // `close` throws when no connection exists, as on every cold start.
  }
}

async function execute(sql, params = []) {
  const {rows} = await connection.executeAsync(sql, params);
  return rows._array;
}

/** Runs `statements` in one transaction. */
async function executeBatch(statements) {
  if (statements.length > 0) {
    await connection.executeBatchAsync(statements.map(convertToCommand));
  }
}

/** The library reads `params: []` as zero parameter sets and skips the command. */
function convertToCommand({sql, params = []}) {
  return params.length > 0 ? {query: sql, params} : {query: sql};
}
