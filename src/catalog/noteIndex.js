// In descending order, so that a note in two tiers is first seen at its highest.
// The ratio is 2 : 1.5 : 1; integers take less bytecode, and the scores are ratios.
const TIER_WEIGHTS = [
  {tier: 'base', weight: 4},
  {tier: 'heart', weight: 3},
  {tier: 'top', weight: 2},
];

// An index holds positions in one array of perfumes, so that array is its key.
const noteIndexesByPerfumes = new WeakMap();

function createPosting(parentId = null) {
  return {parentId, perfumeIndices: [], weights: []};
}

/** Adds a perfume to a posting once, and returns the weight that it added. */
function addToPosting({perfumeIndices, weights}, perfumeIndex, weight) {
  if (perfumeIndices[perfumeIndices.length - 1] === perfumeIndex) {
    return 0;
  }
  perfumeIndices.push(perfumeIndex);
  weights.push(weight);
  return weight;
}

/**
 * Returns the inverted index of the pyramids, as plain JSON data.
 * - `postings[noteId]` lists the perfumes that contain the note or one of its
 *   children: their `perfumeIndices` and the note's tier `weights` in them.
 * - `totalWeights[perfumeIndex]` sums the weights of a perfume's notes, each
 *   child counting as its parent.
 */
export function buildNoteIndex({notes, perfumes}) {
  const postings = Object.create(null);
  notes.forEach(note => {
    postings[note.id] = createPosting(note.parentId);
  });

  const totalWeights = perfumes.map(({pyramid}, perfumeIndex) => {
    let totalWeight = 0;
    TIER_WEIGHTS.forEach(({tier, weight}) => {
      pyramid[tier].forEach(noteId => {
        // A custom perfume may hold a note that the catalog lacks.
        const posting = (postings[noteId] ??= createPosting());
        const parent = posting.parentId && postings[posting.parentId];
        const addedWeight = addToPosting(posting, perfumeIndex, weight);
        totalWeight += parent
          ? addToPosting(parent, perfumeIndex, weight)
          : addedWeight;
      });
    });
    return totalWeight;
  });
  return {postings, totalWeights};
}

export function cacheNoteIndex(perfumes, noteIndex) {
  noteIndexesByPerfumes.set(perfumes, noteIndex);
}

/** Returns the catalog's note index, building it unless it is cached. */
export function getNoteIndex(catalog) {
  if (!noteIndexesByPerfumes.has(catalog.perfumes)) {
    cacheNoteIndex(catalog.perfumes, buildNoteIndex(catalog));
  }
  return noteIndexesByPerfumes.get(catalog.perfumes);
}

/** Returns the ascending indices of the perfumes with a note or a child of it. */
export function findPerfumeIndices(noteIndex, noteId) {
  return noteIndex.postings[noteId]?.perfumeIndices ?? [];
}
