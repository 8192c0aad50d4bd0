import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import {
  buildPage,
  type Page,
  type PageQuery,
} from '../../common/pagination.js';
import { PostMapper } from '../../posts/post.mapper.js';
import type { Post } from '../../posts/posts.schemas.js';
import { PostsService } from '../../posts/posts.service.js';
import { SavedSpotsRepository } from './saved-spots.repository.js';

@Injectable()
export class SavedSpotsService {
  constructor(
    private readonly repository: SavedSpotsRepository,
    private readonly posts: PostsService,
    private readonly postMapper: PostMapper,
    private readonly clock: Clock,
  ) {}

  async savePost(postId: string, viewerId: string): Promise<void> {
    const { id } = await this.posts.getPost(postId, viewerId);
    await this.repository.insertSave(viewerId, id, this.clock.now());
  }

  unsavePost(postId: string, viewerId: string): Promise<void> {
    return this.repository.deleteSave(viewerId, postId);
  }

  /** Lists the saved posts that the viewer may still see, most recently saved first. */
  async listSavedPosts(viewerId: string, page: PageQuery): Promise<Page<Post>> {
    return buildPage(
      await this.repository.listSavedPosts(viewerId, page),
      page.limit,
      row => [row.savedAt, row.id],
      row => this.postMapper.toPost(row, viewerId),
    );
  }
}
