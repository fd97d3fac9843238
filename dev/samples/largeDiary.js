import {v4 as createUuid} from 'uuid';
import {loadCatalog} from '../../src/catalog/loadCatalog';
import {COLLECTION_KINDS} from '../../src/domain/collection';
import {listDatesEndingOn} from '../../src/domain/dates';
import {MEDALS} from '../../src/domain/medals';
import {PROFILE_EMOJIS} from '../../src/domain/profile';
import {CUSTOM_OCCASION, MOODS, OCCASIONS} from '../../src/domain/wear';
import {replaceAllTables, TABLE_NAMES} from '../../src/queries/allTables';
import {PROFILE_COLORS} from '../../src/theme/colors';

const PROFILE_COUNT = 5;
const DAYS_PER_YEAR = 365;
const ITEMS_PER_YEAR = 50;
const PURCHASES_PER_ITEM = 4;
const CUSTOM_PERFUME_COUNT = 20;
const TRIGGER_COUNT = 5;
const DEFAULT_END_DATE = '2027-01-10';
const TEXTS = [
  'Lasted all day, and the drydown was the best part.',
  'فاح العود في المجلس وبقي أثره حتى المساء 🌙',
];

/** A seeded linear congruential generator. Its ids are as scattered as the app's, which matters to index speed. */
function createRandom() {
  let state = 1;
  function getInteger(limit) {
    state = (state * 1664525 + 1013904223) % 2 ** 32;
    return Math.floor((state / 2 ** 32) * limit);
  }
  return {
    getInteger,
    pick: values => values[getInteger(values.length)],
    createId: () =>
      createUuid({random: new Uint8Array(16).map(() => getInteger(256))}),
  };
}

const getTimestamp = (date, time = '09:00') => `${date}T${time}:00.000Z`;
const takeEvery = (values, interval) =>
  values.filter((_, index) => index % interval === 0);

function generateCustomPerfumes({random, catalog, dates}) {
  const customPerfumes = Array.from(
    {length: CUSTOM_PERFUME_COUNT},
    (_, index) => ({
      id: random.createId(),
      name: `Blend ${index + 1}`,
      brandId: null,
      brandName: 'عطّار الحي',
      year: 2015,
      form: 'oil',
      bottleId: random.pick(catalog.unlabeledBottles).id,
      createdAt: getTimestamp(dates[index]),
    }),
  );
  const customPerfumeNotes = customPerfumes.flatMap(({id}) =>
    ['top', 'heart', 'base'].map(tier => ({
      customPerfumeId: id,
      tier,
      noteId: random.pick(catalog.notes).id,
      position: 0,
    })),
  );
  return {customPerfumes, customPerfumeNotes};
}

function generateCollection({random, dates, perfumeIds}) {
  const purchaseCount = perfumeIds.length * PURCHASES_PER_ITEM;
  const purchases = Array.from({length: purchaseCount}, (_, index) => {
    const date =
      dates[Math.floor(((index + 1) * dates.length) / purchaseCount) - 1];
    const isLinked = index % 2 === 0;
    return {
      id: random.createId(),
      title: `Purchase ${index + 1}`,
      amountMinorUnits: 500 + random.getInteger(90000),
      currency: index % 20 === 19 ? 'EUR' : 'SAR',
      date,
      category: random.pick(
        isLinked ? ['perfume', 'sample'] : ['accessory', 'other'],
      ),
      perfumeId: isLinked
        ? perfumeIds[Math.floor(index / PURCHASES_PER_ITEM)]
        : null,
      createdAt: getTimestamp(date),
    };
  });
  const collectionItems = perfumeIds.map((perfumeId, index) => {
    const purchase = purchases[index * PURCHASES_PER_ITEM];
    const kind = index % 2 === 0 ? 'owned' : random.pick(COLLECTION_KINDS);
    return {
      id: random.createId(),
      perfumeId,
      kind,
      rating: (1 + random.getInteger(10)) / 2,
      comment: index % 3 === 0 ? random.pick(TEXTS) : null,
      sizeMl: kind === 'sample' ? 1.5 : 100,
      purchaseId: kind === 'wishlist' ? null : purchase.id,
      addedAt: purchase.createdAt,
    };
  });
  return {purchases, collectionItems};
}

