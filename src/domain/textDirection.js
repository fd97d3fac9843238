const ARABIC_LETTER = /[\u0621-\u064A\u066E-\u06D3]/;
const ANY_LETTER = /[A-Za-z\u00C0-\u024F\u0621-\u064A\u066E-\u06D3]/;
const DIRECTION_MARKS = {ltr: '\u200E', rtl: '\u200F'};

export function containsArabic(text) {
  return ARABIC_LETTER.test(text);
}

/** Returns the direction of the first letter, or null if text has no letter. */
export function detectDirection(text) {
  const firstLetter = text.match(ANY_LETTER)?.[0];
  if (!firstLetter) {
    return null;
  }
  return containsArabic(firstLetter) ? 'rtl' : 'ltr';
}

/**
 * Android takes a paragraph's direction from its first letter, so text that
 * starts in the other script is prefixed with a direction mark.
 */
export function forceDirection(text, direction) {
  const detectedDirection = detectDirection(text) ?? direction;
  return detectedDirection === direction
    ? text
    : DIRECTION_MARKS[direction] + text;
}
