import {
  useMutation,
  useMutationState,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import { hasErrorCode } from './ApiError';
import { api } from './client';
import { patchCachedEntity } from './entityCache';
import { layerKeys, type Layer } from './layersApi';
import type { RequestBody, ResponseBody } from './operationTypes';
import type { Schemas } from './types';
import { usePagedQuery, type Page } from './usePagedQuery';

export type QueueItem = Schemas['LayerQueueItem'];
export type QueueName = 'pending' | 'approved';
export type Decision = RequestBody<'post', '/layers/{id}/decisions'>;
type DecisionResult = ResponseBody<'post', '/layers/{id}/decisions'>;

/** The largest page that the server allows. */
const QUEUE_PAGE_SIZE = 100;

const getQueueKey = (layerId: string, name: QueueName) =>
  ['layers', 'queue', layerId, name] as const;

/** The items of a queue, without those whose decision is in flight. */
export function useLayerQueue(id: string, name: QueueName) {
  const queryKey = getQueueKey(id, name);
  const query = usePagedQuery({
    queryKey,
    fetchPage: ({ cursor, signal }) =>
      api.get('/layers/{id}/submissions', {
        path: { id },
        query: { state: name, cursor, limit: QUEUE_PAGE_SIZE },
        signal,
      }),
    // Other moderators work on the same queue.
    staleTime: 0,
  });
  const inFlightIds = new Set(
    useMutationState({
      filters: { mutationKey: queryKey, status: 'pending' },
      select: ({ state }) => (state.variables as Decision).postIds,
    }).flat(),
  );
  const items = query.data?.filter(({ postId }) => !inFlightIds.has(postId));
  const isAwaitingNextPage = items?.length === 0 && query.hasNextPage;
  return { ...query, data: isAwaitingNextPage ? undefined : items };
}

async function sendDecision(
  id: string,
  body: Decision,
): Promise<DecisionResult> {
  try {
    return await api.post('/layers/{id}/decisions', { path: { id }, body });
  } catch (error) {
    if (hasErrorCode(error, 'submission_already_decided')) {
      return { decidedPostIds: [], skippedPostIds: body.postIds };
    }
    throw error;
  }
}

/** Returns the number of cached items that remain. */
function removeQueueItems(
  queryClient: QueryClient,
  queryKey: readonly string[],
  postIds: string[],
): number {
  const queue = queryClient.setQueryData<InfiniteData<Page<QueueItem>>>(
    queryKey,
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({
          ...page,
          items: page.items.filter(({ postId }) => !postIds.includes(postId)),
        })),
      },
  );
  return queue?.pages.flatMap(page => page.items).length ?? 0;
}

function reducePendingCount(
  queryClient: QueryClient,
  layerId: string,
  decidedCount: number,
): void {
  const layer = queryClient.getQueryData<Layer>(layerKeys.detail(layerId));
  patchCachedEntity<Layer>(queryClient, layerId, {
    pendingCount: Math.max(0, (layer?.pendingCount ?? 0) - decidedCount),
  });
}

/** Edits the cached queue in place, so that a run of decisions costs one request each. */
export function useDecideSubmissions(layerId: string, name: QueueName) {
  const queryClient = useQueryClient();
  const queryKey = getQueueKey(layerId, name);

  function refetchQueue() {
    void queryClient.invalidateQueries({ queryKey });
    void queryClient.invalidateQueries({ queryKey: layerKeys.detail(layerId) });
  }

  return useMutation({
    mutationKey: queryKey,
    mutationFn: (decision: Decision) => sendDecision(layerId, decision),
    onSuccess: ({ skippedPostIds }, { postIds }) => {
      const remainingCount = removeQueueItems(queryClient, queryKey, postIds);
      if (name === 'pending') {
        reducePendingCount(queryClient, layerId, postIds.length);
      }
      // A fetch that began before the decision would bring its items back.
      const isFetching = queryClient.isFetching({ queryKey }) > 0;
      if (isFetching || skippedPostIds.length > 0 || remainingCount === 0) {
        refetchQueue();
      }
    },
    onError: refetchQueue,
  });
}
