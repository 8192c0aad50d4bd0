import { Injectable } from '@nestjs/common';
import { type Insertable, sql } from 'kysely';

import { Database } from '../database/database.js';
import type { Posts } from '../database/tables.generated.js';

interface PostIdUsage {
  authorId: string;
  /** Null when the post was deleted by its author or removed by an editor. */
  mediaId: string | null;
}

@Injectable()
export class PublishingRepository {
  constructor(private readonly database: Database) {}

  /** Makes concurrent requests with the same post id wait until this transaction ends. */
  lockPostId(id: string): Promise<void> {
    return this.database.lockKey(`post:${id}`);
  }

  /** Reads both tables in one statement, so that a concurrent deletion shows in exactly one. */
  async findPostIdUsage(id: string): Promise<PostIdUsage | undefined> {
    const { rows } = await sql<PostIdUsage>`
      SELECT author_id, CASE WHEN status = 'active' THEN media_id END AS media_id
      FROM posts WHERE id = ${id}
      UNION ALL
      SELECT author_id, NULL FROM deleted_posts WHERE id = ${id}
    `.execute(this.database.query);
    return rows[0];
  }

  async insertPost(values: Insertable<Posts>): Promise<void> {
    await this.database.query.insertInto('posts').values(values).execute();
  }
}
