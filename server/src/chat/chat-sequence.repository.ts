import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';

import { Database } from '../database/database.js';
import { getRoomColumn, getSubscriberRoom } from './chat-room.js';
import type { ChatDeletion, ChatRoom } from './chat.schemas.js';

/** The sequence that numbers a room's changes, and the deletions among those changes. */
@Injectable()
export class ChatSequenceRepository {
  constructor(private readonly database: Database) {}

  /**
   * Locks `room` until the transaction ends and returns the number of its next change.
   * Changes therefore commit in the order of their numbers, and a rollback leaves no gap.
   */
  async lockNextSequence(room: ChatRoom): Promise<number> {
    await this.database.lockKey(getSubscriberRoom(room));
    return (await this.getLastSequence(room)) + 1;
  }

  async getLastSequence(room: ChatRoom): Promise<number> {
    const isInRoom = sql`${sql.ref(getRoomColumn(room))} = ${room.roomId}`;
    const lastSequence = sql<number>`greatest(
      (SELECT max(sequence) FROM chat_messages WHERE ${isInRoom}),
      (SELECT max(sequence) FROM chat_deletions WHERE ${isInRoom}),
      0
    )`;
    const row = await this.database.query
      .selectNoFrom(lastSequence.as('lastSequence'))
      .executeTakeFirstOrThrow();
    return row.lastSequence;
  }

  async insertDeletion(deletion: ChatDeletion): Promise<void> {
    const { roomId, sequence, messageIds } = deletion;
    await this.database.query
      .insertInto('chatDeletions')
      .values({ sequence, messageIds, [getRoomColumn(deletion)]: roomId })
      .execute();
  }

  async listDeletedMessageIds(
    room: ChatRoom,
    afterSequence: number,
    lastSequence: number,
  ): Promise<string[]> {
    const rows = await this.database.query
      .selectFrom('chatDeletions')
      .select('messageIds')
      .where(getRoomColumn(room), '=', room.roomId)
      .where('sequence', '>', afterSequence)
      .where('sequence', '<=', lastSequence)
      .execute();
    return rows.flatMap(row => row.messageIds);
  }
}
