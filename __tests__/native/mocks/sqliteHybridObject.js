// The C++ half of react-native-nitro-sqlite on sql.js. The library's own
// JavaScript, with its operation queue, runs on top of it.
import initSqlJs from 'sql.js';

export async function createSqliteHybridObject() {
  const {Database} = await initSqlJs();
  const database = new Database();
  let isOpen = false;

  function runStatement(query, params = []) {
    if (!isOpen) {
      throw new Error('DatabaseNotOpen');
    }
    const statement = database.prepare(query, params);
    const results = [];
    while (statement.step()) {
      results.push(statement.getAsObject());
    }
    statement.free();
    return {results};
  }

  return {
    open: jest.fn(() => {
      if (isOpen) {
        throw new Error('DatabaseAlreadyOpen');
      }
      isOpen = true;
    }),

    close() {
      if (!isOpen) {
        throw new Error('DatabaseNotOpen');
      }
      isOpen = false;
    },

    executeAsync: async (name, query, params) => runStatement(query, params),

    async executeBatchAsync(name, commands) {
      // `params: []` converts to zero parameter sets, which drops the command.
      const runnableCommands = commands.filter(
        ({params}) => params?.length !== 0,
      );
      if (runnableCommands.length === 0) {
        throw new Error('No SQL batch commands provided');
      }
      runStatement('BEGIN EXCLUSIVE TRANSACTION');
      try {
        runnableCommands.forEach(({query, params}) =>
          runStatement(query, params),
        );
        runStatement('COMMIT');
      } catch (error) {
        runStatement('ROLLBACK');
        throw error;
      }
    },
  };
}
