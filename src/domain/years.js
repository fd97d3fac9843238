import {cleanNumericText} from './numbers';

/** Returns a four-digit year as a number, or null if text is anything else. */
export function parseYear(text) {
  const digits = cleanNumericText(text);
  return /^[12]\d{3}$/.test(digits) ? Number(digits) : null;
}

/**
 * Reads the year filter. One filled field means that single year, and a
 * reversed range is read in ascending order. Returns null for invalid input.
 */
export function parseYearRange(fromText, toText) {
  const years = [fromText, toText]
    .filter(text => cleanNumericText(text) !== '')
    .map(parseYear);
  if (years.length === 0 || years.includes(null)) {
    return null;
  }
  return {yearFrom: Math.min(...years), yearTo: Math.max(...years)};
}
