import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import TestTube from 'lucide-react-native/icons/test-tube';
import {StyleSheet, View} from 'react-native';
import {getPerfume} from '../catalog/lookups';
import {useCatalog} from '../context/CatalogContext';
import {useTheme} from '../context/ThemeContext';
import {radii} from '../theme/metrics';
import BottleGlyph from './BottleGlyph';
import Icon from './Icon';
import PerfumeImage from './PerfumeImage';

const CATEGORY_ICONS = {
  perfume: BottleGlyph,
  sample: TestTube,
  accessory: ShoppingBag,
  other: ReceiptText,
};
const SIZE = {width: 64, height: 76};

/** The bottle of the linked perfume, or the icon of the category. */
function PurchaseImage({purchase}) {
  const catalog = useCatalog();
  const {colors} = useTheme();

  if (purchase.perfumeId) {
    return (
      <PerfumeImage
        perfume={getPerfume(catalog, purchase.perfumeId)}
        {...SIZE}
      />
    );
  }
  return (
    <View style={[styles.tile, {backgroundColor: colors.surface}]}>
      <Icon
        glyph={CATEGORY_ICONS[purchase.category]}
        size={26}
        color="accent"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});

export default PurchaseImage;
