import {downloadFile} from './downloadFile';

export function createGallery(files, {isDenied = false} = {}) {
  return {
    async saveImage(uri) {
      if (isDenied) {
        return 'denied';
      }
      await downloadFile(files, {uri, mimeType: 'image/png'});
      return 'saved';
    },
  };
}
