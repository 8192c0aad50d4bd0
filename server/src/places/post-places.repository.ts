import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';

import type { Coordinate } from '../common/common.schemas.js';
import { Database } from '../database/database.js';
import { isAnyUuid } from '../database/expressions.js';
import { getBoundsAround, isInBounds, selectDistanceM } from './bounds.js';

/** Ranks a community place with a small town in search. */
const COMMUNITY_IMPORTANCE = 3;

export interface LinkablePost extends Coordinate {
  id: string;
  placeName: string | null;
  /** Only such a post creates or joins a community place. */
  isPublic: boolean;
}

interface NewCommunityPlace extends Coordinate {
  name: string;
  searchName: string;
  context: string;
  searchContext: string;
}

const IS_PUBLIC = sql<boolean>`(posts.visibility = 'public' AND posts.status = 'active')`;

@Injectable()
export class PostPlacesRepository {
  constructor(private readonly database: Database) {}

  getPost(postId: string): Promise<LinkablePost> {
    return this.selectPosts([postId]).executeTakeFirstOrThrow();
  }

  listUnlinkedPublicPosts(postIds: string[]): Promise<LinkablePost[]> {
    return this.selectPosts(postIds)
      .where('placeId', 'is', null)
      .where('placeName', 'is not', null)
      .where(IS_PUBLIC)
      .orderBy('placeName')
      .execute();
  }

  async listRestrictedPostIds(postIds: string[]): Promise<string[]> {
    const posts = await this.selectPosts(postIds)
      .where(sql<boolean>`NOT ${IS_PUBLIC}`)
      .execute();
    return posts.map(post => post.id);
  }

  /** Until the transaction ends, no other one can create a place with this name. */
  lockName(searchName: string): Promise<void> {
    return this.database.lockKey(`place-name:${searchName}`);
  }

  /** Locks the place that it finds against deletion. */
  async findCommunityPlaceId(
    searchName: string,
    coordinate: Coordinate,
    maxDistanceM: number,
  ): Promise<string | undefined> {
    const distanceM = selectDistanceM(coordinate, sql`lat`, sql`lng`);
    const place = await this.database.query
      .selectFrom('places')
      .select('id')
      .where('kind', '=', sql.lit('community'))
      .where('searchName', '=', searchName)
      .where(isInBounds('places', getBoundsAround(coordinate, maxDistanceM)))
      .where(distanceM, '<=', maxDistanceM)
      .orderBy(distanceM)
      .limit(1)
      .forKeyShare()
      .executeTakeFirst();
    return place?.id;
  }

  async insertCommunityPlace(place: NewCommunityPlace): Promise<string> {
    const { id } = await this.database.query
      .insertInto('places')
      .values({
        ...place,
        kind: 'community',
        importance: COMMUNITY_IMPORTANCE,
        isProminent: true,
        radiusM: 0,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  }

  async setNamedPlace(postId: string, placeId: string): Promise<void> {
    await this.database.query
      .updateTable('posts')
      .set({ placeId })
      .where('id', '=', postId)
      .execute();
  }

  async insertLinks(postId: string, placeIds: string[]): Promise<void> {
    await sql`
      INSERT INTO post_places (post_id, place_id, post_created_at, post_geohash_key)
      SELECT id, unnest(${placeIds}::uuid[]), created_at, geohash_key FROM posts WHERE id = ${postId}
      ON CONFLICT DO NOTHING
    `.execute(this.database.query);
  }

  /** Locks in id order, so that two transactions cannot wait for each other. */
  async lockCommunityPlaces(postIds: string[]): Promise<string[]> {
    const { rows } = await sql<{ id: string }>`
      SELECT id FROM places
      WHERE kind = 'community' AND id IN (SELECT place_id FROM posts WHERE ${isAnyUuid('id', postIds)})
      ORDER BY id FOR UPDATE
    `.execute(this.database.query);
    return rows.map(row => row.id);
  }

  async deleteLinks(postIds: string[], placeIds: string[]): Promise<void> {
    await this.database.query
      .updateTable('posts')
      .set({ placeId: null })
      .where(isAnyUuid('id', postIds))
      .where(isAnyUuid('placeId', placeIds))
      .execute();
    await this.database.query
      .deleteFrom('postPlaces')
      .where(isAnyUuid('postId', postIds))
      .where(isAnyUuid('placeId', placeIds))
      .execute();
  }

  /** Deletes the places that have no post left, and resets the others to their oldest post. */
  async refreshCommunityPlaces(placeIds: string[]): Promise<void> {
    await sql`
      DELETE FROM places
      WHERE ${isAnyUuid('id', placeIds)} AND NOT EXISTS (SELECT FROM posts WHERE place_id = places.id)
    `.execute(this.database.query);
    await sql`
      UPDATE places SET (name, lat, lng) = (
        SELECT place_name, lat, lng FROM posts
        WHERE place_id = places.id ORDER BY created_at, id LIMIT 1
      )
      WHERE ${isAnyUuid('id', placeIds)}
    `.execute(this.database.query);
  }

  private selectPosts(postIds: string[]) {
    return this.database.query
      .selectFrom('posts')
      .select(['id', 'lat', 'lng', 'placeName'])
      .select(IS_PUBLIC.as('isPublic'))
      .where(isAnyUuid('id', postIds));
  }
}
