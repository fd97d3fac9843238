import {getPerfume} from '../../catalog/lookups';
import Badge from '../../components/Badge';
import Column from '../../components/Column';
import MoodBadge from '../../components/MoodBadge';
import PerfumeRow from '../../components/PerfumeRow';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {useToday} from '../../context/TodayContext';
import {joinFacts} from '../../i18n/createLocalizer';

function WearEntryRow({entry, onPress}) {
  const {t, localize, joinList, formatRelativeDate} = useLanguage();
  const catalog = useCatalog();
  const today = useToday();
  const perfumes = entry.perfumeIds.map(perfumeId =>
    getPerfume(catalog, perfumeId),
  );

  return (
    <PerfumeRow
      perfume={perfumes[0]}
      title={joinList(perfumes.map(perfume => localize(perfume)))}
      subtitle={joinFacts([
        formatRelativeDate(entry.date, today),
        entry.customOccasion ?? t(`wear.occasions.${entry.occasion}`),
      ])}
      trailing={
        <Column gap="xs" align="flex-end">
          <MoodBadge mood={entry.mood} />
          {entry.hadHeadache && (
            <Badge tone="danger" title={t('wear.headache')} />
          )}
        </Column>
      }
      onPress={onPress}
    />
  );
}

export default WearEntryRow;
