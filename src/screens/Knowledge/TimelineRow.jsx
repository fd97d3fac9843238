import {getHouseKnowledge} from '../../catalog/knowledge';
import BrandPlate from '../../components/BrandPlate';
import ListRow from '../../components/ListRow';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {usePushScreen} from '../../hooks/usePushScreen';
import {joinFacts} from '../../i18n/createLocalizer';

function TimelineRow({brand}) {
  const {t, localize} = useLanguage();
  const pushScreen = usePushScreen();
  const {timeline} = getHouseKnowledge(useCatalog(), brand.id);

  return (
    <ListRow
      title={localize(brand)}
      subtitle={joinFacts([
        t('knowledge.eventCount', {count: timeline.length}),
        `${timeline[0].year}–${timeline.at(-1).year}`,
      ])}
      leading={<BrandPlate brand={brand} width={96} />}
      hasChevron
      onPress={() => pushScreen('Timeline', {brandId: brand.id})}
    />
  );
}

export default TimelineRow;
