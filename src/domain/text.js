export const MAXIMUM_TITLE_LENGTH = 100;
export const MAXIMUM_LONG_TEXT_LENGTH = 10000;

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
