import Timer from 'lucide-react-native/icons/timer';
import EmptyState from '../../../components/EmptyState';
import {useLanguage} from '../../../context/LanguageContext';
import {useToday} from '../../../context/TodayContext';
import {getLocalDate} from '../../../domain/dates';
import {getLocalTime} from '../../../domain/times';
import {useTimeFormats} from '../../../hooks/useTimeFormats';
import {useUndoableDelete} from '../../../hooks/useUndoableDelete';
import {joinFacts} from '../../../i18n/createLocalizer';
import {
  deleteMeditationSession,
  listLatestMeditationSessions,
  saveMeditationSession,
} from '../../../queries/meditationSessions';
import HistoryList from '../HistoryList';
import RemovableRow from '../RemovableRow';

function SessionList({header}) {
  const {t, formatRelativeDate} = useLanguage();
  const {formatTime} = useTimeFormats();
  const today = useToday();
  const deleteSession = useUndoableDelete({
    deleteFunction: deleteMeditationSession,
    restoreFunction: saveMeditationSession,
    getMessage: () => t('wellbeing.meditation.deleted'),
  });

  const renderSession = session => (
    <RemovableRow
      icon={Timer}
      title={t('wellbeing.minuteCount', {count: session.minutes})}
      subtitle={joinFacts([
        formatRelativeDate(getLocalDate(session.startedAt), today),
        formatTime(getLocalTime(session.startedAt)),
      ])}
      onRemove={() => deleteSession(session)}
    />
  );

  return (
    <HistoryList
      queryFunction={listLatestMeditationSessions}
      renderRecord={renderSession}
      header={header}
      emptyState={
        <EmptyState
          icon={Timer}
          title={t('wellbeing.meditation.empty')}
          message={t('wellbeing.meditation.emptyHint')}
        />
      }
    />
  );
}

export default SessionList;
