import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { hasErrorCode } from './ApiError';
import { api } from './client';
import { mapKeys, removePostFromMap } from './mapApi';
import { meKeys } from './meApi';
import { invalidatePostLists } from './postsApi';
import type { Post, Schemas } from './types';
import { useOptimisticToggle } from './useOptimisticToggle';
import { usePagedQuery } from './usePagedQuery';

export type ModerationAction = Schemas['ModerationAction'];
export type QueueItem = Schemas['ModerationQueueItem'];
export type ReportInput = Schemas['ReportInput'];
export type ReportReason = Schemas['ReportReason'];
export type ReportTarget = Pick<ReportInput, 'targetType' | 'targetId'>;
type Decision = 'dismiss' | 'remove';

export const moderationKeys = {
  all: ['moderation'] as const,
  queue: ['moderation', 'queue'] as const,
  queueLength: ['moderation', 'queueLength'] as const,
  actions: ['moderation', 'actions'] as const,
  picks: ['posts', 'list', 'picks'] as const,
};

export function useSendReport() {
  return useMutation({
    mutationFn: (body: ReportInput) => api.post('/reports', { body }),
  });
}

export function useModerationQueue() {
  return usePagedQuery({
    queryKey: moderationKeys.queue,
    fetchPage: ({ cursor, signal }) =>
      api.get('/moderation/queue', { query: { cursor }, signal }),
    staleTime: 0,
  });
}

/** The number of targets with an open report; 0 until it has loaded. */
export function useModerationQueueLength(): number {
  const { data } = useQuery({
    queryKey: moderationKeys.queueLength,
    queryFn: ({ signal }) =>
      api.get('/moderation/queue', { query: { limit: 1 }, signal }),
    staleTime: 0,
  });
  return data?.totalCount ?? 0;
}

export function useDecideReports() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({
      decision,
      ...body
    }: ReportTarget & { decision: Decision }) =>
      decision === 'dismiss'
        ? api.post('/moderation/dismissals', { body })
        : api.post('/moderation/removals', { body }),
    onSuccess: (_, { decision, targetType, targetId }) => {
      if (decision === 'remove' && targetType === 'post') {
        removePostFromMap(queryClient, targetId);
      }
    },
    onError: error => {
      if (hasErrorCode(error, 'forbidden')) {
        // An operator has revoked the editor flag.
        void queryClient.invalidateQueries({ queryKey: meKeys.user });
      }
    },
    // Also after a failure: another editor may have decided first.
    onSettled: () => {
      invalidatePostLists(queryClient);
      return queryClient.invalidateQueries({ queryKey: moderationKeys.all });
    },
  });
}

export function useModerationActionLog() {
  return usePagedQuery({
    queryKey: moderationKeys.actions,
    fetchPage: ({ cursor, signal }) =>
      api.get('/moderation/actions', { query: { cursor }, signal }),
    staleTime: 0,
  });
}

export function usePicks() {
  return usePagedQuery({
    queryKey: moderationKeys.picks,
    fetchPage: ({ cursor, signal }) =>
      api.get('/picks', { query: { cursor }, signal }),
    // Removing a pick leaves its row in the open list, so that it can be undone.
    staleTime: 0,
  });
}

export function usePickToggle(
  post: Pick<Post, 'id' | 'editorPick'>,
  onSuccess?: (isPick: boolean) => void,
): () => void {
  const path = { id: post.id };
  return useOptimisticToggle({
    entity: post,
    isOn: post.editorPick,
    getPatch: editorPick => ({ editorPick }),
    sendRequest: isPick =>
      isPick
        ? api.put('/posts/{id}/pick', { path })
        : api.delete('/posts/{id}/pick', { path }),
    invalidates: [mapKeys.all],
    onSuccess,
  });
}
