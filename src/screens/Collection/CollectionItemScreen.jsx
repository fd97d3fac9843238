import RecordLoader from '../../components/RecordLoader';
import {useQuery} from '../../hooks/useQuery';
import {getCollectionItem} from '../../queries/collectionItems';
import CollectionItemForm from './CollectionItemForm';

function CollectionItemScreen({route}) {
  const itemQuery = useQuery(getCollectionItem, route.params.itemId);

  return (
    <RecordLoader query={itemQuery}>
      {item => <CollectionItemForm item={item} latestItem={itemQuery.data} />}
    </RecordLoader>
  );
}

export default CollectionItemScreen;
