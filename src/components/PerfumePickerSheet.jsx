import Plus from 'lucide-react-native/icons/plus';
import {getPerfume} from '../catalog/lookups';
import {searchPerfumes, suggestPerfumes} from '../catalog/search';
import {useCatalog, useSearchIndex} from '../context/CatalogContext';
import {useLanguage} from '../context/LanguageContext';
import {useFamiliarPerfumeIds} from '../hooks/useFamiliarPerfumeIds';
import IconTile from './IconTile';
import ListRow from './ListRow';
import PerfumeRow from './PerfumeRow';
import SearchableList from './SearchableList';
import Sheet from './Sheet';

/** Lists recently worn perfumes, then the collection, then the catalog. onCreate(text) adds the user's own. */
function PerfumePickerSheet({excludedIds = [], onSelect, onCreate, onClose}) {
  const {t} = useLanguage();
  const catalog = useCatalog();
  const searchIndex = useSearchIndex();
  const familiarIds = useFamiliarPerfumeIds();

  function findPerfumes(text) {
    const matches = searchPerfumes(searchIndex, {text});
    if (matches.length === 0) {
      return suggestPerfumes(searchIndex, text);
    }
    const matchSet = new Set(matches);
    const familiarMatches = familiarIds
      .map(id => getPerfume(catalog, id))
      .filter(perfume => matchSet.has(perfume));
    return [...new Set([...familiarMatches, ...matches])];
  }

  function selectPerfume(perfume) {
    onClose();
    onSelect(perfume);
  }

  function createPerfume(text) {
    onClose();
    onCreate(text);
  }

  return (
    <Sheet title={t('search.choosePerfume')} isTall onClose={onClose}>
      <SearchableList
        placeholder={t('search.placeholder')}
        findRecords={text =>
          findPerfumes(text).filter(
            perfume => !excludedIds.includes(perfume.id),
          )
        }
        renderHeader={text => (
          <ListRow
            title={t('search.addCustomPerfume')}
            titleColor="accent"
            leading={<IconTile icon={Plus} />}
            onPress={() => createPerfume(text)}
          />
        )}
        renderRecord={perfume => (
          <PerfumeRow perfume={perfume} onPress={selectPerfume} />
        )}
      />
    </Sheet>
  );
}

export default PerfumePickerSheet;
