import {addDays, getDateParts} from '../domain/dates';

export const LANGUAGES = {
  en: {
    direction: 'ltr',
    fieldSuffix: 'En',
    firstWeekdayIndex: 0,
    otherLanguage: 'ar',
  },
  ar: {
    direction: 'rtl',
    fieldSuffix: 'Ar',
    firstWeekdayIndex: 6,
    otherLanguage: 'en',
  },
};

/** Returns everything that a component needs to present text in language. */
export function createLocalizer(t, language) {
  const {direction, fieldSuffix, firstWeekdayIndex, otherLanguage} =
    LANGUAGES[language];
  const [months, shortMonths, weekdays, weekdayInitials] = [
    'dates.months',
    'dates.shortMonths',
    'dates.weekdays',
    'dates.weekdayInitials',
  ].map(key => t(key, {returnObjects: true}));

  /** format is a key of dates.formats. */
  function formatDate(date, format = 'dayMonthYear') {
    const {year, monthIndex, day, weekdayIndex} = getDateParts(date);
    return t(`dates.formats.${format}`, {
      year,
      day,
      month: months[monthIndex],
      shortMonth: shortMonths[monthIndex],
      weekday: weekdays[weekdayIndex],
      weekdayInitial: weekdayInitials[weekdayIndex],
    });
  }

  function formatRelativeDate(date, today) {
    if (date === today) {
      return t('dates.today');
    }
    if (date === addDays(today, -1)) {
      return t('dates.yesterday');
    }
    const isThisYear = getDateParts(date).year === getDateParts(today).year;
    return formatDate(date, isThisYear ? 'dayMonth' : 'dayMonthYear');
  }

  return {
    t,
    language,
    otherLanguage,
    direction,
    isRtl: direction === 'rtl',
    firstWeekdayIndex,
    weekdayInitials,
    formatDate,
    formatRelativeDate,
    formatMonth: (month, format = 'monthYear') =>
      formatDate(`${month}-01`, format),
    /** localize(perfume) reads nameEn or nameAr; localize(brand, 'bio') reads bioEn or bioAr. */
    localize: (record, field = 'name') => record[field + fieldSuffix],
    joinList: items => items.join(t('common.listSeparator')),
  };
}

/** Joins the facts that are present: ['Dior', null, 2015] gives 'Dior · 2015'. */
export function joinFacts(facts) {
  return facts.filter(Boolean).join(' · ');
}
