import {addToMasks} from './nameTable';
import {findPerfumeIndices} from './noteIndex';

function createNoteFilter({perfumes, noteIndex}, noteId, isRequired) {
  const flags = new Uint8Array(perfumes.records.length);
  addToMasks(flags, findPerfumeIndices(noteIndex, noteId), 1);
  return index => (flags[index] === 1) === isRequired;
}

function createYearFilter(records, yearFrom, yearTo) {
  const bounds = [yearFrom ?? -Infinity, yearTo ?? Infinity];
  const minYear = Math.min(...bounds);
  const maxYear = Math.max(...bounds);
  return index => {
    const {year} = records[index];
    return Boolean(year) && year >= minYear && year <= maxYear;
  };
}

/** Returns the `perfumeIndices` that pass every filter that `criteria` sets. */
export function applyFilters(searchIndex, criteria, perfumeIndices) {
  const {records} = searchIndex.perfumes;
  const {brandId, familyId, yearFrom, yearTo} = criteria;
  const noteIds = criteria.noteIds ?? [];
  const excludedNoteIds = criteria.excludedNoteIds ?? [];
  const filters = [
    brandId && (index => records[index].brandId === brandId),
    familyId && (index => records[index].familyId === familyId),
    Number.isFinite(yearFrom ?? yearTo) &&
      createYearFilter(records, yearFrom, yearTo),
    ...noteIds.map(id => createNoteFilter(searchIndex, id, true)),
    ...excludedNoteIds.map(id => createNoteFilter(searchIndex, id, false)),
  ];
  return filters
    .filter(Boolean)
    .reduce((indices, filter) => indices.filter(filter), perfumeIndices);
}
