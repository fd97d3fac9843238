import GlassWater from 'lucide-react-native/icons/glass-water';
import Column from '../../../components/Column';
import EmptyState from '../../../components/EmptyState';
import QueryView from '../../../components/QueryView';
import {useLanguage} from '../../../context/LanguageContext';
import {useToday} from '../../../context/TodayContext';
import {getLocalTime} from '../../../domain/times';
import {useQuery} from '../../../hooks/useQuery';
import {useTimeFormats} from '../../../hooks/useTimeFormats';
import {useUndoableDelete} from '../../../hooks/useUndoableDelete';
import {
  addWaterLog,
  deleteWaterLog,
  listWaterLogs,
} from '../../../queries/waterLogs';
import RemovableRow from '../RemovableRow';

/** Today's logs. The daily cap keeps the list short. */
function WaterLogList() {
  const {t} = useLanguage();
  const {formatTime} = useTimeFormats();
  const logsQuery = useQuery(listWaterLogs, useToday());
  const formatAmount = log => t('wellbeing.water.amount', {ml: log.ml});
  const deleteLog = useUndoableDelete({
    deleteFunction: deleteWaterLog,
    restoreFunction: addWaterLog,
    getMessage: log => t('common.removed', {name: formatAmount(log)}),
  });

  return (
    <QueryView query={logsQuery}>
      {logs => (
        <Column>
          {logs.map(log => (
            <RemovableRow
              key={log.id}
              icon={GlassWater}
              title={formatAmount(log)}
              subtitle={formatTime(getLocalTime(log.createdAt))}
              onRemove={() => deleteLog(log)}
            />
          ))}
          {logs.length === 0 && (
            <EmptyState
              icon={GlassWater}
              title={t('wellbeing.water.empty')}
              message={t('wellbeing.water.emptyHint')}
            />
          )}
        </Column>
      )}
    </QueryView>
  );
}

export default WaterLogList;
