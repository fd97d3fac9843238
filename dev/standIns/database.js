const READ_STATEMENT = /^\s*(SELECT|WITH|EXPLAIN|PRAGMA)\b/i;
const CONNECTION_PRAGMAS = [
  'foreign_keys',
  'secure_delete',
  'temp_store',
  'cache_size',
];
const BINDABLE_TYPES = ['string', 'number', 'boolean'];

/**
 * Wraps a sql.js connection in the contract of src/native/database.js. Like the
 * phone, it runs only the first statement of a string and rejects undefined and objects.
 * getFailure() returns 'read' or 'write' to make such statements fail.
 */
export function createDatabase(
  connection,
  {getFailure = () => null, onWrite = () => {}} = {},
) {
  function runStatement(sql, params = []) {
    const invalidIndex = params.findIndex(
      value => value !== null && !BINDABLE_TYPES.includes(typeof value),
    );
    if (invalidIndex >= 0) {
      throw new TypeError(
        `params[${invalidIndex}] has unsupported type ${typeof params[invalidIndex]} in: ${sql}`,
      );
    }
    const statement = connection.prepare(sql);
    try {
      statement.bind(params);
      const columnNames = statement.getColumnNames();
      const rows = [];
      while (statement.step()) {
        const row = {};
        statement.get().forEach((value, index) => {
          row[columnNames[index]] = value;
        });
        rows.push(row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  function throwIfFailing(operation) {
    if (getFailure() === operation) {
      throw new Error(`Simulated ${operation} failure`);
    }
  }

  return {
    async execute(sql, params) {
      const isRead = READ_STATEMENT.test(sql);
      throwIfFailing(isRead ? 'read' : 'write');
      const rows = runStatement(sql, params);
      if (!isRead) {
        await onWrite();
      }
      return rows;
    },

    async executeBatch(commands) {
      throwIfFailing('write');
      runStatement('BEGIN');
      try {
        commands.forEach(({sql, params}) => runStatement(sql, params));
        runStatement('COMMIT');
      } catch (error) {
        runStatement('ROLLBACK');
        throw error;
      }
      await onWrite();
    },

    /** Returns the database file. sql.js reopens the connection for this, which resets its pragmas. */
    exportBytes() {
      const assignments = CONNECTION_PRAGMAS.map(
        name => `PRAGMA ${name} = ${runStatement(`PRAGMA ${name}`)[0][name]}`,
      );
      const bytes = connection.export();
      assignments.forEach(sql => runStatement(sql));
      return bytes;
    },
  };
}
