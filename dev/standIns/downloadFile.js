/* eslint-env browser */

const OBJECT_URL_LIFETIME_MS = 60000;

/** Downloads the cache file at `uri` under its own name. */
export async function downloadFile(files, {uri, mimeType}) {
  const blob = new Blob([await files.readFile(uri)], {type: mimeType});
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = uri.split('/').at(-1);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
