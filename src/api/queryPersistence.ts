import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

const STORAGE_KEY = 'queryCache';

/**
 * A stored cache with another value is discarded, so the next launch needs a connection. Change it only when
 * the app can no longer read the data that a persisted query stored.
 */
const CACHE_FORMAT_VERSION = '1.0.0';

/** Spread into a query's options to keep its data across restarts. Use it with a bounded set of keys. */
export const persistedQueryOptions = {
  meta: { isPersisted: true },
  gcTime: Infinity,
};

export function isPersistedQuery({ meta }: Query): boolean {
  return meta?.isPersisted === true;
}

export function createPersistOptions(
  isSessionActive: () => boolean,
): PersistQueryClientProviderProps['persistOptions'] {
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    storage: {
      getItem: key => AsyncStorage.getItem(key),
      removeItem: key => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can fall due after sign-out has erased the cache.
      setItem: async (key, value) => {
        if (isSessionActive()) {
          await AsyncStorage.setItem(key, value);
        }
      },
    },
  });
  return {
    persister,
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // Data outlives a failed refresh, so the query's status is not checked.
      shouldDehydrateQuery: query =>
        isPersistedQuery(query) &&
        query.state.data !== undefined &&
        query.state.status !== 'pending',
      shouldDehydrateMutation: () => false,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
}

export function erasePersistedQueries(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
