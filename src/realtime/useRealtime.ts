import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useSyncExternalStore,
} from 'react';

import type { RealtimeClient } from './RealtimeClient';
import type { ClientEvents, ServerEvents } from './socketEvents';

export const RealtimeContext = createContext<RealtimeClient | null>(null);

function useRealtimeClient(): RealtimeClient {
  const client = use(RealtimeContext);
  if (!client) {
    throw new Error('A realtime hook was called outside a RealtimeContext');
  }
  return client;
}

/** Rooms are lost with the connection: join them, and catch up through REST, in an effect on this value. */
export function useIsRealtimeConnected(): boolean {
  const client = useRealtimeClient();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribers = [
        client.subscribe('connect', onChange),
        client.subscribe('disconnect', onChange),
      ];
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
    [client],
  );
  return useSyncExternalStore(subscribe, client.isConnected);
}

/** Calls the latest `listener` for each event while the component is mounted. */
export function useRealtimeEvent<Event extends keyof ServerEvents>(
  event: Event,
  listener: (payload: ServerEvents[Event]) => void,
): void {
  const client = useRealtimeClient();
  const onEvent = useEffectEvent(listener);
  useEffect(
    () =>
      client.subscribe(event, payload =>
        onEvent(payload as ServerEvents[Event]),
      ),
    [client, event],
  );
}

export type EmitEvent = <Event extends keyof ClientEvents>(
  event: Event,
  request: ClientEvents[Event]['request'],
) => Promise<ClientEvents[Event]['response']>;

/** Returns a stable function that emits an event and resolves to its acknowledgement. */
export function useRealtimeEmit(): EmitEvent {
  return useRealtimeClient().emit as EmitEvent;
}
