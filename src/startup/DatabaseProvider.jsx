import {useCallback, useEffect, useState} from 'react';
import {createDatabaseStore, DatabaseContext} from '../context/DatabaseContext';
import {useServices} from '../context/ServicesContext';
import {prepareDatabase} from '../database/migrations';
import FailureScreen from './FailureScreen';

/** Opens and migrates the database. A failure offers Retry and never recreates the file. */
function DatabaseProvider({children}) {
  const {openDatabase, files} = useServices();
  const [store, setStore] = useState(null);
  const [hasError, setHasError] = useState(false);

  const connect = useCallback(async () => {
    setHasError(false);
    try {
      const database = await openDatabase();
      await prepareDatabase(database);
      setStore(createDatabaseStore(database));
    } catch {
      setHasError(true);
    }
  }, [openDatabase]);

  useEffect(() => {
    connect();
  }, [connect]);

  useEffect(() => {
    // Shared cards and backups stay in the cache until the next launch, which also repeats a failed removal.
    files.clearCache().catch(() => {});
  }, [files]);

  if (hasError) {
    return <FailureScreen kind="database" onRetry={connect} />;
  }
  return store && <DatabaseContext value={store}>{children}</DatabaseContext>;
}

export default DatabaseProvider;
