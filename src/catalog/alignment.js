import {WEAK_SYMBOLS} from './phonetics';

// Phonetic keys are ASCII, so character codes index the tables directly.
const CODE_COUNT = 128;
const SYMBOLS = 'abcdefghijklmnopqrstuvwxyz0123456789';
const WEAK_WEIGHT = 0.5;
const WEAK_GAP_SCORE = -0.1;
const GAP_SCORE = -0.4;
const MISMATCH_SCORE = -0.4;
const TRANSPOSITION_PENALTY = 0.3;
const NEAR_PAIR_SCORES = {
  ae: 0.35,
  ei: 0.4,
  ai: 0.2,
  au: 0.15,
  eu: 0.15,
  iu: 0.1,
  ah: 0.15,
  gk: 0.7,
  sz: 0.75,
  kx: 0.6,
  gx: 0.4,
  sx: 0.4,
  ks: 0.2,
  dz: 0.4,
  dt: 0.2,
  tz: 0.2,
  mn: 0.3,
  fu: 0.1,
};
// A key that continues past the text costs less than text that matches nothing.
const TEXT_COVERAGE_SHARE = 0.7;
// Text may also hold a whole name and extra words. That reading is discounted,
// and discounted more for a short name, which any long text may contain.
const CONTAINED_NAME_FACTOR = 0.9;
const CONTAINED_NAME_EXTRA_WEIGHT = 1.2;

const weights = new Array(CODE_COUNT).fill(0);
const gapScores = new Array(CODE_COUNT).fill(0);
const pairScores = new Array(CODE_COUNT ** 2).fill(MISMATCH_SCORE);

function setPairScore(pair, score) {
  pairScores[pair.charCodeAt(0) * CODE_COUNT + pair.charCodeAt(1)] = score;
  pairScores[pair.charCodeAt(1) * CODE_COUNT + pair.charCodeAt(0)] = score;
}

SYMBOLS.split('').forEach(symbol => {
  const isWeak = WEAK_SYMBOLS.includes(symbol);
  const code = symbol.charCodeAt(0);
  weights[code] = isWeak ? WEAK_WEIGHT : 1;
  gapScores[code] = isWeak ? WEAK_GAP_SCORE : GAP_SCORE;
  setPairScore(symbol + symbol, weights[code]);
});
Object.entries(NEAR_PAIR_SCORES).forEach(([pair, score]) =>
  setPairScore(pair, score),
);

function getCodes(key) {
  const codes = [];
  for (let index = 0; index < key.length; index++) {
    codes.push(key.charCodeAt(index));
  }
  return codes;
}

function getTotalWeight(codes) {
  return codes.reduce((total, code) => total + weights[code], 0);
}

/** Smith-Waterman local alignment, extended with adjacent transpositions. */
function getAlignmentScore(rowCodes, columnCodes) {
  const columnCount = columnCodes.length;
  let twoRowsAbove = new Array(columnCount + 1).fill(0);
  let rowAbove = twoRowsAbove.slice();
  let row = twoRowsAbove.slice();
  let bestScore = 0;
  let previousRowCode = 0;
  for (let rowIndex = 0; rowIndex < rowCodes.length; rowIndex++) {
    const rowCode = rowCodes[rowIndex];
    const rowGapScore = gapScores[rowCode];
    const pairOffset = rowCode * CODE_COUNT;
    let previousCode = 0;
    let score = 0;
    for (let column = 0; column < columnCount; column++) {
      const code = columnCodes[column];
      const paired = rowAbove[column] + pairScores[pairOffset + code];
      const skipped = rowAbove[column + 1] + rowGapScore;
      score += gapScores[code];
      score = paired > score ? paired : score;
      score = skipped > score ? skipped : score;
      if (code === previousRowCode && previousCode === rowCode) {
        const pairWeight = weights[code] + weights[rowCode];
        score = Math.max(
          score,
          twoRowsAbove[column - 1] + pairWeight - TRANSPOSITION_PENALTY,
        );
      }
      score = score > 0 ? score : 0;
      bestScore = score > bestScore ? score : bestScore;
      row[column + 1] = score;
      previousCode = code;
    }
    const spareRow = twoRowsAbove;
    twoRowsAbove = rowAbove;
    rowAbove = row;
    row = spareRow;
    previousRowCode = rowCode;
  }
  return bestScore;
}

/**
 * Returns a function that scores, from 0 to 1, how much a record's phonetic
 * key sounds like `textKey`, the non-empty phonetic key of the typed text.
 */
export function createKeyScorer(textKey) {
  const textCodes = getCodes(textKey);
  const textWeight = getTotalWeight(textCodes);
  return recordKey => {
    const recordCodes = getCodes(recordKey);
    const recordWeight = getTotalWeight(recordCodes);
    const score = getAlignmentScore(textCodes, recordCodes);
    const blendedWeight =
      TEXT_COVERAGE_SHARE * textWeight +
      (1 - TEXT_COVERAGE_SHARE) * recordWeight;
    return Math.max(
      score / blendedWeight,
      (CONTAINED_NAME_FACTOR * score) /
        (recordWeight + CONTAINED_NAME_EXTRA_WEIGHT),
    );
  };
}
