import RNFS from 'react-native-fs';
import {fromByteArray, toByteArray} from 'react-native-quick-base64';
import {v4 as createUuid} from 'uuid';

// Android's share provider exposes the internal cache and no other private directory.
const CACHE_DIRECTORY = `${RNFS.CachesDirectoryPath}/nafha`;

// react-native-fs does not percent-decode URIs, so a name must need no encoding.
const FILE_NAME_PATTERN = /^\w[\w.-]*$/;

/** Each file gets its own directory, so a new file never replaces one that another app is still reading. */
async function createCachePath(fileName) {
  if (!FILE_NAME_PATTERN.test(fileName)) {
    throw new Error(`fileName "${fileName}" must match ${FILE_NAME_PATTERN}`);
  }
  const directory = `${CACHE_DIRECTORY}/${createUuid()}`;
  await RNFS.mkdir(directory);
  return `${directory}/${fileName}`;
}

/** Moves a file that a library created to where `clearCache` removes it, and returns its URI. */
export async function moveToCache(sourceUri, fileName) {
  const path = await createCachePath(fileName);
  await RNFS.moveFile(sourceUri, path);
  return `file://${path}`;
}

async function writeCacheFile(fileName, bytes) {
  const path = await createCachePath(fileName);
  await RNFS.writeFile(path, fromByteArray(bytes), 'base64');
  return `file://${path}`;
}

async function readFile(uri) {
  return toByteArray(await RNFS.readFile(uri, 'base64'));
}

/** Deletes a file or directory. A missing one is not an error: the OS evicts cache files. */
async function deleteFile(uri) {
  if (await RNFS.exists(uri)) {
    await RNFS.unlink(uri);
  }
}

export const files = {
  writeCacheFile,
  readFile,
  deleteFile,
  clearCache: () => deleteFile(CACHE_DIRECTORY),
};
