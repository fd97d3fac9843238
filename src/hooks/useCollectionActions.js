import {useNavigation} from '@react-navigation/native';
import {getPerfume} from '../catalog/lookups';
import {useCatalog} from '../context/CatalogContext';
import {useLanguage} from '../context/LanguageContext';
import {useSnackbar} from '../context/SnackbarContext';
import {
  deleteCollectionItem,
  saveCollectionItem,
} from '../queries/collectionItems';
import {useUndoableDelete} from './useUndoableDelete';

export function useDeleteCollectionItem(onDeleted) {
  const catalog = useCatalog();
  const {t, localize} = useLanguage();

  return useUndoableDelete({
    deleteFunction: deleteCollectionItem,
    restoreFunction: saveCollectionItem,
    getMessage: item =>
      t('common.removed', {
        name: localize(getPerfume(catalog, item.perfumeId)),
      }),
    onDeleted,
  });
}

/** Returns focusItem(item), which shows the item highlighted in the Collection tab. */
export function useFocusCollectionItem() {
  const navigation = useNavigation();

  return ({id, kind}) =>
    navigation.navigate(
      'Tabs',
      {screen: 'Collection', params: {focusedItem: {id, kind}}},
      {pop: true},
    );
}

/** Returns announceMove(item), which confirms an item's new kind and offers to record the price of an owned one. */
export function useAnnounceItemMove() {
  const navigation = useNavigation();
  const {t} = useLanguage();
  const showSnackbar = useSnackbar();

  return item => {
    const priceOffer = {
      actionLabel: t('collection.recordPrice'),
      onAction: () => navigation.navigate('PurchaseForm', {itemId: item.id}),
    };
    showSnackbar({
      message: t(`collection.moved.${item.kind}`),
      ...(item.kind === 'owned' && !item.purchaseId && priceOffer),
    });
  };
}
