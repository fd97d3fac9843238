import {createFiles} from '../../dev/standIns/files';
import {files as nativeFiles} from '../../src/native/files';
import RNFS, {
  listFilePaths,
  resetFileSystem,
  seedFile,
} from './mocks/fileSystem';

jest.mock('react-native-fs', () => require('./mocks/fileSystem'));
jest.mock('react-native-quick-base64', () => require('./mocks/base64'));

const BYTES = Uint8Array.of(0, 127, 128, 255);

beforeEach(resetFileSystem);
afterEach(() => jest.restoreAllMocks());

describe.each([
  ['native adapter', nativeFiles],
  ['preview stand-in', createFiles()],
])('files contract of the %s', (name, files) => {
  test('reads back the bytes that it wrote', async () => {
    const uri = await files.writeCacheFile('backup.pdbk', BYTES);
    expect(await files.readFile(uri)).toEqual(BYTES);
  });

  test('returns a file URI that ends in the file name', async () => {
    expect(await files.writeCacheFile('card.png', BYTES)).toMatch(
      /^file:\/\/\/.+\/card\.png$/,
    );
  });

  test('keeps an earlier file of the same name', async () => {
    const uri = await files.writeCacheFile('card.png', BYTES);
    await files.writeCacheFile('card.png', Uint8Array.of(1));
    expect(await files.readFile(uri)).toEqual(BYTES);
  });

  test.each(['', '..', '../card.png', 'my card.png', 'نفحة.png'])(
    'rejects the file name "%s"',
    async fileName => {
      await expect(files.writeCacheFile(fileName, BYTES)).rejects.toThrow(
        'fileName',
      );
    },
  );

  test('rejects reading a deleted file', async () => {
    const uri = await files.writeCacheFile('card.png', BYTES);
    await files.deleteFile(uri);
    await expect(files.readFile(uri)).rejects.toThrow('ENOENT');
  });

  test('accepts deleting a missing file', async () => {
    await expect(files.deleteFile('file:///missing')).resolves.toBeUndefined();
  });

  test('clearCache removes written files', async () => {
    const uri = await files.writeCacheFile('card.png', BYTES);
    await files.clearCache();
    await expect(files.readFile(uri)).rejects.toThrow('ENOENT');
  });

  test('clearCache accepts an empty cache', async () => {
    await expect(files.clearCache()).resolves.toBeUndefined();
  });
});

describe('native files', () => {
  test("writes inside the cache that Android's share provider exposes", async () => {
    expect(await nativeFiles.writeCacheFile('card.png', BYTES)).toContain(
      `file://${RNFS.CachesDirectoryPath}/`,
    );
  });

  test("clearCache keeps other libraries' cache files", async () => {
    const path = `${RNFS.CachesDirectoryPath}/image_cache/entry`;
    seedFile(path, BYTES);
    await nativeFiles.writeCacheFile('card.png', BYTES);
    await nativeFiles.clearCache();
    expect(listFilePaths()).toEqual([path]);
  });

  test('rejects when the write fails', async () => {
    jest.spyOn(RNFS, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
    await expect(nativeFiles.writeCacheFile('card.png', BYTES)).rejects.toThrow(
      'ENOSPC',
    );
  });
});
