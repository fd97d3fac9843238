import {useNavigation} from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import Unlink from 'lucide-react-native/icons/unlink';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Field from '../../components/Field';
import PurchaseRow from '../../components/PurchaseRow';
import QueryView from '../../components/QueryView';
import Row from '../../components/Row';
import TextButton from '../../components/TextButton';
import {useLanguage} from '../../context/LanguageContext';
import {useQuery} from '../../hooks/useQuery';
import {getPurchase, hasPurchases} from '../../queries/purchases';
import {spacing} from '../../theme/metrics';
import PurchasePickerSheet from './PurchasePickerSheet';

/** value is the unsaved purchaseId of item, or null. */
function PurchaseLinkField({item, value, onChange}) {
  const navigation = useNavigation();
  const {t} = useLanguage();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const purchaseQuery = useQuery(getPurchase, value);
  const {data: hasAnyPurchase} = useQuery(hasPurchases);
  const openForm = params => navigation.navigate('PurchaseForm', params);

  function selectPurchase(purchase) {
    setIsPickerOpen(false);
    onChange(purchase.id);
  }

  const renderLinkedPurchase = purchase => (
    <Card style={styles.card}>
      <PurchaseRow
        purchase={purchase}
        onPress={() => openForm({purchaseId: purchase.id})}
      />
      <TextButton
        icon={Unlink}
        title={t('budget.link.unlink')}
        onPress={() => onChange(null)}
        style={styles.unlink}
      />
    </Card>
  );
  const renderActions = () => (
    <Row align="stretch">
      <Button
        variant="tinted"
        icon={Plus}
        title={t('collection.recordPrice')}
        isFlexible
        onPress={() => openForm({itemId: item.id})}
      />
      {hasAnyPurchase && (
        <Button
          variant="secondary"
          icon={Link}
          title={t('budget.link.choose')}
          isFlexible
          onPress={() => setIsPickerOpen(true)}
        />
      )}
    </Row>
  );

  return (
    <Field label={t('budget.link.label')}>
      <QueryView query={purchaseQuery} skeletonHeight={48}>
        {purchase =>
          purchase ? renderLinkedPurchase(purchase) : renderActions()
        }
      </QueryView>
      {isPickerOpen && (
        <PurchasePickerSheet
          perfumeId={item.perfumeId}
          onSelect={selectPurchase}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.none, padding: spacing.none, paddingTop: spacing.sm},
  unlink: {justifyContent: 'center'},
});

export default PurchaseLinkField;
