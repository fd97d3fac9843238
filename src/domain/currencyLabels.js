const ARABIC_SYMBOLS = {
  SAR: 'ر.س',
  AED: 'د.إ',
  KWD: 'د.ك',
  QAR: 'ر.ق',
  BHD: 'د.ب',
  OMR: 'ر.ع',
  EGP: 'ج.م',
  JOD: 'د.أ',
  IQD: 'د.ع',
  LBP: 'ل.ل',
  SYP: 'ل.س',
  YER: 'ر.ي',
  LYD: 'د.ل',
  TND: 'د.ت',
  DZD: 'د.ج',
  MAD: 'د.م',
  SDG: 'ج.س',
};

// Each entry pairs ISO 4217 codes with the labels that people write for them,
// in the form that normalizeLabel returns.
const INFORMAL_LABELS = [
  ['SAR QAR OMR YER', 'ريال ريالا ريالات ریال riyal riyals rial rials'],
  ['AED MAD', 'درهم درهما دراهم dirham dirhams dh dhs'],
  ['KWD BHD JOD IQD LYD TND DZD', 'دينار دينارا دنانير dinar dinars'],
  ['EGP SDG GBP', 'جنيه جنيها جنيهات pound pounds £'],
  ['LBP SYP TRY', 'ليرة ليره lira'],
  ['USD CAD AUD NZD SGD HKD MXN', 'دولار دولارا دولارات dollar dollars $'],
  ['SAR', 'ريالسعودي sr \u20C1'],
  ['KWD', 'kd'],
  ['QAR', 'qr'],
  ['BHD', 'bd'],
  ['OMR', 'ro'],
  ['JOD', 'jd'],
  ['EGP', 'le e£'],
  ['USD', 'us$'],
  ['EUR', 'يورو euro euros €'],
  ['JPY CNY', '¥'],
  ['INR PKR', 'rs ₹'],
  ['TRY', 'tl ₺'],
];

function normalizeLabel(label) {
  return label
    .toLowerCase()
    .replace(/[أإ]/g, 'ا')
    .replace(/[\p{M}. ]/gu, '');
}

/** Returns the Arabic abbreviation of currency, or its code if it has none. */
export function getArabicSymbol(currency) {
  return ARABIC_SYMBOLS[currency] ?? currency;
}

/** Returns whether label is a code, symbol or name of currency, ignoring case, periods and spaces. */
export function isCurrencyLabel(label, currency) {
  const informalLabels = INFORMAL_LABELS.filter(([codes]) =>
    codes.includes(currency),
  ).flatMap(([, labels]) => labels.split(' '));
  return [currency, getArabicSymbol(currency), ...informalLabels]
    .map(normalizeLabel)
    .includes(normalizeLabel(label));
}
