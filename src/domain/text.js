export const MAXIMUM_TITLE_LENGTH = 100;
export const MAXIMUM_LONG_TEXT_LENGTH = 10000;

// Zero-width characters and direction marks, which keyboards and pasted text add.
const INVISIBLE_CHARACTERS = /[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;

/** Returns text without invisible characters and surrounding spaces, for parsing. */
export function cleanTypedText(text) {
  return text.replace(INVISIBLE_CHARACTERS, '').trim();
}

/** Counts code points, so that an emoji is one character. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Returns a form error, {key, values}, or undefined if the trimmed text is valid. */
export function validateText(text, {maximumLength, isRequired = false}) {
  const characterCount = countCharacters(text.trim());
  if (isRequired && characterCount === 0) {
    return {key: 'common.errors.required'};
  }
  if (characterCount > maximumLength) {
    return {
      key: 'common.errors.tooLong',
      values: {maximumLength, characterCount},
    };
  }
  return undefined;
}

export function trimToNull(text) {
  return text.trim() || null;
}
