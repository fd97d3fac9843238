import Heart from 'lucide-react-native/icons/heart';
import TestTube from 'lucide-react-native/icons/test-tube';
import {useLanguage} from '../context/LanguageContext';
import {COLLECTION_KINDS} from '../domain/collection';
import BottleGlyph from './BottleGlyph';
import IconTile from './IconTile';
import ListRow from './ListRow';
import Sheet from './Sheet';

const KIND_ICONS = {owned: BottleGlyph, sample: TestTube, wishlist: Heart};

/** Asks which part of the collection to add to. existingKinds are marked as already holding the perfume. */
function KindSheet({existingKinds = [], onSelect, onClose}) {
  const {t} = useLanguage();

  function selectKind(kind) {
    onClose();
    onSelect(kind);
  }

  return (
    <Sheet title={t('collection.addTitle')} onClose={onClose}>
      {COLLECTION_KINDS.map(kind => (
        <ListRow
          key={kind}
          title={t(`collection.kinds.${kind}`)}
          subtitle={
            existingKinds.includes(kind)
              ? t('collection.alreadyAdded')
              : t(`collection.kindHints.${kind}`)
          }
          leading={<IconTile icon={KIND_ICONS[kind]} />}
          hasChevron={existingKinds.includes(kind)}
          onPress={() => selectKind(kind)}
        />
      ))}
    </Sheet>
  );
}

export default KindSheet;
