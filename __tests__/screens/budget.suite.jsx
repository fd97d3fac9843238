import {fireEvent, screen} from '@testing-library/react-native';
import {getCollectionItem} from '../../src/queries/collectionItems';
import {listProfiles, setMonthlyBudget} from '../../src/queries/profiles';
import {listPurchases} from '../../src/queries/purchases';
import {createTestDatabase, PROFILE_ID} from '../support/database';
import {insertItem, insertPurchase, PERFUME_ID} from '../support/purchases';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
} from '../support/renderApp';

let database;
let failure;

const getItemPurchaseId = async () =>
  (await getCollectionItem(database, PROFILE_ID, 'item')).purchaseId;
const getLimit = async () =>
  (await listProfiles(database))[0].monthlyBudgetMinorUnits;

async function openTab(name) {
  await renderApp({database});
  await pressControl(name, 'tab');
}

async function openItemForm() {
  await openTab('Collection');
  await pressControl(/Shalimar/);
}

async function fillNewPurchase(amountText) {
  await pressControl('Add a purchase');
  await enterText('Title', 'Musk');
  await enterText('Amount', amountText);
}

beforeEach(async () => {
  failure = null;
  database = await createTestDatabase({getFailure: () => failure});
});

describe('month', () => {
  test('leaves another currency out of the limit', async () => {
    await setMonthlyBudget(database, PROFILE_ID, 10000);
    await insertPurchase(database);
    await insertPurchase(database, {id: 'dollars', currency: 'USD'});

    await openTab('Budget');

    expect(screen.getByText('85% of your limit')).toBeOnTheScreen();
  });

  test('states the excess above the limit', async () => {
    await setMonthlyBudget(database, PROFILE_ID, 10000);
    await insertPurchase(database, {amountMinorUnits: 10040});

    await openTab('Budget');

    expect(screen.getByText('0.40 over')).toBeOnTheScreen();
  });

  test('moves to the month of a saved purchase', async () => {
    await openTab('Budget');
    await pressControl('Previous month');
    await fillNewPurchase('85');

    await pressControl('Save');

    expect(screen.getByRole('button', {name: /Musk/})).toBeOnTheScreen();
  });

  test('loads again on Retry after a failed read', async () => {
    await insertPurchase(database, {date: '2026-12-05'});
    await openTab('Budget');
    failure = 'read';
    await pressControl('Previous month');
    failure = null;

    await pressControl('Retry');

    expect(screen.getByRole('button', {name: /Oud oil/})).toBeOnTheScreen();
  });

  test('restores a removed limit on Undo', async () => {
    await setMonthlyBudget(database, PROFILE_ID, 10000);
    await openTab('Budget');
    await pressControl(/Monthly limit/);
    await pressControl('Remove the limit');
    expect(await getLimit()).toBeNull();

    await pressControl('Undo');

    expect(await getLimit()).toBe(10000);
  });
});

describe('purchase form', () => {
  test('names the cause of an invalid amount and keeps its text', async () => {
    await openTab('Budget');
    await fillNewPurchase('1.005');

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /SAR has only 2 decimal places/,
    );
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1.005');
  });

  test('saves the date that is picked in the calendar', async () => {
    await openTab('Budget');
    await fillNewPurchase('85');
    await pressControl(/^Date:/);

    await pressControl('Friday, 8 January');
    await pressControl('Save');

    expect(await listPurchases(database, PROFILE_ID)).toMatchObject([
      {date: '2027-01-08'},
    ]);
  });

  test('disables the days after today', async () => {
    await openTab('Budget');
    await pressControl('Add a purchase');

    await pressControl(/^Date:/);

    expect(
      screen.getByRole('button', {name: 'Monday, 11 January'}),
    ).toBeDisabled();
  });

  test('stays open when the write fails', async () => {
    await openTab('Budget');
    await fillNewPurchase('85');
    failure = 'write';

    await pressControl('Save');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Musk');
  });

  test('takes an empty title from the linked perfume', async () => {
    await insertItem(database);
    await openTab('Budget');
    await pressControl('Add a purchase');
    await pressControl(/Linked perfume/);

    fireEvent.press(screen.getAllByRole('button', {name: /^Shalimar/})[0]);
    await advanceTime();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Shalimar');
  });

  test('links a collection item of its perfume', async () => {
    await insertItem(database);
    await insertPurchase(database, {perfumeId: PERFUME_ID});
    await openTab('Budget');
    await pressControl(/Oud oil/);

    await pressControl(/Shalimar/, 'checkbox');
    await pressControl('Save');

    expect(await getItemPurchaseId()).toBe('purchase');
  });

  test('restores the link of the item on Undo', async () => {
    await insertItem(database);
    await insertPurchase(database, {itemIds: ['item']});
    await openTab('Budget');
    await pressControl(/Oud oil/);
    await pressControl('Delete purchase');
    expect(await getItemPurchaseId()).toBeNull();

    await pressControl('Undo');

    expect(await getItemPurchaseId()).toBe('purchase');
  });
});

describe('collection item form', () => {
  beforeEach(() => insertItem(database));

  test('saves the link to a purchase recorded from it', async () => {
    await openItemForm();
    await pressControl('Record price');
    await enterText('Amount', '620');
    await pressControl('Save');

    await pressControl('Save');

    expect(await listPurchases(database, PROFILE_ID)).toMatchObject([
      {
        id: await getItemPurchaseId(),
        title: 'Shalimar',
        perfumeId: PERFUME_ID,
        amountMinorUnits: 62000,
      },
    ]);
  });

  test('links an existing purchase', async () => {
    await insertPurchase(database);
    await openItemForm();
    await pressControl('Link a purchase');
    await pressControl(/Oud oil/);

    await pressControl('Save');

    expect(await getItemPurchaseId()).toBe('purchase');
  });

  test('unlinks its purchase', async () => {
    await insertPurchase(database, {itemIds: ['item']});
    await openItemForm();
    await pressControl('Unlink this purchase');

    await pressControl('Save');

    expect(await getItemPurchaseId()).toBeNull();
  });

  test('keeps the link when its purchase is deleted and restored meanwhile', async () => {
    await insertPurchase(database, {itemIds: ['item']});
    await openItemForm();
    await pressControl(/Oud oil/);
    await pressControl('Delete purchase');
    await pressControl('Undo');

    await pressControl('Save');

    expect(await getItemPurchaseId()).toBe('purchase');
  });
});
