import { Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { buildPage, type Page, type PageQuery } from '../common/pagination.js';
import { createNotFoundError } from '../errors/api-error.js';
import { PostMapper } from '../posts/post.mapper.js';
import type { Post } from '../posts/posts.schemas.js';
import { createOutline } from './outline.js';
import { PlaceBoundariesRepository } from './place-boundaries.repository.js';
import { toPlaceSummary } from './place.query.js';
import { PlacesRepository } from './places.repository.js';
import {
  MAX_COUNTED_POST_COUNT,
  type Place,
  type PlaceBoundary,
  type PlaceSummary,
} from './places.schemas.js';

@Injectable()
export class PlacesService {
  constructor(
    private readonly repository: PlacesRepository,
    private readonly boundaries: PlaceBoundariesRepository,
    private readonly postMapper: PostMapper,
    private readonly clock: Clock,
  ) {}

  async getPlace(id: string, viewerId: string): Promise<Place> {
    const place = await this.getVisiblePlace(id, viewerId);
    const postCount = await this.repository.countPosts(
      id,
      viewerId,
      MAX_COUNTED_POST_COUNT + 1,
    );
    return {
      ...toPlaceSummary(place),
      isFollowed: place.isFollowed,
      postCount: Math.min(postCount, MAX_COUNTED_POST_COUNT),
      isPostCountCapped: postCount > MAX_COUNTED_POST_COUNT,
    };
  }

  async listPosts(
    id: string,
    viewerId: string,
    page: PageQuery,
  ): Promise<Page<Post>> {
    await this.getVisiblePlace(id, viewerId);
    const rows = await this.repository.listPosts(id, viewerId, page);
    return this.postMapper.toPostPage(rows, page.limit, viewerId);
  }

  /** Derives a region's boundary on its first request: doing all of them would slow the load. */
  async getBoundary(id: string, viewerId: string): Promise<PlaceBoundary> {
    const place = await this.getVisiblePlace(id, viewerId);
    let boundary = await this.boundaries.findBoundary(id);
    if (!boundary && (place.hasPolygon || place.kind === 'country')) {
      await this.boundaries.insertBoundary(place);
      boundary = await this.boundaries.findBoundary(id);
    }
    return boundary?.coordinates.length
      ? { type: 'region', boundary }
      : {
          type: 'outline',
          boundary: createOutline(toPlaceSummary(place).bounds),
        };
  }

  async followPlace(id: string, viewerId: string): Promise<void> {
    await this.getVisiblePlace(id, viewerId);
    await this.repository.insertFollow(viewerId, id, this.clock.now());
  }

  unfollowPlace(id: string, viewerId: string): Promise<void> {
    return this.repository.deleteFollow(viewerId, id);
  }

  async listFollowedPlaces(
    viewerId: string,
    page: PageQuery,
  ): Promise<Page<PlaceSummary>> {
    return buildPage(
      await this.repository.listFollowedPlaces(viewerId, page),
      page.limit,
      row => [row.followedAt, row.id],
      toPlaceSummary,
    );
  }

  private async getVisiblePlace(id: string, viewerId: string) {
    const place = await this.repository.findVisiblePlace(id, viewerId);
    if (!place) {
      throw createNotFoundError('Place', id);
    }
    return place;
  }
}
