import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { type PostRow, selectVisiblePosts } from './post.query.js';

@Injectable()
export class PostsRepository {
  constructor(private readonly database: Database) {}

  findVisiblePost(id: string, viewerId: string): Promise<PostRow | undefined> {
    return selectVisiblePosts(this.database.query, viewerId)
      .where('posts.id', '=', id)
      .executeTakeFirst();
  }
}
