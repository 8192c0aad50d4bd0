import { Injectable } from '@nestjs/common';

import { buildPage, type PageQuery } from '../../common/pagination.js';
import { PostMapper } from '../../posts/post.mapper.js';
import type { PostRow } from '../../posts/post.query.js';
import { UserMapper } from '../../users/user.mapper.js';
import { QueueRepository, type ReportGroupRow } from './queue.repository.js';
import type { QueueItem, QueuePage } from './queue.schemas.js';

@Injectable()
export class QueueService {
  constructor(
    private readonly repository: QueueRepository,
    private readonly postMapper: PostMapper,
    private readonly userMapper: UserMapper,
  ) {}

  async listQueue(editorId: string, page: PageQuery): Promise<QueuePage> {
    const groups = await this.repository.listGroups(page);
    const posts = await this.repository.listReviewablePosts(
      groups.map(group => group.targetId),
      editorId,
    );
    const postsById = new Map(posts.map(post => [post.id, post]));
    const { items, nextCursor } = buildPage(
      groups,
      page.limit,
      group => [group.createdAt, group.id],
      group => this.toQueueItem(group, postsById.get(group.targetId), editorId),
    );
    return {
      items: items.filter(item => item !== undefined),
      nextCursor,
      totalCount: await this.repository.countGroups(),
    };
  }

  /** Returns undefined for a post that was deleted or decided between the two queries. */
  private toQueueItem(
    group: ReportGroupRow,
    post: PostRow | undefined,
    editorId: string,
  ): QueueItem | undefined {
    const { targetType, targetId, owner, reasons, notes } = group;
    const content =
      group.textContent ??
      (post && {
        type: 'post' as const,
        post: this.postMapper.toPost(post, editorId),
      });
    return (
      content && {
        targetType,
        targetId,
        owner: owner && this.userMapper.toUserSummary(owner, editorId),
        content,
        firstReportedAt: group.createdAt.toISOString(),
        reportCount: reasons.reduce(
          (sum, { reportCount }) => sum + reportCount,
          0,
        ),
        reasons,
        notes,
      }
    );
  }
}
