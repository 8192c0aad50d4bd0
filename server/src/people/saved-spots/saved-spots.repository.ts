import { Injectable } from '@nestjs/common';

import { type PageQuery, paginateByTime } from '../../common/pagination.js';
import { Database } from '../../database/database.js';
import { selectVisiblePosts } from '../../posts/post.query.js';

@Injectable()
export class SavedSpotsRepository {
  constructor(private readonly database: Database) {}

  async insertSave(
    userId: string,
    postId: string,
    createdAt: Date,
  ): Promise<void> {
    await this.database.query
      .insertInto('savedSpots')
      .values({ userId, postId, createdAt })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }

  async deleteSave(userId: string, postId: string): Promise<void> {
    await this.database.query
      .deleteFrom('savedSpots')
      .where('userId', '=', userId)
      .where('postId', '=', postId)
      .execute();
  }

  listSavedPosts(userId: string, page: PageQuery) {
    const posts = selectVisiblePosts(this.database.query, userId)
      .innerJoin('savedSpots', 'savedSpots.postId', 'posts.id')
      .select('savedSpots.createdAt as savedAt')
      .where('savedSpots.userId', '=', userId);
    return paginateByTime(
      posts,
      {
        timeColumn: 'savedSpots.createdAt',
        idColumn: 'savedSpots.postId',
        direction: 'desc',
      },
      page,
    ).execute();
  }
}
