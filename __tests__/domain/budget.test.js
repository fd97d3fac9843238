import fc from 'fast-check';
import {
  getBudgetUsage,
  getMonthlyAverage,
  listTrendMonths,
  PURCHASE_CATEGORIES,
  summarizePurchases,
  validatePurchase,
} from '../../src/domain/budget';

const PROPERTY_OPTIONS = {seed: 80, numRuns: 300};

describe('getBudgetUsage', () => {
  test.each([
    [0, 0, 'normal'],
    [7999, 79, 'normal'],
    [8000, 80, 'warning'],
    [8500, 85, 'warning'],
    [9999, 99, 'warning'],
    [10000, 100, 'warning'],
    [10001, 101, 'exceeded'],
    [10040, 101, 'exceeded'],
    [11000, 110, 'exceeded'],
  ])(
    'reports %i of 10000 as %i%% and %s',
    (spentMinorUnits, percent, level) => {
      expect(getBudgetUsage(spentMinorUnits, 10000)).toEqual({percent, level});
    },
  );

  test('keeps percent on the same side of each threshold as the exact ratio', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 10, max: 1e9}),
        fc.constantFrom(0.8, 1),
        fc.integer({min: -2, max: 2}),
        (limit, ratio, offset) => {
          const spent = Math.round(limit * ratio) + offset;
          const {percent} = getBudgetUsage(spent, limit);

          expect([percent >= 80, percent > 100]).toEqual([
            spent * 5 >= limit * 4,
            spent > limit,
          ]);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('summarizePurchases', () => {
  const purchases = [
    {amountMinorUnits: 6000, currency: 'SAR', category: 'perfume'},
    {amountMinorUnits: 2500, currency: 'SAR', category: 'sample'},
    {amountMinorUnits: 900, currency: 'USD', category: 'perfume'},
    {amountMinorUnits: 12345, currency: 'KWD', category: 'other'},
    {amountMinorUnits: 5, currency: 'KWD', category: 'sample'},
  ];

  test('totals only the given currency', () => {
    expect(summarizePurchases(purchases, 'SAR').totalMinorUnits).toBe(8500);
  });

  test('totals each category in the given currency', () => {
    expect(summarizePurchases(purchases, 'SAR').categoryTotals).toEqual([
      {category: 'perfume', minorUnits: 6000},
      {category: 'sample', minorUnits: 2500},
      {category: 'accessory', minorUnits: 0},
      {category: 'other', minorUnits: 0},
    ]);
  });

  test('totals each other currency separately', () => {
    expect(summarizePurchases(purchases, 'SAR').otherCurrencyTotals).toEqual([
      {currency: 'KWD', minorUnits: 12350},
      {currency: 'USD', minorUnits: 900},
    ]);
  });

  test('has category totals that add up to the total', () => {
    const purchase = fc.record({
      amountMinorUnits: fc.integer({min: 1, max: 1e9}),
      currency: fc.constantFrom('SAR', 'KWD'),
      category: fc.constantFrom(...PURCHASE_CATEGORIES),
    });

    fc.assert(
      fc.property(fc.array(purchase), generatedPurchases => {
        const {totalMinorUnits, categoryTotals} = summarizePurchases(
          generatedPurchases,
          'SAR',
        );

        expect(
          categoryTotals.reduce((sum, {minorUnits}) => sum + minorUnits, 0),
        ).toBe(totalMinorUnits);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('trend', () => {
  const createTotals = amounts => amounts.map(minorUnits => ({minorUnits}));

  test('spans six months across the turn of the year', () => {
    expect(listTrendMonths('2027-02')).toEqual([
      '2026-09',
      '2026-10',
      '2026-11',
      '2026-12',
      '2027-01',
      '2027-02',
    ]);
  });

  test('averages from the first month with spending', () => {
    expect(getMonthlyAverage(createTotals([0, 0, 0, 300, 0, 600]))).toBe(300);
  });

  test('has no average without spending', () => {
    expect(getMonthlyAverage(createTotals([0, 0]))).toBeNull();
  });
});

describe('validatePurchase', () => {
  const validateFields = fields =>
    validatePurchase({
      title: 'Oud',
      amountText: '85',
      currency: 'SAR',
      ...fields,
    });

  test('accepts a title of 100 characters', () => {
    expect(validateFields({title: 'a'.repeat(100)})).toEqual({});
  });

  test('rejects a title of 101 characters', () => {
    expect(validateFields({title: 'a'.repeat(101)}).title.key).toBe(
      'common.errors.tooLong',
    );
  });

  test('rejects a blank title', () => {
    expect(validateFields({title: ' '}).title.key).toBe(
      'common.errors.required',
    );
  });

  test('checks the amount against the currency of the purchase', () => {
    expect(
      validateFields({amountText: '1,250', currency: 'KWD'}).amountText.key,
    ).toBe('budget.amountErrors.ambiguous');
  });
});
