import {createKeyScorer} from './alignment';
import {selectTopIndices} from './sorting';

const CODE_COUNT = 128;
const BOUNDARY_CODE = 0;
const CONSONANT_GRAM_OFFSET = CODE_COUNT ** 2;
const IS_VOWEL = new Uint8Array(CODE_COUNT);
'aeiuh'.split('').forEach(vowel => (IS_VOWEL[vowel.charCodeAt(0)] = 1));

const MIN_GRAM_OVERLAP = 0.15;
// Alignment follows word order, so shared bigrams credit reordered words.
const GRAM_OVERLAP_SHARE = 0.15;

const phoneticIndexesByTable = new WeakMap();

/** Returns the bigrams of a key and of its consonants alone, as numbers. */
function getGrams(key) {
  const grams = [];
  let previous = BOUNDARY_CODE;
  let previousConsonant = BOUNDARY_CODE;
  for (let index = 0; index <= key.length; index++) {
    const code = index < key.length ? key.charCodeAt(index) : BOUNDARY_CODE;
    grams.push(previous * CODE_COUNT + code);
    previous = code;
    if (!IS_VOWEL[code]) {
      grams.push(CONSONANT_GRAM_OFFSET + previousConsonant * CODE_COUNT + code);
      previousConsonant = code;
    }
  }
  return grams;
}

function buildPhoneticIndex(nameTable) {
  const entries = [];
  const postings = new Array(2 * CONSONANT_GRAM_OFFSET).fill(null);
  nameTable.keys.forEach(({phonetic}, recordIndex) => {
    phonetic.forEach(key => {
      const entryIndex = entries.length;
      const grams = getGrams(key);
      entries.push({key, recordIndex, gramCount: grams.length});
      for (let index = 0; index < grams.length; index++) {
        const gram = grams[index];
        const posting = postings[gram] ?? (postings[gram] = []);
        if (posting[posting.length - 1] !== entryIndex) {
          posting.push(entryIndex);
        }
      }
    });
  });
  return {entries, postings};
}

// Built on the first search without results, so that launch does not pay for it.
function getPhoneticIndex(nameTable) {
  if (!phoneticIndexesByTable.has(nameTable)) {
    phoneticIndexesByTable.set(nameTable, buildPhoneticIndex(nameTable));
  }
  return phoneticIndexesByTable.get(nameTable);
}

/** Returns the Dice coefficient of `key` and each entry, over their bigrams. */
function getGramOverlaps({entries, postings}, key) {
  const grams = getGrams(key);
  const overlaps = new Float64Array(entries.length);
  new Set(grams).forEach(gram => {
    const posting = postings[gram] ?? [];
    for (let position = 0; position < posting.length; position++) {
      const index = posting[position];
      overlaps[index] += 2 / (grams.length + entries[index].gramCount);
    }
  });
  return overlaps;
}

/**
 * Returns `{recordIndex, score}` for the spellings in `nameTable` that sound
 * most like the phonetic `key`. Shared bigrams pick `candidateCount` of them,
 * among the records that `isEligible` accepts, and alignment scores those.
 */
export function findNearSpellings(
  nameTable,
  key,
  {candidateCount, isEligible},
) {
  const phoneticIndex = getPhoneticIndex(nameTable);
  const {entries} = phoneticIndex;
  const overlaps = getGramOverlaps(phoneticIndex, key);
  if (isEligible) {
    for (let index = 0; index < entries.length; index++) {
      if (overlaps[index] && !isEligible(entries[index].recordIndex)) {
        overlaps[index] = 0;
      }
    }
  }
  const scoreKey = createKeyScorer(key);
  return selectTopIndices(overlaps, {
    count: candidateCount,
    minScore: MIN_GRAM_OVERLAP,
  }).map(index => ({
    recordIndex: entries[index].recordIndex,
    score:
      (1 - GRAM_OVERLAP_SHARE) * scoreKey(entries[index].key) +
      GRAM_OVERLAP_SHARE * overlaps[index],
  }));
}
