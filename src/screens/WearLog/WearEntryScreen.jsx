import RecordLoader from '../../components/RecordLoader';
import {useQuery} from '../../hooks/useQuery';
import {getWearEntry} from '../../queries/wearEntries';
import WearEntryForm from './WearEntryForm';

/** Opens the entry of params.date, or a new one, with params.perfumeId added if it is given. */
function WearEntryScreen({route}) {
  const {date, perfumeId} = route.params;
  const entryQuery = useQuery(getWearEntry, date);

  return (
    <RecordLoader key={date} query={entryQuery}>
      {entry => (
        <WearEntryForm entry={entry} date={date} addedPerfumeId={perfumeId} />
      )}
    </RecordLoader>
  );
}

export default WearEntryScreen;
