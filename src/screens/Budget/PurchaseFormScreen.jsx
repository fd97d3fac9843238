import RecordLoader from '../../components/RecordLoader';
import {getMonth} from '../../domain/dates';
import {useQuery} from '../../hooks/useQuery';
import {getCollectionItem} from '../../queries/collectionItems';
import {getPurchase} from '../../queries/purchases';
import PurchaseForm from './PurchaseForm';

async function getFormRecords(database, profileId, purchaseId, itemId) {
  return {
    purchase: await getPurchase(database, profileId, purchaseId),
    item: await getCollectionItem(database, profileId, itemId),
  };
}

/**
 * Edits params.purchaseId, or records a new purchase, which is for the collection
 * item params.itemId if that is given. params.budgetMonth is the month that the
 * Budget tab shows underneath; a purchase saved in another month moves the tab there.
 */
function PurchaseFormScreen({navigation, route}) {
  const {purchaseId = null, itemId = null, budgetMonth} = route.params ?? {};
  const recordsQuery = useQuery(getFormRecords, purchaseId, itemId);

  function leaveForm(savedPurchase) {
    const month = savedPurchase && getMonth(savedPurchase.date);
    if (budgetMonth && month && month !== budgetMonth) {
      navigation.navigate(
        'Tabs',
        {screen: 'Budget', params: {month}},
        {pop: true},
      );
    } else {
      navigation.goBack();
    }
  }

  return (
    <RecordLoader key={purchaseId ?? itemId} query={recordsQuery}>
      {({purchase, item}) => (
        <PurchaseForm purchase={purchase} item={item} onFinished={leaveForm} />
      )}
    </RecordLoader>
  );
}

export default PurchaseFormScreen;
