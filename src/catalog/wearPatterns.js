import {getPerfume, getPerfumeNotes} from './lookups';

export const MINIMUM_HEADACHE_DAY_COUNT = 3;

const MINIMUM_RECURRENCE_COUNT = 2;

/** Returns the distinct notes of the perfumes, with each variety replaced by its parent. */
function getParentNoteIds(catalog, perfumeIds) {
  const notes = perfumeIds.flatMap(perfumeId =>
    getPerfumeNotes(catalog, getPerfume(catalog, perfumeId)),
  );
  return [...new Set(notes.map(note => note.parentId ?? note.id))];
}

/** Sums getCount(row) for each of getKeys(row), and returns a Map from key to sum. */
function sumByKeys(rows, getKeys, getCount) {
  const sums = new Map();
  for (const row of rows) {
    for (const key of getKeys(row)) {
      sums.set(key, (sums.get(key) ?? 0) + getCount(row));
    }
  }
  return sums;
}

function rankRecords(recordsById, wearCountsById) {
  return [...wearCountsById]
    .map(([id, wearCount]) => ({record: recordsById.get(id), wearCount}))
    .sort((first, second) => second.wearCount - first.wearCount);
}

/** perfumeWears are {perfumeId, wearCount}. Returns {record, wearCount} lists, most worn first. */
export function rankFavorites(catalog, perfumeWears) {
  const getWearCount = row => row.wearCount;
  const getNoteIds = ({perfumeId}) => getParentNoteIds(catalog, [perfumeId]);
  const getFamilyIds = ({perfumeId}) =>
    [getPerfume(catalog, perfumeId).familyId].filter(Boolean);
  return {
    notes: rankRecords(
      catalog.notesById,
      sumByKeys(perfumeWears, getNoteIds, getWearCount),
    ),
    families: rankRecords(
      catalog.familiesById,
      sumByKeys(perfumeWears, getFamilyIds, getWearCount),
    ),
  };
}

/**
 * dayGroups are {perfumeIds, hadHeadache, dayCount}. Returns the day totals and the
 * notes that recur on headache days, those rarest on other days first. notes is
 * empty below MINIMUM_HEADACHE_DAY_COUNT.
 */
export function findRecurringNotes(catalog, dayGroups) {
  const [headacheGroups, otherGroups] = [true, false].map(hadHeadache =>
    dayGroups.filter(group => group.hadHeadache === hadHeadache),
  );
  const countDays = groups =>
    groups.reduce((sum, group) => sum + group.dayCount, 0);
  const totals = {
    headacheDayCount: countDays(headacheGroups),
    otherDayCount: countDays(otherGroups),
  };
  if (totals.headacheDayCount < MINIMUM_HEADACHE_DAY_COUNT) {
    return {...totals, notes: []};
  }

  const countDaysByNote = groups =>
    sumByKeys(
      groups,
      group => getParentNoteIds(catalog, group.perfumeIds),
      group => group.dayCount,
    );
  const otherDayCounts = countDaysByNote(otherGroups);
  const getShareDifference = ({headacheDayCount, otherDayCount}) =>
    headacheDayCount / totals.headacheDayCount -
    otherDayCount / (totals.otherDayCount || 1);
  const notes = [...countDaysByNote(headacheGroups)]
    .filter(([, dayCount]) => dayCount >= MINIMUM_RECURRENCE_COUNT)
    .map(([noteId, headacheDayCount]) => ({
      note: catalog.notesById.get(noteId),
      headacheDayCount,
      otherDayCount: otherDayCounts.get(noteId) ?? 0,
    }))
    .sort(
      (first, second) => getShareDifference(second) - getShareDifference(first),
    );
  return {...totals, notes};
}
