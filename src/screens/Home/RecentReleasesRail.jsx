import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {getRecentPerfumes} from '../../catalog/lookups';
import PerfumeCard, {VISIBLE_CARD_COUNT} from '../../components/PerfumeCard';
import Rail from '../../components/Rail';
import Section from '../../components/Section';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';

const CARD_COUNT = 8;

function RecentReleasesRail() {
  const navigation = useNavigation();
  const {t} = useLanguage();
  const catalog = useCatalog();
  const perfumes = useMemo(
    () => getRecentPerfumes(catalog).slice(0, CARD_COUNT),
    [catalog],
  );

  return (
    <Section
      title={t('more.routes.RecentReleases')}
      onSeeAll={() => navigation.navigate('RecentReleases')}>
      <Rail visibleCount={VISIBLE_CARD_COUNT}>
        {perfumes.map(perfume => (
          <PerfumeCard
            key={perfume.id}
            perfume={perfume}
            ribbonTitle={perfume.year}
          />
        ))}
      </Rail>
    </Section>
  );
}

export default RecentReleasesRail;
