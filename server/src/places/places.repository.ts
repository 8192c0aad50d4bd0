import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';

import { type PageQuery, paginateByTime } from '../common/pagination.js';
import { Database } from '../database/database.js';
import { type PostRow, selectVisiblePosts } from '../posts/post.query.js';
import { isPostVisible } from '../visibility/post-visibility.js';
import { HAS_POLYGON, selectVisiblePlaces } from './place.query.js';

@Injectable()
export class PlacesRepository {
  constructor(private readonly database: Database) {}

  findVisiblePlace(id: string, viewerId: string) {
    return selectVisiblePlaces(this.database.query, viewerId)
      .select([
        HAS_POLYGON.as('hasPolygon'),
        sql<boolean>`EXISTS (
          SELECT FROM place_follows WHERE follower_id = ${viewerId} AND place_id = places.id
        )`.as('isFollowed'),
      ])
      .where('places.id', '=', id)
      .executeTakeFirst();
  }

  async countPosts(
    placeId: string,
    viewerId: string,
    maxCount: number,
  ): Promise<number> {
    const { rows } = await sql<{ postCount: number }>`
      SELECT count(*)::integer AS post_count FROM (
        SELECT FROM post_places JOIN posts ON posts.id = post_places.post_id
        WHERE post_places.place_id = ${placeId} AND ${isPostVisible(viewerId)}
        ORDER BY post_places.post_created_at DESC LIMIT ${maxCount}
      ) AS counted_posts
    `.execute(this.database.query);
    return rows[0]?.postCount ?? 0;
  }

  listPosts(
    placeId: string,
    viewerId: string,
    page: PageQuery,
  ): Promise<PostRow[]> {
    return paginateByTime(
      selectVisiblePosts(this.database.query, viewerId)
        .innerJoin('postPlaces', 'postPlaces.postId', 'posts.id')
        .where('postPlaces.placeId', '=', placeId),
      {
        timeColumn: 'postPlaces.postCreatedAt',
        idColumn: 'postPlaces.postId',
        direction: 'desc',
      },
      page,
    ).execute();
  }

  listFollowedPlaces(viewerId: string, page: PageQuery) {
    return paginateByTime(
      selectVisiblePlaces(this.database.query, viewerId)
        .innerJoin('placeFollows', 'placeFollows.placeId', 'places.id')
        .select('placeFollows.createdAt as followedAt')
        .where('placeFollows.followerId', '=', viewerId),
      {
        timeColumn: 'placeFollows.createdAt',
        idColumn: 'placeFollows.placeId',
        direction: 'desc',
      },
      page,
    ).execute();
  }

  /** Inserts nothing when the place has been deleted meanwhile. */
  async insertFollow(
    followerId: string,
    placeId: string,
    createdAt: Date,
  ): Promise<void> {
    await sql`
      INSERT INTO place_follows (follower_id, place_id, created_at)
      SELECT ${followerId}, id, ${createdAt} FROM places WHERE id = ${placeId} FOR KEY SHARE
      ON CONFLICT DO NOTHING
    `.execute(this.database.query);
  }

  async deleteFollow(followerId: string, placeId: string): Promise<void> {
    await this.database.query
      .deleteFrom('placeFollows')
      .where('followerId', '=', followerId)
      .where('placeId', '=', placeId)
      .execute();
  }
}
