// These queries act on the whole device, so none filters by profileId.

/** Every user table, each after the tables that it references. */
export const TABLE_NAMES = [
  'profiles',
  'purchases',
  'collectionItems',
  'wearEntries',
  'wearEntryPerfumes',
  'medals',
  'waterLogs',
  'sleepLogs',
  'programProgress',
  'meditationSessions',
  'meditationTimers',
  'nutritionNotes',
  'stories',
  'customPerfumes',
  'customPerfumeNotes',
  'triggerNotes',
];

// Tables without a rowid are read in primary key order.
const ROW_ORDERS = {wearEntryPerfumes: 'wearEntryId, perfumeId'};

// SQLite allows 32,766 variables in a statement, which is 65 columns at this row count.
const ROWS_PER_INSERT = 500;

/** Resolves to an object that maps each table name to its column names. */
export async function getColumnNames(database) {
  const columnNames = {};
  for (const tableName of TABLE_NAMES) {
    const columns = await database.execute(
      'SELECT name FROM pragma_table_info(?)',
      [tableName],
    );
    columnNames[tableName] = columns.map(column => column.name);
  }
  return columnNames;
}

function buildJsonSubquery(tableName, columnNames) {
  const members = columnNames.map(name => `'${name}', ${name}`).join(', ');
  return `(
    SELECT json_group_array(json_object(${members}))
    FROM (SELECT * FROM ${tableName} ORDER BY ${ROW_ORDERS[tableName] ?? 'rowid'})
  ) AS ${tableName}`;
}

/**
 * Resolves to an object that maps each table name to its rows, in insertion order.
 * One statement reads every table, so no write can fall between two of them.
 */
export async function readAllTables(database) {
  const columnNames = await getColumnNames(database);
  const subqueries = TABLE_NAMES.map(tableName =>
    buildJsonSubquery(tableName, columnNames[tableName]),
  );
  const [jsonByTable] = await database.execute(
    `SELECT ${subqueries.join(', ')}`,
  );
  return Object.fromEntries(
    TABLE_NAMES.map(tableName => [
      tableName,
      JSON.parse(jsonByTable[tableName]),
    ]),
  );
}

/** Resolves to an object that maps each table name to its row count. */
export async function countAllRows(database) {
  const subqueries = TABLE_NAMES.map(
    tableName => `(SELECT count(*) FROM ${tableName}) AS ${tableName}`,
  );
  const [rowCounts] = await database.execute(`SELECT ${subqueries.join(', ')}`);
  return rowCounts;
}

function buildInsertCommands(tableName, columnNames, rows) {
  const rowPlaceholder = `(${columnNames.map(() => '?').join(', ')})`;
  const commands = [];
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const chunk = rows.slice(start, start + ROWS_PER_INSERT);
    const params = [];
    chunk.forEach(row => columnNames.forEach(name => params.push(row[name])));
    commands.push({
      sql: `INSERT INTO ${tableName} (${columnNames.join(', ')}) VALUES ${chunk.map(() => rowPlaceholder).join(', ')}`,
      params,
    });
  }
  return commands;
}

/**
 * Replaces every row in one transaction. tables has the shape that readAllTables returns.
 * The tables are dropped and recreated, because with foreign keys on, DELETE visits every
 * row; the indexes come last, because one sort is faster than many scattered insertions.
 */
export async function replaceAllTables(database, tables) {
  const columnNames = await getColumnNames(database);
  const definitions = await database.execute(
    'SELECT type, tbl_name AS tableName, sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY rowid',
  );
  const buildCreateCommands = objectType =>
    definitions
      .filter(
        ({type, tableName}) =>
          type === objectType && TABLE_NAMES.includes(tableName),
      )
      .map(({sql}) => ({sql}));

  await database.executeBatch([
    ...TABLE_NAMES.map(tableName => ({
      sql: `DROP TABLE ${tableName}`,
    })).reverse(),
    ...buildCreateCommands('table'),
    ...TABLE_NAMES.flatMap(tableName =>
      buildInsertCommands(tableName, columnNames[tableName], tables[tableName]),
    ),
    ...buildCreateCommands('index'),
  ]);
}

export function deleteAllRows(database) {
  return replaceAllTables(
    database,
    Object.fromEntries(TABLE_NAMES.map(tableName => [tableName, []])),
  );
}

/** Rebuilds the file, which drops the free pages and the stale copies of rows that secure_delete misses. */
export function vacuumDatabase(database) {
  return database.execute('VACUUM');
}
