import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import { api } from './client';
import { patchCachedEntity, removeCachedEntity } from './entityCache';
import { mapKeys } from './mapApi';
import type { RequestBody, RequestQuery } from './operationTypes';
import type { Schemas } from './types';
import { useOptimisticToggle } from './useOptimisticToggle';
import { usePagedQuery } from './usePagedQuery';

export type Layer = Schemas['Layer'];
export type LayerSummary = Schemas['LayerSummary'];
export type LayerSubmission = Schemas['LayerSubmission'];
export type LayerFilters = Omit<
  NonNullable<RequestQuery<'get', '/layers'>>,
  'cursor' | 'limit'
>;

export const layerKeys = {
  all: ['layers'] as const,
  lists: ['layers', 'list'] as const,
  /** Also the prefix of the Layer's posts and moderators. */
  detail: (layerId: string | undefined) =>
    ['layers', 'detail', layerId] as const,
  moderators: (layerId: string) =>
    ['layers', 'detail', layerId, 'moderators'] as const,
  memberships: ['layers', 'memberships'] as const,
};

/** Call it after a change to which Layers exist, or to which posts they hold. */
export function invalidateLayers(queryClient: QueryClient): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: mapKeys.all });
  return queryClient.invalidateQueries({ queryKey: layerKeys.all });
}

/** Disabled while `id` is undefined. */
export function useLayer(id: string | undefined) {
  return useQuery({
    queryKey: layerKeys.detail(id),
    queryFn: id
      ? ({ signal }) => api.get('/layers/{id}', { path: { id }, signal })
      : skipToken,
  });
}

export function useLayers(filters: LayerFilters, keepsPreviousItems = false) {
  return usePagedQuery({
    queryKey: [...layerKeys.lists, filters.list, filters],
    fetchPage: ({ cursor, signal }) =>
      api.get('/layers', { query: { ...filters, cursor }, signal }),
    keepsPreviousItems,
  });
}

export function useLayerPosts(id: string) {
  return usePagedQuery({
    queryKey: [...layerKeys.detail(id), 'posts'],
    fetchPage: ({ cursor, signal }) =>
      api.get('/layers/{id}/posts', {
        path: { id },
        query: { cursor },
        signal,
      }),
  });
}

/** Creates a Layer, or updates the one with `id`. */
export function useSaveLayer(id: string | undefined) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ type, ...fields }: RequestBody<'post', '/layers'>) =>
      id
        ? api.patch('/layers/{id}', { path: { id }, body: fields })
        : api.post('/layers', { body: { ...fields, type } }),
    onSuccess: layer => {
      patchCachedEntity(queryClient, layer.id, layer);
      queryClient.setQueryData(layerKeys.detail(layer.id), layer);
      void queryClient.invalidateQueries({ queryKey: layerKeys.lists });
      void queryClient.invalidateQueries({ queryKey: layerKeys.memberships });
    },
  });
}

export function useDeleteLayer(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete('/layers/{id}', { path: { id } }),
    onSuccess: () => {
      removeCachedEntity(queryClient, id);
      void invalidateLayers(queryClient);
    },
  });
}

export function useLayerFollowToggle(layer: LayerSummary): () => void {
  const path = { id: layer.id };
  return useOptimisticToggle({
    entity: layer,
    isOn: layer.isFollowed,
    getPatch: isFollowed => ({
      isFollowed,
      followerCount: layer.followerCount + (isFollowed ? 1 : -1),
    }),
    sendRequest: isFollowed =>
      isFollowed
        ? api.put('/layers/{id}/follow', { path })
        : api.delete('/layers/{id}/follow', { path }),
    invalidates: [[...layerKeys.lists, 'followed'], mapKeys.all],
  });
}

export function isSubmissionOpen({ state }: LayerSubmission): boolean {
  return state === 'pending' || state === 'approved';
}

/** The post's approved submissions, and all others of which the viewer is the submitter or author. */
export function usePostSubmissions(postId: string) {
  return useQuery({
    queryKey: [...layerKeys.memberships, postId],
    queryFn: ({ signal }) =>
      api.get('/posts/{id}/layers', { path: { id: postId }, signal }),
    select: ({ items }) => items,
    // A moderator may have decided since any earlier load.
    staleTime: 0,
  });
}

export function useSubmitPost(postId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      api.post('/layers/{id}/submissions', { path: { id }, body: { postId } }),
    onSuccess: () => void invalidateLayers(queryClient),
  });
}

export function useWithdrawPost(postId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      api.delete('/layers/{id}/submissions/{postId}', { path: { id, postId } }),
    onSettled: () => void invalidateLayers(queryClient),
  });
}
