import AppText from '../../components/AppText';
import {useLanguage} from '../../context/LanguageContext';
import {useToday} from '../../context/TodayContext';
import {useQuery} from '../../hooks/useQuery';
import {joinFacts} from '../../i18n/createLocalizer';
import {getPerfumeWearSummary} from '../../queries/wearStatistics';

function WearSummary({perfumeId}) {
  const {t, formatRelativeDate} = useLanguage();
  const today = useToday();
  const {data: summary} = useQuery(getPerfumeWearSummary, perfumeId);
  if (!summary) {
    return null;
  }
  const {wearCount, headacheCount, lastWornDate} = summary;
  if (wearCount === 0) {
    return (
      <AppText variant="label" weight="regular" color="textSecondary">
        {t('perfume.notWorn')}
      </AppText>
    );
  }

  return (
    <>
      <AppText variant="label" weight="regular" color="textSecondary">
        {joinFacts([
          t('perfume.wornCount', {count: wearCount}),
          t('perfume.lastWorn', {
            date: formatRelativeDate(lastWornDate, today),
          }),
        ])}
      </AppText>
      {headacheCount > 0 && (
        <AppText variant="label" color="danger">
          {t('perfume.headacheCount', {headacheCount, count: wearCount})}
        </AppText>
      )}
    </>
  );
}

export default WearSummary;
