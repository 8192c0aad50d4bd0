import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from './client';
import { layerKeys } from './layersApi';
import type { Schemas } from './types';
import { usePagedQuery } from './usePagedQuery';

export type LayerModerator = Schemas['LayerModerator'];

export function useLayerModerators(id: string) {
  return useQuery({
    queryKey: layerKeys.moderators(id),
    queryFn: ({ signal }) =>
      api.get('/layers/{id}/moderators', { path: { id }, signal }),
    select: ({ items }) => items,
  });
}

export function useLayerInvitations() {
  return usePagedQuery({
    queryKey: [...layerKeys.lists, 'invitations'],
    fetchPage: ({ cursor, signal }) =>
      api.get('/me/layer-invitations', { query: { cursor }, signal }),
  });
}

export function inviteModerator(id: string, handle: string) {
  return api.post('/layers/{id}/moderators', {
    path: { id },
    body: { handle },
  });
}

export function acceptInvitation(id: string) {
  return api.post('/layers/{id}/invitation/accept', { path: { id } });
}

/** Also cancels an invitation. With the user's own id, it declines one or leaves the Layer. */
export function removeModerator(id: string, userId: string) {
  return api.delete('/layers/{id}/moderators/{userId}', {
    path: { id, userId },
  });
}

export function transferLayer(id: string, userId: string) {
  return api.put('/layers/{id}/owner', { path: { id }, body: { userId } });
}

/** Runs a request that changes a Layer's moderators. A refusal refetches too, as it means that the roles were stale. */
export function useModeratorMutation<Variables = void>(
  sendRequest: (variables: Variables) => Promise<unknown>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSettled: () =>
      void queryClient.invalidateQueries({ queryKey: layerKeys.all }),
  });
}
