import {useNavigation} from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import {useMemo} from 'react';
import AppList from '../../components/AppList';
import Button from '../../components/Button';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import TextButton from '../../components/TextButton';
import {useCatalog, useSearchIndex} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {useAddToCollection} from '../../hooks/useAddToCollection';
import {
  useAnnounceItemMove,
  useDeleteCollectionItem,
  useFocusCollectionItem,
} from '../../hooks/useCollectionActions';
import {useCustomPerfumeCreation} from '../../hooks/useCustomPerfumeCreation';
import {useMutation} from '../../hooks/useMutation';
import {saveCollectionItem} from '../../queries/collectionItems';
import {arrangeItems} from './arrangeItems';
import CollectionRow from './CollectionRow';

const EMPTY_BOTTLE_IDS = {
  owned: 'teardrop-gold',
  sample: 'gem-violet',
  wishlist: 'sphere-rose',
};

function CollectionList({items, kind, text, sortOrder, focusedItemId}) {
  const navigation = useNavigation();
  const {t, language} = useLanguage();
  const catalog = useCatalog();
  const searchIndex = useSearchIndex();
  const visibleItems = useMemo(
    () =>
      arrangeItems(items, {
        catalog,
        searchIndex,
        kind,
        text,
        sortOrder,
        language,
      }),
    [items, catalog, searchIndex, kind, text, sortOrder, language],
  );

  const deleteItem = useDeleteCollectionItem();
  const focusItem = useFocusCollectionItem();
  const announceMove = useAnnounceItemMove();
  const move = useMutation(saveCollectionItem, {
    onSuccess(storedItem) {
      focusItem(storedItem);
      announceMove(storedItem);
    },
  });
  const addToCollection = useAddToCollection();
  const createCustomPerfume = useCustomPerfumeCreation(perfume =>
    addToCollection({perfumeIds: [perfume.id], kind}),
  );

  const emptyState = items.some(item => item.kind === kind) ? (
    <EmptyState
      icon={SearchX}
      title={t('common.noMatches')}
      message={t('common.noMatchesHint')}
    />
  ) : (
    <EmptyState
      bottleId={EMPTY_BOTTLE_IDS[kind]}
      title={
        items.length === 0
          ? t('collection.empty')
          : t(`collection.emptyKinds.${kind}`)
      }>
      <Button
        icon={BookOpen}
        title={t('collection.browse')}
        onPress={() => navigation.navigate('Encyclopedia')}
      />
    </EmptyState>
  );

  return (
    <AppList
      data={visibleItems}
      resetKey={[kind, text, sortOrder].join()}
      focusedIndex={visibleItems.findIndex(item => item.id === focusedItemId)}
      renderItem={({item}) => (
        <CollectionRow
          item={item}
          isFocused={item.id === focusedItemId}
          onPress={() =>
            navigation.navigate('CollectionItem', {itemId: item.id})
          }
          onMoveToOwned={() => move.mutate({...item, kind: 'owned'})}
          onDelete={() => deleteItem(item)}
        />
      )}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        <Column align="center">
          <TextButton
            icon={Plus}
            title={t('search.addCustomPerfume')}
            onPress={() => createCustomPerfume(text.trim())}
          />
        </Column>
      }
    />
  );
}

export default CollectionList;
