import { ApiError } from '../src/api/ApiError';
import type { RealtimeClient } from '../src/realtime/RealtimeClient';

type Listener = (payload: unknown) => void;

/** Starts connected. Wrap `receive` and `setConnected` in `act`. */
export class FakeRealtimeClient implements RealtimeClient {
  readonly emittedEvents: { event: string; payload: unknown }[] = [];
  /** Produces the acknowledgement of each emitted event. It may throw an `ApiError`. */
  acknowledge: (event: string, payload: unknown) => unknown = () => ({
    ok: true,
  });
  private readonly subscriptions = new Set<{
    event: string;
    listener: Listener;
  }>();
  private hasConnection = true;

  isConnected = () => this.hasConnection;

  subscribe = (event: string, listener: Listener) => {
    const subscription = { event, listener };
    this.subscriptions.add(subscription);
    return () => {
      this.subscriptions.delete(subscription);
    };
  };

  emit = async (event: string, payload: unknown) => {
    if (!this.hasConnection) {
      throw new ApiError(
        'network',
        `Cannot emit ${event}: the socket is not connected`,
      );
    }
    this.emittedEvents.push({ event, payload });
    return await this.acknowledge(event, payload);
  };

  receive(event: string, payload?: unknown): void {
    [...this.subscriptions]
      .filter(subscription => subscription.event === event)
      .forEach(({ listener }) => listener(payload));
  }

  setConnected(isConnected: boolean): void {
    this.hasConnection = isConnected;
    this.receive(isConnected ? 'connect' : 'disconnect');
  }
}
