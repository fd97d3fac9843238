import RecordLoader from '../../../components/RecordLoader';
import {useQuery} from '../../../hooks/useQuery';
import {listLatestSleepLogs} from '../../../queries/sleepLogs';
import SleepForm from './SleepForm';

/** Edits params.log, or creates a log without it. */
function SleepFormScreen({route}) {
  const latestLogQuery = useQuery(listLatestSleepLogs, 1);

  return (
    <RecordLoader query={latestLogQuery}>
      {([latestLog]) => (
        <SleepForm log={route.params?.log} latestLog={latestLog} />
      )}
    </RecordLoader>
  );
}

export default SleepFormScreen;
