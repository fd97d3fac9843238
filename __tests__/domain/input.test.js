import fc from 'fast-check';
import {findReviewedItem, parseSizeMl} from '../../src/domain/collection';
import {getDefaultCurrency} from '../../src/domain/currencies';
import {validateCustomPerfume} from '../../src/domain/customPerfume';
import {formatNumber} from '../../src/domain/numbers';
import {validateProfile} from '../../src/domain/profile';
import {getSeason} from '../../src/domain/seasons';
import {validateStory} from '../../src/domain/stories';
import {forceDirection} from '../../src/domain/textDirection';
import {validateWearEntry} from '../../src/domain/wear';
import {parseYearRange} from '../../src/domain/years';

describe('parseSizeMl', () => {
  test.each([
    '1.5',
    '1,5',
    '١٫٥',
    '۱.۵',
    ' 1.50 ',
    '1.5 ml',
    '١،٥ مل',
    '\u200F1.5',
  ])('reads %j as 1.5', text => {
    expect(parseSizeMl(text)).toEqual({sizeMl: 1.5});
  });

  test('reads empty text as no size', () => {
    expect(parseSizeMl(' ')).toEqual({sizeMl: null});
  });

  test.each([
    ['1,000', 'ambiguous'],
    ['0', 'outOfRange'],
    ['5001', 'outOfRange'],
    ['-5', 'invalid'],
    ['1e3', 'invalid'],
    ['large', 'invalid'],
  ])('rejects %j as %s', (text, errorCode) => {
    expect(parseSizeMl(text)).toEqual({errorCode});
  });
});

describe('parseYearRange', () => {
  test.each([
    ['2015', ''],
    ['', '٢٠١٥'],
    [' ۲۰۱۵ ', '2015'],
  ])('reads %j and %j as one year', (fromText, toText) => {
    expect(parseYearRange(fromText, toText)).toEqual({
      yearFrom: 2015,
      yearTo: 2015,
    });
  });

  test('reads a reversed range in ascending order', () => {
    expect(parseYearRange('2020', '2010')).toEqual({
      yearFrom: 2010,
      yearTo: 2020,
    });
  });

  test.each([
    ['', ''],
    ['15', ''],
    ['2015', 'soon'],
  ])('rejects %j and %j', (fromText, toText) => {
    expect(parseYearRange(fromText, toText)).toBeNull();
  });
});

describe('text limits', () => {
  test('accepts a name of 30 emoji', () => {
    expect(validateProfile({name: '🌹'.repeat(30)}).name).toBeUndefined();
  });

  test('rejects a name of 31 characters', () => {
    expect(validateProfile({name: 'a'.repeat(31)}).name.key).toBe(
      'common.errors.tooLong',
    );
  });

  test('rejects a name of spaces', () => {
    expect(validateProfile({name: '  '}).name.key).toBe(
      'common.errors.required',
    );
  });

  test.each([
    [10000, false],
    [10001, true],
  ])('a story of %i characters is an error: %s', (length, isExpected) => {
    expect(
      Boolean(validateStory({text: 'ع'.repeat(length), source: ''}).text),
    ).toBe(isExpected);
  });

  test('requires only the name of a custom perfume', () => {
    expect(
      validateCustomPerfume({name: 'Attar', brand: {}, yearText: ''}),
    ).toEqual({});
  });
});

describe('validateWearEntry', () => {
  const entry = {
    date: '2027-03-01',
    perfumeIds: ['a'],
    mood: 'calm',
    occasion: 'work',
    note: '',
  };

  test('rejects a new entry in the future', () => {
    expect(
      validateWearEntry(entry, {today: '2027-02-28', hasEntry: false}).date.key,
    ).toBe('common.errors.futureDate');
  });

  test('requires text for a custom occasion', () => {
    const errors = validateWearEntry(
      {...entry, occasion: 'custom', customOccasion: ' '},
      {today: entry.date},
    );

    expect(errors.customOccasion.key).toBe('common.errors.required');
  });
});

test('reviews the owned item before the sample and the wishlist item', () => {
  expect(
    findReviewedItem([{kind: 'wishlist'}, {kind: 'owned'}, {kind: 'sample'}])
      .kind,
  ).toBe('owned');
});

test('groups digits as en-US does', () => {
  fc.assert(
    fc.property(fc.nat(), value => {
      expect(formatNumber(value)).toBe(value.toLocaleString('en-US'));
    }),
    {seed: 1},
  );
});

test.each([
  ['ar-KW', 'KWD'],
  ['en-Latn-GB', 'GBP'],
  ['ar', 'SAR'],
])('preselects for %s the currency %s', (locale, expectedCurrency) => {
  expect(getDefaultCurrency(locale)).toBe(expectedCurrency);
});

test.each([
  ['2026-12-01', 'ar-SA', 'winter'],
  ['2027-03-01', 'ar-SA', 'spring'],
  ['2027-11-30', 'en', 'autumn'],
  ['2027-01-10', 'en-AU', 'summer'],
])('%s in %s is %s', (date, locale, expectedSeason) => {
  expect(getSeason(date, locale)).toBe(expectedSeason);
});

test('keeps an Arabic sentence that starts with Latin text right-to-left', () => {
  expect(forceDirection('N°5 (EDP) عطر', 'rtl')).toBe('\u200FN°5 (EDP) عطر');
});

test('leaves text that already starts in its direction unchanged', () => {
  expect(forceDirection('عطر N°5 (EDP)', 'rtl')).toBe('عطر N°5 (EDP)');
});
