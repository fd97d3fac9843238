import {MAXIMUM_LONG_TEXT_LENGTH, validateText} from './text';

export const MOODS = [
  'happy',
  'calm',
  'energetic',
  'romantic',
  'tired',
  'focused',
];
export const CUSTOM_OCCASION = 'custom';
export const OCCASIONS = [
  'everyday',
  'work',
  'eveningOut',
  'date',
  'gathering',
  'prayer',
  'celebration',
  'travel',
  CUSTOM_OCCASION,
];
const MAXIMUM_OCCASION_LENGTH = 60;

/** A stored entry stays editable when a time zone change puts its date after today. */
function canLogDate(date, today, hasEntry) {
  return hasEntry || date <= today;
}

export function validateWearEntry(values, {today, hasEntry}) {
  return {
    date: canLogDate(values.date, today, hasEntry)
      ? undefined
      : {key: 'common.errors.futureDate'},
    perfumeIds:
      values.perfumeIds.length > 0 ? undefined : {key: 'wear.errors.noPerfume'},
    mood: values.mood ? undefined : {key: 'wear.errors.noMood'},
    customOccasion:
      values.occasion === CUSTOM_OCCASION
        ? validateText(values.customOccasion, {
            maximumLength: MAXIMUM_OCCASION_LENGTH,
            isRequired: true,
          })
        : undefined,
    note: validateText(values.note, {maximumLength: MAXIMUM_LONG_TEXT_LENGTH}),
  };
}
