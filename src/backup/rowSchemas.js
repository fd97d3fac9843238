import * as z from 'zod/mini';
import {PURCHASE_CATEGORIES} from '../domain/budget';
import {
  COLLECTION_KINDS,
  MAXIMUM_RATING,
  MAXIMUM_SIZE_ML,
  RATING_STEP,
} from '../domain/collection';
import {CURRENCIES} from '../domain/currencies';
import {PERFUME_FORMS, PYRAMID_TIERS} from '../domain/customPerfume';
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

const createIntegerSchema = (minimum, maximum = Number.MAX_SAFE_INTEGER) =>
  z.int().check(z.gte(minimum), z.lte(maximum));

const text = z.string().check(z.minLength(1));
const createShortTextSchema = maximumLength =>
  text.check(z.refine(value => countCharacters(value) <= maximumLength));

export const timestamp = z.iso.datetime({precision: 3});
const date = z.iso.date();
const id = text;
const optionalId = z.nullable(id);
const optionalText = z.nullable(z.string());
const flag = z.literal([0, 1]);
const position = createIntegerSchema(0);
const currency = z.enum(CURRENCIES);
const minorUnits = createIntegerSchema(1, MAXIMUM_MINOR_UNITS);
const waterMl = createIntegerSchema(1, MAXIMUM_DAILY_WATER_ML);
const minutes = createIntegerSchema(1, MEDITATION_MINUTES_RANGE.maximum);

const createRowSchema = columns => z.strictObject({profileId: id, ...columns});

function hasValidSleepDuration({bedAt, wakeAt}) {
  const milliseconds = Date.parse(wakeAt) - Date.parse(bedAt);
  return milliseconds > 0 && milliseconds <= MAXIMUM_SLEEP_MILLISECONDS;
}

export const ROW_SCHEMAS = {
  profiles: z.strictObject({
    id,
    name: createShortTextSchema(MAXIMUM_PROFILE_NAME_LENGTH),
    emoji: createShortTextSchema(MAXIMUM_EMOJI_LENGTH),
    color: z.string().check(z.regex(/^#[0-9a-f]{6}$/i)),
    currency,
    monthlyBudgetMinorUnits: z.nullable(minorUnits),
    waterGoalMl: waterMl,
    isMedalTimelineVisible: flag,
    createdAt: timestamp,
  }),
  purchases: createRowSchema({
    id,
    title: text,
    amountMinorUnits: minorUnits,
    currency,
    date,
    category: z.enum(PURCHASE_CATEGORIES),
    perfumeId: optionalId,
    createdAt: timestamp,
  }),
  collectionItems: createRowSchema({
    id,
    perfumeId: id,
    kind: z.enum(COLLECTION_KINDS),
    rating: z.nullable(
      z.number().check(
        z.gte(RATING_STEP),
        z.lte(MAXIMUM_RATING),
        z.refine(rating => rating % RATING_STEP === 0),
      ),
    ),
    comment: optionalText,
    sizeMl: z.nullable(z.number().check(z.gt(0), z.lte(MAXIMUM_SIZE_ML))),
    purchaseId: optionalId,
    addedAt: timestamp,
  }),
  wearEntries: createRowSchema({
    id,
    date,
    mood: z.enum(MOODS),
    occasion: z.enum(OCCASIONS),
    customOccasion: optionalText,
    note: optionalText,
    hadHeadache: flag,
  }).check(
    z.refine(
      row =>
        (row.occasion === CUSTOM_OCCASION) === (row.customOccasion !== null),
    ),
  ),
  wearEntryPerfumes: createRowSchema({
    wearEntryId: id,
    perfumeId: id,
    position,
  }),
  medals: createRowSchema({
    id,
    code: z.enum(MEDALS.map(medal => medal.code)),
    earnedAt: timestamp,
    isCelebrated: flag,
  }),
  waterLogs: createRowSchema({id, date, ml: waterMl, createdAt: timestamp}),
  sleepLogs: createRowSchema({
    id,
    date,
    bedAt: timestamp,
    wakeAt: timestamp,
  }).check(z.refine(hasValidSleepDuration)),
  programProgress: createRowSchema({
    programId: id,
    day: createIntegerSchema(1),
    doneAt: timestamp,
  }),
  meditationSessions: createRowSchema({id, startedAt: timestamp, minutes}),
  meditationTimers: createRowSchema({
    startedAt: timestamp,
    minutes,
    endsAt: z.nullable(timestamp),
    remainingMilliseconds: z.nullable(createIntegerSchema(0)),
  }).check(
    z.refine(
      row => (row.endsAt === null) !== (row.remainingMilliseconds === null),
    ),
  ),
  nutritionNotes: createRowSchema({id, date, text, createdAt: timestamp}),
  stories: createRowSchema({
    id,
    kind: z.enum(STORY_KINDS),
    text,
    source: optionalText,
    createdAt: timestamp,
  }),
  customPerfumes: createRowSchema({
    id,
    name: text,
    brandId: optionalId,
    brandName: optionalText,
    year: z.nullable(createIntegerSchema(1000, 2999)),
    form: z.enum(PERFUME_FORMS),
    bottleId: id,
    createdAt: timestamp,
  }).check(z.refine(row => row.brandId === null || row.brandName === null)),
  customPerfumeNotes: createRowSchema({
    customPerfumeId: id,
    tier: z.enum(PYRAMID_TIERS),
    noteId: id,
    position,
  }),
  triggerNotes: createRowSchema({noteId: id, addedAt: timestamp}),
};
