import {CURRENCIES, getDecimalCount} from './currencies';
import {isCurrencyLabel} from './currencyLabels';
import {cleanNumericText, formatNumber} from './numbers';

/** In major units of any currency. */
export const MAXIMUM_AMOUNT = 1000000;

const MAXIMUM_TEXT_LENGTH = 48;
// Letters with their abbreviation periods, and currency signs.
const LABEL = '(?:\\p{L}\\.?|[\\p{M}\\p{Sc}\\u20A0-\\u20CF ])*';
const AMOUNT_PATTERN = new RegExp(
  `^(${LABEL})([-−]?)([\\d.,٫٬' ]+?)(${LABEL})$`,
  'u',
);
const DECIMAL_PATTERN = /^(.*)([.,٫])(\d*)$/;
// Groups of three digits, or the South Asian grouping, as in 1,25,000.
const GROUPED_INTEGER_PATTERN =
  /^[1-9]\d{0,2}([.,٬' ])(\d{3}\1)*\d{3}$|^[1-9]\d?(,\d{2})+,\d{3}$/;
// A lone comma before three digits, as in 1,250.
const SINGLE_COMMA_GROUP_PATTERN = /^[1-9]\d{0,2},\d{3}$/;
const SINGLE_PERIOD_PATTERN = /^\d*\.\d*$/;

function normalizeAmountText(text) {
  return cleanNumericText(text.normalize('NFKC'))
    .replace(/،/g, ',')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ');
}

function isIntegerText(text) {
  return /^\d*$/.test(text) || GROUPED_INTEGER_PATTERN.test(text);
}

/** Returns [integerText, fractionDigits], or null if the separators form no number. */
function splitNumber(numberText) {
  if (!/\d/.test(numberText)) {
    return null;
  }
  if (isIntegerText(numberText) && !SINGLE_PERIOD_PATTERN.test(numberText)) {
    return [numberText, ''];
  }
  const [, integerText, separator, fractionDigits] =
    numberText.match(DECIMAL_PATTERN) ?? [];
  const isValid =
    separator && isIntegerText(integerText) && !integerText.includes(separator);
  return isValid ? [integerText, fractionDigits] : null;
}

function findLabelErrorCode(labels, currency) {
  const unexpectedLabel = labels.find(
    label => label.trim() && !isCurrencyLabel(label, currency),
  );
  if (!unexpectedLabel) {
    return null;
  }
  return CURRENCIES.some(code => isCurrencyLabel(unexpectedLabel, code))
    ? 'otherCurrency'
    : 'invalid';
}

function parseNumber(numberText, decimalCount) {
  if (decimalCount === 3 && SINGLE_COMMA_GROUP_PATTERN.test(numberText)) {
    return {errorCode: 'ambiguous'};
  }
  const parts = splitNumber(numberText);
  if (!parts) {
    return {errorCode: 'invalid'};
  }
  const [integerText, fractionDigits] = parts;
  if (fractionDigits.length > decimalCount) {
    return {errorCode: decimalCount ? 'tooManyDecimals' : 'noDecimals'};
  }
  const minorUnits = Number(
    integerText.replace(/\D/g, '') + fractionDigits.padEnd(decimalCount, '0'),
  );
  if (minorUnits === 0) {
    return {errorCode: 'notPositive'};
  }
  return minorUnits > MAXIMUM_AMOUNT * 10 ** decimalCount
    ? {errorCode: 'tooLarge'}
    : {minorUnits};
}

/**
 * Parses an amount typed on an Arabic or English keyboard, with or without a
 * label of currency. Returns {minorUnits}, an integer, or {errorCode}, a key of budget.amountErrors.
 */
export function parseAmount(text, currency) {
  const amountText = normalizeAmountText(text);
  if (amountText === '') {
    return {errorCode: 'empty'};
  }
  const match =
    amountText.length <= MAXIMUM_TEXT_LENGTH &&
    amountText.match(AMOUNT_PATTERN);
  if (!match) {
    return {errorCode: 'invalid'};
  }
  const [, prefix, minusSign, numberText, suffix] = match;
  const errorCode = minusSign
    ? 'notPositive'
    : findLabelErrorCode([prefix, suffix], currency);
  return errorCode
    ? {errorCode}
    : parseNumber(numberText.trim(), getDecimalCount(currency));
}

/** Returns a form error, {key, values}, or undefined if text is valid. Empty text is valid unless isRequired. */
export function validateAmount(text, currency, {isRequired = false} = {}) {
  const {errorCode} = parseAmount(text, currency);
  if (!errorCode || (errorCode === 'empty' && !isRequired)) {
    return undefined;
  }
  return {
    key: `budget.amountErrors.${errorCode}`,
    values: {
      currency,
      decimalCount: getDecimalCount(currency),
      maximumAmount: MAXIMUM_AMOUNT,
    },
  };
}

/** Formats a non-negative integer: 125050 in SAR gives '1,250.50'. isCompact omits a fraction of zero. */
export function formatAmount(minorUnits, currency, {isCompact = false} = {}) {
  const decimalCount = getDecimalCount(currency);
  const minorUnitsPerUnit = 10 ** decimalCount;
  const integerText = formatNumber(Math.floor(minorUnits / minorUnitsPerUnit));
  const fraction = minorUnits % minorUnitsPerUnit;
  if (decimalCount === 0 || (isCompact && fraction === 0)) {
    return integerText;
  }
  return `${integerText}.${String(fraction).padStart(decimalCount, '0')}`;
}

/** Returns the text of an amount field: '' for null, and no grouping, so that any digit can be edited. */
export function formatAmountInput(minorUnits, currency) {
  return minorUnits === null
    ? ''
    : formatAmount(minorUnits, currency, {isCompact: true}).replaceAll(',', '');
}

/** Formats the nearest whole number of major units, for chart labels. */
export function formatRoundedAmount(minorUnits, currency) {
  return formatNumber(Math.round(minorUnits / 10 ** getDecimalCount(currency)));
}
