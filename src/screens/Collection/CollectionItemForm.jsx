import Trash from 'lucide-react-native/icons/trash-2';
import {useEffect, useEffectEvent} from 'react';
import {StyleSheet} from 'react-native';
import {getPerfume} from '../../catalog/lookups';
import Button from '../../components/Button';
import FormScreen from '../../components/FormScreen';
import PerfumeRow from '../../components/PerfumeRow';
import ReviewFields from '../../components/ReviewFields';
import TextField from '../../components/TextField';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {parseSizeMl, validateCollectionItem} from '../../domain/collection';
import {
  useAnnounceItemMove,
  useDeleteCollectionItem,
  useFocusCollectionItem,
} from '../../hooks/useCollectionActions';
import {useForm} from '../../hooks/useForm';
import {useOpenPerfume} from '../../hooks/useOpenPerfume';
import {saveCollectionItem} from '../../queries/collectionItems';
import PurchaseLinkField from './PurchaseLinkField';

function getFormValues(item) {
  return {
    ...item,
    comment: item.comment ?? '',
    sizeText: String(item.sizeMl ?? ''),
  };
}

function saveFormValues(database, profileId, values, timestamp) {
  const item = {
    ...values,

    sizeMl: parseSizeMl(values.sizeText).sizeMl,
  };
  return saveCollectionItem(database, profileId, item, timestamp);
}

/** item is the row as the form opened, and latestItem follows edits from the perfume page and the purchase form. */
function CollectionItemForm({item, latestItem}) {
  const {t} = useLanguage();
  const perfume = getPerfume(useCatalog(), item.perfumeId);
  const openPerfume = useOpenPerfume();
  const focusItem = useFocusCollectionItem();
  const announceMove = useAnnounceItemMove();
  const form = useForm({
    initialValues: getFormValues(item),
    validate: validateCollectionItem,
    saveFunction: saveFormValues,
  });
  const deleteItem = useDeleteCollectionItem(form.finish);
  const movedItem = form.result?.kind !== item.kind && form.result;

  const adoptItem = useEffectEvent(storedItem =>
    form.adoptStoredValues(getFormValues(storedItem)),
  );

  useEffect(() => {
    if (latestItem) {
      adoptItem(latestItem);
    }
  }, [latestItem]);

  function showMovedItem() {
    focusItem(movedItem);
    announceMove(movedItem);
  }

  return (
    <FormScreen
      form={form}
      title={t('collection.editTitle')}
      onFinished={movedItem ? showMovedItem : undefined}>
      <PerfumeRow
        perfume={perfume}
        trailing={null}
        hasChevron
        onPress={openPerfume}
        style={styles.perfume}
      />
      <ReviewFields form={form} />
      <TextField
        label={t('collection.sizeLabel')}
        placeholder="100"
        inputMode="decimal"
        {...form.getFieldProps('sizeText')}
      />
      <PurchaseLinkField item={item} {...form.getFieldProps('purchaseId')} />
      <Button
        variant="dangerOutline"
        icon={Trash}
        title={t('collection.delete')}
        onPress={() => deleteItem(item)}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  perfume: {paddingHorizontal: 0, paddingVertical: 0},
});

export default CollectionItemForm;
