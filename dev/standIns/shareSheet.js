import {downloadFile} from './downloadFile';

export function createShareSheet(files) {
  return {
    async shareFile({uri, mimeType}) {
      await downloadFile(files, {uri, mimeType});
      return 'shared';
    },
  };
}
