// Table and column names come from code; every value is a bound parameter.

export function buildInsertCommand(tableName, row) {
  const columnNames = Object.keys(row);
  const placeholders = columnNames.map(() => '?');
  return {
    sql: `INSERT INTO ${tableName} (${columnNames.join(', ')}) VALUES (${placeholders.join(', ')})`,
    params: Object.values(row),
  };
}

/** Inserts row, or updates the row that has the same id and profileId, keeping its createdAt. */
export function buildUpsertCommand(tableName, row) {
  const {sql, params} = buildInsertCommand(tableName, row);
  const assignments = Object.keys(row)
    .filter(
      columnName => !['id', 'profileId', 'createdAt'].includes(columnName),
    )
    .map(columnName => `${columnName} = excluded.${columnName}`);
  return {
    sql: `${sql} ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')} WHERE profileId = excluded.profileId`,
    params,
  };
}

export function buildDeleteCommand(tableName, profileId, id) {
  return {
    sql: `DELETE FROM ${tableName} WHERE profileId = ? AND id = ?`,
    params: [profileId, id],
  };
}
