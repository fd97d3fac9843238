const FILE_NAME_PATTERN = /^\w[\w.-]*$/;

/** An in-memory cache directory with the file name rule of src/native/files.js. */
export function createFiles() {
  const bytesByUri = new Map();
  let fileCount = 0;

  return {
    async writeCacheFile(fileName, bytes) {
      if (!FILE_NAME_PATTERN.test(fileName)) {
        throw new Error(
          `fileName "${fileName}" must match ${FILE_NAME_PATTERN}`,
        );
      }
      if (!ArrayBuffer.isView(bytes)) {
        throw new TypeError('bytes must be a Uint8Array');
      }
      fileCount += 1;
      const uri = `file:///cache/nafha/${fileCount}/${fileName}`;
      bytesByUri.set(uri, new Uint8Array(bytes));
      return uri;
    },

    async readFile(uri) {
      if (!bytesByUri.has(uri)) {
        throw new Error(`ENOENT: no such file or directory, open '${uri}'`);
      }
      return new Uint8Array(bytesByUri.get(uri));
    },

    async deleteFile(uri) {
      bytesByUri.delete(uri);
    },

    async clearCache() {
      bytesByUri.clear();
    },
  };
}
