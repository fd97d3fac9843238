import BrandPickerSheet from '../../components/BrandPickerSheet';
import NotePickerSheet from '../../components/NotePickerSheet';
import Sheet from '../../components/Sheet';
import {useLanguage} from '../../context/LanguageContext';
import {toggleValue} from '../../domain/lists';
import YearRangeForm from './YearRangeForm';

function FilterSheet({filterName, filters, onUpdate, onClose}) {
  const {t} = useLanguage();

  function applyAndClose(changes) {
    onUpdate(changes);
    onClose();
  }

  if (filterName === 'brand') {
    return (
      <BrandPickerSheet
        onSelect={brand => applyAndClose({brandId: brand.id})}
        onClose={onClose}
      />
    );
  }
  if (filterName === 'year') {
    return (
      <Sheet title={t('search.filters.year')} onClose={onClose}>
        <YearRangeForm onApply={yearRange => applyAndClose({yearRange})} />
      </Sheet>
    );
  }
  const fieldName = `${filterName}Ids`;
  return (
    <NotePickerSheet
      title={t(`search.noteSheetTitles.${filterName}`)}
      selectedIds={filters[fieldName]}
      onToggle={noteId =>
        onUpdate({[fieldName]: toggleValue(filters[fieldName], noteId)})
      }
      onClose={onClose}
    />
  );
}

export default FilterSheet;
