import {PixelRatio, Platform} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import {files} from '../../src/native/files';
import {viewCapture} from '../../src/native/viewCapture';
import RNFS, {
  listFilePaths,
  resetFileSystem,
  seedFile,
} from './mocks/fileSystem';
import {mockPlatform} from './mocks/platform';

jest.mock('react-native-fs', () => require('./mocks/fileSystem'));
jest.mock('react-native-quick-base64', () => require('./mocks/base64'));
jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

const VIEW = {};
const CARD = {width: 1080, height: 1080, fileName: 'card.png'};

/** Writes the image's pixel size as its content. iOS takes points and returns a bare path. */
async function simulateCapture(view, {width, height}) {
  const isIos = Platform.OS === 'ios';
  const convertToPixels = length =>
    isIos ? Math.ceil(length * PixelRatio.get()) : Math.trunc(length);
  const path = '/tmp/snapshot.png';
  seedFile(path, `${convertToPixels(width)}x${convertToPixels(height)}`);
  return isIos ? path : `file://${path}`;
}

describe.each([
  ['ios', 2],
  ['ios', 3],
  ['android', 2.625],
  ['android', 3.5],
])('viewCapture on %s at pixel ratio %s', (platform, pixelRatio) => {
  mockPlatform(platform);
  beforeEach(() => {
    resetFileSystem();
    jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
    captureRef.mockImplementation(simulateCapture);
  });

  test('exposes the pixel ratio', () => {
    expect(viewCapture.pixelRatio).toBe(pixelRatio);
  });

  test.each([
    [1080, 1080],
    [1080, 1350],
    [1080, 1920],
    [1200, 628],
  ])('captures exactly %ix%i pixels', async (width, height) => {
    const uri = await viewCapture.captureView(VIEW, {...CARD, width, height});
    expect(await RNFS.readFile(uri)).toBe(`${width}x${height}`);
  });

  test('returns a file URI in the internal cache', async () => {
    expect(await viewCapture.captureView(VIEW, CARD)).toMatch(
      new RegExp(`^file://${RNFS.CachesDirectoryPath}/.+/card\\.png$`),
    );
  });

  test('leaves no image that outlives clearCache', async () => {
    await viewCapture.captureView(VIEW, CARD);
    await files.clearCache();
    expect(listFilePaths()).toEqual([]);
  });

  test('rejects when the capture fails', async () => {
    captureRef.mockRejectedValue(new Error('No view found'));
    await expect(viewCapture.captureView(VIEW, CARD)).rejects.toThrow(
      'No view found',
    );
  });
});
