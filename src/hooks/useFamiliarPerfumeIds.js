import {listCollectedPerfumeIds} from '../queries/collectionItems';
import {listRecentlyWornPerfumeIds} from '../queries/wearStatistics';
import {useQuery} from './useQuery';

async function listFamiliarPerfumeIds(database, profileId) {
  const recentIds = await listRecentlyWornPerfumeIds(database, profileId);
  const collectedIds = await listCollectedPerfumeIds(database, profileId);
  return [...new Set([...recentIds, ...collectedIds])];
}

/** Returns the recently worn perfumes, then the owned ones, then the samples. */
export function useFamiliarPerfumeIds() {
  return useQuery(listFamiliarPerfumeIds).data ?? [];
}
