import { Injectable } from '@nestjs/common';
import { type Insertable, sql } from 'kysely';

import type { Coordinate } from '../../common/common.schemas.js';
import { type PageQuery, paginateByTime } from '../../common/pagination.js';
import { Database } from '../../database/database.js';
import { isAnyUuid } from '../../database/expressions.js';
import type {
  LayerSubmissions,
  SubmissionState,
} from '../../database/tables.generated.js';
import { type PostRow, selectVisiblePosts } from '../../posts/post.query.js';
import {
  selectUserSummary,
  type UserSummaryRow,
} from '../../users/user-summary.query.js';
import { isLayerVisible } from '../../visibility/layer-visibility.js';
import { isNotBlocked } from '../../visibility/relations.js';
import { isInsideBoundary } from '../layer.query.js';
import type { QueueQuery, Submission } from './submissions.schemas.js';

const MAX_MEMBERSHIP_COUNT = 100;

const SUBMISSION_ORDER = {
  timeColumn: 'layerSubmissions.createdAt',
  idColumn: 'layerSubmissions.postId',
} as const;

function isSubmitterOrAuthor(userId: string) {
  return sql<boolean>`(${userId} IN (submitter_id, post_author_id)) IS TRUE`;
}

const IS_OPEN = sql<boolean>`layer_submissions.state IN ('pending', 'approved')`;

export interface StateChange {
  state: SubmissionState;
  decidedBy: string;
  decidedAt: Date;
}

@Injectable()
export class SubmissionsRepository {
  constructor(private readonly database: Database) {}

  /** Reads what decides whether a post at `coordinate` may enter the Layer. */
  findSubmissionRules(
    layerId: string,
    viewerId: string,
    coordinate: Coordinate,
  ) {
    return this.database.query
      .selectFrom('layers')
      .select([
        'approvalMode',
        sql<boolean>`layers.boundary IS NULL OR ${isInsideBoundary(coordinate)}`.as(
          'isEligible',
        ),
      ])
      .where('id', '=', layerId)
      .where(isLayerVisible(viewerId))
      .executeTakeFirst();
  }

  /** Returns false when the post was submitted to the Layer before. */
  async insertSubmission(
    submission: Insertable<LayerSubmissions>,
  ): Promise<boolean> {
    const row = await this.database.query
      .insertInto('layerSubmissions')
      .values(submission)
      .onConflict(conflict => conflict.doNothing())
      .returning('postId')
      .executeTakeFirst();
    return row !== undefined;
  }

  /** Lists the post's approved Layers, and the viewer's or the author's other submissions. */
  listSubmissionsOfPost(
    postId: string,
    viewerId: string,
  ): Promise<Submission[]> {
    return this.selectSubmissionsOfPost(postId, viewerId)
      .orderBy('layerSubmissions.createdAt')
      .limit(MAX_MEMBERSHIP_COUNT)
      .execute();
  }

  findSubmission(
    layerId: string,
    postId: string,
    viewerId: string,
  ): Promise<Submission | undefined> {
    return this.selectSubmissionsOfPost(postId, viewerId)
      .where('layerId', '=', layerId)
      .executeTakeFirst();
  }

  listApprovedPosts(layerId: string, viewerId: string, page: PageQuery) {
    const query = selectVisiblePosts(this.database.query, viewerId)
      .innerJoin('layerSubmissions', 'layerSubmissions.postId', 'posts.id')
      .select('layerSubmissions.createdAt as submittedAt')
      .where('layerSubmissions.layerId', '=', layerId)
      .where('layerSubmissions.state', '=', 'approved');
    return paginateByTime(
      query,
      { ...SUBMISSION_ORDER, direction: 'desc' },
      page,
    ).execute();
  }

  listQueue(layerId: string, moderatorId: string, page: QueueQuery) {
    const submitterId = 'layerSubmissions.submitterId';
    const query = this.database.query
      .selectFrom('layerSubmissions')
      .innerJoin('posts', 'posts.id', 'layerSubmissions.postId')
      .select([
        'postId',
        'layerSubmissions.createdAt as submittedAt',
        sql<UserSummaryRow | null>`CASE WHEN ${isNotBlocked(moderatorId, submitterId)}
          THEN ${selectUserSummary(submitterId)} END`.as('submitter'),
      ])
      .where('layerId', '=', layerId)
      .where('state', '=', page.state)
      .where('posts.status', '=', 'active');
    const direction = page.state === 'pending' ? 'asc' : 'desc';
    return paginateByTime(
      query,
      { ...SUBMISSION_ORDER, direction },
      page,
    ).execute();
  }

  /** Lists the users other than the Layer's owner who have a post in its pending queue. */
  async listPendingSubmitterIds(layerId: string): Promise<string[]> {
    const rows = await this.database.query
      .selectFrom('layerSubmissions')
      .innerJoin('layers', 'layers.id', 'layerSubmissions.layerId')
      .innerJoin('posts', 'posts.id', 'layerSubmissions.postId')
      .select('submitterId')
      .distinct()
      .where('layerId', '=', layerId)
      .where('state', '=', 'pending')
      .where('posts.status', '=', 'active')
      .whereRef('submitterId', '<>', 'layers.ownerId')
      .execute();
    return rows.flatMap(({ submitterId }) => submitterId ?? []);
  }

  listVisiblePosts(postIds: string[], viewerId: string): Promise<PostRow[]> {
    return selectVisiblePosts(this.database.query, viewerId)
      .where(isAnyUuid('posts.id', postIds))
      .execute();
  }

  /** Changes only rows that are still in `expectedState`, so the first decision wins. */
  changeStates(
    layerId: string,
    postIds: string[],
    expectedState: SubmissionState,
    change: StateChange,
  ) {
    return this.database.query
      .updateTable('layerSubmissions')
      .set(change)
      .where('layerId', '=', layerId)
      .where(isAnyUuid('postId', postIds))
      .where('state', '=', expectedState)
      .returning(['postId', 'submitterId'])
      .execute();
  }

  /** Returns false when `change.decidedBy` has no open submission to withdraw. */
  async withdrawSubmission(
    layerId: string,
    postId: string,
    change: StateChange,
  ): Promise<boolean> {
    const { numUpdatedRows } = await this.database.query
      .updateTable('layerSubmissions')
      .set(change)
      .where('layerId', '=', layerId)
      .where('postId', '=', postId)
      .where(IS_OPEN)
      .where(isSubmitterOrAuthor(change.decidedBy))
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
  }

  private selectSubmissionsOfPost(postId: string, viewerId: string) {
    const isInvolved = isSubmitterOrAuthor(viewerId);
    return this.database.query
      .selectFrom('layerSubmissions')
      .innerJoin('layers', 'layers.id', 'layerSubmissions.layerId')
      .select([
        'layerId',
        'layers.name as layerName',
        'postId',
        'state',
        sql<boolean>`${IS_OPEN} AND ${isInvolved}`.as('canWithdraw'),
      ])
      .where('postId', '=', postId)
      .where(eb => eb.or([eb('state', '=', 'approved'), isInvolved]))
      .where(isLayerVisible(viewerId));
  }
}
