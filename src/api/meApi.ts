import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { api } from './client';
import { patchCachedEntity } from './entityCache';
import type { RequestBody } from './operationTypes';
import { persistedQueryOptions } from './queryPersistence';
import type { CurrentUser } from './types';

export const meKeys = {
  user: ['me'] as const,
  handleAvailability: (handle: string) =>
    ['handleAvailability', handle] as const,
};

export const meQueryOptions = queryOptions({
  ...persistedQueryOptions,
  queryKey: meKeys.user,
  queryFn: ({ signal }) => api.get('/me', { signal }),
});

export function useUpdateMe() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: RequestBody<'patch', '/me'>) =>
      api.patch('/me', { body }),
    // Reaches the account itself and every summary of it, such as a post's author.
    onSuccess: user =>
      patchCachedEntity<CurrentUser>(queryClient, user.id, user),
  });
}

export function useHandleAvailability(handle: string, enabled: boolean) {
  return useQuery({
    queryKey: meKeys.handleAvailability(handle),
    queryFn: ({ signal }) =>
      api.get('/handles/{handle}/availability', { path: { handle }, signal }),
    select: ({ isAvailable }) => isAvailable,
    enabled,
  });
}
