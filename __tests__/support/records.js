import {addDays} from '../../src/domain/dates';
import {saveCollectionItem} from '../../src/queries/collectionItems';
import {saveCustomPerfume} from '../../src/queries/customPerfumes';
import {saveWearEntry} from '../../src/queries/wearEntries';
import {PROFILE_ID, TIMESTAMP, TODAY} from './database';

export const SHALIMAR = 'guerlain-shalimar';
export const SAUVAGE = 'dior-sauvage';

/** Each of these saves one row for PROFILE_ID, with fields over valid defaults. */
export function saveTestEntry(database, fields = {}) {
  const date = fields.date ?? TODAY;
  const entry = {
    id: `entry-${date}`,
    date,
    perfumeIds: [SHALIMAR],
    mood: 'calm',
    occasion: 'work',
    ...fields,
  };
  return saveWearEntry(database, PROFILE_ID, entry, TIMESTAMP);
}

export function saveTestItem(database, fields = {}) {
  const {perfumeId = SHALIMAR, kind = 'owned'} = fields;
  return saveCollectionItem(
    database,
    PROFILE_ID,
    {id: `${kind}-${perfumeId}`, perfumeId, kind, ...fields},
    TIMESTAMP,
  );
}

export function saveTestCustomPerfume(database, fields = {}) {
  const perfume = {
    id: 'custom',
    name: 'Family attar',
    form: 'oil',
    bottleId: 'attar-emerald',
    pyramid: {top: [], heart: [], base: []},
    ...fields,
  };
  return saveCustomPerfume(database, PROFILE_ID, perfume, TIMESTAMP);
}

/** Logs one entry for each number of days before TODAY. */
export async function saveTestEntries(database, dayOffsets, fields) {
  for (const daysAgo of dayOffsets) {
    await saveTestEntry(database, {...fields, date: addDays(TODAY, -daysAgo)});
  }
}

export function saveTestPurchase(
  database,
  {
    id = 'purchase',
    profileId = PROFILE_ID,
    amountMinorUnits = 1000,
    currency = 'SAR',
    perfumeId = null,
  } = {},
) {
  return database.execute(
    `INSERT INTO purchases (id, profileId, title, amountMinorUnits, currency, date, category, perfumeId, createdAt)
    VALUES (?, ?, 'Bottle', ?, ?, ?, 'perfume', ?, ?)`,
    [id, profileId, amountMinorUnits, currency, TODAY, perfumeId, TIMESTAMP],
  );
}

export function markMedalsCelebrated(database) {
  return database.execute('UPDATE medals SET isCelebrated = 1');
}
