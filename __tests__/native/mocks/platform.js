import {Platform} from 'react-native';

export const PLATFORMS = ['ios', 'android'];

/** Sets `Platform.OS` for every test of the enclosing block. */
export function mockPlatform(platform) {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });
  afterEach(() => {
    jest.restoreAllMocks();
  });
}

export function createNativeError(code) {
  return Object.assign(new Error(code), {code});
}
