import {useState} from 'react';
import AppList from '../../components/AppList';
import QueryView from '../../components/QueryView';
import {useQuery} from '../../hooks/useQuery';

const PAGE_SIZE = 60;

/**
 * Lists the records of queryFunction(database, profileId, limit), and raises limit
 * as the end is reached, so that years of records are not read after every write.
 */
function HistoryList({queryFunction, renderRecord, header, emptyState}) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useQuery(queryFunction, limit);
  // Keeps the previous page on screen while a longer one loads.
  const [records, setRecords] = useState([]);
  if (query.data && query.data !== records) {
    setRecords(query.data);
  }

  function loadNextPage() {
    if (records.length === limit) {
      setLimit(limit + PAGE_SIZE);
    }
  }

  return (
    <AppList
      data={query.hasError ? [] : records}
      renderItem={({item}) => renderRecord(item)}
      onEndReached={loadNextPage}
      ListHeaderComponent={query.hasError ? null : header}
      ListEmptyComponent={
        <QueryView query={query}>{() => emptyState}</QueryView>
      }
    />
  );
}

export default HistoryList;
