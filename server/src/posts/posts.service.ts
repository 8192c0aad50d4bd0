import { Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import type { Page, PageQuery } from '../common/pagination.js';
import { runInBatches } from '../common/run-in-batches.js';
import { Database } from '../database/database.js';
import {
  type DomainEventMap,
  DomainEvents,
  OnDomainEvent,
} from '../domain-events/domain-events.js';
import { ApiError, createNotFoundError } from '../errors/api-error.js';
import { MediaService } from '../media/media.service.js';
import { PostMapper } from './post.mapper.js';
import { PostsRepository } from './posts.repository.js';
import type { Post, PostUpdate } from './posts.schemas.js';

function assertAuthor(id: string, authorId: string, viewerId: string): void {
  if (authorId !== viewerId) {
    throw new ApiError('forbidden', `Only its author may change post ${id}`);
  }
}

@Injectable()
export class PostsService {
  constructor(
    private readonly repository: PostsRepository,
    private readonly mapper: PostMapper,
    private readonly media: MediaService,
    private readonly domainEvents: DomainEvents,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getPost(id: string, viewerId: string): Promise<Post> {
    const row = await this.repository.findVisiblePost(id, viewerId);
    if (!row) {
      throw createNotFoundError('Post', id);
    }
    return this.mapper.toPost(row, viewerId);
  }

  async listUserPosts(
    userId: string,
    viewerId: string,
    page: PageQuery,
  ): Promise<Page<Post>> {
    const rows = await this.repository.listVisiblePosts(userId, viewerId, page);
    return this.mapper.toPostPage(rows, page.limit, viewerId);
  }

  updatePost(id: string, viewerId: string, update: PostUpdate): Promise<Post> {
    return this.database.runInTransaction(async () => {
      const post = await this.lockOwnPost(id, viewerId);
      const { caption = post.caption, visibility = post.visibility } = update;
      if (caption !== post.caption || visibility !== post.visibility) {
        await this.repository.updatePosts([id], {
          caption,
          visibility,
          editorPick: post.editorPick && visibility === 'public',
          editedAt: this.clock.now(),
        });
      }
      if (visibility !== post.visibility) {
        await this.publishAudienceChange([id]);
      }
      return this.getPost(id, viewerId);
    });
  }

  /** Returns the number of changed posts. Each batch commits by itself, to keep locks short. */
  makeAllPostsPrivate(authorId: string): Promise<number> {
    return runInBatches(batchSize =>
      this.database.runInTransaction(async () => {
        const ids = await this.repository.listSharedPostIds(
          authorId,
          batchSize,
        );
        if (ids.length > 0) {
          await this.repository.updatePosts(ids, {
            visibility: 'private',
            editorPick: false,
          });
          await this.publishAudienceChange(ids);
        }
        return ids.length;
      }),
    );
  }

  /** Checks the author without a lock: upgrading a weaker lock would deadlock with a concurrent save. */
  async deleteOwnPost(id: string, viewerId: string): Promise<void> {
    const { author } = await this.getPost(id, viewerId);
    assertAuthor(id, author.id, viewerId);
    await this.deletePosts([id]);
  }

  /** Deletes posts with their media, without an access check. Ignores ids that do not exist. */
  async deletePosts(ids: string[]): Promise<void> {
    await this.database.runInTransaction(async () => {
      const postIds = await this.repository.lockPosts(ids);
      if (postIds.length > 0) {
        await this.domainEvents.publish('posts.deleting', { postIds });
        const mediaIds = await this.repository.deletePosts(postIds);
        await this.media.deleteMedia(mediaIds);
      }
    });
  }

  /** Deletes the remaining media too: listeners have no order, and posts reference media. */
  @OnDomainEvent('account.deleting')
  async deleteAccountContent({
    userId,
  }: DomainEventMap['account.deleting']): Promise<void> {
    await runInBatches(async batchSize => {
      const ids = await this.repository.listPostIds(userId, batchSize);
      await this.deletePosts(ids);
      return ids.length;
    });
    await this.media.deleteOwnedMedia(userId);
  }

  private async lockOwnPost(id: string, viewerId: string) {
    const post = await this.repository.lockVisiblePost(id, viewerId);
    if (!post) {
      throw createNotFoundError('Post', id);
    }
    assertAuthor(id, post.authorId, viewerId);
    return post;
  }

  private publishAudienceChange(postIds: string[]): Promise<void> {
    return this.domainEvents.publish('posts.audienceChanged', { postIds });
  }
}
