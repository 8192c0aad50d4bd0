import {
  useMutation,
  useQueryClient,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';

import { api } from './client';
import { matchEntityQueries, removeCachedEntity } from './entityCache';
import { meKeys } from './meApi';
import { usePagedQuery } from './usePagedQuery';

const blockKeys = {
  list: ['blocks'] as const,
};

/** Their pins, covers and counts can come from a user without holding that user's id. */
const AGGREGATED_RESOURCES: readonly unknown[] = [
  'map',
  'places',
  'layers',
  'events',
  'notifications',
];

/** A block can change any response but the account itself. */
const AFFECTED_QUERIES = {
  predicate: (query: Query) => query.queryKey[0] !== meKeys.user[0],
};

/**
 * Erases the cached data that may show the user, then reloads whatever is on screen.
 * Invalidation alone would keep that data, also in storage, until a reload succeeds.
 */
async function eraseCachedUser(
  queryClient: QueryClient,
  userId: string,
): Promise<void> {
  const holdsUser = matchEntityQueries(userId).predicate;
  const predicate = (query: Query) =>
    AGGREGATED_RESOURCES.includes(query.queryKey[0]) || holdsUser(query);

  // A response in flight may predate the block.
  await queryClient.cancelQueries(AFFECTED_QUERIES);
  // A list of people, such as the recent searches, loses only that row.
  removeCachedEntity(queryClient, userId);
  for (const query of queryClient.getQueryCache().findAll({ predicate })) {
    // `resetQueries` would bring back a query's `initialData`.
    query.setState({ data: undefined, error: null, status: 'pending' });
  }
  void queryClient.invalidateQueries(AFFECTED_QUERIES);
}

export function useBlockedUsers() {
  return usePagedQuery({
    queryKey: blockKeys.list,
    fetchPage: ({ cursor, signal }) =>
      api.get('/me/blocks', { query: { cursor }, signal }),
  });
}

export function useBlockUser() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId: string) =>
      api.put('/users/{id}/block', { path: { id: userId } }),
    onSuccess: (_, userId) => eraseCachedUser(queryClient, userId),
  });
}

export function useUnblockUser() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId: string) =>
      api.delete('/users/{id}/block', { path: { id: userId } }),
    onSuccess: (_, userId) => {
      removeCachedEntity(queryClient, userId, blockKeys.list);
      void queryClient.invalidateQueries(AFFECTED_QUERIES);
    },
  });
}
