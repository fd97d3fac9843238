import {searchEntities} from '../catalog/search';
import {sortByName} from '../catalog/sorting';
import {useCatalog, useSearchIndex} from '../context/CatalogContext';
import {useLanguage} from '../context/LanguageContext';
import BrandPlate from './BrandPlate';
import OptionRow from './OptionRow';
import SearchableList from './SearchableList';
import Sheet from './Sheet';

function BrandPickerSheet({selectedId, renderHeader, onSelect, onClose}) {
  const {t, language, localize} = useLanguage();
  const catalog = useCatalog();
  const searchIndex = useSearchIndex();

  return (
    <Sheet title={t('search.filters.brand')} isTall onClose={onClose}>
      <SearchableList
        placeholder={t('search.placeholders.brands')}
        findRecords={text =>
          text
            ? searchEntities(searchIndex, text).brands
            : sortByName(catalog.brands, language)
        }
        renderHeader={renderHeader}
        renderRecord={brand => (
          <OptionRow
            title={localize(brand)}
            leading={<BrandPlate brand={brand} width={60} />}
            isSelected={brand.id === selectedId}
            onPress={() => onSelect(brand)}
          />
        )}
      />
    </Sheet>
  );
}

export default BrandPickerSheet;
