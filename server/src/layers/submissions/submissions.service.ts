import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import {
  buildPage,
  type Page,
  type PageQuery,
} from '../../common/pagination.js';
import { Database } from '../../database/database.js';
import { ApiError, createNotFoundError } from '../../errors/api-error.js';
import { NotificationsService } from '../../notifications/notifications.service.js';
import { PostMapper } from '../../posts/post.mapper.js';
import type { Post } from '../../posts/posts.schemas.js';
import { PostsService } from '../../posts/posts.service.js';
import { LayerAccess } from '../layer-access.js';
import { ModeratorsRepository } from '../moderators/moderators.repository.js';
import { SubmissionsRepository } from './submissions.repository.js';
import type { Submission, SubmissionList } from './submissions.schemas.js';

/** What any member can do with a Layer's posts. */
@Injectable()
export class SubmissionsService {
  constructor(
    private readonly repository: SubmissionsRepository,
    private readonly moderators: ModeratorsRepository,
    private readonly access: LayerAccess,
    private readonly posts: PostsService,
    private readonly postMapper: PostMapper,
    private readonly notifications: NotificationsService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** A post enters a Layer once. Repeating an open submission returns it unchanged. */
  submitPost(
    layerId: string,
    postId: string,
    userId: string,
  ): Promise<Submission> {
    return this.database.runInTransaction(async () => {
      const state = await this.getInitialState(layerId, postId, userId);
      const isNew = await this.repository.insertSubmission({
        layerId,
        postId,
        submitterId: userId,
        state,
        createdAt: this.clock.now(),
      });
      const submission = await this.repository.findSubmission(
        layerId,
        postId,
        userId,
      );
      if (!submission?.canWithdraw) {
        throw new ApiError(
          'post_already_submitted',
          `Post ${postId} was already submitted to Layer ${layerId}`,
        );
      }
      if (isNew && state === 'pending') {
        await this.notifications.notify({
          type: 'layer_submission',
          recipientIds: await this.moderators.listActiveModeratorIds(layerId),
          actorId: userId,
          layerId,
        });
      }
      return submission;
    });
  }

  /** The row stays, so that nobody can submit the post again against its author's wish. */
  async withdrawPost(
    layerId: string,
    postId: string,
    userId: string,
  ): Promise<void> {
    const isWithdrawn = await this.repository.withdrawSubmission(
      layerId,
      postId,
      { state: 'removed', decidedBy: userId, decidedAt: this.clock.now() },
    );
    if (!isWithdrawn) {
      throw createNotFoundError('Open submission of post', postId);
    }
  }

  async listSubmissionsOfPost(
    postId: string,
    viewerId: string,
  ): Promise<SubmissionList> {
    await this.posts.getPost(postId, viewerId);
    return {
      items: await this.repository.listSubmissionsOfPost(postId, viewerId),
    };
  }

  async listApprovedPosts(
    layerId: string,
    viewerId: string,
    page: PageQuery,
  ): Promise<Page<Post>> {
    await this.access.assertVisible(layerId, viewerId);
    return buildPage(
      await this.repository.listApprovedPosts(layerId, viewerId, page),
      page.limit,
      row => [row.submittedAt, row.id],
      row => this.postMapper.toPost(row, viewerId),
    );
  }

  /** Throws when `userId` may not submit the post to the Layer. */
  private async getInitialState(
    layerId: string,
    postId: string,
    userId: string,
  ): Promise<'pending' | 'approved'> {
    const post = await this.posts.getPost(postId, userId);
    if (post.visibility !== 'public' && post.author.id !== userId) {
      throw new ApiError(
        'forbidden',
        `Only its author may submit a post with visibility ${post.visibility}`,
      );
    }
    const rules = await this.repository.findSubmissionRules(
      layerId,
      userId,
      post,
    );
    if (!rules) {
      throw new ApiError('layer_not_found', `Layer ${layerId} was not found`);
    }
    if (!rules.isEligible) {
      throw new ApiError(
        'post_outside_layer',
        `Post ${postId} lies outside the boundary of Layer ${layerId}`,
      );
    }
    return rules.approvalMode === 'auto' ? 'approved' : 'pending';
  }
}
