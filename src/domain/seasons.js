import {getDateParts} from './dates';

const SEASONS = ['winter', 'spring', 'summer', 'autumn'];
const SOUTHERN_REGION = /-(AR|AU|BR|CL|NZ|UY|ZA)\b/;

/** Returns the meteorological season of date in the hemisphere of the locale's region. */
export function getSeason(date, locale) {
  const monthsSinceDecember =
    getDateParts(date).monthIndex + 1 + (SOUTHERN_REGION.test(locale) ? 6 : 0);
  return SEASONS[Math.floor(monthsSinceDecember / 3) % SEASONS.length];
}
