import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import {
  type DomainEventMap,
  OnDomainEvent,
} from '../domain-events/domain-events.js';
import {
  type LinkablePost,
  PostPlacesRepository,
} from './post-places.repository.js';
import { toSearchText } from './search-text.js';
import {
  MERGE_DISTANCE_M,
  type Surroundings,
  SurroundingsService,
} from './surroundings.service.js';

/** Links posts to places, and keeps a community place only while a public post names it. */
@Injectable()
export class PostPlacesService {
  constructor(
    private readonly database: Database,
    private readonly repository: PostPlacesRepository,
    private readonly surroundings: SurroundingsService,
  ) {}

  @OnDomainEvent('post.created')
  async linkNewPost({ postId }: DomainEventMap['post.created']): Promise<void> {
    await this.database.runInTransaction(async () => {
      await this.linkPost(await this.repository.getPost(postId));
    });
  }

  @OnDomainEvent('posts.audienceChanged')
  async relinkPosts({
    postIds,
  }: DomainEventMap['posts.audienceChanged']): Promise<void> {
    await this.database.runInTransaction(async () => {
      await this.leaveCommunityPlaces({
        postIds: await this.repository.listRestrictedPostIds(postIds),
      });
      for (const post of await this.repository.listUnlinkedPublicPosts(
        postIds,
      )) {
        await this.linkPost(post);
      }
    });
  }

  @OnDomainEvent('posts.deleting')
  async leaveCommunityPlaces({
    postIds,
  }: DomainEventMap['posts.deleting']): Promise<void> {
    const placeIds = await this.repository.lockCommunityPlaces(postIds);
    if (placeIds.length > 0) {
      await this.repository.deleteLinks(postIds, placeIds);
      await this.repository.refreshCommunityPlaces(placeIds);
    }
  }

  private async linkPost(post: LinkablePost): Promise<void> {
    const surroundings = await this.surroundings.getSurroundings(post);
    const placeIds = surroundings.enclosingPlaces.map(place => place.id);
    const namedPlaceId = await this.resolvePlaceName(post, surroundings);
    if (namedPlaceId) {
      await this.repository.setNamedPlace(post.id, namedPlaceId);
      placeIds.push(namedPlaceId);
    }
    await this.repository.insertLinks(post.id, placeIds);
  }

  /** Returns the place that the post names. For a public post, it creates a missing one. */
  private async resolvePlaceName(
    { placeName, isPublic, lat, lng }: LinkablePost,
    { nameablePlaces, context, searchContext }: Surroundings,
  ): Promise<string | undefined> {
    const name = placeName ?? '';
    const searchName = toSearchText(name);
    if (!searchName) {
      return undefined;
    }
    const knownPlace = nameablePlaces.find(
      place => place.searchName === searchName,
    );
    if (knownPlace || !isPublic) {
      return knownPlace?.id;
    }
    await this.repository.lockName(searchName);
    const placeId = await this.repository.findCommunityPlaceId(
      searchName,
      { lat, lng },
      MERGE_DISTANCE_M,
    );
    const newPlace = { name, searchName, context, searchContext, lat, lng };
    return placeId ?? this.repository.insertCommunityPlace(newPlace);
  }
}
