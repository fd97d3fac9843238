// In descending order, so that a note in two tiers is first seen at its highest.
const TIER_WEIGHTS = [
  {tier: 'base', weight: 2},
  {tier: 'heart', weight: 1.5},
  {tier: 'top', weight: 1},
];

const noteIndexesByCatalog = new WeakMap();

function createPosting() {
  return {perfumeIndices: [], weights: [], lastIndex: -1, parent: null};
}

function buildNoteIndex({notes, perfumes}) {
  // A prototype-free object: Hermes reads it faster than a Map of strings.
  const postings = Object.create(null);
  notes.forEach(note => {
    postings[note.id] = createPosting();
  });
  notes.forEach(note => {
    postings[note.id].parent = postings[note.parentId] ?? null;
  });

  const totalWeights = perfumes.map(({pyramid}, perfumeIndex) => {
    let totalWeight = 0;
    for (let tierIndex = 0; tierIndex < TIER_WEIGHTS.length; tierIndex++) {
      const {tier, weight} = TIER_WEIGHTS[tierIndex];
      const noteIds = pyramid[tier];
      for (let index = 0; index < noteIds.length; index++) {
        const noteId = noteIds[index];
        let posting = postings[noteId] ?? (postings[noteId] = createPosting());
        while (posting && posting.lastIndex !== perfumeIndex) {
          posting.lastIndex = perfumeIndex;
          posting.perfumeIndices.push(perfumeIndex);
          posting.weights.push(weight);
          posting = posting.parent;
          totalWeight += posting ? 0 : weight;
        }
      }
    }
    return totalWeight;
  });
  return {postings, totalWeights};
}

/**
 * Returns the inverted index of the catalog's pyramids, built on first use.
 * - `postings[noteId]` lists the perfumes that contain the note or one of its
 *   children: their `perfumeIndices` and the note's tier `weights` in them.
 * - `totalWeights[perfumeIndex]` sums the weights of a perfume's parentless
 *   notes, each child counting as its parent.
 */
export function getNoteIndex(catalog) {
  if (!noteIndexesByCatalog.has(catalog)) {
    noteIndexesByCatalog.set(catalog, buildNoteIndex(catalog));
  }
  return noteIndexesByCatalog.get(catalog);
}

/** Returns the ascending indices of the perfumes with a note or a child of it. */
export function findPerfumeIndices(noteIndex, noteId) {
  return noteIndex.postings[noteId]?.perfumeIndices ?? [];
}
