import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import {
  chatKeys,
  fetchChatChanges,
  fetchChatHistory,
  type ChatMessage,
  type ChatRoom,
} from '../api/chatApi';
import {
  applyCatchUp,
  applyChange,
  applyOlderPage,
  createTimeline,
  type Timeline,
} from './timeline';
import { useRoomEvent } from './useRoomEvent';

/** A gap usually closes by itself within this time, when the overtaken message arrives. */
const CATCH_UP_INTERVAL_MS = 2000;

/** `loadNumber` tells a timeline from the one that replaces it after a reload. */
type LoadedTimeline = Timeline & { loadNumber: number };

let loadCount = 0;

function updateTimeline(
  queryClient: QueryClient,
  room: ChatRoom,
  update: (timeline: Timeline) => Timeline,
): void {
  queryClient.setQueryData<LoadedTimeline>(
    chatKeys.timeline(room),
    timeline => timeline && { ...timeline, ...update(timeline) },
  );
}

export function addToTimeline(
  queryClient: QueryClient,
  message: ChatMessage,
): void {
  updateTimeline(queryClient, message, timeline =>
    applyChange(timeline, message.sequence, { messages: [message] }),
  );
}

/** Fetches what the socket did not deliver: after each join, each load, and while there is a gap. */
function useCatchUp(
  room: ChatRoom,
  joinToken: number | null,
  timeline: LoadedTimeline | undefined,
): void {
  const queryClient = useQueryClient();
  const hasGap = Boolean(timeline?.laterSequences.length);

  async function catchUp(signal: AbortSignal) {
    let position = {
      lastSequence: timeline?.syncedSequence ?? 0,
      hasMore: true,
    };
    while (position.hasMore) {
      const changes = await fetchChatChanges(
        room,
        position.lastSequence,
        signal,
      );
      updateTimeline(queryClient, room, current =>
        applyCatchUp(current, changes),
      );
      position = changes;
    }
    return position.lastSequence;
  }

  useQuery({
    queryKey: chatKeys.catchUp(room, joinToken, timeline?.loadNumber),
    queryFn: ({ signal }) => catchUp(signal),
    enabled: joinToken !== null && timeline !== undefined,
    refetchInterval: ({ state }) =>
      (hasGap || state.status === 'error') && CATCH_UP_INTERVAL_MS,
    gcTime: 0,
  });
}

/** The messages of `room`: the newest page from REST, kept current by the socket. */
export function useTimeline(room: ChatRoom, joinToken: number | null) {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: chatKeys.timeline(room),
    queryFn: async ({ signal }): Promise<LoadedTimeline> => ({
      ...createTimeline(await fetchChatHistory(room, {}, signal)),
      loadNumber: ++loadCount,
    }),
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
  useCatchUp(room, joinToken, query.data);

  useRoomEvent(room, 'chat:message', message =>
    addToTimeline(queryClient, message),
  );
  useRoomEvent(room, 'chat:delete', ({ sequence, messageIds }) =>
    updateTimeline(queryClient, room, timeline =>
      applyChange(timeline, sequence, { deletedMessageIds: messageIds }),
    ),
  );
  useRoomEvent(room, 'chat:reload', () => void query.refetch());

  const olderPage = useMutation({
    mutationFn: (cursor: string) => fetchChatHistory(room, { cursor }),
    onSuccess: (page, cursor) =>
      updateTimeline(queryClient, room, timeline =>
        timeline.olderCursor === cursor
          ? applyOlderPage(timeline, page)
          : timeline,
      ),
  });

  function loadOlderMessages() {
    if (query.data?.olderCursor && !olderPage.isPending) {
      olderPage.mutate(query.data.olderCursor);
    }
  }

  return { query, olderPageStatus: olderPage.status, loadOlderMessages };
}
