import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import { isNotFoundError } from './ApiError';
import { api } from './client';
import {
  findCachedEntity,
  matchEntityQueries,
  patchCachedEntity,
  removeCachedEntity,
} from './entityCache';
import { removePostFromMap } from './mapApi';
import type { RequestBody } from './operationTypes';
import type { Post } from './types';
import { useOptimisticToggle } from './useOptimisticToggle';
import { usePagedQuery } from './usePagedQuery';

export const postKeys = {
  detail: (postId: string) => ['posts', 'detail', postId] as const,
  lists: ['posts', 'list'] as const,
  byAuthor: (userId: string) => ['posts', 'list', 'author', userId] as const,
  saved: ['posts', 'list', 'saved'] as const,
};

/** The queries that list, count or show covers of posts, other than profiles. */
export const POST_LIST_KEYS = [
  postKeys.lists,
  ['map'],
  ['places'],
  ['layers'],
  ['events'],
];

/** Call it after a post was created, deleted or given another audience. */
export function invalidatePostLists(queryClient: QueryClient): void {
  for (const queryKey of [...POST_LIST_KEYS, ['users']]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

function isPost(entity: object): entity is Post {
  return 'mediaUrl' in entity && 'author' in entity;
}

/** Opens at once, and offline, with the copy from the list that led here. */
export function usePost(postId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: postKeys.detail(postId),
    queryFn: async ({ signal }) => {
      try {
        return await api.get('/posts/{id}', { path: { id: postId }, signal });
      } catch (error) {
        // It was deleted or restricted, or its author has blocked the viewer.
        if (isNotFoundError(error)) {
          removePostFromMap(queryClient, postId);
        }
        throw error;
      }
    },
    initialData: () => findCachedEntity(queryClient, postId, isPost),
    // Its author may have edited, restricted or deleted it since any earlier load.
    staleTime: 0,
  });
}

export function useUserPosts(userId: string, enabled = true) {
  return usePagedQuery({
    queryKey: postKeys.byAuthor(userId),
    fetchPage: ({ cursor, signal }) =>
      api.get('/users/{id}/posts', {
        path: { id: userId },
        query: { cursor },
        signal,
      }),
    enabled,
  });
}

export function useSavedPosts(enabled = true) {
  return usePagedQuery({
    queryKey: postKeys.saved,
    fetchPage: ({ cursor, signal }) =>
      api.get('/me/saved-spots', { query: { cursor }, signal }),
    enabled,
  });
}

export function useUpdatePost(postId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: RequestBody<'patch', '/posts/{id}'>) =>
      api.patch('/posts/{id}', { path: { id: postId }, body }),
    onSuccess: post => {
      patchCachedEntity(queryClient, postId, post);
      invalidatePostLists(queryClient);
    },
  });
}

export function useDeletePost(postId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete('/posts/{id}', { path: { id: postId } }),
    onSuccess: () => {
      removeCachedEntity(queryClient, postId);
      removePostFromMap(queryClient, postId);
      // The post or its replay can also be open further down the stack.
      void queryClient.invalidateQueries(matchEntityQueries(postId));
      invalidatePostLists(queryClient);
    },
  });
}

export function useSaveToggle(post: Pick<Post, 'id' | 'isSaved'>): () => void {
  const path = { id: post.id };
  return useOptimisticToggle({
    entity: post,
    isOn: post.isSaved,
    getPatch: isSaved => ({ isSaved }),
    sendRequest: isSaved =>
      isSaved
        ? api.put('/posts/{id}/save', { path })
        : api.delete('/posts/{id}/save', { path }),
    invalidates: [postKeys.saved],
  });
}
