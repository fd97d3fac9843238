import {fireEvent, screen} from '@testing-library/react-native';
import {getWearEntry} from '../../src/queries/wearEntries';
import {createTestDatabase, PROFILE_ID, TODAY} from '../support/database';
import {
  markMedalsCelebrated,
  saveTestEntry,
  SHALIMAR,
} from '../support/records';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
} from '../support/renderApp';

async function createDiary(entryFields) {
  const database = await createTestDatabase();
  await saveTestEntry(database, {date: '2027-01-09', ...entryFields});
  await markMedalsCelebrated(database);
  return database;
}

async function fillTodayForm() {
  await pressControl('Log today');
  await pressControl('Shalimar');
  await pressControl('Happy', 'radio');
}

test('logs a recently worn perfume from Home in four taps', async () => {
  const {database} = await renderApp({database: await createDiary()});

  await fillTodayForm();
  await pressControl('Save');

  expect(await getWearEntry(database, PROFILE_ID, TODAY)).toMatchObject({
    perfumeIds: [SHALIMAR],
    mood: 'happy',
    occasion: 'everyday',
  });
});

test('writes once when Save is tapped twice', async () => {
  const {database} = await renderApp({database: await createDiary()});
  await fillTodayForm();
  const executeBatch = jest.spyOn(database, 'executeBatch');

  const saveButton = screen.getByRole('button', {name: 'Save'});
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();

  expect(executeBatch).toHaveBeenCalledTimes(1);
});

test('keeps the form and its text when the write fails', async () => {
  const {database} = await renderApp({database: await createDiary()});
  await fillTodayForm();
  await enterText('Note', 'Soft by noon');
  jest
    .spyOn(database, 'executeBatch')
    .mockRejectedValue(new Error('SQLITE_FULL'));

  await pressControl('Save');

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Soft by noon');
});

test('stays on the form when Back is tapped during a save', async () => {
  const {database} = await renderApp({database: await createDiary()});
  await fillTodayForm();
  jest.spyOn(database, 'executeBatch').mockReturnValue(new Promise(() => {}));

  await pressControl('Save');
  await pressControl('Back');

  expect(screen.getByLabelText('Note')).toBeOnTheScreen();
});

test('requires a perfume', async () => {
  await renderApp();

  await pressControl('Log today');
  await pressControl('Save');

  expect(screen.getByText('Choose at least one perfume.')).toBeOnTheScreen();
});

test('asks before discarding changes', async () => {
  await renderApp({database: await createDiary()});
  await fillTodayForm();

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps unsaved text when the language changes', async () => {
  await renderApp();
  await pressControl('Log today');
  await enterText('Note', 'Soft by noon');

  await pressControl('العربية');

  expect(screen.getByLabelText('ملاحظة')).toHaveDisplayValue('Soft by noon');
});

test('restores a deleted entry on Undo', async () => {
  const {database} = await renderApp({
    database: await createDiary({date: TODAY, note: 'Kept'}),
  });
  const expectedEntry = await getWearEntry(database, PROFILE_ID, TODAY);
  await pressControl(/Wearing today/);
  await pressControl('Delete entry');

  await pressControl('Undo');

  expect(await getWearEntry(database, PROFILE_ID, TODAY)).toEqual(
    expectedEntry,
  );
});

test('offers to log the new day after midnight', async () => {
  await renderApp({database: await createDiary({date: TODAY})});

  jest.setSystemTime(new Date(2027, 0, 11, 0, 0));
  await advanceTime(60 * 60 * 1000);

  expect(screen.getByRole('button', {name: 'Log today'})).toBeOnTheScreen();
});

test('keeps an entry editable when a time zone change puts it after today', async () => {
  jest.setSystemTime(new Date(2027, 1, 28, 20, 0));
  const {database} = await renderApp({
    database: await createDiary({date: '2027-03-01'}),
  });
  await pressControl('Log', 'tab');
  await pressControl('Next month');
  await pressControl(/^Monday, 1 March/);

  await pressControl('Tired', 'radio');
  await pressControl('Save');

  expect((await getWearEntry(database, PROFILE_ID, '2027-03-01')).mood).toBe(
    'tired',
  );
});

test('disables future days', async () => {
  await renderApp();

  await pressControl('Log', 'tab');

  expect(
    screen.getByRole('button', {name: 'Monday, 11 January'}),
  ).toBeDisabled();
});

test('keeps an id that the catalog lacks through an edit', async () => {
  const {database} = await renderApp({
    database: await createDiary({date: TODAY, perfumeIds: ['removed-id']}),
  });

  await pressControl(/Unknown perfume/);
  await pressControl('Tired', 'radio');
  await pressControl('Save');

  expect(await getWearEntry(database, PROFILE_ID, TODAY)).toMatchObject({
    mood: 'tired',
    perfumeIds: ['removed-id'],
  });
});
