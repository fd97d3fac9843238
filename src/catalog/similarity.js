import {getPerfumeNoteIds} from './lookups';
import {getNoteIndex} from './noteIndex';
import {compareStrings, selectTopIndices} from './sorting';

const MAX_SIMILAR_COUNT = 10;
const MIN_SIMILARITY = 0.1;

/**
 * Returns `{perfume, score}` for the perfumes most like `perfumeId`. The score
 * is the weighted Jaccard index of the two pyramids; ties sort by id.
 */
export function findSimilarPerfumes(catalog, perfumeId) {
  const {perfumes} = catalog;
  const sourceIndex = perfumes.findIndex(({id}) => id === perfumeId);
  if (sourceIndex === -1) {
    return [];
  }
  const {postings, totalWeights} = getNoteIndex(catalog);
  const sourcePostings = new Set(
    getPerfumeNoteIds(perfumes[sourceIndex]).map(
      noteId => postings[postings[noteId].parentId ?? noteId],
    ),
  );

  const sharedWeights = new Float64Array(perfumes.length);
  sourcePostings.forEach(({perfumeIndices, weights}) => {
    const sourceWeight = weights[perfumeIndices.indexOf(sourceIndex)];
    perfumeIndices.forEach((perfumeIndex, position) => {
      sharedWeights[perfumeIndex] += Math.min(sourceWeight, weights[position]);
    });
  });
  sharedWeights[sourceIndex] = 0;

  // The sum of the maxima is both totals minus the sum of the minima.
  const scores = totalWeights.map((totalWeight, index) => {
    const shared = sharedWeights[index];
    return (
      shared && shared / (totalWeights[sourceIndex] + totalWeight - shared)
    );
  });
  return selectTopIndices(scores, {
    count: MAX_SIMILAR_COUNT,
    minScore: MIN_SIMILARITY,
    compareTies: (first, second) =>
      compareStrings(perfumes[first].id, perfumes[second].id),
  }).map(index => ({perfume: perfumes[index], score: scores[index]}));
}
