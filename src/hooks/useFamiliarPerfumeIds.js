import {listCollectionItems} from '../queries/collectionItems';
import {listRecentlyWornPerfumeIds} from '../queries/wearStatistics';
import {useQuery} from './useQuery';

async function listFamiliarPerfumeIds(database, profileId) {
  const recentIds = await listRecentlyWornPerfumeIds(database, profileId);
  const items = await listCollectionItems(database, profileId);
  const getIds = kind =>
    items.filter(item => item.kind === kind).map(item => item.perfumeId);
  return [...new Set([...recentIds, ...getIds('owned'), ...getIds('sample')])];
}

/** Returns the recently worn perfumes, then the owned ones, then the samples. */
export function useFamiliarPerfumeIds() {
  return useQuery(listFamiliarPerfumeIds).data ?? [];
}
