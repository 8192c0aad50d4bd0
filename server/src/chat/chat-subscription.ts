import { isDeepStrictEqual } from 'node:util';

import type { SessionSocket } from '../realtime/socket.js';
import type { RoomAccess } from './chat-access.repository.js';
import { getCutoffRoom, getSubscriberRoom } from './chat-room.js';
import type { ChatRoom, ChatStatus } from './chat.schemas.js';

/** One socket's interest in one room. It receives nothing until its first access check. */
export class ChatSubscription {
  /** Undefined until the first access check. */
  status: ChatStatus | undefined;
  private appliedCheckNumber = 0;
  private isClosed = false;

  constructor(
    readonly socket: SessionSocket,
    readonly room: ChatRoom,
  ) {}

  get userId(): string {
    return this.socket.data.userId;
  }

  /** Checks are numbered as they start. One that finishes after a later one is out of date. */
  applyAccess(access: RoomAccess | undefined, checkNumber: number): void {
    if (this.isClosed || checkNumber < this.appliedCheckNumber) {
      return;
    }
    this.appliedCheckNumber = checkNumber;
    if (access) {
      this.setCutoff(access.cutoffAt !== null);
      this.setMembership(getSubscriberRoom(this.room), true);
    } else {
      this.close();
    }
    this.setStatus({
      ...this.room,
      access: access?.access ?? 'unavailable',
      moderatorId: access?.moderatorId ?? null,
      slowModeSec: access?.slowModeSec ?? 0,
    });
  }

  close(): void {
    this.isClosed = true;
    this.setMembership(getSubscriberRoom(this.room), false);
    this.setMembership(getCutoffRoom(this.room), false);
  }

  private setCutoff(hasCutoff: boolean): void {
    const cutoffRoom = getCutoffRoom(this.room);
    // The client has counted past the messages that the cutoff hid.
    if (!hasCutoff && this.socket.rooms.has(cutoffRoom)) {
      this.socket.emit('chat:reload', this.room);
    }
    this.setMembership(cutoffRoom, hasCutoff);
  }

  private setStatus(status: ChatStatus): void {
    // The first status travels in the acknowledgement of `chat:join`.
    if (this.status && !isDeepStrictEqual(this.status, status)) {
      this.socket.emit('chat:status', status);
    }
    this.status = status;
  }

  /** The PostgreSQL adapter joins and leaves synchronously. */
  private setMembership(socketRoom: string, isMember: boolean): void {
    if (isMember) {
      void this.socket.join(socketRoom);
    } else {
      void this.socket.leave(socketRoom);
    }
  }
}
