import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';

import { type PageQuery, paginateByTime } from '../../common/pagination.js';
import { Database } from '../../database/database.js';
import { isAnyUuid, ROW_COUNT } from '../../database/expressions.js';
import { type PostRow, selectUnfilteredPosts } from '../../posts/post.query.js';
import {
  selectUserSummary,
  type UserSummaryRow,
} from '../../users/user-summary.query.js';
import { isPostReviewable } from '../../visibility/post-visibility.js';
import type { QueueItem, TextContent } from './queue.schemas.js';

const MAX_NOTE_COUNT = 10;

/** The open reports on the target of the outer `reports` row. */
const GROUP_REPORTS = sql`(
  SELECT * FROM reports AS same_target
  WHERE same_target.target_id = reports.target_id
    AND same_target.target_type = reports.target_type
    AND same_target.state = 'open'
) AS group_reports`;

/** A target's oldest open report represents its group, so an index gives the queue's order. */
const IS_FIRST_OF_GROUP = sql<boolean>`reports.state = 'open' AND NOT EXISTS (
  SELECT FROM ${GROUP_REPORTS}
  WHERE (group_reports.created_at, group_reports.id) < (reports.created_at, reports.id)
)`;

const REASONS = sql<QueueItem['reasons']>`(
  SELECT json_agg(counts ORDER BY "reportCount" DESC, reason)
  FROM (SELECT reason, count(*) AS "reportCount" FROM ${GROUP_REPORTS} GROUP BY reason) AS counts
)`;

const NOTES = sql<QueueItem['notes']>`to_json(ARRAY(
  SELECT json_build_object('id', group_reports.id, 'reporterHandle', users.handle, 'reason', reason, 'note', note)
  FROM ${GROUP_REPORTS} JOIN users ON users.id = group_reports.reporter_id
  WHERE note IS NOT NULL
  ORDER BY group_reports.created_at DESC LIMIT ${MAX_NOTE_COUNT}
))`;

const TEXT_CONTENT = sql<TextContent | null>`CASE reports.target_type
  WHEN 'user' THEN (
    SELECT json_build_object('type', 'user', 'bio', bio) FROM users WHERE id = reports.user_id
  )
  WHEN 'message' THEN (
    SELECT json_build_object(
      'type', 'message',
      'text', text,
      'roomType', CASE WHEN event_id IS NULL THEN 'stream' ELSE 'event' END,
      'eventTitle', events.title
    )
    FROM chat_messages
    LEFT JOIN events ON events.id = chat_messages.event_id AND events.visibility = 'public'
    WHERE chat_messages.id = reports.message_id
  )
  WHEN 'layer' THEN (
    SELECT json_build_object('type', 'layer', 'name', name, 'theme', theme, 'rules', rules)
    FROM layers WHERE id = reports.layer_id
  )
  WHEN 'event' THEN (
    SELECT json_build_object(
      'type', 'event', 'title', title, 'description', description,
      'placeName', place_name, 'rules', rules, 'visibility', visibility
    )
    FROM events WHERE id = reports.event_id
  )
END`;

const OWNER = sql<UserSummaryRow | null>`CASE reports.target_type
  WHEN 'user' THEN ${selectUserSummary('reports.userId')}
  WHEN 'post' THEN (SELECT ${selectUserSummary('posts.authorId')} FROM posts WHERE id = reports.post_id)
  WHEN 'message' THEN (SELECT ${selectUserSummary('chatMessages.senderId')} FROM chat_messages WHERE id = reports.message_id)
  WHEN 'layer' THEN (SELECT ${selectUserSummary('layers.ownerId')} FROM layers WHERE id = reports.layer_id)
  WHEN 'event' THEN (SELECT ${selectUserSummary('events.organizerId')} FROM events WHERE id = reports.event_id)
END`;

export type ReportGroupRow = Awaited<
  ReturnType<QueueRepository['listGroups']>
>[number];

@Injectable()
export class QueueRepository {
  constructor(private readonly database: Database) {}

  /** Lists the reported targets, the one that has waited longest first. */
  listGroups(page: PageQuery) {
    const groups = this.database.query
      .selectFrom('reports')
      .select([
        'id',
        'createdAt',
        'targetType',
        'targetId',
        OWNER.as('owner'),
        TEXT_CONTENT.as('textContent'),
        REASONS.as('reasons'),
        NOTES.as('notes'),
      ])
      .where(IS_FIRST_OF_GROUP);
    return paginateByTime(
      groups,
      {
        timeColumn: 'reports.createdAt',
        idColumn: 'reports.id',
        direction: 'asc',
      },
      page,
    ).execute();
  }

  async countGroups(): Promise<number> {
    const { groupCount } = await this.database.query
      .selectFrom('reports')
      .select(ROW_COUNT.as('groupCount'))
      .where(IS_FIRST_OF_GROUP)
      .executeTakeFirstOrThrow();
    return groupCount;
  }

  listReviewablePosts(postIds: string[], editorId: string): Promise<PostRow[]> {
    return selectUnfilteredPosts(this.database.query, editorId)
      .where(isAnyUuid('posts.id', postIds))
      .where(isPostReviewable(editorId))
      .execute();
  }
}
