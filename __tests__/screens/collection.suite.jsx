import {act, screen, within} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {listCollectionItems} from '../../src/queries/collectionItems';
import {createTestDatabase, PROFILE_ID} from '../support/database';
import {SAUVAGE, saveTestItem} from '../support/records';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
} from '../support/renderApp';

async function renderWithItems(...itemFields) {
  const database = await createTestDatabase();
  for (const fields of itemFields) {
    await saveTestItem(database, fields);
  }
  await renderApp({database});
  return () => listCollectionItems(database, PROFILE_ID);
}

async function openShalimar() {
  await pressControl('Encyclopedia', 'tab');
  await enterText('Perfume, house, note or year', 'shalimar 1925');
  await pressControl('Shalimar');
}

test('focuses the existing item instead of adding a duplicate', async () => {
  await renderWithItems({kind: 'sample'});
  await openShalimar();

  await pressControl('Add to collection');
  await pressControl(/^Sample/);

  expect(
    within(await screen.findByTestId('focusedItem')).getByText('Shalimar'),
  ).toBeOnTheScreen();
});

test('asks which kind to add when rating a perfume that has no item', async () => {
  await renderWithItems();
  await openShalimar();
  await pressControl('Rate and comment');

  await pressControl('Save');

  expect(
    screen.getByText('Choose where to keep this perfume.'),
  ).toBeOnTheScreen();
});

test('saves a half-star rating to the owned item rather than the wishlist one', async () => {
  const listItems = await renderWithItems({kind: 'owned'}, {kind: 'wishlist'});
  await openShalimar();
  await pressControl('Rate and comment');

  await pressControl('Rate 4 of 5');
  await pressControl('Rate 3.5 of 5');
  await pressControl('Save');

  expect(await listItems()).toMatchObject([
    {kind: 'wishlist', rating: null},
    {kind: 'owned', rating: 3.5},
  ]);
});

test("closes a sheet, not the screen, on Android's back button", async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderWithItems();
  await pressControl('Switch profile: A');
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
  await pressControl('Collection', 'tab');
  await pressControl(/^Shalimar/);

  await enterText('Bottle size (ml)', '١٫٥');
  await pressControl('Save');

  expect(await listItems()).toMatchObject([{sizeMl: 1.5}]);
});

test('keeps a comment saved on the perfume page while the item form was open', async () => {
  const listItems = await renderWithItems({kind: 'owned'});
  await pressControl('Collection', 'tab');
  await pressControl(/^Shalimar/);
  await enterText('Bottle size (ml)', '50');
  await pressControl(/^Shalimar/);
  await pressControl('Rate and comment');
  await enterText('Comment', 'Smoky');
  await pressControl('Save');
  await pressControl('Back');

  await pressControl('Save');

  expect(await listItems()).toMatchObject([{comment: 'Smoky', sizeMl: 50}]);
});

test('offers to record the price after a move to Owned', async () => {
  await renderWithItems({kind: 'wishlist'});
  await pressControl('Collection', 'tab');
  await pressControl('Wishlist 1', 'tab');

  await pressControl('Got it: move to Owned');

  expect(screen.getByRole('button', {name: 'Record price'})).toBeOnTheScreen();
});

test('searches the collection by Arabic name', async () => {
  await renderWithItems({kind: 'owned'}, {perfumeId: SAUVAGE});
  await pressControl('Collection', 'tab');

  await enterText('Search your collection', 'سوفاج');

  expect(screen.getByText('Sauvage')).toBeOnTheScreen();
  expect(screen.queryByText('Shalimar')).not.toBeOnTheScreen();
});

test('adds perfumes selected across searches in one step', async () => {
  const listItems = await renderWithItems();
  await pressControl('Encyclopedia', 'tab');
  await enterText('Perfume, house, note or year', 'shalimar 1925');
  await pressControl('Select');
  await pressControl('Shalimar', 'checkbox');
  await enterText('Perfume, house, note or year', 'sauvage 2015');
  await pressControl('Sauvage', 'checkbox');

  await pressControl('Add selected (2)');
  await pressControl(/^Owned/);
  await advanceTime();

  expect(await listItems()).toHaveLength(2);
});
