import {getHouseKnowledge} from '../../catalog/knowledge';
import BrandPlate from '../../components/BrandPlate';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {usePushScreen} from '../../hooks/usePushScreen';
import HouseTimeline from './HouseTimeline';

function TimelineScreen({route}) {
  const {brandId} = route.params;
  const {t, localize} = useLanguage();
  const catalog = useCatalog();
  const pushScreen = usePushScreen();
  const brand = catalog.brandsById.get(brandId);

  return (
    <Screen>
      <Header title={localize(brand)} />
      <ScrollContent gap="xl" isInset>
        <Column align="center">
          <BrandPlate brand={brand} width={216} />
        </Column>
        <HouseTimeline events={getHouseKnowledge(catalog, brandId).timeline} />
        <Button
          variant="secondary"
          title={t('knowledge.aboutHouse')}
          onPress={() => pushScreen('Brand', {brandId})}
        />
      </ScrollContent>
    </Screen>
  );
}

export default TimelineScreen;
