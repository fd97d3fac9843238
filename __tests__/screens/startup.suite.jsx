import {screen} from '@testing-library/react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {openEmptyDatabase, createTestDatabase} from '../support/database';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
} from '../support/renderApp';
import {saveTestItem} from '../support/records';

test('starts in the device language', async () => {
  await renderApp({
    database: await openEmptyDatabase(),
    profileName: null,
    services: {getDeviceLocale: () => 'ar-KW'},
  });

  expect(
    screen.getByRole('button', {name: 'إنشاء الملف الشخصي'}),
  ).toBeOnTheScreen();
});

test('opens Home after the first profile is created', async () => {
  await renderApp({database: await openEmptyDatabase(), profileName: null});

  await enterText('Name', ' Noor ');
  await pressControl('Create profile');

  expect(
    await screen.findByRole('button', {name: 'Switch profile: Noor'}),
  ).toBeOnTheScreen();
});

test('finds a currency despite a typo', async () => {
  await renderApp({database: await openEmptyDatabase(), profileName: null});
  await pressControl(/^Currency:/);

  await enterText('Search currencies', 'kuwati');

  expect(screen.getByRole('radio', {name: 'Kuwaiti dinar'})).toBeOnTheScreen();
});

test('remembers the chosen language', async () => {
  const {services} = await renderApp({profileName: null});

  await pressControl('العربية');

  expect(await services.settingsStorage.getItem('language')).toBe('ar');
});

test('opens the diary on Retry after the database failed to open', async () => {
  const database = await createTestDatabase();
  const openDatabase = jest
    .fn()
    .mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'))
    .mockResolvedValue(database);
  await renderApp({database, profileName: null, services: {openDatabase}});
  expect(screen.getByText('Could not open your diary')).toBeOnTheScreen();

  await pressControl('Retry');

  expect(await screen.findByText('Whose diary is it today?')).toBeOnTheScreen();
});

test('shows the crash screen when rendering throws', async () => {
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  const clock = {
    now() {
      throw new Error('clock is unavailable');
    },
  };

  await renderApp({profileName: null, services: {clock}});

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('offers Retry when a query fails', async () => {
  const {database} = await renderApp();
  jest
    .spyOn(database, 'execute')
    .mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await pressControl('Collection', 'tab');

  await pressControl('Retry');

  expect(
    screen.getByText('Add your first perfume from the encyclopedia'),
  ).toBeOnTheScreen();
});

test("drops one profile's Undo when another is selected", async () => {
  const database = await createTestDatabase();
  await saveTestItem(database);
  await renderApp({database});
  await pressControl('Collection', 'tab');
  await pressControl(/^Shalimar/);
  await pressControl('Remove from collection');
  await advanceTime(500);

  await pressControl('Switch profile: A');
  await pressControl('B', 'radio');

  expect(screen.queryByRole('button', {name: 'Undo'})).not.toBeOnTheScreen();
});

describe('hidden tabs', () => {
  const PRELOAD_DURATION = 3000;
  const BUDGET_PRELOAD_DELAY = 2000;

  const queryHiddenText = text =>
    screen.queryByText(text, {includeHiddenElements: true});

  test('preloads the other tabs while Home is visible', async () => {
    await renderApp();

    await advanceTime(PRELOAD_DURATION);

    expect(queryHiddenText('No purchases yet')).not.toBeNull();
  });

  test('continues the preload after a tab switch', async () => {
    await renderApp();
    await pressControl('More', 'tab');

    await advanceTime(PRELOAD_DURATION);

    expect(queryHiddenText('No purchases yet')).not.toBeNull();
  });

  test('postpones the preload at each tab switch', async () => {
    await renderApp();
    await advanceTime(BUDGET_PRELOAD_DELAY - 100);
    await pressControl('More', 'tab');

    await advanceTime(BUDGET_PRELOAD_DELAY - 100);

    expect(queryHiddenText('No purchases yet')).toBeNull();
  });

  test('preloads no tab while the keyboard is open', async () => {
    await useKeyboardState.withImplementation(
      selector => selector({isVisible: true}),
      async () => {
        await renderApp();
        await advanceTime(PRELOAD_DURATION);
      },
    );

    expect(queryHiddenText('No purchases yet')).toBeNull();
  });

  test('preloads no tab while a form is open', async () => {
    await renderApp();
    await pressControl('Log today');

    await advanceTime(PRELOAD_DURATION);

    expect(queryHiddenText('No purchases yet')).toBeNull();
  });

  test('shows a tab that was hidden during a language switch in the new language', async () => {
    await renderApp();
    await pressControl('Budget', 'tab');
    await pressControl('Home', 'tab');

    await pressControl('العربية');
    await pressControl('الميزانية', 'tab');

    expect(screen.getByText('لا مشتريات بعد')).toBeOnTheScreen();
  });
});
