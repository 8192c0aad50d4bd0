import { Injectable } from '@nestjs/common';
import type { Updateable } from 'kysely';

import { type PageQuery, paginateByTime } from '../common/pagination.js';
import { Database } from '../database/database.js';
import { isAnyUuid } from '../database/expressions.js';
import type { Posts } from '../database/tables.generated.js';
import { isPostVisible } from '../visibility/post-visibility.js';
import {
  NEWEST_POSTS_FIRST,
  type PostRow,
  selectVisiblePosts,
} from './post.query.js';

@Injectable()
export class PostsRepository {
  constructor(private readonly database: Database) {}

  findVisiblePost(id: string, viewerId: string): Promise<PostRow | undefined> {
    return selectVisiblePosts(this.database.query, viewerId)
      .where('posts.id', '=', id)
      .executeTakeFirst();
  }

  listVisiblePosts(
    authorId: string,
    viewerId: string,
    page: PageQuery,
  ): Promise<PostRow[]> {
    const query = selectVisiblePosts(this.database.query, viewerId).where(
      'posts.authorId',
      '=',
      authorId,
    );
    return paginateByTime(query, NEWEST_POSTS_FIRST, page).execute();
  }

  lockVisiblePost(id: string, viewerId: string) {
    return this.database.query
      .selectFrom('posts')
      .select(['authorId', 'caption', 'visibility', 'editorPick'])
      .where('id', '=', id)
      .where(isPostVisible(viewerId))
      .forNoKeyUpdate()
      .executeTakeFirst();
  }

  /** Returns the ids that exist. The fixed order prevents a deadlock between two callers. */
  async lockPosts(ids: string[]): Promise<string[]> {
    const rows = await this.database.query
      .selectFrom('posts')
      .select('id')
      .where(isAnyUuid('id', ids))
      .orderBy('id')
      .forUpdate()
      .execute();
    return rows.map(row => row.id);
  }

  async listPostIds(authorId: string, limit: number): Promise<string[]> {
    const rows = await this.selectPostIds(authorId, limit).execute();
    return rows.map(row => row.id);
  }

  async listSharedPostIds(authorId: string, limit: number): Promise<string[]> {
    const rows = await this.selectPostIds(authorId, limit)
      .where('visibility', '!=', 'private')
      .execute();
    return rows.map(row => row.id);
  }

  async updatePosts(ids: string[], update: Updateable<Posts>): Promise<void> {
    await this.database.query
      .updateTable('posts')
      .set(update)
      .where(isAnyUuid('id', ids))
      .execute();
  }

  /** Records the ids as deleted, and returns the ids of the posts' media. */
  async deletePosts(ids: string[]): Promise<string[]> {
    const rows = await this.database.query
      .deleteFrom('posts')
      .where(isAnyUuid('id', ids))
      .returning(['id', 'authorId', 'mediaId'])
      .execute();
    if (rows.length > 0) {
      await this.database.query
        .insertInto('deletedPosts')
        .values(rows.map(({ id, authorId }) => ({ id, authorId })))
        .execute();
    }
    return rows.map(row => row.mediaId);
  }

  private selectPostIds(authorId: string, limit: number) {
    return this.database.query
      .selectFrom('posts')
      .select('id')
      .where('authorId', '=', authorId)
      .limit(limit);
  }
}
