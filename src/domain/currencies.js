const GULF_CURRENCIES = ['SAR', 'AED', 'KWD', 'QAR', 'BHD', 'OMR'];

const CURRENCY_BY_REGION = {
  SA: 'SAR',
  AE: 'AED',
  KW: 'KWD',
  QA: 'QAR',
  BH: 'BHD',
  OM: 'OMR',
  EG: 'EGP',
  JO: 'JOD',
  IQ: 'IQD',
  LB: 'LBP',
  SY: 'SYP',
  YE: 'YER',
  LY: 'LYD',
  TN: 'TND',
  DZ: 'DZD',
  MA: 'MAD',
  SD: 'SDG',
  MR: 'MRU',
  SO: 'SOS',
  DJ: 'DJF',
  KM: 'KMF',
  PS: 'ILS',
  US: 'USD',
  FR: 'EUR',
  DE: 'EUR',
  IT: 'EUR',
  ES: 'EUR',
  NL: 'EUR',
  IE: 'EUR',
  GB: 'GBP',
  CH: 'CHF',
  TR: 'TRY',
  SE: 'SEK',
  NO: 'NOK',
  DK: 'DKK',
  PL: 'PLN',
  RU: 'RUB',
  CA: 'CAD',
  MX: 'MXN',
  BR: 'BRL',
  AU: 'AUD',
  NZ: 'NZD',
  IN: 'INR',
  PK: 'PKR',
  BD: 'BDT',
  ID: 'IDR',
  MY: 'MYR',
  SG: 'SGD',
  TH: 'THB',
  PH: 'PHP',
  CN: 'CNY',
  HK: 'HKD',
  JP: 'JPY',
  KR: 'KRW',
  ZA: 'ZAR',
  NG: 'NGN',
  KE: 'KES',
};

/** ISO 4217 codes in picker order: the Gulf, the other Arab states, then the rest. */
export const CURRENCIES = [...new Set(Object.values(CURRENCY_BY_REGION))];

// ISO 4217 exponents other than 2.
const DECIMAL_COUNTS = {
  KWD: 3,
  BHD: 3,
  OMR: 3,
  JOD: 3,
  IQD: 3,
  LYD: 3,
  TND: 3,
  JPY: 0,
  KRW: 0,
  DJF: 0,
  KMF: 0,
};

export function getDecimalCount(currency) {
  return DECIMAL_COUNTS[currency] ?? 2;
}

/** Returns the currency of a BCP 47 locale's region, or SAR if it names none that is listed. */
export function getDefaultCurrency(locale) {
  const region = locale.match(/-([A-Z]{2})\b/)?.[1];
  return CURRENCY_BY_REGION[region] ?? GULF_CURRENCIES[0];
}
