import {StyleSheet, View} from 'react-native';
import {getPerfume} from '../../catalog/lookups';
import Field from '../../components/Field';
import PerfumeRow from '../../components/PerfumeRow';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {toggleValue} from '../../domain/lists';
import {useQuery} from '../../hooks/useQuery';
import {joinFacts} from '../../i18n/createLocalizer';
import {listLinkableItems} from '../../queries/purchases';

/** Chooses the collection items that a purchase paid for. Renders nothing if there is none to choose. */
function CollectionItemsField({purchaseId, perfumeId, value, onChange}) {
  const {t} = useLanguage();
  const catalog = useCatalog();
  const {data: items = []} = useQuery(listLinkableItems, purchaseId, perfumeId);
  if (items.length === 0) {
    return null;
  }

  function describeItem(item) {
    const hasOtherPurchase = item.purchaseId && item.purchaseId !== purchaseId;
    return joinFacts([
      t(`collection.kinds.${item.kind}`),
      item.sizeMl && t('collection.size', {size: item.sizeMl}),
      hasOtherPurchase && t('budget.form.hasOtherPurchase'),
    ]);
  }

  return (
    <Field label={t('budget.form.items')}>
      <View>
        {items.map(item => (
          <PerfumeRow
            key={item.id}
            perfume={getPerfume(catalog, item.perfumeId)}
            subtitle={describeItem(item)}
            isSelected={value.includes(item.id)}
            onPress={() => onChange(toggleValue(value, item.id))}
            style={styles.row}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 0},
});

export default CollectionItemsField;
