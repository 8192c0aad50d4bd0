import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { Server } from 'socket.io';

import type { Schemas } from '../../src/api/types';

type ChatMessage = Schemas['ChatMessage'];
type Acknowledge = (result: object) => void;

const PAGE_SIZE = 50;

/**
 * A Socket.IO server on loopback with one chat in memory, for tests of the app's real socket
 * client. `getHistory` and `getChanges` give the bodies of the two REST routes.
 */
export class InMemoryChatServer {
  /** While false, the server stores a message without broadcasting or acknowledging it. */
  isResponding = true;
  private readonly httpServer = createServer();
  private readonly socketServer = new Server(this.httpServer);
  private readonly deletions: Schemas['ChatDeletion'][] = [];
  private messages: ChatMessage[] = [];
  private lastSequence = 0;

  /** `clientUser` is the sender of every `chat:send`. */
  constructor(
    private readonly room: Schemas['ChatRoom'],
    clientUser: Schemas['UserSummary'],
  ) {
    const status = {
      ...room,
      access: 'writable',
      moderatorId: null,
      slowModeSec: 0,
    };
    this.socketServer.on('connection', socket => {
      socket.on('chat:join', (_room, acknowledge: Acknowledge) => {
        void socket.join(room.roomId);
        acknowledge({ ok: true, status });
      });
      socket.on('chat:leave', (_room, acknowledge: Acknowledge) => {
        void socket.leave(room.roomId);
        acknowledge({ ok: true });
      });
      socket.on(
        'chat:send',
        (
          { id, text }: Schemas['ChatSendRequest'],
          acknowledge: Acknowledge,
        ) => {
          const chatMessage =
            this.messages.find(message => message.id === id) ??
            this.addMessage(clientUser, text, id);
          if (this.isResponding) {
            acknowledge({ ok: true, chatMessage });
          }
        },
      );
    });
  }

  /** Resolves to the server's URL. */
  async start(): Promise<string> {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  stop(): Promise<void> {
    return this.socketServer.close();
  }

  /** Cuts every connection as a network fault does, so the clients reconnect by themselves. */
  dropConnections(): void {
    this.socketServer.sockets.sockets.forEach(socket => socket.conn.close());
  }

  addMessage(
    sender: Schemas['UserSummary'],
    text: string,
    id: string = randomUUID(),
  ): ChatMessage {
    const sentAt = new Date().toISOString();
    const sequence = ++this.lastSequence;
    const message = { ...this.room, id, sequence, sender, text, sentAt };
    this.messages.push(message);
    this.broadcast('chat:message', message);
    return message;
  }

  deleteMessage(id: string): void {
    const sequence = ++this.lastSequence;
    const deletion = { ...this.room, sequence, messageIds: [id] };
    this.messages = this.messages.filter(message => message.id !== id);
    this.deletions.push(deletion);
    this.broadcast('chat:delete', deletion);
  }

  /** All messages, as one page. */
  getHistory(): Schemas['ChatHistory'] {
    const items = [...this.messages].reverse();
    return { items, nextCursor: null, lastSequence: this.lastSequence };
  }

  getChanges(afterSequence: number): Schemas['ChatChanges'] {
    const lastSequence = Math.min(afterSequence + PAGE_SIZE, this.lastSequence);
    const isOnPage = ({ sequence }: { sequence: number }) =>
      sequence > afterSequence && sequence <= lastSequence;
    return {
      messages: this.messages.filter(isOnPage),
      deletedMessageIds: this.deletions
        .filter(isOnPage)
        .flatMap(deletion => deletion.messageIds),
      lastSequence,
      hasMore: lastSequence < this.lastSequence,
    };
  }

  private broadcast(event: string, payload: object): void {
    if (this.isResponding) {
      this.socketServer.to(this.room.roomId).emit(event, payload);
    }
  }
}
