import {addMonths} from './dates';
import {validateAmount} from './money';
import {MAXIMUM_TITLE_LENGTH, validateText} from './text';

export const PURCHASE_CATEGORIES = ['perfume', 'sample', 'accessory', 'other'];
export const WARNING_PERCENT = 80;

const TREND_MONTH_COUNT = 6;

/**
 * Returns {percent, level}; level is 'normal', 'warning' or 'exceeded'. percent
 * rounds down within the limit and up above it, so it never contradicts level.
 */
export function getBudgetUsage(spentMinorUnits, limitMinorUnits) {
  const exactPercent = (spentMinorUnits * 100) / limitMinorUnits;
  if (spentMinorUnits > limitMinorUnits) {
    return {percent: Math.ceil(exactPercent), level: 'exceeded'};
  }
  const percent = Math.floor(exactPercent);
  return {percent, level: percent >= WARNING_PERCENT ? 'warning' : 'normal'};
}

function sumAmounts(purchases) {
  return purchases.reduce(
    (sum, purchase) => sum + purchase.amountMinorUnits,
    0,
  );
}

/** Totals the purchases in currency, overall and by category. Each other currency has a total of its own. */
export function summarizePurchases(purchases, currency) {
  const filterByCurrency = code =>
    purchases.filter(purchase => purchase.currency === code);
  const countedPurchases = filterByCurrency(currency);
  const otherCurrencies = [
    ...new Set(purchases.map(purchase => purchase.currency)),
  ]
    .filter(code => code !== currency)
    .sort();

  return {
    totalMinorUnits: sumAmounts(countedPurchases),
    categoryTotals: PURCHASE_CATEGORIES.map(category => ({
      category,
      minorUnits: sumAmounts(
        countedPurchases.filter(purchase => purchase.category === category),
      ),
    })),
    otherCurrencyTotals: otherCurrencies.map(code => ({
      currency: code,
      minorUnits: sumAmounts(filterByCurrency(code)),
    })),
  };
}

/** Returns the months of the trend, oldest first. */
export function listTrendMonths(lastMonth) {
  return Array.from({length: TREND_MONTH_COUNT}, (_, index) =>
    addMonths(lastMonth, index - TREND_MONTH_COUNT + 1),
  );
}

/** Averages monthlyTotals, oldest first, from the first month with spending. Returns null if there is none. */
export function getMonthlyAverage(monthlyTotals) {
  const firstIndex = monthlyTotals.findIndex(({minorUnits}) => minorUnits > 0);
  if (firstIndex < 0) {
    return null;
  }
  const total = monthlyTotals.reduce(
    (sum, {minorUnits}) => sum + minorUnits,
    0,
  );
  return Math.round(total / (monthlyTotals.length - firstIndex));
}

export function validatePurchase({title, amountText, currency}) {
  return {
    title: validateText(title, {
      maximumLength: MAXIMUM_TITLE_LENGTH,
      isRequired: true,
    }),
    amountText: validateAmount(amountText, currency, {isRequired: true}),
  };
}
