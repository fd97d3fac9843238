import {createKeyScorer} from './alignment';
import {createKeyList, findKeyIndices} from './keyList';
import {SPELLING_SEPARATOR} from './nameKeys';
import {getSignature, getSignatureKey} from './phonetics';
import {selectTopIndices} from './sorting';

const MIN_BIGRAM_OVERLAP = 0.2;
// Alignment follows word order, so shared bigrams credit reordered words.
const BIGRAM_OVERLAP_SHARE = 0.15;

const signatureIndexesByTable = new WeakMap();

function buildSignatureIndex({keys}) {
  const signatures = [];
  const recordIndices = [];
  keys.forEach((nameKeys, recordIndex) => {
    nameKeys.signatures.split(SPELLING_SEPARATOR).forEach(signature => {
      signatures.push(signature);
      recordIndices.push(recordIndex);
    });
  });
  return {
    signatures,
    recordIndices,
    lengths: signatures.map(signature => signature.length),
    keyList: createKeyList(signatures),
    postingsByBigram: new Map(),
  };
}

// The index and each posting are built on first use, so launch pays for neither.
function getSignatureIndex(nameTable) {
  if (!signatureIndexesByTable.has(nameTable)) {
    signatureIndexesByTable.set(nameTable, buildSignatureIndex(nameTable));
  }
  return signatureIndexesByTable.get(nameTable);
}

function getPosting({keyList, postingsByBigram}, bigram) {
  if (!postingsByBigram.has(bigram)) {
    postingsByBigram.set(bigram, findKeyIndices(keyList, bigram));
  }
  return postingsByBigram.get(bigram);
}

/** Returns the Dice coefficient of each signature's bigrams and those of `key`. */
function getBigramOverlaps(signatureIndex, key) {
  const {lengths} = signatureIndex;
  const signature = getSignature(key);
  const bigramCount = signature.length - 1;
  const bigrams = new Set();
  for (let offset = 0; offset < bigramCount; offset++) {
    bigrams.add(signature.slice(offset, offset + 2));
  }
  const overlaps = new Array(lengths.length).fill(0);
  bigrams.forEach(bigram => {
    const posting = bigram.trim() ? getPosting(signatureIndex, bigram) : [];
    for (let position = 0; position < posting.length; position++) {
      const index = posting[position];
      overlaps[index] += 2 / (bigramCount + lengths[index] - 1);
    }
  });
  return overlaps;
}

/**
 * Returns `{recordIndex, score}` for the spellings in `nameTable` that sound
 * most like the phonetic `key`. Shared bigrams pick `candidateCount` of them,
 * among the records that `isEligible` accepts, and alignment scores those.
 */
export function findNearSpellings(nameTable, key, options) {
  const {candidateCount, isEligible} = options;
  const signatureIndex = getSignatureIndex(nameTable);
  const {signatures, recordIndices} = signatureIndex;
  const overlaps = getBigramOverlaps(signatureIndex, key);
  const scoreKey = createKeyScorer(key);
  return selectTopIndices(overlaps, {
    count: candidateCount,
    minScore: MIN_BIGRAM_OVERLAP,
    isEligible: isEligible && (index => isEligible(recordIndices[index])),
  }).map(index => ({
    recordIndex: recordIndices[index],
    score:
      (1 - BIGRAM_OVERLAP_SHARE) *
        scoreKey(getSignatureKey(signatures[index])) +
      BIGRAM_OVERLAP_SHARE * overlaps[index],
  }));
}
