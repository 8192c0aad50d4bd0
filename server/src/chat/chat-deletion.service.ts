import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { OnDomainEvent } from '../domain-events/domain-events.js';
import { ApiError, createNotFoundError } from '../errors/api-error.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { ChatAccessRepository } from './chat-access.repository.js';
import {
  ChatMessagesRepository,
  type MessageFilter,
} from './chat-messages.repository.js';
import { getSubscriberRoom, toChatRoom } from './chat-room.js';
import { ChatSequenceRepository } from './chat-sequence.repository.js';
import type { ChatRoom } from './chat.schemas.js';

/** Deletes messages, and takes them off open screens. */
@Injectable()
export class ChatDeletionService {
  constructor(
    private readonly accessRepository: ChatAccessRepository,
    private readonly database: Database,
    private readonly messages: ChatMessagesRepository,
    private readonly realtime: RealtimeService,
    private readonly sequences: ChatSequenceRepository,
  ) {}

  /** For the message's sender and the room's moderator. */
  async deleteMessage(messageId: string, userId: string): Promise<void> {
    const row = await this.messages.findMessage(messageId);
    const [access] = row
      ? await this.accessRepository.listAccess(toChatRoom(row), [userId])
      : [];
    if (!row || !access) {
      throw createNotFoundError('Message', messageId);
    }
    if (userId !== access.moderatorId && userId !== row.sender.id) {
      throw new ApiError(
        'forbidden',
        'Only the sender or the moderator may delete a message',
      );
    }
    await this.deleteMessages(toChatRoom(row), { id: messageId });
  }

  /** For the room's moderator. */
  async deleteSenderMessages(
    room: ChatRoom,
    senderId: string,
    userId: string,
  ): Promise<void> {
    const { moderatorId } = await this.accessRepository.getAccess(room, userId);
    if (userId !== moderatorId) {
      throw new ApiError(
        'forbidden',
        "Only the moderator may delete a sender's messages",
      );
    }
    await this.deleteMessages(room, { senderId });
  }

  /** For editors: it checks no access. A missing message is ignored. */
  async removeMessage(messageId: string): Promise<void> {
    const row = await this.messages.findMessage(messageId);
    if (row) {
      await this.deleteMessages(toChatRoom(row), { id: messageId });
    }
  }

  @OnDomainEvent('account.suspended')
  @OnDomainEvent('account.deleting')
  async removeAccountMessages({ userId }: { userId: string }): Promise<void> {
    for (const row of await this.messages.listRoomsOfSender(userId)) {
      await this.deleteMessages(toChatRoom(row), { senderId: userId });
    }
  }

  private deleteMessages(room: ChatRoom, filter: MessageFilter): Promise<void> {
    return this.database.runInTransaction(async () => {
      const sequence = await this.sequences.lockNextSequence(room);
      const messageIds = await this.messages.markMessagesDeleted(room, filter);
      if (messageIds.length === 0) {
        return;
      }
      const deletion = { ...room, sequence, messageIds };
      await this.sequences.insertDeletion(deletion);
      await this.realtime.broadcast({
        rooms: [getSubscriberRoom(room)],
        eventName: 'chat:delete',
        payload: deletion,
      });
    });
  }
}
