/* eslint-disable no-bitwise -- A set of query words is a bit mask. */
import {normalizeText} from './normalizeText';

// No name is this long, so the rest of a pasted text is not read.
const MAX_QUERY_LENGTH = 200;
// Each word takes one bit of a match mask.
const MAX_QUERY_WORD_COUNT = 16;

const ABBREVIATIONS = new Map([
  ['edp', 'eau de parfum'],
  ['edt', 'eau de toilette'],
  ['edc', 'eau de cologne'],
]);

// Patterns of the normalized words that people and shops add to a name.
const ARABIC_PARFUM = 'با?رف(ان|ام|يوم|وم)';
const GENERIC_PHRASES = [
  '(eau|extrait) de (parfum|perfume|toilette|cologne)',
  `(او|اي|ايو|اكستريت|اكسترا) ?(دي|دو|ده) ?(${ARABIC_PARFUM}|تواليت|كولون|كولونيا)`,
  'ماء (ال)?(عطر|تواليت)',
  '\\d+ (ml|مل)',
  'for (men|women)',
  'perfumes?|parfums?|fragrances?|cologne|number|by|and',
  `(ال)?(عطر|عطور)|للعطور|${ARABIC_PARFUM}|تواليت|رقم|نمبر|من`,
  'للرجال|للنساء|للجنسين|رجالي|نسايي',
];
const GENERIC_PHRASE_PATTERN = new RegExp(
  ` (${GENERIC_PHRASES.join('|')})(?= )`,
  'g',
);
const GENERIC_MARKER = '?';

const ARABIC_ARTICLE = 'ال';
// A shorter remainder is usually part of a foreign name, as in الين (Alien).
const MIN_STEM_LENGTH = 3;

/** Returns the normalized words of `text`, with abbreviations spelled out. */
export function splitWords(text) {
  return normalizeText(text)
    .split(' ')
    .filter(Boolean)
    .flatMap(word => (ABBREVIATIONS.get(word) ?? word).split(' '));
}

/** Returns `word` without the Arabic definite article. */
export function removeArticle(word) {
  const hasArticle =
    word.startsWith(ARABIC_ARTICLE) &&
    word.length >= ARABIC_ARTICLE.length + MIN_STEM_LENGTH;
  return hasArticle ? word.slice(ARABIC_ARTICLE.length) : word;
}

/** Returns `{text, isGeneric}` for each of the normalized `words`. */
function markGenericWords(words) {
  return ` ${words.join(' ')} `
    .replace(GENERIC_PHRASE_PATTERN, phrase =>
      phrase.replace(/ /g, ` ${GENERIC_MARKER}`),
    )
    .split(' ')
    .filter(Boolean)
    .map(word => ({
      text: word.replace(GENERIC_MARKER, ''),
      isGeneric: word.startsWith(GENERIC_MARKER),
    }));
}

/** Returns `words` without the generic ones, unless it has no others. */
export function removeGenericWords(words) {
  const specificWords = markGenericWords(words).filter(word => !word.isGeneric);
  return specificWords.length > 0
    ? specificWords.map(word => word.text)
    : words;
}

/** Returns the first normalized words of the `text` that a user typed. */
export function splitQuery(text) {
  const words = splitWords(text.trim().slice(0, MAX_QUERY_LENGTH));
  return words.slice(0, MAX_QUERY_WORD_COUNT);
}

/**
 * Prepares typed `text` for matching. A mask is a set of its `words`, in which
 * bit i stands for words[i].
 */
export function parseQuery(text) {
  const markedWords = markGenericWords(splitQuery(text));
  const fullMask = (1 << markedWords.length) - 1;
  const genericMask = markedWords.reduce(
    (mask, word, index) => (word.isGeneric ? mask | (1 << index) : mask),
    0,
  );
  const specificMask = fullMask & ~genericMask;
  return {
    words: markedWords.map(word => removeArticle(word.text)),
    genericMask,
    // Generic words are optional, unless the text has no other word.
    requiredMask: specificMask || fullMask,
    hasSpecificWords: specificMask !== 0,
  };
}
