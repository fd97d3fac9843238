import fc from 'fast-check';
import {CURRENCIES, getDecimalCount} from '../../src/domain/currencies';
import {getArabicSymbol} from '../../src/domain/currencyLabels';
import {
  formatAmount,
  formatAmountInput,
  formatRoundedAmount,
  MAXIMUM_AMOUNT,
  parseAmount,
  validateAmount,
} from '../../src/domain/money';
import {TRANSLATIONS} from '../../src/i18n/translations';

const PROPERTY_OPTIONS = {seed: 4217, numRuns: 300};

describe('parseAmount', () => {
  test.each([
    ['85', 'SAR', 8500],
    ['١٢٫٥', 'SAR', 1250],
    ['۱۲.۵', 'SAR', 1250],
    ['12,5', 'SAR', 1250],
    ['١٢،٥', 'SAR', 1250],
    [' 12.50 ', 'SAR', 1250],
    ['12.', 'SAR', 1200],
    ['.5', 'SAR', 50],
    ['007', 'SAR', 700],
    ['１２．５', 'SAR', 1250],
    ['1,250', 'SAR', 125000],
    ['1,250.50', 'SAR', 125050],
    ['١٬٢٥٠٫٥', 'SAR', 125050],
    ['1.250,50', 'EUR', 125050],
    ['1\u202F250,50', 'EUR', 125050],
    ['1’250.50', 'CHF', 125050],
    ['1,25,000', 'INR', 12500000],
    ['\u200F١٢٫٥\u200E', 'SAR', 1250],
    ['\u202B12.5\u202C', 'SAR', 1250],
    ['SAR 850.00', 'SAR', 85000],
    ['850sr', 'SAR', 85000],
    ['850 ر.س.', 'SAR', 85000],
    ['٨٥٠ ريالاً', 'SAR', 85000],
    ['850 ﷼', 'SAR', 85000],
    ['\u20C1 850', 'SAR', 85000],
    ['50 د.ا', 'AED', 5000],
    ['$19.99', 'USD', 1999],
    ['$.50', 'USD', 50],
    ['Rs.50', 'INR', 5000],
    ['19,99 €', 'EUR', 1999],
    ['12.345', 'KWD', 12345],
    ['١٫٢٥٠', 'KWD', 1250],
    ['0,250', 'KWD', 250],
    ['١٬٢٥٠', 'KWD', 1250000],
    ['1,250.000', 'KWD', 1250000],
    ['1,250', 'JPY', 1250],
    ['0.01', 'SAR', 1],
    ['1,000,000', 'SAR', 100000000],
    ['1.000.000', 'KWD', 1000000000],
  ])('reads %j in %s as %i minor units', (text, currency, minorUnits) => {
    expect(parseAmount(text, currency)).toEqual({minorUnits});
  });

  test.each([
    ['', 'SAR', 'empty'],
    [' \u200F ', 'SAR', 'empty'],
    ['abc', 'SAR', 'invalid'],
    ['.', 'SAR', 'invalid'],
    ['SAR', 'SAR', 'invalid'],
    ['1e3', 'SAR', 'invalid'],
    ['5k', 'SAR', 'invalid'],
    ['5 آلاف', 'SAR', 'invalid'],
    ['1.2.3', 'SAR', 'invalid'],
    ['1,250,50', 'SAR', 'invalid'],
    ['12,34.5', 'SAR', 'invalid'],
    ['12 50', 'SAR', 'invalid'],
    ['١٢٬٥', 'SAR', 'invalid'],
    ['10+5', 'SAR', 'invalid'],
    ['9'.repeat(49), 'SAR', 'invalid'],
    ['1,250', 'KWD', 'ambiguous'],
    ['١،٢٥٠', 'BHD', 'ambiguous'],
    ['1.005', 'SAR', 'tooManyDecimals'],
    ['1.2345', 'KWD', 'tooManyDecimals'],
    ['12.5', 'JPY', 'noDecimals'],
    ['0', 'SAR', 'notPositive'],
    ['0.00', 'SAR', 'notPositive'],
    ['-5', 'SAR', 'notPositive'],
    ['1000000.01', 'SAR', 'tooLarge'],
    ['1000001', 'JPY', 'tooLarge'],
    ['$50', 'SAR', 'otherCurrency'],
    ['50 درهم', 'SAR', 'otherCurrency'],
    ['AED 50', 'SAR', 'otherCurrency'],
  ])('rejects %j in %s as %s', (text, currency, errorCode) => {
    expect(parseAmount(text, currency)).toEqual({errorCode});
  });

  test('gives amounts that add exactly', () => {
    const sum =
      parseAmount('12.345', 'KWD').minorUnits +
      parseAmount('0.005', 'KWD').minorUnits;

    expect(formatAmount(sum, 'KWD')).toBe('12.350');
  });
});

