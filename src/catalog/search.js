/* eslint-disable no-bitwise -- A set of query words is a bit mask. */
import {getPerfumeBrand} from './lookups';
import {
  addToMasks,
  anchorShortWords,
  buildNameTable,
  createNameRanker,
  MatchRank,
  matchWords,
} from './nameTable';
import {findPerfumeIndices, getNoteIndex} from './noteIndex';
import {applyFilters} from './searchFilters';
import {parseQuery} from './searchWords';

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
    noteIndex: getNoteIndex(catalog),
  };
}

/** Returns a mask per perfume of the words that its notes contain. */
function matchNotes({perfumes, notes, noteIndex}, words) {
  const masks = new Uint16Array(perfumes.records.length);
  matchWords(notes, words).forEach((mask, index) => {
    if (mask) {
      const noteId = notes.records[index].id;
      addToMasks(masks, findPerfumeIndices(noteIndex, noteId), mask);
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

/**
 * A word found in both the name and the brand may stand for either, as in
 * "dior miss dior", so such words are dropped from the name one at a time.
 */
function createPerfumeRanker({perfumes}, query) {
  const rankName = createNameRanker(perfumes, query);
  return (perfumeIndex, nameMask, brandMask) => {
    let bestRank = MatchRank.BRAND;
    let mask = nameMask;
    while (mask & query.requiredMask) {
      bestRank = Math.min(bestRank, rankName(perfumeIndex, mask));
      const sharedMask = mask & brandMask;
      const firstSharedBit = sharedMask & -sharedMask;
      mask = sharedMask ? mask & ~firstSharedBit : 0;
    }
    return bestRank;
  };
}

/** Returns the indices of the perfumes that match `query`, best first. */
function matchPerfumes(searchIndex, query, nameOnly) {
  const {perfumes, brands, brandIndices} = searchIndex;
  const otherFieldWords = nameOnly ? [] : anchorShortWords(query.words);
  const nameMasks = matchWords(perfumes, query.words);
  const brandMasks = matchWords(brands, otherFieldWords);
  const noteMasks = matchNotes(searchIndex, otherFieldWords);
  const yearMasks = matchYears(searchIndex, otherFieldWords);
  const rankPerfume = createPerfumeRanker(searchIndex, query);

  const rankGroups = createRankGroups();
  for (let index = 0; index < brandIndices.length; index++) {
    const nameMask = nameMasks[index];
    const brandOrYearMask = brandMasks[brandIndices[index]] | yearMasks[index];
    const unmatchedMask = query.requiredMask & ~(nameMask | brandOrYearMask);
    if (!unmatchedMask) {
      rankGroups[rankPerfume(index, nameMask, brandOrYearMask)].push(index);
    } else if (!(unmatchedMask & ~noteMasks[index])) {
      rankGroups[MatchRank.NOTE].push(index);
    }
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
  const query = parseQuery(criteria.text ?? '');
  const filterIndices = indices => applyFilters(searchIndex, criteria, indices);

  let indices = [];
  if (query.words.length > 0) {
    indices = filterIndices(
      matchPerfumes(searchIndex, query, criteria.nameOnly),
    );
  }
  if (indices.length === 0 && !query.hasSpecificWords) {
    indices = filterIndices(records.map((_, index) => index));
  }
  return indices.map(index => records[index]);
}

function searchNameTable(nameTable, query) {
  const rankName = createNameRanker(nameTable, query);
  const rankGroups = createRankGroups();
  matchWords(nameTable, anchorShortWords(query.words)).forEach(
    (mask, index) => {
      const record = nameTable.records[index];
      if (mask && !(query.requiredMask & ~mask) && record.id !== null) {
        rankGroups[rankName(index, mask)].push(record);
      }
    },
  );
  return [].concat(...rankGroups);
}

/** Returns the brands, perfumers and notes named by `text`, best first. */
export function searchEntities(searchIndex, text) {
  const query = parseQuery(text);
  return {
    brands: searchNameTable(searchIndex.brands, query),
    perfumers: searchNameTable(searchIndex.perfumers, query),
    notes: searchNameTable(searchIndex.notes, query),
  };
}
