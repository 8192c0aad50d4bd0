import { getRoomKey, type ChatRoom, type ChatStatus } from '../api/chatApi';
import type { EmitEvent } from '../realtime/useRealtime';
import { createTaskQueue } from '../utils/createTaskQueue';

/** The rooms of one socket. Two screens can show the same room, and the last to close leaves it. */
class RoomMemberships {
  private readonly holderCounts = new Map<string, number>();
  /** The server handles a join and a leave concurrently, so each waits for the one before. */
  private readonly enqueue = createTaskQueue();

  constructor(private readonly emit: EmitEvent) {}

  /** Returns the function that releases the room. */
  holdRoom(room: ChatRoom): () => void {
    this.addHolders(room, 1);
    return () => {
      if (this.addHolders(room, -1) === 0) {
        // It fails only with the connection, and the membership ends with that too.
        this.enqueue(() => this.emit('chat:leave', room)).catch(
          () => undefined,
        );
      }
    };
  }

  async joinRoom(room: ChatRoom): Promise<ChatStatus> {
    const { status } = await this.enqueue(() => this.emit('chat:join', room));
    return status;
  }

  private addHolders(room: ChatRoom, change: number): number {
    const count = (this.holderCounts.get(getRoomKey(room)) ?? 0) + change;
    this.holderCounts.set(getRoomKey(room), count);
    return count;
  }
}

const membershipsBySocket = new WeakMap<EmitEvent, RoomMemberships>();

export function getRoomMemberships(emit: EmitEvent): RoomMemberships {
  const memberships =
    membershipsBySocket.get(emit) ?? new RoomMemberships(emit);
  membershipsBySocket.set(emit, memberships);
  return memberships;
}