function generateWearLog({random, dates, perfumeIds}) {
  const wearEntries = dates.map((date, index) => {
    const occasion = random.pick(OCCASIONS);
    return {
      id: random.createId(),
      date,
      mood: random.pick(MOODS),
      occasion,
      customOccasion: occasion === CUSTOM_OCCASION ? 'Eid visit' : null,
      note: index % 4 === 0 ? random.pick(TEXTS) : null,
      hadHeadache: Number(index % 25 === 0),
    };
  });
  const wearEntryPerfumes = wearEntries.flatMap(({id, date}, index) => {
    const start = random.getInteger(perfumeIds.length - 1);
    const perfumeCount = index % 5 === 0 ? 2 : 1;
    return perfumeIds
      .slice(start, start + perfumeCount)
      .map((perfumeId, position) => ({
        wearEntryId: id,
        date,
        perfumeId,
        position,
      }));
  });
  const medals = MEDALS.map(({code, target}) => ({
    id: random.createId(),
    code,
    earnedAt: getTimestamp(dates[target - 1]),
    isCelebrated: 1,
  }));
  return {wearEntries, wearEntryPerfumes, medals};
}

function generateWellbeing({random, catalog, dates}) {
  const weeklyDates = takeEvery(dates, 7);
  const createNote = date => ({
    id: random.createId(),
    text: random.pick(TEXTS),
    createdAt: getTimestamp(date),
  });
  return {
    waterLogs: dates.map(date => ({
      id: random.createId(),
      date,
      ml: random.pick([250, 500]),
      createdAt: getTimestamp(date),
    })),
    sleepLogs: dates.map((date, index) => ({
      id: random.createId(),
      date,
      bedAt:
        index === 0
          ? getTimestamp(date, '00:00')
          : getTimestamp(dates[index - 1], random.pick(['20:00', '21:30'])),
      wakeAt: getTimestamp(date, '04:00'),
    })),
    programProgress: [1, 2, 3].map(day => ({
      programId: catalog.programs[0].id,
      day,
      doneAt: getTimestamp(dates[day]),
    })),
    meditationSessions: weeklyDates.map(date => ({
      id: random.createId(),
      startedAt: getTimestamp(date),
      minutes: 5 + random.getInteger(25),
    })),
    meditationTimers: [
      {
        startedAt: getTimestamp(dates.at(-1), '05:00'),
        minutes: 10,
        endsAt: null,
        remainingMilliseconds: 90000,
      },
    ],
    nutritionNotes: weeklyDates.map(date => ({...createNote(date), date})),
    stories: takeEvery(dates, 30).map(date => ({
      ...createNote(date),
      kind: random.pick(['story', 'quote']),
      source: null,
    })),
    triggerNotes: catalog.notes
      .slice(0, TRIGGER_COUNT)
      .map(({id}) => ({noteId: id, addedAt: getTimestamp(dates[0])})),
  };
}

function createProfileRow({random, dates}, profileIndex) {
  return {
    id: random.createId(),
    name: `Profile ${profileIndex + 1}`,
    emoji: PROFILE_EMOJIS[profileIndex],
    color: Object.values(PROFILE_COLORS)[profileIndex],
    currency: 'SAR',
    monthlyBudgetMinorUnits: 1000000,
    waterGoalMl: 2000,
    isMedalTimelineVisible: 0,
    createdAt: getTimestamp(dates[0]),
  };
}

/**
 * Returns the tables of a backup: "Profile 1" to "Profile 5", each with yearCount years
 * of rows that end on endDate. The same arguments and catalog give the same rows.
 */
export function generateLargeDiary(endDate = DEFAULT_END_DATE, yearCount = 10) {
  const catalog = loadCatalog();
  const context = {
    catalog,
    random: createRandom(),
    dates: listDatesEndingOn(endDate, yearCount * DAYS_PER_YEAR),
    perfumeIds: catalog.perfumes
      .slice(0, yearCount * ITEMS_PER_YEAR)
      .map(({id}) => id),
  };
  const tables = Object.fromEntries(
    TABLE_NAMES.map(tableName => [tableName, []]),
  );

  for (let profileIndex = 0; profileIndex < PROFILE_COUNT; profileIndex += 1) {
    const profile = createProfileRow(context, profileIndex);
    const profileTables = {
      ...generateCustomPerfumes(context),
      ...generateCollection(context),
      ...generateWearLog(context),
      ...generateWellbeing(context),
    };
    tables.profiles.push(profile);
    for (const [tableName, rows] of Object.entries(profileTables)) {
      tables[tableName].push(
        ...rows.map(row => ({profileId: profile.id, ...row})),
      );
    }
  }
  return tables;
}

/** Replaces the rows of a migrated database with the large diary, and resolves to its tables. */
export async function insertLargeDiary(database, endDate, yearCount) {
  const tables = generateLargeDiary(endDate, yearCount);
  await replaceAllTables(database, tables);
  return tables;
}
