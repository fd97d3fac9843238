import {
  addDays,
  addMonths,
  countDaysBetween,
  getLocalDate,
  getMonthRange,
  isValidDate,
} from '../../../src/domain/dates';
import {parseAmount} from '../../../src/domain/money';
import {createI18n} from '../../../src/i18n/createI18n';
import {createLocalizer} from '../../../src/i18n/createLocalizer';

const {t, formatDate} = createLocalizer(createI18n('ar').getFixedT('ar'), 'ar');

// An invalid amount has no minorUnits.
const AMOUNT_EXAMPLES = [
  ['١٢٫٥', 'SAR', 1250],
  ['۱۲.۵', 'SAR', 1250],
  ['12,5', 'SAR', 1250],
  ['1,250.50', 'SAR', 125050],
  ['١٬٢٥٠٫٥', 'SAR', 125050],
  ['12.345', 'KWD', 12345],
  ['500', 'JPY', 500],
  ['1.005', 'SAR', undefined],
  ['1,250', 'KWD', undefined],
];

const PLURAL_EXAMPLES = [
  [0, 'لا عطور'],
  [1, 'عطر واحد'],
  [2, 'عطران'],
  [3, '3 عطور'],
  [11, '11 عطرًا'],
  [100, '100 عطر'],
];

export const DOMAIN_ASSERTIONS = [
  ...AMOUNT_EXAMPLES.map(([text, currency, expectedMinorUnits]) => [
    `amount ${text} in ${currency}`,
    () => parseAmount(text, currency).minorUnits,
    expectedMinorUnits,
  ]),
  ...PLURAL_EXAMPLES.map(([count, expectedText]) => [
    `Arabic plural of ${count}`,
    () => t('common.perfumeCount', {count}),
    expectedText,
  ]),
  [
    'local date',
    () => getLocalDate(new Date(2026, 2, 1, 23, 59)),
    '2026-03-01',
  ],
  ['leap day', () => addDays('2028-02-28', 1), '2028-02-29'],
  ['invalid date', () => isValidDate('2026-02-29'), false],
  ['day count', () => countDaysBetween('2026-04-21', '2026-04-27'), 6],
  ['month across a year', () => addMonths('2026-12', 1), '2027-01'],
  ['month end', () => getMonthRange('2026-02').endDate, '2026-02-28'],
  ['Arabic date', () => formatDate('2026-03-05'), '5 مارس 2026'],
];
