import {getRecentPerfumes} from '../../catalog/lookups';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import PerfumeListScreen from './PerfumeListScreen';

function RecentReleasesScreen() {
  const {t} = useLanguage();

  return (
    <PerfumeListScreen
      title={t('more.routes.RecentReleases')}
      perfumes={getRecentPerfumes(useCatalog())}
    />
  );
}

export default RecentReleasesScreen;
