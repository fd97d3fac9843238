/* eslint-env browser */

const COPY_FILE_NAME = 'picked-file';

export function createDocumentPicker(files) {
  return {
    async pickFile({maximumByteCount}) {
      const file = await openFileInput();
      if (!file) {
        return {status: 'cancelled'};
      }
      if (file.size > maximumByteCount) {
        return {status: 'tooLarge'};
      }
      if (file.size === 0) {
        // Android's keepLocalCopy reports an empty file as a failed copy.
        throw new Error(`File "${file.name}" is empty`);
      }
      const bytes = new Uint8Array(await file.arrayBuffer());
      const uri = await files.writeCacheFile(COPY_FILE_NAME, bytes);
      return {status: 'picked', uri, fileName: file.name};
    },
  };
}

/** Resolves to the chosen File, or undefined on cancellation. */
function openFileInput() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    const resolveSelection = () => {
      input.remove();
      resolve(input.files[0]);
    };
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    document.body.append(input);
    input.click();
  });
}
