import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {PermissionsAndroid, Platform} from 'react-native';

const SCOPED_STORAGE_API_LEVEL = 29;
const IOS_DENIAL_CODES = [
  'E_PHOTO_LIBRARY_AUTH_DENIED',
  'E_PHOTO_LIBRARY_AUTH_RESTRICTED',
];

/** Resolves to 'saved' or 'denied'. */
async function saveImage(uri) {
  if (needsStoragePermission() && !(await requestStoragePermission())) {
    return 'denied';
  }
  try {
    await CameraRoll.saveAsset(uri, {type: 'photo'});
    return 'saved';
  } catch (error) {
    if (IOS_DENIAL_CODES.includes(error.code)) {
      return 'denied';
    }
    throw error;
  }
}

/** The library prompts on iOS and never on Android. */
function needsStoragePermission() {
  return (
    Platform.OS === 'android' && Platform.Version < SCOPED_STORAGE_API_LEVEL
  );
}

async function requestStoragePermission() {
  const result = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE,
  );
  return result === PermissionsAndroid.RESULTS.GRANTED;
}

export const gallery = {saveImage};
