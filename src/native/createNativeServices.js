import {installCrypto} from './crypto';
import {openDatabase} from './database';
import {getDeviceLocale} from './deviceLocale';
import {documentPicker} from './documentPicker';
import {files} from './files';
import {gallery} from './gallery';
import {haptics} from './haptics';
import {keepAwake} from './keepAwake';
import {settingsStorage} from './settingsStorage';
import {shareSheet} from './shareSheet';
import {utf8} from './utf8';
import {viewCapture} from './viewCapture';

/** Builds App's `services` prop and installs the global `crypto` that uuid reads. */
export function createNativeServices() {
  return {
    openDatabase,
    settingsStorage,
    crypto: installCrypto(),
    utf8,
    files,
    shareSheet,
    documentPicker,
    gallery,
    viewCapture,
    haptics,
    keepAwake,
    getDeviceLocale,
    clock: {now: () => new Date()},
    // Native Text reads textAlign 'left' as the start edge of its direction.
    layout: {startTextAlign: 'left', getDirectionProps: () => ({})},
  };
}
