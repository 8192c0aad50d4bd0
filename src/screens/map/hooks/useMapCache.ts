import { mapKeys } from '../../../api/mapApi';
import { usePersistedState } from '../../../api/usePersistedState';
import { EMPTY_MAP_CACHE } from '../mapCache';

export function useMapCache() {
  return usePersistedState(mapKeys.offlineCache, EMPTY_MAP_CACHE);
}
