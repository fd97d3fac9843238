import {listTrendMonths} from '../domain/budget';
import {getMonthRange} from '../domain/dates';
import {buildDeleteCommand, buildUpsertCommand} from './commands';

const NEWEST_FIRST = 'ORDER BY date DESC, createdAt DESC';

export function listPurchases(database, profileId) {
  return database.execute(
    `SELECT id, title, amountMinorUnits, currency, date, category, perfumeId
    FROM purchases WHERE profileId = ? ${NEWEST_FIRST}`,
    [profileId],
  );
}

export function listMonthPurchases(database, profileId, month) {
  const {startDate, endDate} = getMonthRange(month);
  return database.execute(
    `SELECT * FROM purchases WHERE profileId = ? AND date BETWEEN ? AND ? ${NEWEST_FIRST}`,
    [profileId, startDate, endDate],
  );
}

export async function hasPurchases(database, profileId) {
  const rows = await database.execute(
    'SELECT 1 FROM purchases WHERE profileId = ? LIMIT 1',
    [profileId],
  );
  return rows.length > 0;
}

/** Returns [{month, minorUnits}] in currency for each month of the trend that ends with lastMonth. */
export async function listMonthlyTotals(
  database,
  profileId,
  lastMonth,
  currency,
) {
  const months = listTrendMonths(lastMonth);
  const rows = await database.execute(
    `SELECT substr(date, 1, 7) AS month, sum(amountMinorUnits) AS minorUnits FROM purchases
    WHERE profileId = ? AND date BETWEEN ? AND ? AND currency = ? GROUP BY month`,
    [
      profileId,
      getMonthRange(months[0]).startDate,
      getMonthRange(lastMonth).endDate,
      currency,
    ],
  );
  return months.map(
    month => rows.find(row => row.month === month) ?? {month, minorUnits: 0},
  );
}

/** Returns the purchase with the itemIds of the collection items that link to it, or null. */
export async function getPurchase(database, profileId, purchaseId) {
  const [purchase] = await database.execute(
    'SELECT * FROM purchases WHERE profileId = ? AND id = ?',
    [profileId, purchaseId],
  );
  if (!purchase) {
    return null;
  }
  const items = await database.execute(
    'SELECT id FROM collectionItems WHERE profileId = ? AND purchaseId = ?',
    [profileId, purchaseId],
  );
  return {...purchase, itemIds: items.map(item => item.id)};
}

/** Returns the collection items that are of perfumeId, which may be null, or that link to purchaseId. */
export function listLinkableItems(database, profileId, purchaseId, perfumeId) {
  return database.execute(
    `SELECT * FROM collectionItems WHERE profileId = ? AND perfumeId = ?
    UNION SELECT * FROM collectionItems WHERE profileId = ? AND purchaseId = ?
    ORDER BY perfumeId, kind`,
    [profileId, perfumeId, profileId, purchaseId],
  );
}

/** Creates, updates or restores purchase, and links exactly the collection items in purchase.itemIds to it. */
export async function savePurchase(database, profileId, purchase, timestamp) {
  const row = {
    id: purchase.id,
    profileId,
    title: purchase.title.trim(),
    amountMinorUnits: purchase.amountMinorUnits,
    currency: purchase.currency,
    date: purchase.date,
    category: purchase.category,
    perfumeId: purchase.perfumeId ?? null,
    createdAt: purchase.createdAt ?? timestamp,
  };

  await database.executeBatch([
    buildUpsertCommand('purchases', row),
    {
      sql: 'UPDATE collectionItems SET purchaseId = NULL WHERE profileId = ? AND purchaseId = ?',
      params: [profileId, row.id],
    },
    ...(purchase.itemIds ?? []).map(itemId => ({
      sql: 'UPDATE collectionItems SET purchaseId = ? WHERE profileId = ? AND id = ?',
      params: [row.id, profileId, itemId],
    })),
  ]);
  return row;
}

/** The foreign key clears the link of each collection item. */
export function deletePurchase(database, profileId, purchase) {
  return database.executeBatch([
    buildDeleteCommand('purchases', profileId, purchase.id),
  ]);
}
