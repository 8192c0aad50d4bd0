import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import { isNotFoundError } from './ApiError';
import { api } from './client';
import { invalidatePostLists } from './postsApi';
import type { Schemas } from './types';

export type Stream = Schemas['Stream'];

/** The socket reports every change. Polling covers a socket that is down. */
const RUNNING_POLL_INTERVAL_MS = 10_000;
const REPLAY_POLL_INTERVAL_MS = 2000;

export const liveKeys = {
  stream: (id: string) => ['live', id] as const,
};

export function isStreamRunning({ state }: Stream): boolean {
  return state === 'starting' || state === 'live';
}

function getPollIntervalMs(stream: Stream | undefined): number | false {
  if (!stream || stream.hasReplay || stream.state === 'failed') {
    return false;
  }
  return isStreamRunning(stream)
    ? RUNNING_POLL_INTERVAL_MS
    : REPLAY_POLL_INTERVAL_MS;
}

function storeStream(queryClient: QueryClient, stream: Stream): void {
  queryClient.setQueryData(liveKeys.stream(stream.id), stream);
}

export function useStream(id: string) {
  return useQuery({
    queryKey: liveKeys.stream(id),
    queryFn: ({ signal }) => api.get('/live/{id}', { path: { id }, signal }),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      isNotFoundError(state.error) ? false : getPollIntervalMs(state.data),
  });
}

export function useStartStream() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['StreamCreation']) =>
      api.post('/live', { body }),
    onSuccess: stream => {
      storeStream(queryClient, stream);
      invalidatePostLists(queryClient);
    },
  });
}

/** Also succeeds for a stream that has already stopped. */
export function useEndStream(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post('/live/{id}/end', { path: { id } }),
    // Refetches rather than storing the response, which can be older than a socket event.
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: liveKeys.stream(id) }),
  });
}
