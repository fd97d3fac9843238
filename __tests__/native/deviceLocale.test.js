import {I18nManager, Settings} from 'react-native';
import {getDeviceLocale} from '../../src/native/deviceLocale';
import {mockPlatform} from './mocks/platform';

jest.mock('react-native/Libraries/Settings/Settings', () => ({
  default: {get: jest.fn()},
}));

describe('getDeviceLocale on iOS', () => {
  mockPlatform('ios');

  test('returns the first preferred language', () => {
    const userDefaults = {AppleLanguages: ['ar-KW', 'en-US']};
    Settings.get.mockImplementation(key => userDefaults[key]);
    expect(getDeviceLocale()).toBe('ar-KW');
  });
});

describe('getDeviceLocale on Android', () => {
  mockPlatform('android');

  test.each([
    ['ar', 'ar'],
    ['ar_KW', 'ar-KW'],
    ['ar_EG_#u-nu-latn', 'ar-EG'],
    ['sr__#Latn', 'sr'],
  ])('converts %s to %s', (localeIdentifier, expectedTag) => {
    jest.spyOn(I18nManager, 'getConstants').mockReturnValue({localeIdentifier});
    expect(getDeviceLocale()).toBe(expectedTag);
  });
});