describe('validateAmount', () => {
  test('accepts empty text by default', () => {
    expect(validateAmount('', 'SAR')).toBeUndefined();
  });

  test('rejects empty text when the amount is required', () => {
    expect(validateAmount('', 'SAR', {isRequired: true}).key).toBe(
      'budget.amountErrors.empty',
    );
  });

  test('names the currency and its decimal count', () => {
    expect(validateAmount('1.005', 'SAR')).toMatchObject({
      key: 'budget.amountErrors.tooManyDecimals',
      values: {currency: 'SAR', decimalCount: 2},
    });
  });
});

describe('formatting', () => {
  test.each([
    [125050, 'SAR', '1,250.50'],
    [5, 'KWD', '0.005'],
    [1250, 'JPY', '1,250'],
    [0, 'SAR', '0.00'],
  ])('formats %i minor units of %s as %s', (minorUnits, currency, expected) => {
    expect(formatAmount(minorUnits, currency)).toBe(expected);
  });

  test('omits a fraction of zero when compact', () => {
    expect(formatAmount(85000, 'SAR', {isCompact: true})).toBe('850');
  });

  test('keeps any other fraction when compact', () => {
    expect(formatAmount(85050, 'SAR', {isCompact: true})).toBe('850.50');
  });

  test('rounds a chart label to whole units', () => {
    expect(formatRoundedAmount(117550, 'SAR')).toBe('1,176');
  });

  test('gives an empty field for no amount', () => {
    expect(formatAmountInput(null, 'SAR')).toBe('');
  });
});

describe('properties', () => {
  const validMoney = fc.constantFrom(...CURRENCIES).chain(currency =>
    fc.record({
      currency: fc.constant(currency),
      minorUnits: fc.integer({
        min: 1,
        max: MAXIMUM_AMOUNT * 10 ** getDecimalCount(currency),
      }),
    }),
  );
  const toArabicNumerals = text =>
    text
      .replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit])
      .replaceAll(',', '٬')
      .replace('.', '٫');

  test.each([
    ['a formatted amount', formatAmount],
    ['the text of an amount field', formatAmountInput],
    [
      'an amount after its code',
      (minorUnits, currency) =>
        `${currency}\u00A0${formatAmount(minorUnits, currency)}`,
    ],
    [
      'an amount in Arabic numerals before its symbol',
      (minorUnits, currency) =>
        `\u200F${toArabicNumerals(formatAmount(minorUnits, currency))} ${getArabicSymbol(currency)}`,
    ],
  ])('parses %s back to the same minor units', (_name, format) => {
    fc.assert(
      fc.property(validMoney, ({minorUnits, currency}) => {
        expect(parseAmount(format(minorUnits, currency), currency)).toEqual({
          minorUnits,
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('returns a positive integer or a translated error code for any text', () => {
    const amountLikeText = fc.string({
      unit: fc.constantFrom(...'0159٠٥.,٫٬، -$ر\u200F'),
      maxLength: 10,
    });

    fc.assert(
      fc.property(
        fc.oneof(amountLikeText, fc.string({unit: 'binary'})),
        fc.constantFrom('SAR', 'KWD', 'JPY'),
        (text, currency) => {
          const {minorUnits, errorCode} = parseAmount(text, currency);
          return errorCode
            ? errorCode in TRANSLATIONS.en.budget.amountErrors
            : Number.isSafeInteger(minorUnits) && minorUnits > 0;
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
