import Trophy from 'lucide-react-native/icons/trophy';
import {View} from 'react-native';
import {getHouseKnowledge} from '../../catalog/knowledge';
import Accordion from '../../components/Accordion';
import AppText from '../../components/AppText';
import BrandPlate from '../../components/BrandPlate';
import Column from '../../components/Column';
import ExportCardButton from '../../components/ExportCardButton';
import FactList from '../../components/FactList';
import Notice from '../../components/Notice';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {joinFacts} from '../../i18n/createLocalizer';
import HouseTimeline from '../Knowledge/HouseTimeline';
import KnowledgeBody from '../Knowledge/KnowledgeBody';
import PerfumeListScreen from './PerfumeListScreen';

function BrandScreen({route}) {
  const {brandId} = route.params;
  const {t, localize, isRtl} = useLanguage();
  const catalog = useCatalog();
  const brand = catalog.brandsById.get(brandId);
  const perfumes = catalog.perfumes.filter(
    perfume => perfume.brandId === brandId,
  );
  const {timeline, stories} = getHouseKnowledge(catalog, brandId);
  const awardNote = isRtl ? brand.awardNoteAr : brand.awardNote;
  const facts = [
    {
      label: t('browse.country'),
      values: [{text: localize(catalog.countriesById.get(brand.country))}],
    },
    brand.founded && {
      label: t('browse.founded'),
      values: [{text: brand.founded}],
    },
  ].filter(Boolean);

  function getSubtitle({year, familyId}) {
    const family = catalog.familiesById.get(familyId);
    return joinFacts([family && localize(family), year]);
  }

  return (
    <PerfumeListScreen
      title={localize(brand)}
      actions={<ExportCardButton subjectKind="brand" subjectId={brandId} />}
      perfumes={perfumes}
      getSubtitle={getSubtitle}>
      <Column align="center">
        <BrandPlate brand={brand} width={276} />
      </Column>
      <FactList facts={facts} />
      <AppText variant="paragraph">{localize(brand, 'bio')}</AppText>
      {awardNote && <Notice tone="warning" icon={Trophy} title={awardNote} />}
      {timeline.length + stories.length > 0 && (
        <View>
          {timeline.length > 0 && (
            <Accordion
              title={t('knowledge.timeline')}
              subtitle={t('knowledge.eventCount', {count: timeline.length})}>
              <HouseTimeline events={timeline} />
            </Accordion>
          )}
          {stories.map(item => (
            <Accordion
              key={item.id}
              title={localize(item, 'title')}
              subtitle={item.year}>
              <KnowledgeBody item={item} />
            </Accordion>
          ))}
        </View>
      )}
    </PerfumeListScreen>
  );
}

export default BrandScreen;
