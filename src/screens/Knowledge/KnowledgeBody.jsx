import {getPerfume} from '../../catalog/lookups';
import AppText from '../../components/AppText';
import BrandPlate from '../../components/BrandPlate';
import Chip from '../../components/Chip';
import Column from '../../components/Column';
import PerfumeChip from '../../components/PerfumeChip';
import Row from '../../components/Row';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {useOpenPerfume} from '../../hooks/useOpenPerfume';
import {usePushScreen} from '../../hooks/usePushScreen';

/** A knowledge item's text, with links to its perfumes and, if given, its house. */
function KnowledgeBody({item, house}) {
  const {localize} = useLanguage();
  const catalog = useCatalog();
  const openPerfume = useOpenPerfume();
  const pushScreen = usePushScreen();

  return (
    <Column gap="sm">
      <AppText variant="paragraph">{localize(item, 'body')}</AppText>
      {(house || item.perfumeIds.length > 0) && (
        <Row isWrapped>
          {house && (
            <Chip
              title={localize(house)}
              leading={<BrandPlate brand={house} width={39} />}
              onPress={() => pushScreen('Brand', {brandId: house.id})}
            />
          )}
          {item.perfumeIds.map(perfumeId => (
            <PerfumeChip
              key={perfumeId}
              perfume={getPerfume(catalog, perfumeId)}
              onPress={openPerfume}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

export default KnowledgeBody;
