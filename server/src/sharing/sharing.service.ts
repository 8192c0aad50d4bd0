import { Injectable } from '@nestjs/common';

import { createNotFoundError } from '../errors/api-error.js';
import { EventsService } from '../events/events.service.js';
import { PostMapper } from '../posts/post.mapper.js';
import type { PostRow } from '../posts/post.query.js';
import type { Post } from '../posts/posts.schemas.js';
import { PostsService } from '../posts/posts.service.js';
import { UserMapper } from '../users/user.mapper.js';
import { ANONYMOUS_VIEWER_ID } from '../visibility/relations.js';
import {
  buildEventContent,
  buildLayerContent,
  buildPostContent,
  buildProfileContent,
} from './page-contents.js';
import type { PageContent } from './page-layout.js';
import { SharingRepository } from './sharing.repository.js';

/** Builds the content of the pages that a shared link opens where the app is not installed. */
@Injectable()
export class SharingService {
  constructor(
    private readonly repository: SharingRepository,
    private readonly posts: PostsService,
    private readonly events: EventsService,
    private readonly postMapper: PostMapper,
    private readonly userMapper: UserMapper,
  ) {}

  async getPostContent(id: string): Promise<PageContent> {
    return buildPostContent(await this.posts.getPost(id, ANONYMOUS_VIEWER_ID));
  }

  async getEventContent(id: string): Promise<PageContent> {
    const event = await this.events.getEvent(id, ANONYMOUS_VIEWER_ID);
    const rows = await this.repository.listEventPosts(id);
    return buildEventContent(event, this.toPosts(rows));
  }

  async getLayerContent(id: string): Promise<PageContent> {
    const layer = await this.repository.findLayer(id);
    if (!layer) {
      throw createNotFoundError('Layer', id);
    }
    const rows = await this.repository.listLayerPosts(id);
    return buildLayerContent(layer, this.toPosts(rows));
  }

  async getProfileContent(handle: string): Promise<PageContent> {
    const profile = await this.repository.findProfile(handle);
    if (!profile) {
      throw createNotFoundError('User', handle);
    }
    const user = this.userMapper.toUserSummary(
      { ...profile, handle },
      ANONYMOUS_VIEWER_ID,
    );
    const rows = await this.repository.listAuthorPosts(profile.id);
    return buildProfileContent(
      { ...user, bio: profile.bio },
      this.toPosts(rows),
    );
  }

  private toPosts(rows: PostRow[]): Post[] {
    return rows.map(row => this.postMapper.toPost(row, ANONYMOUS_VIEWER_ID));
  }
}
