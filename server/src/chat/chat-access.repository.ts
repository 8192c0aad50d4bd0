import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';

import { Database } from '../database/database.js';
import { isAnyUuid } from '../database/expressions.js';
import { createNotFoundError } from '../errors/api-error.js';
import {
  isEventVisible,
  selectEventCutoff,
} from '../visibility/event-visibility.js';
import { isPostVisible } from '../visibility/post-visibility.js';
import type { ChatRoom, ChatStatus } from './chat.schemas.js';

/** What one user may do in a room that they can see. */
export interface RoomAccess {
  userId: string;
  access: Exclude<ChatStatus['access'], 'unavailable'>;
  moderatorId: string | null;
  slowModeSec: number;
  /** Set when the user may see no message sent after this time. */
  cutoffAt: Date | null;
}

const MEMBER_ID = sql.ref('members.id');

function selectEventAccess(eventId: string) {
  return sql`
    SELECT
      CASE
        WHEN attendances.state = 'banned' THEN 'banned'
        WHEN events.organizer_id IS NULL THEN 'closed'
        WHEN attendances.state = 'joined' OR events.organizer_id = ${MEMBER_ID} THEN 'writable'
        ELSE 'not_joined'
      END AS access,
      events.organizer_id AS moderator_id,
      events.slow_mode_sec,
      nullif(${selectEventCutoff(MEMBER_ID)}, 'infinity') AS cutoff_at
    FROM events
    LEFT JOIN attendances ON attendances.event_id = events.id AND attendances.user_id = ${MEMBER_ID}
    WHERE events.id = ${eventId} AND ${isEventVisible(MEMBER_ID)}`;
}

function selectStreamAccess(streamId: string) {
  return sql`
    SELECT
      CASE
        WHEN live_streams.state NOT IN ('starting', 'live') THEN 'closed'
        WHEN attendances.state = 'banned' THEN 'banned'
        ELSE 'writable'
      END AS access,
      live_streams.host_id AS moderator_id,
      0 AS slow_mode_sec,
      NULL::timestamptz AS cutoff_at
    FROM live_streams
    JOIN posts ON posts.id = live_streams.post_id
    LEFT JOIN attendances ON attendances.event_id = posts.event_id AND attendances.user_id = ${MEMBER_ID}
    WHERE live_streams.id = ${streamId} AND ${isPostVisible(MEMBER_ID)}`;
}

@Injectable()
export class ChatAccessRepository {
  constructor(private readonly database: Database) {}

  /** Returns a row for each of `userIds` who may see `room`, in one query. */
  async listAccess(room: ChatRoom, userIds: string[]): Promise<RoomAccess[]> {
    const selectAccess =
      room.roomType === 'event' ? selectEventAccess : selectStreamAccess;
    const { rows } = await sql<RoomAccess>`
      SELECT members.id AS user_id, room_access.*
      FROM users AS members, LATERAL (${selectAccess(room.roomId)}) AS room_access
      WHERE ${isAnyUuid('members.id', userIds)} AND members.suspended_at IS NULL
    `.execute(this.database.query);
    return rows;
  }

  /** Throws `not_found` unless the user may see `room`. */
  async getAccess(room: ChatRoom, userId: string): Promise<RoomAccess> {
    const [access] = await this.listAccess(room, [userId]);
    if (!access) {
      throw createNotFoundError('Chat', room.roomId);
    }
    return access;
  }
}
