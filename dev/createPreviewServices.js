import {openPreviewDatabase} from './openPreviewDatabase';
import {getPreviewOption} from './previewOptions';
import {createDocumentPicker} from './standIns/documentPicker';
import {createFiles} from './standIns/files';
import {createGallery} from './standIns/gallery';
import {createHaptics} from './standIns/haptics';
import {createKeepAwake} from './standIns/keepAwake';
import {createSettingsStorage} from './standIns/settingsStorage';
import {createShareSheet} from './standIns/shareSheet';
import {utf8} from './standIns/utf8';
import {createViewCapture} from './standIns/viewCapture';

export function createPreviewServices() {
  const files = createFiles();
  let databasePromise;

  return {
    async openDatabase() {
      if (getPreviewOption('failure') === 'open') {
        throw new Error(
          'openDatabase failed because the preview option failure is "open"',
        );
      }
      databasePromise ??= openPreviewDatabase();
      return databasePromise;
    },
    settingsStorage: createSettingsStorage(localStorage),
    crypto,
    utf8,
    files,
    shareSheet: createShareSheet(files),
    documentPicker: createDocumentPicker(files),
    gallery: createGallery(files, {
      isDenied: getPreviewOption('photos') === 'denied',
    }),
    viewCapture: createViewCapture(files),
    haptics: createHaptics(),
    keepAwake: createKeepAwake(),
    getDeviceLocale: () => navigator.language,
    clock: {now: () => new Date()},
    layout: {
      startTextAlign: 'start',
      getDirectionProps: direction => ({dir: direction}),
    },
  };
}
