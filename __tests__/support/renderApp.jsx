import './nativeMocks';
import {webcrypto} from 'node:crypto';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import App from '../../App';
import {createFiles} from '../../dev/standIns/files';
import {createSettingsStorage} from '../../dev/standIns/settingsStorage';
import {utf8} from '../../dev/standIns/utf8';
import {DEBOUNCE_DELAY} from '../../src/hooks/useDebouncedValue';
import {createTestDatabase, TIMESTAMP} from './database';

// Fake timers leave promises and Node's own I/O running.
beforeEach(() =>
  jest.useFakeTimers({
    now: new Date(TIMESTAMP),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  }),
);
afterEach(() => jest.useRealTimers());

function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: key => values.delete(key),
  };
}

export function createTestServices(database, overrides) {
  return {
    openDatabase: async () => database,
    settingsStorage: createSettingsStorage(createMemoryStorage()),
    crypto: webcrypto,
    utf8,
    files: createFiles(),
    shareSheet: {shareFile: jest.fn(async () => 'shared')},
    documentPicker: {pickFile: jest.fn(async () => ({status: 'cancelled'}))},
    gallery: {saveImage: jest.fn(async () => 'saved')},
    viewCapture: {
      pixelRatio: 3,
      captureView: jest.fn(async () => 'file:///cache/card.png'),
    },
    haptics: {notifySuccess: jest.fn()},
    keepAwake: {
      activate: jest.fn(async () => {}),
      deactivate: jest.fn(async () => {}),
    },
    getDeviceLocale: () => 'en-SA',
    clock: {now: () => new Date()},
    layout: {startTextAlign: 'left', getDirectionProps: () => ({})},
    ...overrides,
  };
}

/** Advances the fake clock and lets pending queries and renders finish. */
export function advanceTime(milliseconds = 0) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** name is a string for the whole accessible name, or a RegExp. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name}));
  await advanceTime();
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(DEBOUNCE_DELAY);
}

/**
 * Renders the real App on real SQLite, and selects profileName unless it is null.
 * database defaults to createTestDatabase(); services overrides stand-ins.
 */
export async function renderApp({
  database,
  services: overrides,
  profileName = 'A',
} = {}) {
  const appDatabase = database ?? (await createTestDatabase());
  const services = createTestServices(appDatabase, overrides);
  render(<App services={services} />);
  await advanceTime();
  if (profileName) {
    await pressControl(profileName);
  }
  return {database: appDatabase, services};
}
