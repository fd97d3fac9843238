import {getCollectionItem} from '../../src/queries/collectionItems';
import {
  deletePurchase,
  getPurchase,
  hasPurchases,
  listLinkableItems,
  listMonthlyTotals,
  listMonthPurchases,
  listPurchases,
  savePurchase,
} from '../../src/queries/purchases';
import {
  createTestDatabase,
  OTHER_PROFILE_ID,
  PROFILE_ID,
} from '../support/database';
import {insertItem, insertPurchase, PERFUME_ID} from '../support/purchases';

const LATER_TIMESTAMP = '2027-02-01T07:00:00.000Z';

let database;
const getStoredPurchase = () => getPurchase(database, PROFILE_ID, 'purchase');
const getStoredItem = () => getCollectionItem(database, PROFILE_ID, 'item');
const getIds = rows => rows.map(row => row.id);

beforeEach(async () => {
  database = await createTestDatabase();
});

test('lists a month from its last day to its first', async () => {
  for (const date of ['2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01']) {
    await insertPurchase(database, {id: date, date});
  }

  expect(
    getIds(await listMonthPurchases(database, PROFILE_ID, '2026-12')),
  ).toEqual(['2026-12-31', '2026-12-01']);
});

test('updates a purchase that is saved again', async () => {
  await insertPurchase(database);
  await insertPurchase(database, {amountMinorUnits: 9000});

  expect(await listPurchases(database, PROFILE_ID)).toMatchObject([
    {amountMinorUnits: 9000},
  ]);
});

describe('listMonthlyTotals', () => {
  async function listAmounts() {
    const totals = await listMonthlyTotals(
      database,
      PROFILE_ID,
      '2027-01',
      'SAR',
    );
    return totals.map(total => total.minorUnits);
  }

  test('totals each of the six months, with 0 for an empty one', async () => {
    for (const date of [
      '2026-07-31',
      '2026-08-01',
      '2027-01-01',
      '2027-01-31',
      '2027-02-01',
    ]) {
      await insertPurchase(database, {id: date, date});
    }

    expect(await listAmounts()).toEqual([8500, 0, 0, 0, 0, 17000]);
  });

  test('excludes other currencies', async () => {
    await insertPurchase(database, {currency: 'USD'});

    expect(await listAmounts()).toEqual([0, 0, 0, 0, 0, 0]);
  });
});

describe('collection links', () => {
  test('links the items in itemIds', async () => {
    await insertItem(database);
    await insertPurchase(database, {itemIds: ['item']});

    expect((await getStoredItem()).purchaseId).toBe('purchase');
  });

  test('reports a link that was saved with the item', async () => {
    await insertPurchase(database);
    await insertItem(database, {purchaseId: 'purchase'});

    expect((await getStoredPurchase()).itemIds).toEqual(['item']);
  });

  test('unlinks an item that itemIds omits', async () => {
    await insertItem(database);
    await insertPurchase(database, {itemIds: ['item']});
    await insertPurchase(database, {itemIds: []});

    expect((await getStoredItem()).purchaseId).toBeNull();
  });

  test('keeps the item and clears its link when the purchase is deleted', async () => {
    await insertItem(database);
    const purchase = await insertPurchase(database, {itemIds: ['item']});

    await deletePurchase(database, PROFILE_ID, purchase);

    expect(await getStoredItem()).toMatchObject({id: 'item', purchaseId: null});
  });

  test('restores a deleted purchase with all its fields and links', async () => {
    await insertItem(database);
    await insertItem(database, {id: 'sample', kind: 'sample'});
    await insertPurchase(database, {
      perfumeId: PERFUME_ID,
      itemIds: ['item', 'sample'],
    });
    const purchase = await getStoredPurchase();
    await deletePurchase(database, PROFILE_ID, purchase);

    await savePurchase(database, PROFILE_ID, purchase, LATER_TIMESTAMP);

    expect(await getStoredPurchase()).toEqual(purchase);
  });

  test('offers the items of the perfume and those already linked', async () => {
    await insertPurchase(database);
    await insertItem(database);
    await insertItem(database, {
      id: 'linked',
      perfumeId: 'rose',
      purchaseId: 'purchase',
    });
    await insertItem(database, {id: 'unrelated', perfumeId: 'musk'});

    expect(
      getIds(
        await listLinkableItems(database, PROFILE_ID, 'purchase', PERFUME_ID),
      ),
    ).toEqual(['item', 'linked']);
  });
});

describe('another profile', () => {
  beforeEach(async () => {
    await insertItem(database);
    await insertPurchase(database, {itemIds: ['item']});
  });

  test.each([
    ['listPurchases', listPurchases, [], []],
    ['listMonthPurchases', listMonthPurchases, ['2027-01'], []],
    ['listLinkableItems', listLinkableItems, ['purchase', PERFUME_ID], []],
    ['getPurchase', getPurchase, ['purchase'], null],
    ['hasPurchases', hasPurchases, [], false],
  ])(
    'sees nothing through %s',
    async (_name, queryFunction, args, expected) => {
      expect(await queryFunction(database, OTHER_PROFILE_ID, ...args)).toEqual(
        expected,
      );
    },
  );

  test('has no share in the totals', async () => {
    const totals = await listMonthlyTotals(
      database,
      OTHER_PROFILE_ID,
      '2027-01',
      'SAR',
    );

    expect(totals.at(-1).minorUnits).toBe(0);
  });

  test('cannot overwrite the purchase', async () => {
    await insertPurchase(database, {title: 'Changed'}, OTHER_PROFILE_ID);

    expect(await getStoredPurchase()).toMatchObject({
      title: 'Oud oil',
      itemIds: ['item'],
    });
  });

  test('cannot delete the purchase', async () => {
    await deletePurchase(database, OTHER_PROFILE_ID, {id: 'purchase'});

    expect(await getStoredPurchase()).not.toBeNull();
  });

  test('cannot link the item to its own purchase', async () => {
    await insertPurchase(
      database,
      {id: 'other', itemIds: ['item']},
      OTHER_PROFILE_ID,
    );

    expect((await getStoredItem()).purchaseId).toBe('purchase');
  });
});
