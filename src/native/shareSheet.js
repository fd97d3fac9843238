import {Platform} from 'react-native';
import Share from 'react-native-share';

/**
 * Resolves to 'shared', 'cancelled' or 'unknown'. Android reports the receiving
 * app's activity result, which most apps leave as "canceled" even after a share,
 * so there it is 'unknown'. That app may still be reading the file.
 */
async function shareFile({uri, mimeType}) {
  const {success} = await Share.open({
    url: uri,
    type: mimeType,
    failOnCancel: false,
  });
  if (success) {
    return 'shared';
  }
  return Platform.OS === 'android' ? 'unknown' : 'cancelled';
}

export const shareSheet = {shareFile};
