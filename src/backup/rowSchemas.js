import {PURCHASE_CATEGORIES} from '../domain/budget';
import {
  COLLECTION_KINDS,
  MAXIMUM_RATING,
  MAXIMUM_SIZE_ML,
  RATING_STEP,
} from '../domain/collection';
import {CURRENCIES} from '../domain/currencies';
import {PERFUME_FORMS, PYRAMID_TIERS} from '../domain/customPerfume';
import {isValidDate} from '../domain/dates';
import {MEDALS} from '../domain/medals';
import {MEDITATION_MINUTES_RANGE} from '../domain/meditation';
import {MAXIMUM_AMOUNT} from '../domain/money';
import {MAXIMUM_PROFILE_NAME_LENGTH} from '../domain/profile';
import {MAXIMUM_SLEEP_HOURS} from '../domain/sleep';
import {STORY_KINDS} from '../domain/stories';
import {countCharacters} from '../domain/text';
import {MAXIMUM_DAILY_WATER_ML} from '../domain/water';
import {CUSTOM_OCCASION, MOODS, OCCASIONS} from '../domain/wear';

// These schemas accept whatever the app can store, which is more than its forms
// accept: merged comments exceed the length limit, a change of time zone leaves
// dates after today, and a catalog id may no longer exist.

// Currencies have up to three decimals.
const MAXIMUM_MINOR_UNITS = MAXIMUM_AMOUNT * 1000;
const MAXIMUM_SLEEP_MILLISECONDS = MAXIMUM_SLEEP_HOURS * 60 * 60 * 1000;
// A joined emoji, such as a family, has up to 10 code points.
const MAXIMUM_EMOJI_LENGTH = 10;
const TIME_PATTERN = /^T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

// A rule is a function that returns whether a JSON value is valid.
const isString = value => typeof value === 'string';
const allowNull = rule => value => value === null || rule(value);
const allowOneOf = values => value => values.includes(value);
const allowIntegers =
  (minimum, maximum = Number.MAX_SAFE_INTEGER) =>
  value =>
    Number.isInteger(value) && value >= minimum && value <= maximum;
const allowPositive = maximum => value =>
  typeof value === 'number' && value > 0 && value <= maximum;
const allowShortText = maximumLength => value =>
  isText(value) && countCharacters(value) <= maximumLength;

const isText = value => isString(value) && value !== '';
const isColor = value => isString(value) && /^#[0-9a-f]{6}$/i.test(value);
const isRating = value =>
  allowPositive(MAXIMUM_RATING)(value) && value % RATING_STEP === 0;
const isDate = value => isString(value) && isValidDate(value);
export const isTimestamp = value =>
  isString(value) &&
  isDate(value.slice(0, 10)) &&
  TIME_PATTERN.test(value.slice(10));
const isOptionalId = allowNull(isText);
const isOptionalText = allowNull(isString);
const isFlag = allowOneOf([0, 1]);
const isPosition = allowIntegers(0);
const isCurrency = allowOneOf(CURRENCIES);
const isMinorUnits = allowIntegers(1, MAXIMUM_MINOR_UNITS);
const isWaterMl = allowIntegers(1, MAXIMUM_DAILY_WATER_ML);
const isMinutes = allowIntegers(1, MEDITATION_MINUTES_RANGE.maximum);

/** shape maps each column to its rule, and isConsistent relates the columns of one row. */
function createRowSchema(columns, isConsistent) {
  return {shape: {profileId: isText, ...columns}, isConsistent};
}

function hasValidSleepDuration({bedAt, wakeAt}) {
  const milliseconds = Date.parse(wakeAt) - Date.parse(bedAt);
  return milliseconds > 0 && milliseconds <= MAXIMUM_SLEEP_MILLISECONDS;
}

export const ROW_SCHEMAS = {
  profiles: {
    shape: {
      id: isText,
      name: allowShortText(MAXIMUM_PROFILE_NAME_LENGTH),
      emoji: allowShortText(MAXIMUM_EMOJI_LENGTH),
      color: isColor,
      currency: isCurrency,
      monthlyBudgetMinorUnits: allowNull(isMinorUnits),
      waterGoalMl: isWaterMl,
      isMedalTimelineVisible: isFlag,
      createdAt: isTimestamp,
    },
  },
  purchases: createRowSchema({
    id: isText,
    title: isText,
    amountMinorUnits: isMinorUnits,
    currency: isCurrency,
    date: isDate,
    category: allowOneOf(PURCHASE_CATEGORIES),
    perfumeId: isOptionalId,
    createdAt: isTimestamp,
  }),
  collectionItems: createRowSchema({
    id: isText,
    perfumeId: isText,
    kind: allowOneOf(COLLECTION_KINDS),
    rating: allowNull(isRating),
    comment: isOptionalText,
    sizeMl: allowNull(allowPositive(MAXIMUM_SIZE_ML)),
    purchaseId: isOptionalId,
    addedAt: isTimestamp,
  }),
  wearEntries: createRowSchema(
    {
      id: isText,
      date: isDate,
      mood: allowOneOf(MOODS),
      occasion: allowOneOf(OCCASIONS),
      customOccasion: isOptionalText,
      note: isOptionalText,
      hadHeadache: isFlag,
    },
    row => (row.occasion === CUSTOM_OCCASION) === (row.customOccasion !== null),
  ),
  wearEntryPerfumes: createRowSchema({
    wearEntryId: isText,
    date: isDate,
    perfumeId: isText,
    position: isPosition,
  }),
  medals: createRowSchema({
    id: isText,
    code: allowOneOf(MEDALS.map(medal => medal.code)),
    earnedAt: isTimestamp,
    isCelebrated: isFlag,
  }),
  waterLogs: createRowSchema({
    id: isText,
    date: isDate,
    ml: isWaterMl,
    createdAt: isTimestamp,
  }),
  sleepLogs: createRowSchema(
    {
      id: isText,
      date: isDate,
      bedAt: isTimestamp,
      wakeAt: isTimestamp,
    },
    hasValidSleepDuration,
  ),
  programProgress: createRowSchema({
    programId: isText,
    day: allowIntegers(1),
    doneAt: isTimestamp,
  }),
  meditationSessions: createRowSchema({
    id: isText,
    startedAt: isTimestamp,
    minutes: isMinutes,
  }),
  meditationTimers: createRowSchema(
    {
      startedAt: isTimestamp,
      minutes: isMinutes,
      endsAt: allowNull(isTimestamp),
      remainingMilliseconds: allowNull(allowIntegers(0)),
    },
    row => (row.endsAt === null) !== (row.remainingMilliseconds === null),
  ),
  nutritionNotes: createRowSchema({
    id: isText,
    date: isDate,
    text: isText,
    createdAt: isTimestamp,
  }),
  stories: createRowSchema({
    id: isText,
    kind: allowOneOf(STORY_KINDS),
    text: isText,
    source: isOptionalText,
    createdAt: isTimestamp,
  }),
  customPerfumes: createRowSchema(
    {
      id: isText,
      name: isText,
      brandId: isOptionalId,
      brandName: isOptionalText,
      year: allowNull(allowIntegers(1000, 2999)),
      form: allowOneOf(PERFUME_FORMS),
      bottleId: isText,
      createdAt: isTimestamp,
    },
    row => row.brandId === null || row.brandName === null,
  ),
  customPerfumeNotes: createRowSchema({
    customPerfumeId: isText,
    tier: allowOneOf(PYRAMID_TIERS),
    noteId: isText,
    position: isPosition,
  }),
  triggerNotes: createRowSchema({noteId: isText, addedAt: isTimestamp}),
};
