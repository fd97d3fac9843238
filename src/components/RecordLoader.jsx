import {useState} from 'react';
import Header from './Header';
import QueryView from './QueryView';
import Screen from './Screen';

/**
 * Loads what a form screen edits, then renders children(data). It keeps the
 * first result, so that a later refresh, failure or delete never resets the form.
 */
function RecordLoader({query, children}) {
  const [firstResult, setFirstResult] = useState(null);
  if (!firstResult && !query.isLoading && !query.hasError) {
    setFirstResult({data: query.data});
  }

  if (firstResult) {
    return children(firstResult.data);
  }
  return (
    <Screen>
      <Header />
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

export default RecordLoader;
