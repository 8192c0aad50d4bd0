import { Injectable } from '@nestjs/common';

import { type PageQuery, paginateByTime } from '../../common/pagination.js';
import { Database } from '../../database/database.js';
import {
  NEWEST_POSTS_FIRST,
  type PostRow,
  selectVisiblePosts,
} from '../../posts/post.query.js';
import {
  isPostReviewable,
  isPostVisible,
} from '../../visibility/post-visibility.js';

@Injectable()
export class PicksRepository {
  constructor(private readonly database: Database) {}

  /** The lock keeps the author from restricting the post while it becomes a pick. */
  lockPost(postId: string, editorId: string) {
    return this.database.query
      .selectFrom('posts')
      .select(['authorId', 'visibility', 'editorPick'])
      .where('id', '=', postId)
      .where(post =>
        post.or([isPostVisible(editorId), isPostReviewable(editorId)]),
      )
      .forNoKeyUpdate()
      .executeTakeFirst();
  }

  async updatePick(postId: string, editorPick: boolean): Promise<void> {
    await this.database.query
      .updateTable('posts')
      .set({ editorPick })
      .where('id', '=', postId)
      .execute();
  }

  listPicks(viewerId: string, page: PageQuery): Promise<PostRow[]> {
    const picks = selectVisiblePosts(this.database.query, viewerId).where(
      'posts.editorPick',
      '=',
      true,
    );
    return paginateByTime(picks, NEWEST_POSTS_FIRST, page).execute();
  }
}
