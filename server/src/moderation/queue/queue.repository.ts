import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';

import { type PageQuery, paginateByTime } from '../../common/pagination.js';
import { Database } from '../../database/database.js';
import { isAnyUuid, rowCount } from '../../database/expressions.js';
import { type PostRow, selectUnfilteredPosts } from '../../posts/post.query.js';
import {
  selectUserSummary,
  type UserSummaryRow,
} from '../../users/user-summary.query.js';
import { isPostReviewable } from '../../visibility/post-visibility.js';
import type { QueueItem, TextContent } from './queue.schemas.js';

const MAX_NOTE_COUNT = 10;

/** The open reports on the target of the outer `reports` row. */
const groupReports = sql`(
  SELECT * FROM reports AS same_target
  WHERE same_target.target_id = reports.target_id
    AND same_target.target_type = reports.target_type
    AND same_target.state = 'open'
) AS group_reports`;

/** A target's oldest open report represents its group, so an index gives the queue's order. */
const isFirstOfGroup = sql<boolean>`reports.state = 'open' AND NOT EXISTS (
  SELECT FROM ${groupReports}
  WHERE (group_reports.created_at, group_reports.id) < (reports.created_at, reports.id)
)`;

const reasons = sql<QueueItem['reasons']>`(
  SELECT json_agg(counts ORDER BY "reportCount" DESC, reason)
  FROM (SELECT reason, count(*) AS "reportCount" FROM ${groupReports} GROUP BY reason) AS counts
)`;

const notes = sql<QueueItem['notes']>`to_json(ARRAY(
  SELECT json_build_object('id', group_reports.id, 'reporterHandle', users.handle, 'reason', reason, 'note', note)
  FROM ${groupReports} JOIN users ON users.id = group_reports.reporter_id
  WHERE note IS NOT NULL
  ORDER BY group_reports.created_at DESC LIMIT ${MAX_NOTE_COUNT}
))`;

const textContent = sql<TextContent | null>`CASE reports.target_type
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

const owner = sql<UserSummaryRow | null>`CASE reports.target_type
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
        owner.as('owner'),
        textContent.as('textContent'),
        reasons.as('reasons'),
        notes.as('notes'),
      ])
      .where(isFirstOfGroup);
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
      .select(rowCount.as('groupCount'))
      .where(isFirstOfGroup)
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
