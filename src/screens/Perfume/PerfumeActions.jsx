import {useNavigation} from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import BottomBar from '../../components/BottomBar';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import KindSheet from '../../components/KindSheet';
import Selectable from '../../components/Selectable';
import {useLanguage} from '../../context/LanguageContext';
import {useSnackbar} from '../../context/SnackbarContext';
import {useToday} from '../../context/TodayContext';
import {useAddToCollection} from '../../hooks/useAddToCollection';
import {
  useDeleteCollectionItem,
  useFocusCollectionItem,
} from '../../hooks/useCollectionActions';
import {useQuery} from '../../hooks/useQuery';
import {listPerfumeItems} from '../../queries/collectionItems';

function PerfumeActions({perfume}) {
  const navigation = useNavigation();
  const {t} = useLanguage();
  const today = useToday();
  const showSnackbar = useSnackbar();
  const addToCollection = useAddToCollection();
  const deleteItem = useDeleteCollectionItem();
  const focusItem = useFocusCollectionItem();
  const {data: items = []} = useQuery(listPerfumeItems, perfume.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const wishlistItem = items.find(item => item.kind === 'wishlist');

  function addItem(kind) {
    const existingItem = items.find(item => item.kind === kind);
    if (existingItem) {
      focusItem(existingItem);
      showSnackbar({message: t('collection.duplicate')});
    } else {
      addToCollection({perfumeIds: [perfume.id], kind});
    }
  }

  return (
    <BottomBar>
      <Selectable
        role="checkbox"
        label={t('collection.kinds.wishlist')}
        isSelected={Boolean(wishlistItem)}
        onPress={() =>
          wishlistItem ? deleteItem(wishlistItem) : addItem('wishlist')
        }
        style={styles.wishlist}>
        <Icon glyph={Heart} color="accent" isFilled={Boolean(wishlistItem)} />
      </Selectable>
      <Button
        variant="secondary"
        title={t('perfume.logWear')}
        isFlexible
        onPress={() =>
          navigation.navigate('WearEntry', {date: today, perfumeId: perfume.id})
        }
      />
      <Button
        icon={Plus}
        title={t('perfume.add')}
        label={t('collection.addTitle')}
        isFlexible
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <KindSheet
          existingKinds={items.map(item => item.kind)}
          onSelect={addItem}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  wishlist: {width: 48},
});

export default PerfumeActions;
