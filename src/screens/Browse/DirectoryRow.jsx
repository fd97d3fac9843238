import {getPerfumesByPerfumer} from '../../catalog/lookups';
import BrandPlate from '../../components/BrandPlate';
import DiscImage from '../../components/DiscImage';
import ListRow from '../../components/ListRow';
import RiskBadge from '../../components/RiskBadge';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {usePushScreen} from '../../hooks/usePushScreen';
import {joinFacts} from '../../i18n/createLocalizer';

function DirectoryRow({record, recordKind}) {
  const {t, localize} = useLanguage();
  const catalog = useCatalog();
  const pushScreen = usePushScreen();
  const title = localize(record);

  if (recordKind === 'brands') {
    const subtitle = joinFacts([
      localize(catalog.countriesById.get(record.country)),
      record.founded,
    ]);
    return (
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<BrandPlate brand={record} width={72} />}
        hasChevron
        onPress={() => pushScreen('Brand', {brandId: record.id})}
      />
    );
  }
  const leading = <DiscImage record={record} size={48} />;
  if (recordKind === 'perfumers') {
    const subtitle = t('common.perfumeCount', {
      count: getPerfumesByPerfumer(catalog, record.id).length,
    });
    return (
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={leading}
        hasChevron
        onPress={() => pushScreen('Perfumer', {perfumerId: record.id})}
      />
    );
  }
  return (
    <ListRow
      title={title}
      subtitle={t(`browse.noteGroups.${record.group}`)}
      leading={leading}
      trailing={
        record.headacheRisk !== 'none' && (
          <RiskBadge risk={record.headacheRisk} />
        )
      }
      hasChevron
      onPress={() => pushScreen('Note', {noteId: record.id})}
    />
  );
}

export default DirectoryRow;
