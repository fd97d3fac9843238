import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** Renders a useQuery result: a skeleton, the error state, or children(data). */
function QueryView({query, skeletonHeight, children}) {
  if (query.hasError) {
    return <ErrorState kind="query" onRetry={query.retry} />;
  }
  if (query.isLoading) {
    return <Skeleton height={skeletonHeight} />;
  }
  return children(query.data);
}

export default QueryView;
