import {screen} from '@testing-library/react-native';
import {listCustomPerfumes} from '../../src/queries/customPerfumes';
import {listStories, saveStory} from '../../src/queries/stories';
import {addTriggerNote} from '../../src/queries/triggerNotes';
import {getWearEntry} from '../../src/queries/wearEntries';
import {
  createTestDatabase,
  PROFILE_ID,
  TIMESTAMP,
  TODAY,
} from '../support/database';
import {
  markMedalsCelebrated,
  saveTestCustomPerfume,
  saveTestEntries,
  saveTestItem,
  saveTestPurchase,
  SHALIMAR,
} from '../support/records';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
} from '../support/renderApp';

const SEARCH_LABEL = 'Perfume, house, note or year';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

async function startApp() {
  await markMedalsCelebrated(database);
  await renderApp({database});
}

async function searchEncyclopedia(text) {
  await startApp();
  await pressControl('Encyclopedia', 'tab');
  await enterText(SEARCH_LABEL, text);
}

async function openFromMore(title) {
  await startApp();
  await pressControl('More', 'tab');
  await pressControl(title);
}

describe('a perfume of my own', () => {
  test('is created from a search with no results, prefilled with the query', async () => {
    await searchEncyclopedia('Zzyzx blend');

    await pressControl('Add my own perfume');
    await pressControl('Save');

    expect(await listCustomPerfumes(database, PROFILE_ID)).toMatchObject([
      {name: 'Zzyzx blend'},
    ]);
  });

  test('has an unknown headache index without notes', async () => {
    await saveTestCustomPerfume(database);

    await searchEncyclopedia('family attar');

    expect(screen.getByLabelText('Headache index: Unknown')).toBeOnTheScreen();
  });

  describe('that is in use', () => {
    beforeEach(async () => {
      await saveTestCustomPerfume(database);
      await saveTestEntries(database, [0, 1], {perfumeIds: ['custom']});
      await searchEncyclopedia('family attar');
      await pressControl(/^Family attar/);
      await pressControl('Edit');
      await pressControl('Delete my perfume');
    });

    test('says what refers to it before it is deleted', () => {
      expect(screen.getByText(/2 diary entries will stay/)).toBeOnTheScreen();
    });

    test('leaves its diary entries when it is deleted', async () => {
      await pressControl('Delete');

      expect(await listCustomPerfumes(database, PROFILE_ID)).toEqual([]);
      expect(await getWearEntry(database, PROFILE_ID, TODAY)).toMatchObject({
        perfumeIds: ['custom'],
      });
    });
  });
});

test('suggests near matches after a pause in typing', async () => {
  await searchEncyclopedia('lataffa');

  await advanceTime(200);

  expect(screen.getAllByText(/^Lattafa/).length).toBeGreaterThan(0);
});

test('excludes my triggers from search with one tap', async () => {
  await addTriggerNote(database, PROFILE_ID, 'incense', TIMESTAMP);
  await searchEncyclopedia('shalimar guerlain 1925 incense');

  await pressControl('Without my triggers');

  expect(screen.getByText('No perfume matches')).toBeOnTheScreen();
});

test('clears several filters with one tap', async () => {
  await addTriggerNote(database, PROFILE_ID, 'incense', TIMESTAMP);
  await searchEncyclopedia('');
  await pressControl('Without my triggers');
  await pressControl('Name');

  await pressControl('Clear all');

  expect(screen.queryByRole('button', {name: /^Remove/})).not.toBeOnTheScreen();
});

test('suggests an owned perfume with its reason', async () => {
  await saveTestItem(database);
  await saveTestEntries(database, [40]);

  await startApp();

  expect(
    screen.getByText(/^Suits winter.* · Not worn for 40 days$/),
  ).toBeOnTheScreen();
});

test('shows the cost per wear of a linked purchase', async () => {
  await saveTestPurchase(database, {
    perfumeId: SHALIMAR,
    amountMinorUnits: 10000,
  });
  await saveTestEntries(database, [0, 1, 2]);

  await openFromMore('Insights');

  expect(screen.getByText(/^SAR\s33\.33$/)).toBeOnTheScreen();
});

test('saves a story of 10,000 characters', async () => {
  await openFromMore('My stories & quotes');
  await pressControl('Add a story or quote');

  await enterText('Text', 'ع'.repeat(10000));
  await pressControl('Save');

  expect(
    await database.execute('SELECT length(text) AS length FROM stories'),
  ).toEqual([{length: 10000}]);
});

test('restores a deleted quote on Undo', async () => {
  await saveStory(
    database,
    PROFILE_ID,
    {id: 'quote', kind: 'quote', text: 'Less is more', source: 'Me'},
    '2026-05-01T00:00:00.000Z',
  );
  const expectedStories = await listStories(database, PROFILE_ID);
  await openFromMore('My stories & quotes');
  await pressControl(/Less is more/);
  await pressControl('Delete');

  await pressControl('Undo');

  expect(await listStories(database, PROFILE_ID)).toEqual(expectedStories);
});
