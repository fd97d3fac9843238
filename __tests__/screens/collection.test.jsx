import {act, screen, within} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {listCollectionItems} from '../../src/queries/collectionItems';
import {createTestDatabase, PROFILE_ID} from '../support/database';
import {SAUVAGE, saveTestItem} from '../support/records';
import {advanceTime, enterText, press, renderApp} from '../support/renderApp';

async function renderWithItems(...itemFields) {
  const database = await createTestDatabase();
  for (const fields of itemFields) {
    await saveTestItem(database, fields);
  }
  await renderApp({database});
  return () => listCollectionItems(database, PROFILE_ID);
}

async function openShalimar() {
  await press('Encyclopedia', 'tab');
  await enterText('Perfume, house, note or year', 'shalimar 1925');
  await press('Shalimar');
}

test('focuses the existing item instead of adding a duplicate', async () => {
  await renderWithItems({kind: 'sample'});
  await openShalimar();

  await press('Add to collection');
  await press(/^Sample/);

  expect(
    within(await screen.findByTestId('focusedItem')).getByText('Shalimar'),
  ).toBeOnTheScreen();
});

test('asks which kind to add when rating a perfume that has no item', async () => {
  await renderWithItems();
  await openShalimar();
  await press('Rate and comment');

  await press('Save');

  expect(
    screen.getByText('Choose where to keep this perfume.'),
  ).toBeOnTheScreen();
});

test('saves a half-star rating to the owned item rather than the wishlist one', async () => {
  const listItems = await renderWithItems({kind: 'owned'}, {kind: 'wishlist'});
  await openShalimar();
  await press('Rate and comment');

  await press('Rate 4 of 5');
  await press('Rate 3.5 of 5');
  await press('Save');

  expect(await listItems()).toMatchObject([
    {kind: 'wishlist', rating: null},
    {kind: 'owned', rating: 3.5},
  ]);
});

test("closes a sheet, not the screen, on Android's back button", async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderWithItems();
  await press('Switch profile: A');
  const [, handleBackPress] = addEventListener.mock.lastCall;

  let isHandled;
  await act(async () => {
    isHandled = handleBackPress();
  });

  expect(isHandled).toBe(true);
  expect(screen.queryByText('Add profile')).not.toBeOnTheScreen();
  platform.restore();
});

test('stores a size typed in Arabic digits', async () => {
  const listItems = await renderWithItems({kind: 'owned'});
  await press('Collection', 'tab');
  await press(/^Shalimar/);

  await enterText('Bottle size (ml)', '١٫٥');
  await press('Save');

  expect(await listItems()).toMatchObject([{sizeMl: 1.5}]);
});

test('keeps a comment saved on the perfume page while the item form was open', async () => {
  const listItems = await renderWithItems({kind: 'owned'});
  await press('Collection', 'tab');
  await press(/^Shalimar/);
  await enterText('Bottle size (ml)', '50');
  await press(/^Shalimar/);
  await press('Rate and comment');
  await enterText('Comment', 'Smoky');
  await press('Save');
  await press('Back');

  await press('Save');

  expect(await listItems()).toMatchObject([{comment: 'Smoky', sizeMl: 50}]);
});

test('offers to record the price after a move to Owned', async () => {
  await renderWithItems({kind: 'wishlist'});
  await press('Collection', 'tab');
  await press('Wishlist 1', 'tab');

  await press('Got it: move to Owned');

  expect(screen.getByRole('button', {name: 'Record price'})).toBeOnTheScreen();
});

test('searches the collection by Arabic name', async () => {
  await renderWithItems({kind: 'owned'}, {perfumeId: SAUVAGE});
  await press('Collection', 'tab');

  await enterText('Search your collection', 'سوفاج');

  expect(screen.getByText('Sauvage')).toBeOnTheScreen();
  expect(screen.queryByText('Shalimar')).not.toBeOnTheScreen();
});

test('adds perfumes selected across searches in one step', async () => {
  const listItems = await renderWithItems();
  await press('Encyclopedia', 'tab');
  await enterText('Perfume, house, note or year', 'shalimar 1925');
  await press('Select');
  await press('Shalimar', 'checkbox');
  await enterText('Perfume, house, note or year', 'sauvage 2015');
  await press('Sauvage', 'checkbox');

  await press('Add selected (2)');
  await press(/^Owned/);
  await advanceTime();

  expect(await listItems()).toHaveLength(2);
});
