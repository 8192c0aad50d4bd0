import {
  ConnectedSocket,
  MessageBody,
  type OnGatewayConnection,
  type OnGatewayDisconnect,
  SubscribeMessage,
} from '@nestjs/websockets';

import { MINUTE_MS, SECOND_MS } from '../common/clock.js';
import { type RateLimit, RateLimiter } from '../rate-limits/rate-limiter.js';
import { SocketGateway } from '../realtime/socket-options.js';
import type { SessionSocket, SocketSuccess } from '../realtime/socket.js';
import { ChatDeletionService } from './chat-deletion.service.js';
import { ChatSendingService } from './chat-sending.service.js';
import { ChatSubscriptionsService } from './chat-subscriptions.service.js';
import {
  type ChatDeleteRequest,
  chatDeleteRequestSchema,
  type ChatJoinResult,
  type ChatRoom,
  chatRoomSchema,
  type ChatSendRequest,
  chatSendRequestSchema,
  type ChatSendResult,
} from './chat.schemas.js';

export const SEND_LIMIT: RateLimit = {
  name: 'chat messages',
  maxCount: 10,
  windowMs: 10 * SECOND_MS,
};

const COMMAND_LIMIT: RateLimit = {
  name: 'chat joins and deletions',
  maxCount: 300,
  windowMs: MINUTE_MS,
};

@SocketGateway()
export class ChatGateway implements OnGatewayConnection, OnGatewayDisconnect {
  constructor(
    private readonly deletion: ChatDeletionService,
    private readonly rateLimiter: RateLimiter,
    private readonly sending: ChatSendingService,
    private readonly subscriptions: ChatSubscriptionsService,
  ) {}

  handleConnection(socket: SessionSocket): void {
    this.subscriptions.addSocket(socket);
  }

  handleDisconnect(socket: SessionSocket): void {
    this.subscriptions.removeSocket(socket);
  }

  @SubscribeMessage('chat:join')
  async joinRoom(
    @ConnectedSocket() socket: SessionSocket,
    @MessageBody({ schema: chatRoomSchema }) room: ChatRoom,
  ): Promise<ChatJoinResult> {
    await this.rateLimiter.consume(COMMAND_LIMIT, socket.data.userId);
    const status = await this.subscriptions.subscribe(socket, room);
    return { ok: true, status };
  }

  @SubscribeMessage('chat:leave')
  leaveRoom(
    @ConnectedSocket() socket: SessionSocket,
    @MessageBody({ schema: chatRoomSchema }) room: ChatRoom,
  ): SocketSuccess {
    this.subscriptions.unsubscribe(socket, room);
    return { ok: true };
  }

  @SubscribeMessage('chat:send')
  async sendMessage(
    @ConnectedSocket() { data: { userId } }: SessionSocket,
    @MessageBody({ schema: chatSendRequestSchema }) request: ChatSendRequest,
  ): Promise<ChatSendResult> {
    await this.rateLimiter.consume(SEND_LIMIT, userId);
    const chatMessage = await this.sending.sendMessage(request, userId);
    return { ok: true, chatMessage };
  }

  @SubscribeMessage('chat:delete')
  async deleteMessage(
    @ConnectedSocket() { data: { userId } }: SessionSocket,
    @MessageBody({ schema: chatDeleteRequestSchema })
    { messageId }: ChatDeleteRequest,
  ): Promise<SocketSuccess> {
    await this.rateLimiter.consume(COMMAND_LIMIT, userId);
    await this.deletion.deleteMessage(messageId, userId);
    return { ok: true };
  }
}
