import Share from 'react-native-share';

/**
 * Resolves to 'shared' or 'cancelled'. On Android the status is the receiving
 * app's activity result, so it proves neither delivery nor cancellation, and
 * that app may still be reading the file.
 */
async function shareFile({uri, mimeType}) {
  const {success} = await Share.open({
    url: uri,
    type: mimeType,
    failOnCancel: false,
  });
  return success ? 'shared' : 'cancelled';
}

export const shareSheet = {shareFile};
