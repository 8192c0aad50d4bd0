import { Injectable } from '@nestjs/common';

import type { Page, PageQuery } from '../../common/pagination.js';
import { Database } from '../../database/database.js';
import { ApiError, createNotFoundError } from '../../errors/api-error.js';
import { NotificationsService } from '../../notifications/notifications.service.js';
import { PostMapper } from '../../posts/post.mapper.js';
import type { Post } from '../../posts/posts.schemas.js';
import { ActionLogService } from '../action-log/action-log.service.js';
import { PicksRepository } from './picks.repository.js';

@Injectable()
export class PicksService {
  constructor(
    private readonly repository: PicksRepository,
    private readonly postMapper: PostMapper,
    private readonly actionLog: ActionLogService,
    private readonly notifications: NotificationsService,
    private readonly database: Database,
  ) {}

  setPick(postId: string, isPick: boolean, editorId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      const post = await this.repository.lockPost(postId, editorId);
      if (!post) {
        throw createNotFoundError('Post', postId);
      }
      if (post.editorPick === isPick) {
        return;
      }
      if (post.visibility !== 'public') {
        throw new ApiError(
          'pick_not_public',
          `post.visibility is ${post.visibility}; a pick must be public`,
        );
      }
      await this.repository.updatePick(postId, isPick);
      await this.actionLog.logAction({
        type: isPick ? 'pick' : 'unpick',
        editorId,
        targetType: 'post',
        targetId: postId,
        targetOwnerId: post.authorId,
      });
      if (isPick) {
        await this.notifications.notify({
          type: 'post_picked',
          recipientIds: [post.authorId],
          postId,
        });
      }
    });
  }

  async listPicks(viewerId: string, page: PageQuery): Promise<Page<Post>> {
    const rows = await this.repository.listPicks(viewerId, page);
    return this.postMapper.toPostPage(rows, page.limit, viewerId);
  }
}
