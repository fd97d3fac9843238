import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import {StyleSheet} from 'react-native';
import {getPerfume} from '../../catalog/lookups';
import {rankFavorites} from '../../catalog/wearPatterns';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import DiscImage from '../../components/DiscImage';
import EmptyState from '../../components/EmptyState';
import PerfumeImage from '../../components/PerfumeImage';
import QueryView from '../../components/QueryView';
import Row from '../../components/Row';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {formatNumber} from '../../domain/numbers';
import {useOpenPerfume} from '../../hooks/useOpenPerfume';
import {usePushScreen} from '../../hooks/usePushScreen';
import {useQuery} from '../../hooks/useQuery';
import {getPeriodWears} from '../../queries/insights';
import MoodsByPerfume from './MoodsByPerfume';
import RankingChart from './RankingChart';

function Statistic({label, value}) {
  return (
    <Card fill="accentSurface" accessible style={styles.statistic}>
      <AppText variant="figure">{formatNumber(value)}</AppText>
      <AppText variant="detail" color="textOnTint">
        {label}
      </AppText>
    </Card>
  );
}

function PeriodCharts({startDate, endDate}) {
  const {t} = useLanguage();
  const catalog = useCatalog();
  const openPerfume = useOpenPerfume();
  const pushScreen = usePushScreen();
  const wearsQuery = useQuery(getPeriodWears, startDate, endDate);

  function renderCharts({dayCount, perfumeWears, mostWorn}) {
    if (dayCount === 0) {
      return (
        <EmptyState icon={CalendarHeart} title={t('insights.emptyPeriod')} />
      );
    }
    const mostWornRows = mostWorn.map(row => ({
      ...row,
      record: getPerfume(catalog, row.perfumeId),
    }));
    const {notes, families} = rankFavorites(catalog, perfumeWears);

    return (
      <>
        <Column isInset>
          <Row gap="md" align="stretch">
            <Statistic label={t('insights.daysLogged')} value={dayCount} />
            <Statistic
              label={t('insights.perfumesWorn')}
              value={perfumeWears.length}
            />
          </Row>
        </Column>
        <RankingChart
          title={t('insights.mostWorn')}
          rows={mostWornRows}
          renderImage={perfume => (
            <PerfumeImage perfume={perfume} width={44} height={52} />
          )}
          onPress={openPerfume}
        />
        <RankingChart
          title={t('insights.favoriteNotes')}
          rows={notes}
          renderImage={note => <DiscImage record={note} size={44} />}
          onPress={note => pushScreen('Note', {noteId: note.id})}
        />
        <RankingChart title={t('insights.favoriteFamilies')} rows={families} />
        <MoodsByPerfume rows={mostWornRows} />
      </>
    );
  }

  return <QueryView query={wearsQuery}>{renderCharts}</QueryView>;
}

const styles = StyleSheet.create({
  statistic: {flex: 1, gap: 0},
});

export default PeriodCharts;
