import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {PermissionsAndroid, Platform} from 'react-native';
import {gallery} from '../../src/native/gallery';
import {createNativeError, mockPlatform} from './mocks/platform';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: {saveAsset: jest.fn()},
}));

const URI = 'file:///cache/card.png';

function mockPermissionResult(result) {
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);
}

function mockSystem(platform, version) {
  mockPlatform(platform);
  beforeEach(() => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    CameraRoll.saveAsset.mockReset().mockResolvedValue({node: {id: '1'}});
    mockPermissionResult('granted');
  });
}

describe.each([
  ['ios', '18.0', []],
  ['android', 28, [['android.permission.WRITE_EXTERNAL_STORAGE']]],
  ['android', 29, []],
])('saveImage on %s %s', (platform, version, expectedRequests) => {
  mockSystem(platform, version);

  test('saves the photo outside any album', async () => {
    expect(await gallery.saveImage(URI)).toBe('saved');
    expect(CameraRoll.saveAsset).toHaveBeenCalledWith(URI, {type: 'photo'});
  });

  test(`requests ${expectedRequests.length} Android permissions`, async () => {
    await gallery.saveImage(URI);
    expect(PermissionsAndroid.request.mock.calls).toEqual(expectedRequests);
  });

  test('rejects when the save fails', async () => {
    CameraRoll.saveAsset.mockRejectedValue(
      createNativeError('E_UNABLE_TO_SAVE'),
    );
    await expect(gallery.saveImage(URI)).rejects.toThrow('E_UNABLE_TO_SAVE');
  });
});

describe('denial on iOS', () => {
  mockSystem('ios', '18.0');

  test.each(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'])(
    'reports %s as denied',
    async code => {
      CameraRoll.saveAsset.mockRejectedValue(createNativeError(code));
      expect(await gallery.saveImage(URI)).toBe('denied');
    },
  );
});

describe('denial on Android 9', () => {
  mockSystem('android', 28);

  test.each(['denied', 'never_ask_again'])(
    'reports %s as denied without saving',
    async result => {
      mockPermissionResult(result);
      expect(await gallery.saveImage(URI)).toBe('denied');
      expect(CameraRoll.saveAsset).not.toHaveBeenCalled();
    },
  );
});
