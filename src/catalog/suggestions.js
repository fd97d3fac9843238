import {findKeyIndices} from './keyList';
import {SPELLING_SEPARATOR} from './nameKeys';
import {findNearSpellings} from './nearSpellings';
import {findPerfumeIndices} from './noteIndex';
import {getPhoneticKey} from './phonetics';
import {removeGenericWords, splitQuery} from './searchWords';
import {selectTopIndices} from './sorting';

const MAX_SUGGESTION_COUNT = 5;
// A longer phonetic key is pasted prose, not a misspelled brand and name.
const MAX_KEY_LENGTH = 60;
const MAX_BRAND_WORD_COUNT = 4;
const MAX_BRAND_READING_COUNT = 3;
const CANDIDATE_COUNTS = {perfume: 40, perfumeOfBrand: 12, brandOrNote: 3};

const MIN_SUGGESTION_SCORE = 0.55;
const MIN_BRAND_OR_NOTE_SCORE = 0.65;
// A suggestion far below the best one is noise.
const MIN_SHARE_OF_BEST_SCORE = 0.7;
// The part of a score that the brand provides when the text names one.
const BRAND_SHARE = 0.35;
// A brand or a note alone says less about the intended perfume than a name.
const UNNAMED_FACTOR = 0.85;
const SCORE_PER_RANK_WEIGHT = 0.004;

const INITIALS_PATTERN = /^[a-z]{2,5}$/;

function getKey(words) {
  return getPhoneticKey(words.join(' '));
}

function findNearRecords(nameTable, words) {
  return findNearSpellings(nameTable, getKey(words), {
    candidateCount: CANDIDATE_COUNTS.brandOrNote,
  }).filter(({score}) => score >= MIN_BRAND_OR_NOTE_SCORE);
}

/** Finds the brands whose initials `words` spell, as in "pdm" or "d g". */
function findBrandsByInitials({brands}, words) {
  const text = words.join('');
  if (!INITIALS_PATTERN.test(text)) {
    return [];
  }
  const getInitials = name => name.replace(/(\S)\S* ?/g, '$1');
  return findKeyIndices(brands.joined, SPELLING_SEPARATOR + text[0])
    .filter(index => getInitials(brands.keys[index].en) === text)
    .map(recordIndex => ({recordIndex, score: 1}));
}

/** Lists the ways to cut `words` into a brand at either end and a name. */
function listSplits(words) {
  const splits = [];
  const maxCount = Math.min(MAX_BRAND_WORD_COUNT, words.length);
  for (let count = 1; count <= maxCount; count++) {
    splits.push([words.slice(0, count), words.slice(count)]);
    if (count < words.length) {
      splits.push([words.slice(-count), words.slice(0, -count)]);
    }
  }
  return splits;
}

/**
 * Returns the likeliest readings of `words` as a brand and a name. A brand
 * alone counts only as the best reading, or it would crowd out the name.
 */
function findBrandReadings(searchIndex, words) {
  const readings = listSplits(words).flatMap(([brandWords, nameWords]) => {
    const matches = [
      ...findBrandsByInitials(searchIndex, brandWords),
      ...findNearRecords(searchIndex.brands, brandWords),
    ];
    const scoresByBrand = new Map();
    matches.forEach(({recordIndex, score}) =>
      scoresByBrand.set(
        recordIndex,
        Math.max(score, scoresByBrand.get(recordIndex) ?? 0),
      ),
    );
    return [...scoresByBrand].map(([brandIndex, brandScore]) => ({
      brandIndex,
      brandScore,
      nameWords,
    }));
  });
  return readings
    .sort((first, second) => second.brandScore - first.brandScore)
    .slice(0, MAX_BRAND_READING_COUNT)
    .filter(({nameWords}, index) => nameWords.length > 0 || index === 0);
}

function matchBrandReading({perfumes, brandIndices}, reading) {
  const {brandIndex, brandScore, nameWords} = reading;
  const isEligible = index => brandIndices[index] === brandIndex;
  if (nameWords.length === 0) {
    return brandIndices
      .map((_, index) => index)
      .filter(isEligible)
      .map(recordIndex => ({recordIndex, score: UNNAMED_FACTOR * brandScore}));
  }
  return findNearSpellings(perfumes, getKey(nameWords), {
    candidateCount: CANDIDATE_COUNTS.perfumeOfBrand,
    isEligible,
  }).map(({recordIndex, score}) => ({
    recordIndex,
    score: BRAND_SHARE * brandScore + (1 - BRAND_SHARE) * score,
  }));
}

function matchNote({notes, noteIndex}, words) {
  return findNearRecords(notes, words).flatMap(({recordIndex, score}) =>
    findPerfumeIndices(noteIndex, notes.records[recordIndex].id)
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(index => ({recordIndex: index, score: UNNAMED_FACTOR * score})),
  );
}

/**
 * Returns at most five perfumes that `text` may be a misspelling of, best
 * first. It reads the text as a name, as a brand with a name, and as a note.
 */
export function suggestPerfumes(searchIndex, text) {
  const {records} = searchIndex.perfumes;
  const words = removeGenericWords(splitQuery(text));
  const key = getKey(words);
  if (key.length > MAX_KEY_LENGTH) {
    return [];
  }
  const matches = [
    ...findNearSpellings(searchIndex.perfumes, key, {
      candidateCount: CANDIDATE_COUNTS.perfume,
    }),
    ...findBrandReadings(searchIndex, words).flatMap(reading =>
      matchBrandReading(searchIndex, reading),
    ),
    ...matchNote(searchIndex, words),
  ];

  const scores = new Float64Array(records.length);
  matches
    .filter(({score}) => score >= MIN_SUGGESTION_SCORE)
    .forEach(({recordIndex, score}) => {
      const bonus = SCORE_PER_RANK_WEIGHT * records[recordIndex].rankWeight;
      scores[recordIndex] = Math.max(scores[recordIndex], score + bonus);
    });
  const topIndices = selectTopIndices(scores, {
    count: MAX_SUGGESTION_COUNT,
    minScore: 0,
  });
  const minScore = MIN_SHARE_OF_BEST_SCORE * scores[topIndices[0]];
  return topIndices
    .filter(index => scores[index] >= minScore)
    .map(index => records[index]);
}
