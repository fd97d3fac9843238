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

// Normalized words and phrases that people add to a name.
const GENERIC_PHRASES = [
  'eau de (parfum|perfume|toilette|cologne)',
  'extrait de parfum',
  '(او|اي|ايو) ?(دي|دو|ده) ?(بارفان|بارفيوم|برفيوم|بارفوم|تواليت|كولون|كولونيا)',
  'ماء (ال)?(عطر|تواليت)',
  '\\d+ (ml|مل)',
  'for (men|women)',
  'perfumes?|parfums?|fragrances?|cologne|by|and',
  '(ال)?(عطر|عطور)|للعطور|برفيوم|بارفيوم|برفان|بارفان|تواليت',
  'للرجال|للنساء|للجنسين|رجالي|نسايي|من',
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
export function markGenericWords(words) {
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
