import {MOODS} from '../domain/wear';

/** The number of perfumes in each ranking. */
export const RANKING_LENGTH = 5;

const MOOD_COUNT_COLUMNS = MOODS.map(
  mood => `sum(entry.mood = '${mood}') AS ${mood}`,
).join(', ');

/**
 * Returns {dayCount, perfumeWears, mostWorn} for startDate to endDate inclusive. perfumeWears are
 * {perfumeId, wearCount}, most worn first; mostWorn are the first of them, with one count per mood.
 */
export async function getPeriodWears(database, profileId, startDate, endDate) {
  const params = [profileId, startDate, endDate];
  const [{dayCount}] = await database.execute(
    'SELECT count(*) AS dayCount FROM wearEntries WHERE profileId = ? AND date BETWEEN ? AND ?',
    params,
  );
  const perfumeWears = await database.execute(
    `SELECT perfumeId, count(*) AS wearCount FROM wearEntryPerfumes
    WHERE profileId = ? AND date BETWEEN ? AND ?
    GROUP BY perfumeId ORDER BY wearCount DESC, max(date) DESC`,
    params,
  );

  const mostWorn = [];
  for (const perfumeWear of perfumeWears.slice(0, RANKING_LENGTH)) {
    const [moodCounts] = await database.execute(
      `SELECT ${MOOD_COUNT_COLUMNS}
      FROM wearEntryPerfumes AS worn JOIN wearEntries AS entry ON entry.id = worn.wearEntryId
      WHERE worn.profileId = ? AND worn.date BETWEEN ? AND ? AND worn.perfumeId = ?`,
      [...params, perfumeWear.perfumeId],
    );
    mostWorn.push({...perfumeWear, ...moodCounts});
  }
  return {dayCount, perfumeWears, mostWorn};
}

/** Returns {perfumeId, lastWornDate} for each owned perfume: never worn first, then longest unworn. */
export function listOwnedByLastWear(database, profileId) {
  return database.execute(
    `SELECT perfumeId, (
      SELECT max(date) FROM wearEntryPerfumes WHERE profileId = item.profileId AND perfumeId = item.perfumeId
    ) AS lastWornDate
    FROM collectionItems AS item WHERE profileId = ? AND kind = 'owned'
    ORDER BY lastWornDate, addedAt`,
    [profileId],
  );
}

/**
 * Returns {perfumeId, currency, totalMinorUnits, wearCount} for the most worn perfumes that have a
 * purchase, one row per currency. A purchase counts once, for its own perfume or else for its item's.
 */
export function listPerfumeCosts(database, profileId) {
  return database.execute(
    `WITH itemPurchases AS MATERIALIZED (
      SELECT purchase.id, min(item.perfumeId) AS perfumeId
      FROM collectionItems AS item CROSS JOIN purchases AS purchase ON purchase.id = item.purchaseId
      WHERE item.profileId = ? AND purchase.perfumeId IS NULL GROUP BY purchase.id
    ), ranking AS MATERIALIZED (
      SELECT * FROM (
        SELECT perfumeId, count(*) AS wearCount FROM wearEntryPerfumes WHERE profileId = ? GROUP BY perfumeId
      ) AS wears
      WHERE EXISTS (SELECT 1 FROM purchases WHERE profileId = ? AND perfumeId = wears.perfumeId)
        OR perfumeId IN (SELECT perfumeId FROM itemPurchases)
      ORDER BY wearCount DESC, perfumeId LIMIT ${RANKING_LENGTH}
    )
    SELECT ranking.perfumeId, currency, sum(amountMinorUnits) AS totalMinorUnits, wearCount
    FROM ranking CROSS JOIN purchases AS purchase ON purchase.id IN (
      SELECT id FROM purchases WHERE profileId = ? AND perfumeId = ranking.perfumeId
      UNION ALL SELECT id FROM itemPurchases WHERE perfumeId = ranking.perfumeId
    )
    GROUP BY ranking.perfumeId, currency ORDER BY wearCount DESC, ranking.perfumeId`,
    [profileId, profileId, profileId, profileId],
  );
}

/** Resolves to a Map from each logged date to the ids of its perfumes, in id order. */
async function mapPerfumeIdsByDate(database, profileId) {
  // Grouping by perfume follows the index; grouping by date would sort every row.
  const rows = await database.execute(
    'SELECT perfumeId, group_concat(date) AS dates FROM wearEntryPerfumes WHERE profileId = ? GROUP BY perfumeId',
    [profileId],
  );
  const perfumeIdsByDate = new Map();
  for (const {perfumeId, dates} of rows) {
    for (const date of dates.split(',')) {
      perfumeIdsByDate.set(date, [
        ...(perfumeIdsByDate.get(date) ?? []),
        perfumeId,
      ]);
    }
  }
  return perfumeIdsByDate;
}

/** Groups the logged days by what was worn and by headache: {perfumeIds, hadHeadache, dayCount}. */
export async function listHeadacheDayGroups(database, profileId) {
  const perfumeIdsByDate = await mapPerfumeIdsByDate(database, profileId);
  const headacheRows = await database.execute(
    'SELECT date FROM wearEntries WHERE profileId = ? AND hadHeadache = 1',
    [profileId],
  );
  const headacheDates = new Set(headacheRows.map(row => row.date));

  const groupsByKey = new Map();
  perfumeIdsByDate.forEach((perfumeIds, date) => {
    const hadHeadache = headacheDates.has(date);
    const key = `${hadHeadache} ${perfumeIds}`;
    const group = groupsByKey.get(key) ?? {
      perfumeIds,
      hadHeadache,
      dayCount: 0,
    };
    group.dayCount += 1;
    groupsByKey.set(key, group);
  });
  return [...groupsByKey.values()];
}
