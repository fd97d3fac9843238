import {useLanguage} from '../context/LanguageContext';
import {useSnackbar} from '../context/SnackbarContext';
import {useMutation} from './useMutation';

/**
 * Returns deleteRecord(record). Both functions are mutations that take the
 * record, and getMessage(record) is the text beside "Undo".
 */
export function useUndoableDelete({
  deleteFunction,
  restoreFunction,
  getMessage,
  onDeleted,
}) {
  const {t} = useLanguage();
  const showSnackbar = useSnackbar();
  const restoration = useMutation(restoreFunction);
  const deletion = useMutation(deleteFunction, {
    onSuccess(_result, record) {
      showSnackbar({
        message: getMessage(record),
        actionLabel: t('common.undo'),
        onAction: () => restoration.mutate(record),
      });
      onDeleted?.();
    },
  });
  return deletion.mutate;
}
