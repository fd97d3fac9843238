import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {documentPicker} from '../../src/native/documentPicker';
import {files} from '../../src/native/files';
import RNFS, {
  listFilePaths,
  resetFileSystem,
  seedFile,
} from './mocks/fileSystem';
import {createNativeError, mockPlatform, PLATFORMS} from './mocks/platform';

jest.mock('react-native-fs', () => require('./mocks/fileSystem'));
jest.mock('react-native-quick-base64', () => require('./mocks/base64'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {allFiles: '*/*'},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

const BYTES = Uint8Array.of(1, 2, 3, 4);
const FILE_NAME = 'نسخة 1.pdbk';
const IOS_INBOX_PATH = `/tmp/Inbox/${FILE_NAME}`;
const AT_LIMIT = {maximumByteCount: BYTES.length};
const BELOW_SIZE = {maximumByteCount: BYTES.length - 1};

/** iOS imports a copy and later moves it; Android returns a content URI and later copies it. */
function mockSelection({size = BYTES.length} = {}) {
  const isIos = Platform.OS === 'ios';
  if (isIos) {
    seedFile(IOS_INBOX_PATH, BYTES);
  }
  const uri = isIos ? encodeURI(`file://${IOS_INBOX_PATH}`) : 'content://1';
  pick.mockResolvedValue([{uri, name: FILE_NAME, size}]);
  keepLocalCopy.mockImplementation(async ({files: [{fileName}]}) => {
    const copyPath = `${RNFS.CachesDirectoryPath}/random/${fileName}`;
    seedFile(copyPath, BYTES);
    if (isIos) {
      await RNFS.unlink(IOS_INBOX_PATH);
    }
    return [{status: 'success', localUri: encodeURI(`file://${copyPath}`)}];
  });
}

describe.each(PLATFORMS)('pickFile on %s', platform => {
  mockPlatform(platform);
  beforeEach(() => {
    resetFileSystem();
    keepLocalCopy.mockReset();
  });

  test('returns the original file name', async () => {
    mockSelection();
    expect(await documentPicker.pickFile(AT_LIMIT)).toMatchObject({
      status: 'picked',
      fileName: FILE_NAME,
    });
  });

  test('returns a URI that readFile can read', async () => {
    mockSelection();
    const {uri} = await documentPicker.pickFile(AT_LIMIT);
    expect(await files.readFile(uri)).toEqual(BYTES);
  });

  test('leaves no copy that outlives clearCache', async () => {
    mockSelection();
    await documentPicker.pickFile(AT_LIMIT);
    await files.clearCache();
    expect(listFilePaths()).toEqual([]);
  });

  test('refuses an oversized file without copying it', async () => {
    mockSelection();
    expect(await documentPicker.pickFile(BELOW_SIZE)).toEqual({
      status: 'tooLarge',
    });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('refuses an oversized file whose provider reports no size', async () => {
    mockSelection({size: null});
    expect(await documentPicker.pickFile(BELOW_SIZE)).toEqual({
      status: 'tooLarge',
    });
  });

  test.each([BYTES.length, null])(
    'keeps no copy of a refused file of reported size %s',
    async size => {
      mockSelection({size});
      await documentPicker.pickFile(BELOW_SIZE);
      expect(listFilePaths()).toEqual([]);
    },
  );

  test('reports cancellation', async () => {
    pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));
    expect(await documentPicker.pickFile(AT_LIMIT)).toEqual({
      status: 'cancelled',
    });
  });

  test('rejects when the picker fails', async () => {
    pick.mockRejectedValue(createNativeError('ASYNC_OP_IN_PROGRESS'));
    await expect(documentPicker.pickFile(AT_LIMIT)).rejects.toThrow(
      'ASYNC_OP_IN_PROGRESS',
    );
  });

  test('rejects when access to the file is denied', async () => {
    mockSelection();
    keepLocalCopy.mockResolvedValue([
      {status: 'error', copyError: 'Permission Denial'},
    ]);
    await expect(documentPicker.pickFile(AT_LIMIT)).rejects.toThrow(
      'Permission Denial',
    );
  });
});
