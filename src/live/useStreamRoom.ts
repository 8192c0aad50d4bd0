import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { patchCachedEntity } from '../api/entityCache';
import { liveKeys, type Stream } from '../api/liveApi';
import { invalidatePostLists, postKeys } from '../api/postsApi';
import type { Post } from '../api/types';
import { useChatRoom, type Chat } from '../chat/useChatRoom';
import { useRealtimeEvent } from '../realtime/useRealtime';

/** Joins a stream's chat, which counts as watching, and keeps the cached stream and post current. */
export function useStreamRoom({ id, state, hasReplay }: Stream): Chat {
  const queryClient = useQueryClient();
  const chat = useChatRoom('stream', id);
  const { isJoined, status } = chat;

  function patchStream(patch: Partial<Stream> & { id: string }) {
    queryClient.setQueryData<Stream>(
      liveKeys.stream(patch.id),
      stream => stream && { ...stream, ...patch },
    );
  }
  useRealtimeEvent('live:state', patchStream);
  useRealtimeEvent('live:viewers', patchStream);

  // Catches up after a join, learns of lost access, and loads the fields that events omit.
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: liveKeys.stream(id) });
  }, [queryClient, id, state, hasReplay, isJoined, status?.access]);

  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: postKeys.detail(id) });
    if (hasReplay) {
      patchCachedEntity<Post>(queryClient, id, { isLive: false });
    }
    if (hasReplay || state === 'failed') {
      invalidatePostLists(queryClient);
    }
  }, [queryClient, id, state, hasReplay]);

  return chat;
}
