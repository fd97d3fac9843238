import {useLanguage} from '../context/LanguageContext';
import {useSnackbar} from '../context/SnackbarContext';
import {addCollectionItems} from '../queries/collectionItems';
import {useMutation} from './useMutation';

/** Returns addToCollection({perfumeIds, kind}), which skips duplicates and reports the outcome. */
export function useAddToCollection(onAdded) {
  const {t} = useLanguage();
  const showSnackbar = useSnackbar();

  return useMutation(addCollectionItems, {
    onSuccess(addedCount, {perfumeIds, kind}) {
      const isSingleAddition = addedCount === 1 && perfumeIds.length === 1;
      showSnackbar({
        message: isSingleAddition
          ? t(`collection.added.${kind}`)
          : t('collection.addedCount', {
              addedCount,
              selectedCount: perfumeIds.length,
              kind: t(`collection.segments.${kind}`),
            }),
      });
      onAdded?.();
    },
  }).mutate;
}
