import {loadCatalog} from '../catalog/loadCatalog';

// Each find function returns a description of the first violation, or undefined.

/** The column lists of each table's primary key and unique indexes. */
export const UNIQUE_KEYS = {
  profiles: [['id']],
  purchases: [['id']],
  collectionItems: [['id'], ['profileId', 'perfumeId', 'kind']],
  wearEntries: [['id'], ['profileId', 'date']],
  wearEntryPerfumes: [['wearEntryId', 'perfumeId']],
  medals: [['id'], ['profileId', 'code']],
  waterLogs: [['id']],
  sleepLogs: [['id']],
  programProgress: [['profileId', 'programId', 'day']],
  meditationSessions: [['id']],
  meditationTimers: [['profileId']],
  nutritionNotes: [['id']],
  stories: [['id']],
  customPerfumes: [['id']],
  customPerfumeNotes: [['customPerfumeId', 'tier', 'noteId']],
  triggerNotes: [['profileId', 'noteId']],
};

/** Column name to the table that it references, in whichever table the column appears. */
export const FOREIGN_KEYS = {
  profileId: 'profiles',
  purchaseId: 'purchases',
  wearEntryId: 'wearEntries',
  customPerfumeId: 'customPerfumes',
};

function getKeyValue(row, columnNames) {
  return columnNames.length === 1
    ? row[columnNames[0]]
    : JSON.stringify(columnNames.map(name => row[name]));
}

function findDuplicateKey(tables) {
  for (const [tableName, keys] of Object.entries(UNIQUE_KEYS)) {
    const rows = tables[tableName];
    for (const columnNames of keys) {
      const keyValues = new Set(rows.map(row => getKeyValue(row, columnNames)));
      if (keyValues.size < rows.length) {
        return `${tableName} repeats a value of (${columnNames.join(', ')})`;
      }
    }
  }
}

/** Maps each row's id to the id of the profile that owns it. A profile owns itself. */
function mapOwnerIds(rows) {
  return new Map(rows.map(row => [row.id, row.profileId ?? row.id]));
}

/** Finds a row whose non-null columnName fails isValid(value, profileId). */
function findInvalidReference(tables, columnName, isValid) {
  for (const [tableName, rows] of Object.entries(tables)) {
    const index = rows.findIndex(
      row => row[columnName] && !isValid(row[columnName], row.profileId),
    );
    if (index >= 0) {
      return `${tableName}.${index}.${columnName} references no row of its own profile`;
    }
  }
}

function findInvalidForeignKey(tables) {
  return Object.entries(FOREIGN_KEYS)
    .map(([columnName, parentTableName]) => {
      const ownerIds = mapOwnerIds(tables[parentTableName]);
      return findInvalidReference(
        tables,
        columnName,
        (id, profileId) => ownerIds.get(id) === profileId,
      );
    })
    .find(Boolean);
}

/** A perfumeId may be unknown, but may not name another profile's custom perfume. */
function findForeignCustomPerfume(tables) {
  const ownerIds = mapOwnerIds(tables.customPerfumes);
  return findInvalidReference(
    tables,
    'perfumeId',
    (id, profileId) => !ownerIds.has(id) || ownerIds.get(id) === profileId,
  );
}

function findCatalogIdCollision({customPerfumes}) {
  const {perfumesById} = loadCatalog();
  const perfume = customPerfumes.find(({id}) => perfumesById.has(id));
  return perfume && `customPerfumes id "${perfume.id}" is a catalog id`;
}

function findEntryWithoutPerfume({wearEntries, wearEntryPerfumes}) {
  const filledIds = new Set(wearEntryPerfumes.map(row => row.wearEntryId));
  const entry = wearEntries.find(({id}) => !filledIds.has(id));
  return entry && `wearEntries id "${entry.id}" has no wearEntryPerfumes row`;
}

function findMismatchedWearDate({wearEntries, wearEntryPerfumes}) {
  const datesById = new Map(wearEntries.map(({id, date}) => [id, date]));
  const index = wearEntryPerfumes.findIndex(
    row => row.date !== datesById.get(row.wearEntryId),
  );
  return index >= 0
    ? `wearEntryPerfumes.${index}.date differs from its entry's`
    : undefined;
}

/** Every row of tables has already passed its row schema. */
export function findRelationViolation(tables) {
  return (
    findDuplicateKey(tables) ??
    findInvalidForeignKey(tables) ??
    findCatalogIdCollision(tables) ??
    findForeignCustomPerfume(tables) ??
    findEntryWithoutPerfume(tables) ??
    findMismatchedWearDate(tables)
  );
}
