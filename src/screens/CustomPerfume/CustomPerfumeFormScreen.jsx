import {useState} from 'react';
import ChoiceField from '../../components/ChoiceField';
import FormScreen from '../../components/FormScreen';
import TextField from '../../components/TextField';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {
  PERFUME_FORMS,
  PYRAMID_TIERS,
  validateCustomPerfume,
} from '../../domain/customPerfume';
import {parseYear} from '../../domain/years';
import {useForm} from '../../hooks/useForm';
import {saveCustomPerfume} from '../../queries/customPerfumes';
import BottleField from './BottleField';
import BrandField from './BrandField';
import DeletePerfumeButton from './DeletePerfumeButton';
import TierField from './TierField';

const DEFAULT_BOTTLE_IDS = {
  spray: 'box-amber',
  oil: 'attar-emerald',
  bakhoor: 'jar-bakhoor',
};

function getInitialValues({perfumeId, name}, perfume) {
  return {
    id: perfumeId,
    name: perfume?.nameEn ?? name,
    brand: {
      brandId: perfume?.brandId ?? null,
      brandName: perfume?.brandName ?? null,
    },
    yearText: String(perfume?.year ?? ''),
    form: perfume?.form ?? PERFUME_FORMS[0],
    // null follows the chosen form until a bottle is picked.
    bottleId: perfume?.bottleId ?? null,
    ...(perfume?.pyramid ?? {top: [], heart: [], base: []}),
  };
}

const getBottleId = ({bottleId, form}) => bottleId ?? DEFAULT_BOTTLE_IDS[form];

function saveFormValues(database, profileId, values, timestamp) {
  const {top, heart, base} = values;
  const perfume = {
    ...values,
    ...values.brand,
    year: parseYear(values.yearText),
    bottleId: getBottleId(values),
    pyramid: {top, heart, base},
  };
  return saveCustomPerfume(database, profileId, perfume, timestamp);
}

/** Edits the perfume with params.perfumeId, or creates it, starting from params.name. */
function CustomPerfumeFormScreen({navigation, route}) {
  const {t} = useLanguage();
  const catalog = useCatalog();
  const [perfume] = useState(catalog.perfumesById.get(route.params.perfumeId));
  const form = useForm({
    initialValues: () => getInitialValues(route.params, perfume),
    validate: validateCustomPerfume,
    saveFunction: saveFormValues,
  });
  // After a delete, the screens underneath would show a perfume that no longer exists.
  const isDeleted = !catalog.perfumesById.has(route.params.perfumeId);

  return (
    <FormScreen
      form={form}
      title={
        perfume ? t('customPerfume.editTitle') : t('search.addCustomPerfume')
      }
      onFinished={
        perfume && isDeleted ? () => navigation.popToTop() : undefined
      }>
      <TextField
        label={t('customPerfume.name')}
        hint={t('customPerfume.nameHint')}
        {...form.getFieldProps('name')}
      />
      <BrandField {...form.getFieldProps('brand')} />
      <TextField
        label={t('perfume.year')}
        placeholder="2015"
        inputMode="numeric"
        {...form.getFieldProps('yearText')}
      />
      <ChoiceField
        label={t('perfume.form')}
        options={PERFUME_FORMS}
        getTitle={option => t(`perfume.forms.${option}`)}
        {...form.getFieldProps('form')}
      />
      {PYRAMID_TIERS.map(tier => (
        <TierField key={tier} tier={tier} {...form.getFieldProps(tier)} />
      ))}
      <BottleField
        {...form.getFieldProps('bottleId')}
        value={getBottleId(form.values)}
      />
      {perfume && (
        <DeletePerfumeButton perfume={perfume} onDeleted={form.finish} />
      )}
    </FormScreen>
  );
}

export default CustomPerfumeFormScreen;
