import {shareSheet} from '../../src/native/shareSheet';
import {mockPlatform, PLATFORMS} from './mocks/platform';

const mockNativeOpen = jest.fn();

// Only the native module is mocked; the library's cancellation handling runs.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  const shareModule = {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: options => mockNativeOpen(options),
  };
  return {
    ...registry,
    getEnforcing: name =>
      name === 'RNShare' ? shareModule : registry.getEnforcing(name),
  };
});

const FILE = {uri: 'file:///cache/card.png', mimeType: 'image/png'};
const CANCELED_STATUSES = {ios: 'cancelled', android: 'unknown'};

describe.each(PLATFORMS)('shareFile on %s', platform => {
  mockPlatform(platform);

  test('passes the file and its type to the share sheet', async () => {
    mockNativeOpen.mockResolvedValue({success: true});
    await shareSheet.shareFile(FILE);
    const expectedUrlOption =
      platform === 'ios' ? {urls: [FILE.uri]} : {url: FILE.uri};
    expect(mockNativeOpen).toHaveBeenLastCalledWith(
      expect.objectContaining({...expectedUrlOption, type: FILE.mimeType}),
    );
  });

  test('reports a completed share', async () => {
    mockNativeOpen.mockResolvedValue({success: true});
    expect(await shareSheet.shareFile(FILE)).toBe('shared');
  });

  test(`reports a canceled result as ${CANCELED_STATUSES[platform]}`, async () => {
    mockNativeOpen.mockResolvedValue({success: false, message: 'CANCELED'});
    expect(await shareSheet.shareFile(FILE)).toBe(CANCELED_STATUSES[platform]);
  });

  test('rejects when sharing fails', async () => {
    mockNativeOpen.mockRejectedValue(new Error('activityError'));
    await expect(shareSheet.shareFile(FILE)).rejects.toThrow('activityError');
  });
});
