import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import {useLanguage} from '../../../context/LanguageContext';
import {getLocalDate} from '../../../domain/dates';
import {getSleepMinutes} from '../../../domain/sleep';
import {useTimeFormats} from '../../../hooks/useTimeFormats';

/** Previews a {bedAt, wakeAt} interval, naming both weekdays when it crosses midnight. */
function SleepDurationCard({interval}) {
  const {t, formatDate} = useLanguage();
  const {formatDuration} = useTimeFormats();
  const [start, end] = [interval.bedAt, interval.wakeAt].map(timestamp =>
    formatDate(getLocalDate(timestamp), 'weekday'),
  );

  return (
    <Card fill="accentSurface">
      <AppText variant="label" color="accent" isCentered>
        {t('wellbeing.sleep.duration')}
      </AppText>
      <AppText variant="largeFigure" isCentered>
        {formatDuration(Math.max(0, getSleepMinutes(interval)))}
      </AppText>
      <AppText variant="detail" color="textOnTint" isCentered>
        {start === end ? end : t('wellbeing.sleep.span', {start, end})}
      </AppText>
    </Card>
  );
}

export default SleepDurationCard;
