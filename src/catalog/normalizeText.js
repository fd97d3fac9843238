import {toAsciiDigits} from '../domain/digits';

// Apostrophes, trademark signs, tatweel, and zero-width and direction marks.
const IGNORED_CHARACTERS =
  /['`´‘’™®©\u00ad\u0640\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
// NFKD splits accents, hamza and madda from their letters, so removing these
// marks also folds é to e, أ إ آ to ا, ؤ to و and ئ to ي.
const DIACRITICS =
  /[\u02b0-\u036f\u0610-\u061a\u0640\u064b-\u065f\u0670\u06d6-\u06ed\ufe00-\ufe0f]/g;
// Whitespace, Latin and Arabic punctuation, symbols and emoji.
const SEPARATORS =
  /[\s!-/:-@[-`{-\u00bf×÷\u060c\u061b\u061f\u066a-\u066d\u06d4\u2000-\u2bff\u3000-\u303f\ud800-\udfff]+/g;

const FOLDED_LETTERS = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ß: 'ss',
  ı: 'i',
  ł: 'l',
  ٱ: 'ا',
  ة: 'ه',
  ھ: 'ه',
  ہ: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ڤ: 'ف',
  پ: 'ب',
  چ: 'ج',
  گ: 'ج',
};
const FOLDED_LETTER_PATTERN = new RegExp(
  `[${Object.keys(FOLDED_LETTERS).join('')}]`,
  'g',
);

/**
 * Returns lowercase words separated by single spaces, without diacritics,
 * punctuation or letter variants. A number is always a word of its own, so
 * "N°5", "No.5" and "no5" all become "no 5".
 */
export function normalizeText(text) {
  return toAsciiDigits(text.replace(IGNORED_CHARACTERS, '').normalize('NFKD'))
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(FOLDED_LETTER_PATTERN, letter => FOLDED_LETTERS[letter])
    .replace(/\bn°/g, 'no')
    .replace(/\d+/g, ' $& ')
    .replace(SEPARATORS, ' ')
    .trim();
}
