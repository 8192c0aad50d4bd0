import { Controller, Get, Query } from '@nestjs/common';

import { ViewerId } from '../auth/session.js';
import type { Page } from '../common/pagination.js';
import { Responds } from '../openapi/responds.decorator.js';
import { type Post, postPageSchema } from '../posts/posts.schemas.js';
import {
  type MapEventsQuery,
  mapEventsQuerySchema,
  type MapFilters,
  mapFiltersSchema,
  type MapPostsQuery,
  mapPostsQuerySchema,
  type MapQuery,
  mapQuerySchema,
} from './map-request.schemas.js';
import {
  type MapBounds,
  mapBoundsSchema,
  type MapContent,
  mapContentSchema,
  type MapEvent,
  mapEventPageSchema,
} from './map-response.schemas.js';
import { MapService } from './map.service.js';

@Controller('map')
export class MapController {
  constructor(private readonly map: MapService) {}

  @Get()
  @Responds(mapContentSchema)
  getMapContent(
    @ViewerId() viewerId: string,
    @Query({ schema: mapQuerySchema }) query: MapQuery,
  ): Promise<MapContent> {
    return this.map.getContent(query, viewerId);
  }

  @Get('bounds')
  @Responds(mapBoundsSchema)
  getMapBounds(
    @ViewerId() viewerId: string,
    @Query({ schema: mapFiltersSchema }) filters: MapFilters,
  ): Promise<MapBounds> {
    return this.map.getBounds(filters, viewerId);
  }

  @Get('posts')
  @Responds(postPageSchema)
  listMapPosts(
    @ViewerId() viewerId: string,
    @Query({ schema: mapPostsQuerySchema }) query: MapPostsQuery,
  ): Promise<Page<Post>> {
    return this.map.listPosts(query, viewerId);
  }

  @Get('events')
  @Responds(mapEventPageSchema)
  listMapEvents(
    @ViewerId() viewerId: string,
    @Query({ schema: mapEventsQuerySchema }) query: MapEventsQuery,
  ): Promise<Page<MapEvent>> {
    return this.map.listEvents(query, viewerId);
  }
}
