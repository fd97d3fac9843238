import {useLanguage} from '../../context/LanguageContext';
import {useToday} from '../../context/TodayContext';
import {countDaysBetween} from '../../domain/dates';
import {useQuery} from '../../hooks/useQuery';
import {listOwnedByLastWear} from '../../queries/insights';
import PerfumeRanking from './PerfumeRanking';

function LongestUnworn() {
  const {t} = useLanguage();
  const today = useToday();
  const ownedQuery = useQuery(listOwnedByLastWear);

  const getRows = ownedPerfumes =>
    ownedPerfumes
      .filter(({lastWornDate}) => !lastWornDate || lastWornDate < today)
      .map(({perfumeId, lastWornDate}) => ({
        perfumeId,
        subtitle: lastWornDate
          ? t('insights.unwornDays', {
              count: countDaysBetween(lastWornDate, today),
            })
          : t('perfume.notWorn'),
      }));

  return (
    <PerfumeRanking
      title={t('insights.longestUnworn')}
      emptyText={t('insights.noOwned')}
      query={ownedQuery}
      getRows={getRows}
    />
  );
}

export default LongestUnworn;
