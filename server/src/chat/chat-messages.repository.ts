import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';

import { Database } from '../database/database.js';
import {
  selectUserSummary,
  type UserSummaryRow,
} from '../users/user-summary.query.js';
import { isNotBlocked, selectBlockedUserIds } from '../visibility/relations.js';
import type { RoomAccess } from './chat-access.repository.js';
import { getRoomColumn, type RoomColumns } from './chat-room.js';
import type { ChatRoom } from './chat.schemas.js';

export interface MessageRow extends RoomColumns {
  id: string;
  sequence: number;
  sender: UserSummaryRow;
  text: string;
  sentAt: Date;
  deleted: boolean;
}

interface MessageRange {
  afterSequence?: number;
  beforeSequence?: number;
  direction: 'asc' | 'desc';
  limit: number;
}

/** Deletes one message, or all that one sender has in a room. */
export type MessageFilter = { id: string } | { senderId: string };

const MESSAGE_SELECTION = [
  'id',
  'eventId',
  'streamId',
  'sequence',
  'text',
  'sentAt',
  'deleted',
  selectUserSummary('chatMessages.senderId').as('sender'),
] as const;

const IS_SENDER_ACTIVE = sql<boolean>`EXISTS (
  SELECT FROM users AS senders
  WHERE senders.id = chat_messages.sender_id AND senders.suspended_at IS NULL
)`;

@Injectable()
export class ChatMessagesRepository {
  constructor(private readonly database: Database) {}

  findMessage(id: string): Promise<MessageRow | undefined> {
    return this.database.query
      .selectFrom('chatMessages')
      .select(MESSAGE_SELECTION)
      .where('id', '=', id)
      .executeTakeFirst();
  }

  listVisibleMessages(
    room: ChatRoom,
    { userId, cutoffAt }: RoomAccess,
    { afterSequence = 0, beforeSequence, direction, limit }: MessageRange,
  ): Promise<MessageRow[]> {
    let query = this.database.query
      .selectFrom('chatMessages')
      .select(MESSAGE_SELECTION)
      .where(getRoomColumn(room), '=', room.roomId)
      .where('sequence', '>', afterSequence)
      .where('deleted', '=', false)
      .where(IS_SENDER_ACTIVE)
      .where(isNotBlocked(userId, 'chatMessages.senderId'));
    if (beforeSequence !== undefined) {
      query = query.where('sequence', '<', beforeSequence);
    }
    if (cutoffAt) {
      query = query.where('sentAt', '<=', cutoffAt);
    }
    return query.orderBy('sequence', direction).limit(limit).execute();
  }

  /** Returns undefined when `id` is taken. */
  insertMessage(
    room: ChatRoom,
    message: Pick<MessageRow, 'id' | 'sequence' | 'text' | 'sentAt'> & {
      senderId: string;
    },
  ): Promise<MessageRow | undefined> {
    return this.database.query
      .insertInto('chatMessages')
      .values({ ...message, [getRoomColumn(room)]: room.roomId })
      .onConflict(conflict => conflict.column('id').doNothing())
      .returning(MESSAGE_SELECTION)
      .executeTakeFirst();
  }

  /** Returns the ids of the messages that were not deleted before. */
  async markMessagesDeleted(
    room: ChatRoom,
    filter: MessageFilter,
  ): Promise<string[]> {
    const rows = await this.database.query
      .updateTable('chatMessages')
      .set({ deleted: true })
      .where(getRoomColumn(room), '=', room.roomId)
      .where(expression => expression.and(filter))
      .where('deleted', '=', false)
      .returning('id')
      .execute();
    return rows.map(row => row.id);
  }

  /** Deleted messages count too, so that deleting one does not lift slow mode. */
  async findLastSendTime(
    room: ChatRoom,
    senderId: string,
  ): Promise<Date | undefined> {
    const row = await this.database.query
      .selectFrom('chatMessages')
      .select('sentAt')
      .where('senderId', '=', senderId)
      .where(getRoomColumn(room), '=', room.roomId)
      .orderBy('sentAt', 'desc')
      .limit(1)
      .executeTakeFirst();
    return row?.sentAt;
  }

  /** The order is fixed, so that concurrent callers lock the rooms without a deadlock. */
  listRoomsOfSender(senderId: string): Promise<RoomColumns[]> {
    return this.database.query
      .selectFrom('chatMessages')
      .select(['eventId', 'streamId'])
      .distinct()
      .where('senderId', '=', senderId)
      .where('deleted', '=', false)
      .orderBy('eventId')
      .orderBy('streamId')
      .execute();
  }

  /** Lists the users who block `userId` or whom `userId` blocks. */
  async listBlockedUserIds(userId: string): Promise<string[]> {
    const { userIds } = await this.database.query
      .selectNoFrom(
        sql<string[]>`ARRAY(${selectBlockedUserIds(userId)})`.as('userIds'),
      )
      .executeTakeFirstOrThrow();
    return userIds;
  }
}
