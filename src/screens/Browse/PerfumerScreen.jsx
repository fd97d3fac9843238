import {getPerfumesByPerfumer} from '../../catalog/lookups';
import AppText from '../../components/AppText';
import ExportCardButton from '../../components/ExportCardButton';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import EntityHeading from './EntityHeading';
import PerfumeListScreen from './PerfumeListScreen';

function PerfumerScreen({route}) {
  const {perfumerId} = route.params;
  const {t, localize} = useLanguage();
  const catalog = useCatalog();
  const perfumer = catalog.perfumersById.get(perfumerId);

  return (
    <PerfumeListScreen
      title={t('perfume.perfumer')}
      actions={
        <ExportCardButton subjectKind="perfumer" subjectId={perfumerId} />
      }
      perfumes={getPerfumesByPerfumer(catalog, perfumerId)}>
      <EntityHeading record={perfumer} />
      <AppText variant="paragraph">{localize(perfumer, 'bio')}</AppText>
    </PerfumeListScreen>
  );
}

export default PerfumerScreen;
