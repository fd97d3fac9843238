import AsyncStorage from '@react-native-async-storage/async-storage';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import HapticFeedback from 'react-native-haptic-feedback';
import {install} from 'react-native-quick-crypto';
import {createNativeServices} from '../../src/native/createNativeServices';
import {mockPlatform, PLATFORMS} from './mocks/platform';

jest.mock('../../src/native/database', () => ({}));
jest.mock('../../src/native/documentPicker', () => ({}));
jest.mock('../../src/native/files', () => ({}));
jest.mock('../../src/native/gallery', () => ({}));
jest.mock('../../src/native/shareSheet', () => ({}));
jest.mock('../../src/native/viewCapture', () => ({}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-quick-crypto', () => {
  const {subtle, randomFillSync} = require('node:crypto');
  return {
    install: jest.fn(),
    subtle,
    getRandomValues: randomFillSync,
    Buffer: require('node:buffer').Buffer,
  };
});

describe.each(PLATFORMS)('native services on %s', platform => {
  let services;

  mockPlatform(platform);
  beforeEach(() => {
    services = createNativeServices();
  });

  test('installs the global crypto', () => {
    expect(install).toHaveBeenCalled();
  });

  test('crypto has the WebCrypto shape', () => {
    expect(services.crypto).toEqual({
      subtle: require('node:crypto').subtle,
      getRandomValues: expect.any(Function),
    });
  });

  test('utf8 round-trips Arabic and emoji', () => {
    const {encode, decode} = services.utf8;
    expect(decode(encode('نفحة 🌹'))).toBe('نفحة 🌹');
  });

  test('utf8 decodes only the range of a subarray', () => {
    const {encode, decode} = services.utf8;
    expect(decode(encode('PDBK1oud').subarray(5))).toBe('oud');
  });

  test('settingsStorage returns a stored value', async () => {
    await services.settingsStorage.setItem('language', 'ar');
    expect(await services.settingsStorage.getItem('language')).toBe('ar');
  });

  test('settingsStorage returns null for a removed key', async () => {
    await services.settingsStorage.setItem('language', 'ar');
    await services.settingsStorage.removeItem('language');
    expect(await services.settingsStorage.getItem('language')).toBeNull();
  });

  test('settingsStorage rejects when a write fails', async () => {
    jest
      .spyOn(AsyncStorage, 'multiSet')
      .mockRejectedValueOnce(new Error('disk is full'));
    await expect(
      services.settingsStorage.setItem('language', 'ar'),
    ).rejects.toThrow('disk is full');
  });

  test('haptics vibrate in silent mode and without a haptic engine', () => {
    services.haptics.notifySuccess();
    expect(HapticFeedback.trigger).toHaveBeenCalledWith('notificationSuccess', {
      enableVibrateFallback: true,
      ignoreAndroidSystemSettings: true,
    });
  });

  test('keepAwake releases the tag that it activated', async () => {
    await services.keepAwake.activate();
    await services.keepAwake.deactivate();
    const [tag] = activateKeepAwakeAsync.mock.lastCall;
    expect(deactivateKeepAwake).toHaveBeenLastCalledWith(tag);
  });

  test('keepAwake rejects when activation fails', async () => {
    activateKeepAwakeAsync.mockRejectedValueOnce(new Error('no activity'));
    await expect(services.keepAwake.activate()).rejects.toThrow('no activity');
  });
});
