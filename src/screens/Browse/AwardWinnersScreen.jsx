import {getAwardWinners} from '../../catalog/lookups';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {joinFacts} from '../../i18n/createLocalizer';
import PerfumeListScreen from './PerfumeListScreen';

function AwardWinnersScreen() {
  const {t, localize, joinList} = useLanguage();
  const catalog = useCatalog();

  function getSubtitle({brandId, awards}) {
    const years = joinList([...new Set(awards.map(award => award.year))]);
    return joinFacts([
      localize(catalog.brandsById.get(brandId)),
      t('browse.wonIn', {years}),
    ]);
  }

  return (
    <PerfumeListScreen
      title={t('search.landing.awardWinners')}
      perfumes={getAwardWinners(catalog)}
      getSubtitle={getSubtitle}
    />
  );
}

export default AwardWinnersScreen;
