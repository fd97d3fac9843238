import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {getPerfumeBrand} from '../../catalog/lookups';
import BrandPickerSheet from '../../components/BrandPickerSheet';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import PickerField from '../../components/PickerField';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';

const NO_BRAND = {brandId: null, brandName: null};

/** value is {brandId, brandName}: a catalog house, a typed one, or neither. */
function BrandField({value, onChange, error}) {
  const {t, localize} = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const brand = getPerfumeBrand(useCatalog(), value);

  function selectBrand(fields) {
    setIsOpen(false);
    onChange({...NO_BRAND, ...fields});
  }

  const renderTypedBrand = text =>
    text ? (
      <ListRow
        title={t('customPerfume.useTypedBrand', {name: text})}
        titleColor="accent"
        leading={<IconTile icon={Plus} />}
        onPress={() => selectBrand({brandName: text})}
      />
    ) : null;

  return (
    <>
      <PickerField
        label={t('search.filters.brand')}
        valueText={brand && localize(brand)}
        placeholder={t('customPerfume.brandPlaceholder')}
        error={error}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(NO_BRAND)}
      />
      {isOpen && (
        <BrandPickerSheet
          selectedId={value.brandId}
          renderHeader={renderTypedBrand}
          onSelect={({id}) => selectBrand({brandId: id})}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export default BrandField;
