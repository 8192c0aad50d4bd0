import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { buildPage, type Page } from '../../common/pagination.js';
import { Database } from '../../database/database.js';
import { ApiError } from '../../errors/api-error.js';
import { NotificationsService } from '../../notifications/notifications.service.js';
import { PostMapper } from '../../posts/post.mapper.js';
import { UserMapper } from '../../users/user.mapper.js';
import { LayerAccess } from '../layer-access.js';
import { SubmissionsRepository } from './submissions.repository.js';
import type {
  Decision,
  DecisionResult,
  QueueItem,
  QueueQuery,
} from './submissions.schemas.js';

/** What a Layer's moderators do with its submissions. */
@Injectable()
export class DecisionsService {
  constructor(
    private readonly repository: SubmissionsRepository,
    private readonly access: LayerAccess,
    private readonly postMapper: PostMapper,
    private readonly userMapper: UserMapper,
    private readonly notifications: NotificationsService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** A Layer never widens a post's audience: an item that the moderator may not see has no post. */
  async listQueue(
    layerId: string,
    moderatorId: string,
    query: QueueQuery,
  ): Promise<Page<QueueItem>> {
    await this.access.assertModerator(layerId, moderatorId);
    const rows = await this.repository.listQueue(layerId, moderatorId, query);
    const postRows = await this.repository.listVisiblePosts(
      rows.map(({ postId }) => postId),
      moderatorId,
    );
    const posts = new Map(
      postRows.map(row => [row.id, this.postMapper.toPost(row, moderatorId)]),
    );
    return buildPage(
      rows,
      query.limit,
      row => [row.submittedAt, row.postId],
      ({ postId, submitter, submittedAt }) => ({
        postId,
        post: posts.get(postId) ?? null,
        submitter:
          submitter && this.userMapper.toUserSummary(submitter, moderatorId),
        submittedAt: submittedAt.toISOString(),
      }),
    );
  }

  decideSubmissions(
    layerId: string,
    moderatorId: string,
    { postIds, state }: Decision,
  ): Promise<DecisionResult> {
    return this.database.runInTransaction(async () => {
      await this.access.assertModerator(layerId, moderatorId);
      const expectedState = state === 'removed' ? 'approved' : 'pending';
      const rows = await this.repository.changeStates(
        layerId,
        postIds,
        expectedState,
        { state, decidedBy: moderatorId, decidedAt: this.clock.now() },
      );
      if (rows.length === 0) {
        throw new ApiError(
          'submission_already_decided',
          `No submission in postIds is ${expectedState}`,
        );
      }

      const decidedPostIds = rows.map(({ postId }) => postId);
      const submitterIds = new Set(
        rows.flatMap(({ submitterId }) => submitterId ?? []),
      );
      submitterIds.delete(moderatorId);
      // One notification a submitter, however many of their posts a bulk decision covers.
      await this.notifications.notify({
        type: `submission_${state}`,
        recipientIds: [...submitterIds],
        layerId,
        postId: rows.length === 1 ? decidedPostIds[0] : undefined,
      });
      return {
        decidedPostIds,
        skippedPostIds: postIds.filter(id => !decidedPostIds.includes(id)),
      };
    });
  }
}
