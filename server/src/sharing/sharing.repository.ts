import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { type PostRow, selectVisiblePosts } from '../posts/post.query.js';
import { isLayerVisible } from '../visibility/layer-visibility.js';
import { ANONYMOUS_VIEWER_ID } from '../visibility/relations.js';
import { IS_USER_ACTIVE } from '../visibility/user-visibility.js';

const GRID_POST_COUNT = 6;

/** Reads public content only. */
@Injectable()
export class SharingRepository {
  constructor(private readonly database: Database) {}

  findLayer(id: string) {
    return this.database.query
      .selectFrom('layers')
      .select(['name', 'type', 'rules'])
      .where('id', '=', id)
      .where(isLayerVisible(ANONYMOUS_VIEWER_ID))
      .executeTakeFirst();
  }

  findProfile(handle: string) {
    return this.database.query
      .selectFrom('users')
      .select(['id', 'displayName', 'bio', 'avatarMediaId'])
      .where('handle', '=', handle)
      .where(IS_USER_ACTIVE)
      .executeTakeFirst();
  }

  listEventPosts(eventId: string): Promise<PostRow[]> {
    return this.selectGridPosts()
      .where('posts.eventId', '=', eventId)
      .orderBy('posts.createdAt', 'desc')
      .execute();
  }

  listLayerPosts(layerId: string): Promise<PostRow[]> {
    return this.selectGridPosts()
      .innerJoin('layerSubmissions', 'layerSubmissions.postId', 'posts.id')
      .where('layerSubmissions.layerId', '=', layerId)
      .where('layerSubmissions.state', '=', 'approved')
      .orderBy('layerSubmissions.createdAt', 'desc')
      .execute();
  }

  listAuthorPosts(authorId: string): Promise<PostRow[]> {
    return this.selectGridPosts()
      .where('posts.authorId', '=', authorId)
      .orderBy('posts.createdAt', 'desc')
      .execute();
  }

  private selectGridPosts() {
    return selectVisiblePosts(this.database.query, ANONYMOUS_VIEWER_ID)
      .where('media.thumbhash', 'is not', null)
      .limit(GRID_POST_COUNT);
  }
}
