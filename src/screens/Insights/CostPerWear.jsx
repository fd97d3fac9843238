import AppText from '../../components/AppText';
import {useLanguage} from '../../context/LanguageContext';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {useQuery} from '../../hooks/useQuery';
import {joinFacts} from '../../i18n/createLocalizer';
import {listPerfumeCosts} from '../../queries/insights';
import PerfumeRanking from './PerfumeRanking';

function CostPerWear() {
  const {t} = useLanguage();
  const formatMoney = useMoneyFormatter();
  const costsQuery = useQuery(listPerfumeCosts);

  const getRows = costs =>
    costs.map(({perfumeId, currency, totalMinorUnits, wearCount}) => ({
      perfumeId,
      subtitle: joinFacts([
        t('insights.wearCount', {count: wearCount}),
        formatMoney(totalMinorUnits, currency, {isCompact: true}),
      ]),
      trailing: (
        <AppText weight="semibold">
          {formatMoney(Math.round(totalMinorUnits / wearCount), currency)}
        </AppText>
      ),
    }));

  return (
    <PerfumeRanking
      title={t('insights.costPerWear')}
      emptyText={t('insights.noCosts')}
      query={costsQuery}
      getRows={getRows}
    />
  );
}

export default CostPerWear;
