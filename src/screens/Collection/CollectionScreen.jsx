import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import Column from '../../components/Column';
import Deferred from '../../components/Deferred';
import QueryView from '../../components/QueryView';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import SegmentedControl from '../../components/SegmentedControl';
import Skeleton from '../../components/Skeleton';
import SortButton from '../../components/SortButton';
import TabHeader from '../../components/TabHeader';
import {useLanguage} from '../../context/LanguageContext';
import {COLLECTION_KINDS} from '../../domain/collection';
import {useQuery} from '../../hooks/useQuery';
import {listCollectionItems} from '../../queries/collectionItems';
import {spacing} from '../../theme/metrics';
import {SORT_ORDERS} from './arrangeItems';
import CollectionList from './CollectionList';

const FOCUS_DURATION = 4000;

/** params.focusedItem, {id, kind}, is shown highlighted for FOCUS_DURATION. */
function CollectionScreen({navigation, route}) {
  const {t} = useLanguage();
  const itemsQuery = useQuery(listCollectionItems);
  const [kind, setKind] = useState(COLLECTION_KINDS[0]);
  const [text, setText] = useState('');
  const [sortOrder, setSortOrder] = useState(SORT_ORDERS[0]);
  const focusedItem = route.params?.focusedItem;
  const countItems = itemKind =>
    itemsQuery.data?.filter(item => item.kind === itemKind).length;

  useEffect(() => {
    if (!focusedItem) {
      return undefined;
    }
    setKind(focusedItem.kind);
    setText('');
    const timer = setTimeout(
      () => navigation.setParams({focusedItem: undefined}),
      FOCUS_DURATION,
    );
    return () => clearTimeout(timer);
  }, [focusedItem, navigation]);

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Collection')} />
      <Column isInset gap="md" style={styles.controls}>
        <SegmentedControl
          options={COLLECTION_KINDS}
          getTitle={option =>
            [t(`collection.segments.${option}`), countItems(option)]
              .filter(Boolean)
              .join(' ')
          }
          value={kind}
          onChange={setKind}
        />
        {countItems(kind) > 0 && (
          <Row gap="md">
            <SearchField
              placeholder={t('collection.search')}
              value={text}
              onChange={setText}
              style={styles.search}
            />
            <SortButton
              options={SORT_ORDERS}
              value={sortOrder}
              onChange={setSortOrder}
            />
          </Row>
        )}
      </Column>
      <Deferred fallback={<Skeleton />}>
        <QueryView query={itemsQuery}>
          {items => (
            <CollectionList
              items={items}
              kind={kind}
              text={text}
              sortOrder={sortOrder}
              focusedItemId={focusedItem?.id}
            />
          )}
        </QueryView>
      </Deferred>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {paddingBottom: spacing.xs},
  search: {flex: 1},
});

export default CollectionScreen;
