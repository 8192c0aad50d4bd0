import { useEffect, useMemo } from 'react';

import { chatKeys, fetchChatHistory, type ChatMessage } from '../api/chatApi';
import { usePagedQuery } from '../api/usePagedQuery';

/** The messages of an ended stream up to `untilTimeMs`, oldest first. Pages load as it advances. */
export function useReplayMessages(
  streamId: string,
  untilTimeMs: number,
): ChatMessage[] {
  const room = { roomType: 'stream', roomId: streamId } as const;
  const { data, hasNextPage, isFetching, isError, fetchNextPage } =
    usePagedQuery({
      queryKey: chatKeys.replay(room),
      fetchPage: ({ cursor, signal }) =>
        fetchChatHistory(room, { cursor, order: 'oldest' }, signal),
    });
  const firstLaterIndex =
    data?.findIndex(({ sentAt }) => Date.parse(sentAt) > untilTimeMs) ?? -1;
  const needsNextPage =
    firstLaterIndex === -1 && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (needsNextPage) {
      void fetchNextPage();
    }
  }, [data, fetchNextPage, needsNextPage]);

  return useMemo(
    () =>
      data?.slice(0, firstLaterIndex === -1 ? undefined : firstLaterIndex) ??
      [],
    [data, firstLaterIndex],
  );
}
