import {useState} from 'react';
import {getPerfume} from '../../catalog/lookups';
import PerfumeImage from '../../components/PerfumeImage';
import PerfumePickerSheet from '../../components/PerfumePickerSheet';
import PickerField from '../../components/PickerField';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {useCustomPerfumeCreation} from '../../hooks/useCustomPerfumeCreation';

/** onChange receives a perfume, or null to remove the link. */
function LinkedPerfumeField({perfumeId, onChange}) {
  const {t, localize} = useLanguage();
  const catalog = useCatalog();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const createCustomPerfume = useCustomPerfumeCreation(onChange);
  const perfume = perfumeId && getPerfume(catalog, perfumeId);

  return (
    <>
      <PickerField
        label={t('budget.form.perfume')}
        placeholder={t('search.choosePerfume')}
        valueText={perfume && localize(perfume)}
        leading={
          perfume && <PerfumeImage perfume={perfume} width={32} height={38} />
        }
        onPress={() => setIsPickerOpen(true)}
        onClear={() => onChange(null)}
      />
      {isPickerOpen && (
        <PerfumePickerSheet
          onSelect={onChange}
          onCreate={createCustomPerfume}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export default LinkedPerfumeField;
