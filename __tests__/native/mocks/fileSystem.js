// An in-memory react-native-fs. Like the library, it strips `file://` without
// percent-decoding, needs parent directories, and rejects a missing path.
import {dirname} from 'node:path/posix';

const bytesByPath = new Map();
const directories = new Set();

function convertToPath(uri) {
  return uri.replace(/^file:\/\//, '');
}

function readBytes(uri) {
  if (!bytesByPath.has(convertToPath(uri))) {
    throw new Error(`ENOENT: ${uri}`);
  }
  return bytesByPath.get(convertToPath(uri));
}

function writeBytes(uri, bytes) {
  if (!directories.has(dirname(convertToPath(uri)))) {
    throw new Error(`ENOENT: ${dirname(uri)}`);
  }
  bytesByPath.set(convertToPath(uri), bytes);
}

function createDirectory(path) {
  if (path !== '/') {
    directories.add(path);
    createDirectory(dirname(path));
  }
}

export function seedFile(path, bytes) {
  createDirectory(dirname(path));
  writeBytes(path, Buffer.from(bytes));
}

export function listFilePaths() {
  return [...bytesByPath.keys()];
}

export function resetFileSystem() {
  bytesByPath.clear();
  directories.clear();
}

const RNFS = {
  CachesDirectoryPath: '/app data/cache',
  DocumentDirectoryPath: '/app data/documents',

  mkdir: async uri => createDirectory(convertToPath(uri)),
  exists: async uri =>
    bytesByPath.has(convertToPath(uri)) || directories.has(convertToPath(uri)),
  stat: async uri => ({size: readBytes(uri).length}),
  readFile: async (uri, encoding = 'utf8') => readBytes(uri).toString(encoding),
  writeFile: async (uri, text, encoding = 'utf8') =>
    writeBytes(uri, Buffer.from(text, encoding)),

  async moveFile(sourceUri, destinationUri) {
    if (await RNFS.exists(destinationUri)) {
      throw new Error(`EEXIST: ${destinationUri}`);
    }
    writeBytes(destinationUri, readBytes(sourceUri));
    bytesByPath.delete(convertToPath(sourceUri));
  },

  async unlink(uri) {
    if (!(await RNFS.exists(uri))) {
      throw new Error(`ENOENT: ${uri}`);
    }
    for (const path of [...bytesByPath.keys(), ...directories]) {
      if (`${path}/`.startsWith(`${convertToPath(uri)}/`)) {
        bytesByPath.delete(path);
        directories.delete(path);
      }
    }
  },
};

export default RNFS;
