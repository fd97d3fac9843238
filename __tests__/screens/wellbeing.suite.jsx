import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {listLatestMeditationSessions} from '../../src/queries/meditationSessions';
import {
  listLatestNutritionNotes,
  saveNutritionNote,
} from '../../src/queries/nutritionNotes';
import {
  listProgramProgress,
  markProgramDayDone,
} from '../../src/queries/programProgress';
import {listLatestSleepLogs, saveSleepTimes} from '../../src/queries/sleepLogs';
import {addWaterLog, getWaterTotal} from '../../src/queries/waterLogs';
import {
  createTestDatabase,
  PROFILE_ID,
  TIMESTAMP,
  TODAY,
} from '../support/database';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
} from '../support/renderApp';

const MINUTE = 60000;

/** Renders the app after running mutation(database, profileId, input, timestamp). */
async function renderAppWith(mutation, input) {
  const database = await createTestDatabase();
  await mutation(database, PROFILE_ID, input, TIMESTAMP);
  return renderApp({database});
}

async function openFromHub(name) {
  await pressControl('More', 'tab');
  await pressControl(/^Wellbeing/);
  await pressControl(name);
}

describe('water', () => {
  test('undoes a quick addition on Home', async () => {
    const {database} = await renderApp();
    await pressControl('Add 250 ml');
    await pressControl('Add 500 ml');

    await pressControl('Undo');

    expect(await getWaterTotal(database, PROFILE_ID, TODAY)).toBe(250);
  });

  test('explains an addition that the cap refuses', async () => {
    await renderAppWith(addWaterLog, {id: 'log', date: TODAY, ml: 9750});

    await pressControl('Add 500 ml');

    expect(
      screen.getByText('Not added: a day holds at most 10,000 ml.'),
    ).toBeOnTheScreen();
  });

  test('measures progress against a changed goal', async () => {
    await renderApp();
    await pressControl(/^Water,/);
    await pressControl(/^Daily goal/);

    await pressControl('Increase: Daily goal');
    await pressControl('Save');

    expect(screen.getByText('2,250 ml to your goal')).toBeOnTheScreen();
  });
});

describe('sleep', () => {
  const LOG = {id: 'log', date: TODAY, bedTime: '22:30', wakeTime: '06:00'};

  test('refuses to log the same night twice', async () => {
    await renderAppWith(saveSleepTimes, LOG);
    await openFromHub(/^Sleep/);

    await pressControl('Log sleep');
    await pressControl('Save');

    expect(
      screen.getByText('These hours overlap sleep that you already logged.'),
    ).toBeOnTheScreen();
  });

  test('restores a deleted log on Undo', async () => {
    const {database} = await renderAppWith(saveSleepTimes, LOG);
    const expectedLogs = await listLatestSleepLogs(database, PROFILE_ID, 10);
    await openFromHub(/^Sleep/);
    await pressControl(/^Today/);
    await pressControl('Delete sleep entry');

    await pressControl('Undo');

    expect(await listLatestSleepLogs(database, PROFILE_ID, 10)).toEqual(
      expectedLogs,
    );
  });
});

test('edits a nutrition note in place', async () => {
  const {database} = await renderAppWith(saveNutritionNote, {
    id: 'note',
    date: TODAY,
    text: 'Soup',
  });
  await openFromHub(/^Nutrition/);
  await pressControl(/Soup/);

  await enterText('Note', 'Lentil soup');
  await pressControl('Save');

  expect(
    await listLatestNutritionNotes(database, PROFILE_ID, 10),
  ).toMatchObject([{id: 'note', text: 'Lentil soup'}]);
});

test('reads older notes when the end of the list is reached', async () => {
  const database = await createTestDatabase();
  for (let index = 0; index < 70; index += 1) {
    const note = {id: `note-${index}`, date: TODAY, text: 'Soup'};
    await saveNutritionNote(database, PROFILE_ID, note, TIMESTAMP);
  }
  await renderApp({database});
  await openFromHub(/^Nutrition/);
  const execute = jest.spyOn(database, 'execute');

  fireEvent(screen.getAllByText('Soup')[0], 'endReached');
  await advanceTime();

  expect(await execute.mock.results[0].value).toHaveLength(70);
});

describe('programs', () => {
  let database;
  const listProgress = () => listProgramProgress(database, PROFILE_ID);

  beforeEach(async () => {
    ({database} = await renderAppWith(markProgramDayDone, {
      programId: 'daily-walk',
      day: 1,
    }));
    await openFromHub(/^A daily walk/);
  });

  test('a double tap marks one day', async () => {
    await pressControl(/^Mark day/);
    await pressControl(/^Mark day/);

    expect(await listProgress()).toHaveLength(2);
  });

  test('a tap on a done day unmarks it', async () => {
    await pressControl(/Put on comfortable shoes/, 'checkbox');

    expect(await listProgress()).toEqual([]);
  });
});

describe('a ten-minute meditation', () => {
  let database;
  let services;
  const listSessions = () =>
    listLatestMeditationSessions(database, PROFILE_ID, 10);

  /** Moves the clock without firing timers, as the background does, then returns to the foreground. */
  async function returnFromBackground(elapsedMilliseconds) {
    jest.setSystemTime(Date.now() + elapsedMilliseconds);
    const listeners = AppState.addEventListener.mock.calls.map(
      ([, listener]) => listener,
    );
    await act(async () => listeners.forEach(listener => listener('active')));
    await advanceTime();
  }

  beforeEach(async () => {
    AppState.addEventListener.mockClear();
    ({database, services} = await renderApp());
    await openFromHub(/^Meditation/);
    await pressControl('Start');
  });

  test('keeps the screen on while it runs', () => {
    expect(services.keepAwake.activate).toHaveBeenCalledTimes(1);
    expect(services.keepAwake.deactivate).not.toHaveBeenCalled();
  });

  test('lets the screen sleep while it is paused', async () => {
    await pressControl('Pause');

    expect(services.keepAwake.deactivate).toHaveBeenCalledTimes(1);
  });

  test('shows the right time after the background', async () => {
    await returnFromBackground(4 * MINUTE);

    expect(screen.getByText('6:00')).toBeOnTheScreen();
  });

  test('records one session with one haptic after the screen is left', async () => {
    await pressControl('Back');

    await returnFromBackground(10 * MINUTE - 1000);
    await advanceTime(1000);
    await advanceTime(3000);

    expect(await listSessions()).toMatchObject([{minutes: 10}]);
    expect(services.haptics.notifySuccess).toHaveBeenCalledTimes(1);
  });

  test('gives no haptic when it is stopped', async () => {
    await pressControl('Stop');

    expect(services.haptics.notifySuccess).not.toHaveBeenCalled();
  });

  test('lets the screen sleep at the end even if the write fails', async () => {
    jest
      .spyOn(database, 'executeBatch')
      .mockRejectedValue(new Error('SQLITE_FULL'));

    await returnFromBackground(10 * MINUTE);

    expect(services.keepAwake.deactivate).toHaveBeenCalledTimes(1);
  });

  test('is recorded after a relaunch', async () => {
    screen.unmount();
    jest.setSystemTime(Date.now() + 60 * MINUTE);

    await renderApp({database});
    await advanceTime();

    expect(await listSessions()).toMatchObject([{minutes: 10}]);
  });
});
