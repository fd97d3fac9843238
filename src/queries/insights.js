import {MOODS} from '../domain/wear';

const WORN_PERFUMES =
  'wearEntries AS entry JOIN wearEntryPerfumes AS worn ON worn.wearEntryId = entry.id';
const MOOD_COUNT_COLUMNS = MOODS.map(
  mood => `sum(entry.mood = '${mood}') AS ${mood}`,
).join(', ');

/**
 * Returns {dayCount, perfumeWears} for startDate to endDate inclusive. Each of
 * perfumeWears, most worn first, has perfumeId, wearCount and one count per mood.
 */
export async function getPeriodWears(database, profileId, startDate, endDate) {
  const params = [profileId, startDate, endDate];
  const [{dayCount}] = await database.execute(
    'SELECT count(*) AS dayCount FROM wearEntries WHERE profileId = ? AND date BETWEEN ? AND ?',
    params,
  );
  const perfumeWears = await database.execute(
    `SELECT worn.perfumeId, count(*) AS wearCount, ${MOOD_COUNT_COLUMNS}
    FROM ${WORN_PERFUMES}
    WHERE entry.profileId = ? AND entry.date BETWEEN ? AND ?
    GROUP BY worn.perfumeId ORDER BY wearCount DESC, max(entry.date) DESC`,
    params,
  );
  return {dayCount, perfumeWears};
}

/** Returns {perfumeId, lastWornDate} for each owned perfume: never worn first, then longest unworn. */
export function listOwnedByLastWear(database, profileId) {
  return database.execute(
    `SELECT perfumeId, (
      SELECT max(entry.date) FROM ${WORN_PERFUMES}
      WHERE worn.profileId = item.profileId AND worn.perfumeId = item.perfumeId
    ) AS lastWornDate
    FROM collectionItems AS item WHERE profileId = ? AND kind = 'owned'
    ORDER BY lastWornDate, addedAt`,
    [profileId],
  );
}

/**
 * Returns {perfumeId, currency, totalMinorUnits, wearCount} for each worn perfume and
 * currency, most worn first. A purchase counts once, for its own perfume or else for its item's.
 */
export function listPerfumeCosts(database, profileId) {
  return database.execute(
    `WITH costs AS MATERIALIZED (
      SELECT coalesce(perfumeId, (
        SELECT perfumeId FROM collectionItems WHERE purchaseId = purchase.id
      )) AS linkedPerfumeId, currency, sum(amountMinorUnits) AS totalMinorUnits
      FROM purchases AS purchase WHERE profileId = ?
      GROUP BY linkedPerfumeId, currency
    )
    SELECT linkedPerfumeId AS perfumeId, currency, totalMinorUnits, count(*) AS wearCount
    FROM costs CROSS JOIN wearEntryPerfumes AS worn ON worn.profileId = ? AND worn.perfumeId = linkedPerfumeId
    GROUP BY linkedPerfumeId, currency ORDER BY wearCount DESC`,
    [profileId, profileId],
  );
}

/** Groups the logged days by what was worn and by headache: {perfumeIds, hadHeadache, dayCount}. */
export async function listHeadacheDayGroups(database, profileId) {
  const rows = await database.execute(
    `SELECT (
      SELECT json_group_array(perfumeId) FROM wearEntryPerfumes WHERE wearEntryId = entry.id
    ) AS perfumeIds, hadHeadache, count(*) AS dayCount
    FROM wearEntries AS entry WHERE profileId = ? GROUP BY perfumeIds, hadHeadache`,
    [profileId],
  );
  return rows.map(row => ({
    perfumeIds: JSON.parse(row.perfumeIds),
    hadHeadache: row.hadHeadache === 1,
    dayCount: row.dayCount,
  }));
}
