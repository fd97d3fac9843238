import {getMonthRange} from '../domain/dates';
import {trimToNull} from '../domain/text';
import {CUSTOM_OCCASION} from '../domain/wear';
import {
  buildDeleteCommand,
  buildInsertCommand,
  buildUpsertCommand,
} from './commands';
import {buildMedalCommands} from './medals';

/** Returns the entries from startDate to endDate inclusive, newest first, each with its perfumeIds. */
async function listWearEntries(database, profileId, startDate, endDate) {
  const rows = await database.execute(
    `SELECT *, (
      SELECT json_group_array(perfumeId ORDER BY position) FROM wearEntryPerfumes WHERE wearEntryId = entry.id
    ) AS perfumeIds
    FROM wearEntries AS entry
    WHERE profileId = ? AND date BETWEEN ? AND ?
    ORDER BY date DESC`,
    [profileId, startDate, endDate],
  );
  return rows.map(row => ({
    ...row,
    hadHeadache: row.hadHeadache === 1,
    perfumeIds: JSON.parse(row.perfumeIds),
  }));
}

export function listMonthWearEntries(database, profileId, month) {
  const {startDate, endDate} = getMonthRange(month);
  return listWearEntries(database, profileId, startDate, endDate);
}

export async function getWearEntry(database, profileId, date) {
  const [entry] = await listWearEntries(database, profileId, date, date);
  return entry ?? null;
}

export async function getLatestWearDate(database, profileId) {
  const [{date}] = await database.execute(
    'SELECT max(date) AS date FROM wearEntries WHERE profileId = ?',
    [profileId],
  );
  return date;
}

/** Creates or updates the entry with this id. A second entry for one date violates the unique index. */
export function saveWearEntry(database, profileId, entry, timestamp) {
  return database.executeBatch([
    buildUpsertCommand('wearEntries', {
      id: entry.id,
      profileId,
      date: entry.date,
      mood: entry.mood,
      occasion: entry.occasion,
      customOccasion:
        entry.occasion === CUSTOM_OCCASION ? entry.customOccasion.trim() : null,
      note: trimToNull(entry.note ?? ''),
      hadHeadache: entry.hadHeadache ? 1 : 0,
    }),
    {
      sql: 'DELETE FROM wearEntryPerfumes WHERE profileId = ? AND wearEntryId = ?',
      params: [profileId, entry.id],
    },
    ...entry.perfumeIds.map((perfumeId, position) =>
      buildInsertCommand('wearEntryPerfumes', {
        profileId,
        wearEntryId: entry.id,
        date: entry.date,
        perfumeId,
        position,
      }),
    ),
    ...buildMedalCommands(profileId, timestamp),
  ]);
}

export function deleteWearEntry(database, profileId, entry) {
  return database.executeBatch([
    buildDeleteCommand('wearEntries', profileId, entry.id),
  ]);
}
