import {useCallback, useEffect, useState} from 'react';
import {useDatabase} from '../context/DatabaseContext';
import {useProfile} from '../context/ProfileContext';

/**
 * Runs queryFunction(database, ...args) now and after every write.
 * queryFunction is a module-level function; args and its result are JSON values.
 * Returns {data, isLoading, hasError, retry}; data keeps its identity while its content is unchanged.
 */
export function useDeviceQuery(queryFunction, ...args) {
  const {database, subscribe, refreshQueries} = useDatabase();
  const [result, setResult] = useState(null);
  const argsJson = JSON.stringify(args);

  const runQuery = useCallback(
    () => queryFunction(database, ...JSON.parse(argsJson)),
    [queryFunction, database, argsJson],
  );

  useEffect(() => {
    let latestRunId = 0;
    let publishedJson = null;

    async function refreshResult() {
      const runId = ++latestRunId;
      const outcome = await runQuery().then(
        data => ({data}),
        () => ({hasError: true}),
      );
      const outcomeJson = JSON.stringify(outcome);
      if (runId === latestRunId && outcomeJson !== publishedJson) {
        publishedJson = outcomeJson;
        setResult({...outcome, runQuery});
      }
    }

    refreshResult();
    const unsubscribe = subscribe(refreshResult);
    return () => {
      latestRunId += 1;
      unsubscribe();
    };
  }, [runQuery, subscribe]);

  // A result for other arguments, such as another profile, is never returned.
  const isLoading = result?.runQuery !== runQuery;
  return {
    data: isLoading ? undefined : result.data,
    hasError: !isLoading && result.hasError === true,
    isLoading,
    retry: refreshQueries,
  };
}

/** Runs queryFunction(database, profileId, ...args) for the active profile; see useDeviceQuery. */
export function useQuery(queryFunction, ...args) {
  const {profile} = useProfile();
  return useDeviceQuery(queryFunction, profile?.id ?? null, ...args);
}
