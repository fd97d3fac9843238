import {toAsciiDigits} from './digits';
import {cleanTypedText} from './text';

/** Returns text with ASCII digits and without invisible characters and surrounding spaces. */
export function cleanNumericText(text) {
  return toAsciiDigits(cleanTypedText(text));
}

/** Formats a number with Latin digits and comma grouping, on any device locale. */
export function formatNumber(value) {
  return String(value).replace(/\d+/, digits =>
    digits.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}
