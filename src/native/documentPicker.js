import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import {files, moveToCache} from './files';

const COPY_FILE_NAME = 'picked-file';

async function pickFile({maximumByteCount}) {
  const pickedFile = await openPicker();
  if (!pickedFile) {
    return {status: 'cancelled'};
  }
  if (pickedFile.size > maximumByteCount) {
    await deleteImportedCopy(pickedFile);
    return {status: 'tooLarge'};
  }

  // A document provider may report a null size, so the copy is measured too.
  const uri = await copyToCache(pickedFile);
  const {size} = await RNFS.stat(uri);
  if (size > maximumByteCount) {
    await files.deleteFile(uri);
    return {status: 'tooLarge'};
  }
  return {status: 'picked', uri, fileName: pickedFile.name ?? COPY_FILE_NAME};
}

/** Resolves to the library's description of the file, or null on cancellation. */
async function openPicker() {
  try {
    // iOS drops unregistered type identifiers, so no extension filter is set.
    const [pickedFile] = await pick({mode: 'import', type: [types.allFiles]});
    return pickedFile;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** In import mode iOS returns a temporary copy; Android returns the user's own file. */
async function deleteImportedCopy(pickedFile) {
  if (Platform.OS === 'ios') {
    await files.deleteFile(decodeURIComponent(pickedFile.uri));
  }
}

async function copyToCache(pickedFile) {
  const [copy] = await keepLocalCopy({
    files: [{uri: pickedFile.uri, fileName: COPY_FILE_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return moveToCache(decodeURIComponent(copy.localUri), COPY_FILE_NAME);
}

export const documentPicker = {pickFile};
