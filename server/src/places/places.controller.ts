import { Controller, Delete, Get, Param, Put, Query } from '@nestjs/common';

import { ViewerId } from '../auth/session.js';
import {
  type Coordinate,
  coordinateQuerySchema,
  type IdParams,
  idParamsSchema,
} from '../common/common.schemas.js';
import {
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../common/pagination.js';
import { Responds, RespondsNoContent } from '../openapi/responds.decorator.js';
import { type Post, postPageSchema } from '../posts/posts.schemas.js';
import { PlaceSearchService } from './place-search.service.js';
import {
  type Place,
  type PlaceBoundary,
  placeBoundarySchema,
  type PlaceList,
  placeListSchema,
  placePageSchema,
  placeSchema,
  type PlaceSearchQuery,
  placeSearchQuerySchema,
  type PlaceSummary,
  type ReverseLookup,
  reverseLookupSchema,
} from './places.schemas.js';
import { PlacesService } from './places.service.js';
import { SurroundingsService } from './surroundings.service.js';

@Controller()
export class PlacesController {
  constructor(
    private readonly places: PlacesService,
    private readonly search: PlaceSearchService,
    private readonly surroundings: SurroundingsService,
  ) {}

  @Get('places/search')
  @Responds(placeListSchema)
  async searchPlaces(
    @ViewerId() viewerId: string,
    @Query({ schema: placeSearchQuerySchema }) query: PlaceSearchQuery,
  ): Promise<PlaceList> {
    return { items: await this.search.searchPlaces(query, viewerId) };
  }

  @Get('places/reverse')
  @Responds(reverseLookupSchema)
  async findPlaceName(
    @ViewerId() viewerId: string,
    @Query({ schema: coordinateQuerySchema }) coordinate: Coordinate,
  ): Promise<ReverseLookup> {
    const name = await this.surroundings.findPlaceName(coordinate, viewerId);
    return { name: name ?? null };
  }

  @Get('places/:id')
  @Responds(placeSchema)
  getPlace(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<Place> {
    return this.places.getPlace(id, viewerId);
  }

  @Get('places/:id/posts')
  @Responds(postPageSchema)
  listPlacePosts(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: pageQuerySchema }) page: PageQuery,
  ): Promise<Page<Post>> {
    return this.places.listPosts(id, viewerId, page);
  }

  @Get('places/:id/boundary')
  @Responds(placeBoundarySchema)
  getPlaceBoundary(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<PlaceBoundary> {
    return this.places.getBoundary(id, viewerId);
  }

  @Put('places/:id/follow')
  @RespondsNoContent()
  followPlace(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.places.followPlace(id, viewerId);
  }

  @Delete('places/:id/follow')
  @RespondsNoContent()
  unfollowPlace(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.places.unfollowPlace(id, viewerId);
  }

  @Get('me/followed-places')
  @Responds(placePageSchema)
  listFollowedPlaces(
    @ViewerId() viewerId: string,
    @Query({ schema: pageQuerySchema }) page: PageQuery,
  ): Promise<Page<PlaceSummary>> {
    return this.places.listFollowedPlaces(viewerId, page);
  }
}
