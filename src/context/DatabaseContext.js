import {createContext, useContext} from 'react';

export const DatabaseContext = createContext(null);

/** Pairs the connection with a registry of mounted queries, which every write refreshes. */
export function createDatabaseStore(database) {
  const listeners = new Set();
  return {
    database,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    refreshQueries: () =>
      Promise.all([...listeners].map(listener => listener())),
  };
}

export function useDatabase() {
  return useContext(DatabaseContext);
}
