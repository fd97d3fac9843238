const PROFILE_ID =
  'profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE';
const ROW_KEYS = `id TEXT PRIMARY KEY NOT NULL, ${PROFILE_ID}`;
const DATE = 'date TEXT NOT NULL CHECK (date IS date(date))';
const CURRENCY =
  "currency TEXT NOT NULL CHECK (currency GLOB '[A-Z][A-Z][A-Z]')";

/**
 * Schema version 1. Timestamps (columns ending in "At") are ISO 8601 in UTC.
 * Catalog ids have no foreign key, because the catalog is not in the database.
 */
export const INITIAL_SCHEMA = [
  `CREATE TABLE profiles (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    emoji TEXT NOT NULL,
    color TEXT NOT NULL,
    ${CURRENCY},
    monthlyBudgetMinorUnits INTEGER CHECK (monthlyBudgetMinorUnits > 0),
    waterGoalMl INTEGER NOT NULL DEFAULT 2000 CHECK (waterGoalMl BETWEEN 1 AND 10000),
    isMedalTimelineVisible INTEGER NOT NULL DEFAULT 0 CHECK (isMedalTimelineVisible IN (0, 1)),
    createdAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE purchases (
    ${ROW_KEYS},
    title TEXT NOT NULL CHECK (title <> ''),
    amountMinorUnits INTEGER NOT NULL CHECK (amountMinorUnits > 0),
    ${CURRENCY},
    ${DATE},
    category TEXT NOT NULL CHECK (category IN ('perfume', 'sample', 'accessory', 'other')),
    perfumeId TEXT,
    createdAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX purchasesByDate ON purchases (profileId, date)',
  'CREATE INDEX purchasesByPerfume ON purchases (profileId, perfumeId)',

  `CREATE TABLE collectionItems (
    ${ROW_KEYS},
    perfumeId TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('owned', 'sample', 'wishlist')),
    rating REAL CHECK (rating BETWEEN 0.5 AND 5 AND rating * 2 = round(rating * 2)),
    comment TEXT,
    sizeMl REAL CHECK (sizeMl > 0),
    purchaseId TEXT REFERENCES purchases (id) ON DELETE SET NULL,
    addedAt TEXT NOT NULL,
    UNIQUE (profileId, perfumeId, kind)
  ) STRICT`,
  'CREATE INDEX collectionItemsByPurchase ON collectionItems (purchaseId)',

  `CREATE TABLE wearEntries (
    ${ROW_KEYS},
    ${DATE},
    mood TEXT NOT NULL CHECK (mood IN ('happy', 'calm', 'energetic', 'romantic', 'tired', 'focused')),
    occasion TEXT NOT NULL CHECK (occasion IN
      ('everyday', 'work', 'eveningOut', 'date', 'gathering', 'prayer', 'celebration', 'travel', 'custom')),
    customOccasion TEXT CHECK ((occasion = 'custom') = (customOccasion IS NOT NULL)),
    note TEXT,
    hadHeadache INTEGER NOT NULL DEFAULT 0 CHECK (hadHeadache IN (0, 1)),
    UNIQUE (profileId, date)
  ) STRICT`,

  // date repeats the entry's, so that wear statistics read one index and look up no entry.
  `CREATE TABLE wearEntryPerfumes (
    ${PROFILE_ID},
    wearEntryId TEXT NOT NULL REFERENCES wearEntries (id) ON DELETE CASCADE,
    ${DATE},
    perfumeId TEXT NOT NULL,
    position INTEGER NOT NULL,
    PRIMARY KEY (wearEntryId, perfumeId)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX wearEntryPerfumesByPerfume ON wearEntryPerfumes (profileId, perfumeId, date)',

  `CREATE TABLE medals (
    ${ROW_KEYS},
    code TEXT NOT NULL CHECK (code IN ('first_wear', 'streak_7', 'streak_30', 'variety_10', 'collector_25')),
    earnedAt TEXT NOT NULL,
    isCelebrated INTEGER NOT NULL DEFAULT 0 CHECK (isCelebrated IN (0, 1)),
    UNIQUE (profileId, code)
  ) STRICT`,

  `CREATE TABLE waterLogs (
    ${ROW_KEYS},
    ${DATE},
    ml INTEGER NOT NULL CHECK (ml BETWEEN 1 AND 10000),
    createdAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX waterLogsByDate ON waterLogs (profileId, date)',

  `CREATE TABLE sleepLogs (
    ${ROW_KEYS},
    ${DATE},
    bedAt TEXT NOT NULL,
    wakeAt TEXT NOT NULL CHECK (wakeAt > bedAt)
  ) STRICT`,
  'CREATE INDEX sleepLogsByDate ON sleepLogs (profileId, date)',

  `CREATE TABLE programProgress (
    ${PROFILE_ID},
    programId TEXT NOT NULL,
    day INTEGER NOT NULL CHECK (day >= 1),
    doneAt TEXT NOT NULL,
    PRIMARY KEY (profileId, programId, day)
  ) STRICT`,

  `CREATE TABLE meditationSessions (
    ${ROW_KEYS},
    startedAt TEXT NOT NULL,
    minutes INTEGER NOT NULL CHECK (minutes BETWEEN 1 AND 60)
  ) STRICT`,
  'CREATE INDEX meditationSessionsByStart ON meditationSessions (profileId, startedAt)',

  // A running timer has endsAt; a paused one has remainingMilliseconds.
  `CREATE TABLE meditationTimers (
    ${PROFILE_ID} PRIMARY KEY,
    startedAt TEXT NOT NULL,
    minutes INTEGER NOT NULL CHECK (minutes BETWEEN 1 AND 60),
    endsAt TEXT,
    remainingMilliseconds INTEGER CHECK (remainingMilliseconds >= 0),
    CHECK ((endsAt IS NULL) <> (remainingMilliseconds IS NULL))
  ) STRICT`,

  `CREATE TABLE nutritionNotes (
    ${ROW_KEYS},
    ${DATE},
    text TEXT NOT NULL CHECK (text <> ''),
    createdAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX nutritionNotesByDate ON nutritionNotes (profileId, date)',

  `CREATE TABLE stories (
    ${ROW_KEYS},
    kind TEXT NOT NULL CHECK (kind IN ('story', 'quote')),
    text TEXT NOT NULL CHECK (text <> ''),
    source TEXT,
    createdAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX storiesByCreation ON stories (profileId, createdAt)',

  `CREATE TABLE customPerfumes (
    ${ROW_KEYS},
    name TEXT NOT NULL CHECK (name <> ''),
    brandId TEXT,
    brandName TEXT CHECK (brandId IS NULL OR brandName IS NULL),
    year INTEGER CHECK (year BETWEEN 1000 AND 2999),
    form TEXT NOT NULL CHECK (form IN ('spray', 'oil', 'bakhoor')),
    bottleId TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX customPerfumesByProfile ON customPerfumes (profileId)',

  `CREATE TABLE customPerfumeNotes (
    ${PROFILE_ID},
    customPerfumeId TEXT NOT NULL REFERENCES customPerfumes (id) ON DELETE CASCADE,
    tier TEXT NOT NULL CHECK (tier IN ('top', 'heart', 'base')),
    noteId TEXT NOT NULL,
    position INTEGER NOT NULL,
    PRIMARY KEY (customPerfumeId, tier, noteId)
  ) STRICT`,
  'CREATE INDEX customPerfumeNotesByProfile ON customPerfumeNotes (profileId)',

  `CREATE TABLE triggerNotes (
    ${PROFILE_ID},
    noteId TEXT NOT NULL,
    addedAt TEXT NOT NULL,
    PRIMARY KEY (profileId, noteId)
  ) STRICT`,
];
