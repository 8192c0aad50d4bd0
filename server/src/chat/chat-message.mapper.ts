import { Injectable } from '@nestjs/common';

import { UserMapper } from '../users/user.mapper.js';
import { ANONYMOUS_VIEWER_ID } from '../visibility/relations.js';
import type { MessageRow } from './chat-messages.repository.js';
import { toChatRoom } from './chat-room.js';
import type { ChatMessage } from './chat.schemas.js';

@Injectable()
export class ChatMessageMapper {
  constructor(private readonly userMapper: UserMapper) {}

  /** The result is the same for every viewer, so that a broadcast is encoded once. */
  toChatMessage(row: MessageRow): ChatMessage {
    return {
      ...toChatRoom(row),
      id: row.id,
      sequence: row.sequence,
      sender: this.userMapper.toUserSummary(row.sender, ANONYMOUS_VIEWER_ID),
      text: row.text,
      sentAt: row.sentAt.toISOString(),
    };
  }
}
