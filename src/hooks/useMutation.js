import {useRef, useState} from 'react';
import {useDatabase} from '../context/DatabaseContext';
import {useLanguage} from '../context/LanguageContext';
import {useProfile} from '../context/ProfileContext';
import {useServices} from '../context/ServicesContext';
import {useSnackbar} from '../context/SnackbarContext';

const DOUBLE_TAP_INTERVAL = 500;

/**
 * Returns {mutate, isPending}. mutate(input) runs
 * mutationFunction(database, profileId, input, timestamp), refreshes the mounted
 * queries, then calls onSuccess(result, input). A failure shows "Could not save".
 * The same input is ignored while its write runs and for DOUBLE_TAP_INTERVAL after it succeeds.
 */
export function useMutation(mutationFunction, {onSuccess} = {}) {
  const {database, refreshQueries} = useDatabase();
  const {clock} = useServices();
  const {profile} = useProfile();
  const {t} = useLanguage();
  const showSnackbar = useSnackbar();
  const [pendingCount, setPendingCount] = useState(0);
  const blockedInputs = useRef(new Set()).current;

  async function mutate(input) {
    const inputJson = JSON.stringify(input);
    if (blockedInputs.has(inputJson)) {
      return;
    }
    blockedInputs.add(inputJson);
    setPendingCount(count => count + 1);

    let result;
    try {
      result = await mutationFunction(
        database,
        profile?.id,
        input,
        clock.now().toISOString(),
      );
      await refreshQueries();
    } catch {
      blockedInputs.delete(inputJson);
      showSnackbar({message: t('common.couldNotSave')});
      return;
    } finally {
      setPendingCount(count => count - 1);
    }
    setTimeout(() => blockedInputs.delete(inputJson), DOUBLE_TAP_INTERVAL);
    onSuccess?.(result, input);
  }

  return {mutate, isPending: pendingCount > 0};
}
