import { Injectable } from '@nestjs/common';

import { buildPage } from '../common/pagination.js';
import { ChatAccessRepository } from './chat-access.repository.js';
import { ChatMessageMapper } from './chat-message.mapper.js';
import { ChatMessagesRepository } from './chat-messages.repository.js';
import { ChatSequenceRepository } from './chat-sequence.repository.js';
import type {
  ChatChanges,
  ChatHistory,
  ChatRoom,
  HistoryQuery,
} from './chat.schemas.js';

const CHANGES_PAGE_SIZE = 100;

/** Reads a room. `lastSequence` is read before the messages, so catching up from it misses nothing. */
@Injectable()
export class ChatHistoryService {
  constructor(
    private readonly accessRepository: ChatAccessRepository,
    private readonly mapper: ChatMessageMapper,
    private readonly messages: ChatMessagesRepository,
    private readonly sequences: ChatSequenceRepository,
  ) {}

  async listMessages(
    room: ChatRoom,
    viewerId: string,
    { cursor, limit, order }: HistoryQuery,
  ): Promise<ChatHistory> {
    const access = await this.accessRepository.getAccess(room, viewerId);
    const lastSequence = await this.sequences.getLastSequence(room);
    const rows = await this.messages.listVisibleMessages(room, access, {
      limit: limit + 1,
      ...(order === 'newest'
        ? { direction: 'desc', beforeSequence: cursor }
        : { direction: 'asc', afterSequence: cursor }),
    });
    const page = buildPage(
      rows,
      limit,
      row => row.sequence,
      row => this.mapper.toChatMessage(row),
    );
    return { ...page, lastSequence };
  }

  async listChanges(
    room: ChatRoom,
    viewerId: string,
    afterSequence: number,
  ): Promise<ChatChanges> {
    const access = await this.accessRepository.getAccess(room, viewerId);
    const roomSequence = await this.sequences.getLastSequence(room);
    const rows = await this.messages.listVisibleMessages(room, access, {
      afterSequence,
      beforeSequence: roomSequence + 1,
      direction: 'asc',
      limit: CHANGES_PAGE_SIZE,
    });
    const lastSequence = rows[CHANGES_PAGE_SIZE - 1]?.sequence ?? roomSequence;
    return {
      messages: rows.map(row => this.mapper.toChatMessage(row)),
      deletedMessageIds: await this.sequences.listDeletedMessageIds(
        room,
        afterSequence,
        lastSequence,
      ),
      lastSequence,
      hasMore: lastSequence < roomSequence,
    };
  }
}
