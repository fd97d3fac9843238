import ChevronRight from 'lucide-react-native/icons/chevron-right';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import QueryView from '../../../components/QueryView';
import Row from '../../../components/Row';
import {useLanguage} from '../../../context/LanguageContext';
import {summarizeSleep} from '../../../domain/sleep';
import {formatHoursAndMinutes} from '../../../domain/times';
import {useQuery} from '../../../hooks/useQuery';
import {useTimeFormats} from '../../../hooks/useTimeFormats';
import {listSleepLogs} from '../../../queries/sleepLogs';
import DayChart from '../DayChart';
import {useRecentDates} from '../useRecentDates';

/** The sleep of the last seven days, with its average. */
function SleepChartCard({title, chartHeight, onPress}) {
  const {t} = useLanguage();
  const {formatDuration} = useTimeFormats();
  const dates = useRecentDates();
  const logsQuery = useQuery(listSleepLogs, dates[0], dates.at(-1));

  const createChartDay = ({date, minutes}) => ({
    date,
    value: minutes,
    valueText: formatHoursAndMinutes(minutes),
    spokenValue:
      minutes > 0 ? formatDuration(minutes) : t('wellbeing.sleep.notLogged'),
  });

  function renderCard(logs) {
    const {days, averageMinutes} = summarizeSleep(logs, dates);

    return (
      <Card onPress={onPress}>
        <Row justify="space-between" isWrapped>
          <AppText variant="subtitle">{title}</AppText>
          <Row gap="xs">
            <AppText variant="detail" color="textSecondary">
              {averageMinutes === null
                ? t('wellbeing.sleep.noRecentLogs')
                : t('wellbeing.sleep.average', {
                    duration: formatDuration(averageMinutes),
                  })}
            </AppText>
            {onPress && (
              <Icon
                glyph={ChevronRight}
                size={18}
                color="textSecondary"
                isDirectional
              />
            )}
          </Row>
        </Row>
        <DayChart days={days.map(createChartDay)} height={chartHeight} />
      </Card>
    );
  }

  return (
    <QueryView query={logsQuery} skeletonHeight={chartHeight + 94}>
      {renderCard}
    </QueryView>
  );
}

export default SleepChartCard;
