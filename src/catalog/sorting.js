import {getNameKeys} from './nameKeys';

const LETTER_PATTERN = /[a-z\u0621-\u064a]/;
const NON_LETTER_INITIAL = '#';

/** Compares by code unit, which is alphabetical for normalized text. */
export function compareStrings(first, second) {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/** Orders perfumes by descending `rankWeight`, then by English name. */
export function compareProminence(first, second) {
  return (
    second.rankWeight - first.rankWeight ||
    compareStrings(getNameKeys(first).en, getNameKeys(second).en) ||
    compareStrings(first.id, second.id)
  );
}

/** Returns a copy of `records` in the alphabetical order of `language`. */
export function sortByName(records, language) {
  return records
    .map((record, index) => ({key: getNameKeys(record)[language], index}))
    .sort(
      (first, second) =>
        compareStrings(first.key, second.key) || first.index - second.index,
    )
    .map(({index}) => records[index]);
}

/** Returns the heading of `record` in an A-Z list: a letter, or "#". */
export function getInitial(record, language) {
  const character = getNameKeys(record)[language].charAt(0);
  if (!LETTER_PATTERN.test(character)) {
    return NON_LETTER_INITIAL;
  }
  return character === 'ا' ? 'أ' : character.toUpperCase();
}

/**
 * Returns the `count` indices of `scores` with the highest values above
 * `minScore`, best first, without sorting the rest. Optionally, `isEligible`
 * restricts the indices and `compareTies` orders those of equal scores.
 */
export function selectTopIndices(scores, options) {
  const {count, minScore, isEligible, compareTies} = options;
  const compareIndices = (first, second) =>
    scores[second] - scores[first] ||
    (compareTies ? compareTies(first, second) : first - second);
  const topIndices = [];
  let cutoffScore = minScore;
  for (let index = 0, length = scores.length; index < length; index++) {
    const score = scores[index];
    const isCandidate = score >= cutoffScore && score > minScore;
    if (isCandidate && (!isEligible || isEligible(index))) {
      let position = topIndices.length;
      while (
        position > 0 &&
        compareIndices(index, topIndices[position - 1]) < 0
      ) {
        topIndices[position] = topIndices[position - 1];
        position--;
      }
      topIndices[position] = index;
      if (topIndices.length >= count) {
        topIndices.length = count;
        cutoffScore = scores[topIndices[count - 1]];
      }
    }
  }
  return topIndices;
}
