import MoonStar from 'lucide-react-native/icons/moon-star';
import Badge from '../../../components/Badge';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import {useLanguage} from '../../../context/LanguageContext';
import {useToday} from '../../../context/TodayContext';
import {getSleepMinutes} from '../../../domain/sleep';
import {getLocalTime} from '../../../domain/times';
import {useTimeFormats} from '../../../hooks/useTimeFormats';

function SleepRow({log, onPress}) {
  const {t, formatRelativeDate} = useLanguage();
  const {formatTime, formatDuration} = useTimeFormats();
  const today = useToday();

  return (
    <ListRow
      title={formatRelativeDate(log.date, today)}
      subtitle={t('wellbeing.sleep.span', {
        start: formatTime(getLocalTime(log.bedAt)),
        end: formatTime(getLocalTime(log.wakeAt)),
      })}
      leading={<IconTile icon={MoonStar} />}
      trailing={<Badge title={formatDuration(getSleepMinutes(log))} />}
      onPress={onPress}
    />
  );
}

export default SleepRow;
