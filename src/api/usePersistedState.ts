import {
  skipToken,
  useQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { persistedQueryOptions } from './queryPersistence';

/**
 * Device-side state that is stored with the account's query cache: it is restored before the first
 * screen renders and erased at sign-out. Both arguments must be constants.
 */
export function usePersistedState<Value>(
  queryKey: QueryKey,
  defaultValue: Value,
) {
  const queryClient = useQueryClient();
  const { data = defaultValue } = useQuery<Value>({
    ...persistedQueryOptions,
    queryKey,
    queryFn: skipToken,
  });

  const updateValue = useCallback(
    (update: (value: Value) => Value) => {
      queryClient.setQueryData<Value>(queryKey, value =>
        update(value ?? defaultValue),
      );
    },
    [queryClient, queryKey, defaultValue],
  );

  return [data, updateValue] as const;
}
