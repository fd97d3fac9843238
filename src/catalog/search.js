import {getPerfumeBrand} from './lookups';
import {buildNameTable, MatchRank, matchWords, rankName} from './nameTable';
import {getNoteIndex} from './noteIndex';
import {createQuery} from './searchQuery';

export {suggestPerfumes} from './suggestions';

const NO_BRAND = {id: null, nameEn: '', nameAr: ''};
const YEAR_PATTERN = /^\d{4}$/;

/** Indexes a catalog, whose `perfumes` are in order of prominence. */
export function buildSearchIndex(catalog) {
  // A perfume with a typed brand, or none, adds an entry after the catalog's.
  const brands = [...catalog.brands];
  const brandIndicesById = new Map(brands.map(({id}, index) => [id, index]));
  const brandIndices = catalog.perfumes.map(
    perfume =>
      brandIndicesById.get(perfume.brandId) ??
      brands.push(getPerfumeBrand(catalog, perfume) ?? NO_BRAND) - 1,
  );
  return {
    perfumes: buildNameTable(catalog.perfumes),
    brands: buildNameTable(brands),
    perfumers: buildNameTable(catalog.perfumers),
    notes: buildNameTable(catalog.notes),
    brandIndices,
    notePostings: getNoteIndex(catalog).postings,
  };
}

/** Adds `mask` to the entry of each perfume with the note or a child of it. */
function markNote(searchIndex, noteId, masks, mask) {
  const perfumeIndices = searchIndex.notePostings[noteId]?.perfumeIndices ?? [];
  for (let position = 0; position < perfumeIndices.length; position++) {
    masks[perfumeIndices[position]] |= mask;
  }
}

function createNoteFilter(searchIndex, noteId, isRequired) {
  const flags = new Uint8Array(searchIndex.perfumes.records.length);
  markNote(searchIndex, noteId, flags, 1);
  return (_, index) => (flags[index] === 1) === isRequired;
}

/** Returns a `(perfume, index)` predicate for each filter that is set. */
function createFilters(searchIndex, criteria) {
  const {brandId, familyId, noteIds, excludedNoteIds} = criteria;
  const yearFrom = criteria.yearFrom ?? -Infinity;
  const yearTo = criteria.yearTo ?? Infinity;
  const minYear = Math.min(yearFrom, yearTo);
  const maxYear = Math.max(yearFrom, yearTo);
  const hasYearRange = Number.isFinite(minYear) || Number.isFinite(maxYear);
  return [
    brandId && (perfume => perfume.brandId === brandId),
    familyId && (perfume => perfume.familyId === familyId),
    hasYearRange && (({year}) => year && year >= minYear && year <= maxYear),
    ...(noteIds ?? []).map(id => createNoteFilter(searchIndex, id, true)),
    ...(excludedNoteIds ?? []).map(id =>
      createNoteFilter(searchIndex, id, false),
    ),
  ].filter(Boolean);
}

/** Returns a mask per perfume of the words that its notes contain. */
function matchNotes(searchIndex, words) {
  const masks = new Uint16Array(searchIndex.perfumes.records.length);
  matchWords(searchIndex.notes, words).forEach((mask, noteIndex) => {
    if (mask) {
      const note = searchIndex.notes.records[noteIndex];
      markNote(searchIndex, note.id, masks, mask);
    }
  });
  return masks;
}

/** Returns a mask per perfume of the words that equal its release year. */
function matchYears({perfumes: {records}}, words) {
  const masks = new Uint16Array(records.length);
  words.forEach((word, wordIndex) => {
    if (YEAR_PATTERN.test(word)) {
      const year = Number(word);
      records.forEach((perfume, index) => {
        masks[index] |= perfume.year === year ? 1 << wordIndex : 0;
      });
    }
  });
  return masks;
}

function createRankGroups() {
  return Object.values(MatchRank).map(() => []);
}

/** Returns the indices of the perfumes that match `query`, best first. */
function matchPerfumes(searchIndex, query, nameOnly) {
  const {perfumes, brands, brandIndices} = searchIndex;
  const {requiredMask} = query;
  const otherFieldWords = nameOnly ? [] : query.words;
  const nameMasks = matchWords(perfumes, query.words);
  const brandMasks = matchWords(brands, otherFieldWords);
  const noteMasks = matchNotes(searchIndex, otherFieldWords);
  const yearMasks = matchYears(searchIndex, otherFieldWords);

  const rankGroups = createRankGroups();
  for (let index = 0; index < brandIndices.length; index++) {
    const nameMask = nameMasks[index];
    const brandOrYearMask = brandMasks[brandIndices[index]] | yearMasks[index];
    const unmatchedMask = requiredMask & ~(nameMask | brandOrYearMask);
    if (unmatchedMask & ~noteMasks[index]) {
      continue;
    }
    let rank = unmatchedMask ? MatchRank.NOTE : MatchRank.BRAND;
    if (!unmatchedMask && nameMask & requiredMask) {
      const keys = perfumes.keys[index];
      rank = rankName(keys, query, nameMask);
      // "chanel bleu de" has a brand word that is also in the name.
      const nameOnlyMask = nameMask & ~brandOrYearMask;
      if (nameOnlyMask !== nameMask && nameOnlyMask & requiredMask) {
        rank = Math.min(rank, rankName(keys, query, nameOnlyMask));
      }
    }
    rankGroups[rank].push(index);
  }
  return [].concat(...rankGroups);
}

/**
 * Returns the perfumes that satisfy every criterion, best first. All are
 * optional: `text`, `nameOnly`, `brandId`, `familyId`, `noteIds`,
 * `excludedNoteIds`, `yearFrom` and `yearTo`. See docs/search.md.
 */
export function searchPerfumes(searchIndex, criteria = {}) {
  const {records} = searchIndex.perfumes;
  const query = createQuery(criteria.text ?? '');
  const filters = createFilters(searchIndex, criteria);
  const applyFilters = indices =>
    filters
      .reduce(
        (remaining, filter) =>
          remaining.filter(index => filter(records[index], index)),
        indices,
      )
      .map(index => records[index]);

  const perfumes =
    query.words.length > 0
      ? applyFilters(matchPerfumes(searchIndex, query, criteria.nameOnly))
      : [];
  return perfumes.length === 0 && query.isGeneric
    ? applyFilters(records.map((_, index) => index))
    : perfumes;
}

function searchNameTable(nameTable, query) {
  const rankGroups = createRankGroups();
  matchWords(nameTable, query.words).forEach((mask, index) => {
    const record = nameTable.records[index];
    if (mask && !(query.requiredMask & ~mask) && record.id !== null) {
      rankGroups[rankName(nameTable.keys[index], query, mask)].push(record);
    }
  });
  return [].concat(...rankGroups);
}

/** Returns the brands, perfumers and notes named by `text`, best first. */
export function searchEntities(searchIndex, text) {
  const query = createQuery(text);
  return {
    brands: searchNameTable(searchIndex.brands, query),
    perfumers: searchNameTable(searchIndex.perfumers, query),
    notes: searchNameTable(searchIndex.notes, query),
  };
}
