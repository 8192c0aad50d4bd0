import { Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import type { PostKind } from '../database/tables.generated.js';
import { DomainEvents } from '../domain-events/domain-events.js';
import { ApiError } from '../errors/api-error.js';
import { EventPostsService } from '../events/event-posts.service.js';
import { SubmissionsService } from '../layers/submissions/submissions.service.js';
import { MediaService } from '../media/media.service.js';
import type { Post } from '../posts/posts.schemas.js';
import { PostsService } from '../posts/posts.service.js';
import { UsersService } from '../users/users.service.js';
import { PublishingRepository } from './publishing.repository.js';
import type { PostCreation } from './publishing.schemas.js';
import { verifyFix } from './verify-fix.js';

@Injectable()
export class PublishingService {
  constructor(
    private readonly repository: PublishingRepository,
    private readonly users: UsersService,
    private readonly posts: PostsService,
    private readonly media: MediaService,
    private readonly eventPosts: EventPostsService,
    private readonly submissions: SubmissionsService,
    private readonly domainEvents: DomainEvents,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** A repeat returns the first request's post, even after its fix has expired. A refusal keeps the upload. */
  createPost(authorId: string, input: PostCreation): Promise<Post> {
    return this.database.runInTransaction(async () => {
      await this.users.lockActiveUser(authorId);
      if (!(await this.findExistingPost(input.id, authorId))) {
        const media = await this.media.claimUpload(input.mediaId, authorId);
        verifyFix(input.fix, this.clock.now(), {
          startedAt: media.createdAt,
          durationMs: media.uploadDurationMs,
        });
        await this.insertPost(authorId, input, media.kind);
      }
      return this.posts.getPost(input.id, authorId);
    });
  }

  /** Creates the post of a stream under the same rules, with a media row that has no files yet. */
  createLivePost(
    authorId: string,
    input: Omit<PostCreation, 'mediaId'>,
  ): Promise<{ mediaId: string; isRepeat: boolean }> {
    return this.database.runInTransaction(async () => {
      await this.users.lockActiveUser(authorId);
      const existingPost = await this.findExistingPost(input.id, authorId);
      if (existingPost) {
        return { mediaId: existingPost.mediaId, isRepeat: true };
      }
      verifyFix(input.fix, this.clock.now());
      const { id: mediaId } = await this.media.createEmptyVideo(authorId);
      await this.insertPost(authorId, { ...input, mediaId }, 'live');
      return { mediaId, isRepeat: false };
    });
  }

  /** Locks `id`, and throws if it belongs to another author or to a deleted post. */
  private async findExistingPost(
    id: string,
    authorId: string,
  ): Promise<{ mediaId: string } | undefined> {
    await this.repository.lockPostId(id);
    const usage = await this.repository.findPostIdUsage(id);
    if (!usage) {
      return undefined;
    }
    if (usage.authorId !== authorId) {
      throw new ApiError('id_conflict', `id ${id} belongs to another author`);
    }
    if (!usage.mediaId) {
      throw new ApiError('post_deleted', `Post ${id} was deleted`);
    }
    return { mediaId: usage.mediaId };
  }

  private async insertPost(
    authorId: string,
    input: PostCreation,
    kind: PostKind,
  ): Promise<void> {
    const { id, fix, eventId, layerId } = input;
    if (eventId) {
      await this.eventPosts.assertCanPost({
        eventId,
        userId: authorId,
        coordinate: { lat: fix.lat, lng: fix.lng },
        fixAt: fix.fixAt,
      });
    }
    await this.repository.insertPost({
      id,
      authorId,
      kind,
      isLive: kind === 'live',
      mediaId: input.mediaId,
      caption: input.caption,
      visibility: input.visibility,
      placeName: input.placeName || null,
      eventId,
      ...fix,
      createdAt: this.clock.now(),
    });
    if (layerId) {
      await this.submissions.submitPost(layerId, id, authorId);
    }
    await this.domainEvents.publish('post.created', { postId: id });
  }
}
