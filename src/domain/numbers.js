import {toAsciiDigits} from './digits';

// Keyboards and pasted text add spaces and invisible direction marks.
const OUTER_PADDING = /^[\s\u061C\u200E\u200F]+|[\s\u061C\u200E\u200F]+$/g;

/** Returns text with ASCII digits and without surrounding spaces or direction marks. */
export function cleanNumericText(text) {
  return toAsciiDigits(text.trim()).replace(OUTER_PADDING, '');
}

/** Formats a number with Latin digits and comma grouping, on any device locale. */
export function formatNumber(value) {
  return String(value).replace(/\d+/, digits =>
    digits.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}
