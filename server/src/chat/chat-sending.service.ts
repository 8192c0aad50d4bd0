import { Injectable } from '@nestjs/common';

import { Clock, SECOND_MS } from '../common/clock.js';
import { Database } from '../database/database.js';
import { ApiError } from '../errors/api-error.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { getUserRoom } from '../realtime/socket.js';
import {
  ChatAccessRepository,
  type RoomAccess,
} from './chat-access.repository.js';
import { ChatMessageMapper } from './chat-message.mapper.js';
import {
  ChatMessagesRepository,
  type MessageRow,
} from './chat-messages.repository.js';
import {
  getCutoffRoom,
  getRoomColumn,
  getSubscriberRoom,
} from './chat-room.js';
import { ChatSequenceRepository } from './chat-sequence.repository.js';
import type { ChatMessage, ChatRoom, ChatSendRequest } from './chat.schemas.js';

function createIdConflictError(id: string): ApiError {
  return new ApiError('id_conflict', `id ${id} belongs to another message`);
}

@Injectable()
export class ChatSendingService {
  constructor(
    private readonly accessRepository: ChatAccessRepository,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly mapper: ChatMessageMapper,
    private readonly messages: ChatMessagesRepository,
    private readonly realtime: RealtimeService,
    private readonly sequences: ChatSequenceRepository,
  ) {}

  /** A repeated request returns the first result, or null if the message has been deleted. */
  sendMessage(
    { id, text, ...room }: ChatSendRequest,
    senderId: string,
  ): Promise<ChatMessage | null> {
    return this.database.runInTransaction(async () => {
      // Locked first: no message can pass the check before a ban and land after its clean-up.
      const sequence = await this.sequences.lockNextSequence(room);
      const access = await this.accessRepository.getAccess(room, senderId);
      const existingRow = await this.messages.findMessage(id);
      if (existingRow) {
        return this.resolveRepeat(existingRow, room, senderId);
      }
      await this.assertCanSend(room, access);

      const sentAt = this.clock.now();
      const row = await this.messages.insertMessage(room, {
        id,
        sequence,
        senderId,
        text,
        sentAt,
      });
      if (!row) {
        throw createIdConflictError(id);
      }
      const message = this.mapper.toChatMessage(row);
      await this.broadcastMessage(message);
      return message;
    });
  }

  private resolveRepeat(
    row: MessageRow,
    room: ChatRoom,
    senderId: string,
  ): ChatMessage | null {
    if (
      row.sender.id !== senderId ||
      row[getRoomColumn(room)] !== room.roomId
    ) {
      throw createIdConflictError(row.id);
    }
    return row.deleted ? null : this.mapper.toChatMessage(row);
  }

  private async assertCanSend(
    room: ChatRoom,
    { access, userId, moderatorId, slowModeSec }: RoomAccess,
  ): Promise<void> {
    if (access !== 'writable') {
      throw new ApiError('chat_read_only', `access is ${access}`);
    }
    if (slowModeSec === 0 || userId === moderatorId) {
      return;
    }
    const lastSentAt = await this.messages.findLastSendTime(room, userId);
    const windowStart = this.clock.getOffsetTime(-slowModeSec * SECOND_MS);
    if (lastSentAt && lastSentAt > windowStart) {
      const remainingMs = lastSentAt.getTime() - windowStart.getTime();
      throw new ApiError('chat_slow_mode', `slowModeSec is ${slowModeSec}`, {
        retryAfterSec: Math.ceil(remainingMs / SECOND_MS),
      });
    }
  }

  private async broadcastMessage(message: ChatMessage): Promise<void> {
    const blockedIds = await this.messages.listBlockedUserIds(
      message.sender.id,
    );
    await this.realtime.broadcast({
      rooms: [getSubscriberRoom(message)],
      exceptRooms: [getCutoffRoom(message), ...blockedIds.map(getUserRoom)],
      eventName: 'chat:message',
      payload: message,
    });
  }
}
