import { Controller, Delete, Get, Param, Query } from '@nestjs/common';

import { ViewerId } from '../auth/session.js';
import { type IdParams, idParamsSchema } from '../common/common.schemas.js';
import {
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../common/pagination.js';
import { Responds, RespondsNoContent } from '../openapi/responds.decorator.js';
import { type Post, postPageSchema } from '../posts/posts.schemas.js';
import {
  type EventPostParams,
  eventPostParamsSchema,
  type ModeratedEventPost,
  moderatedEventPostPageSchema,
} from './event-posts.schemas.js';
import { EventPostsService } from './event-posts.service.js';

@Controller('events/:id')
export class EventPostsController {
  constructor(private readonly eventPosts: EventPostsService) {}

  @Get('posts')
  @Responds(postPageSchema)
  listPosts(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Post>> {
    return this.eventPosts.listPosts(id, viewerId, 'posts', query);
  }

  @Get('streams')
  @Responds(postPageSchema)
  listStreams(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Post>> {
    return this.eventPosts.listPosts(id, viewerId, 'streams', query);
  }

  @Get('moderation/posts')
  @Responds(moderatedEventPostPageSchema)
  listModeratedPosts(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ModeratedEventPost>> {
    return this.eventPosts.listModeratedPosts(id, viewerId, query);
  }

  @Delete('posts/:postId')
  @RespondsNoContent()
  removePost(
    @ViewerId() viewerId: string,
    @Param({ schema: eventPostParamsSchema }) { id, postId }: EventPostParams,
  ): Promise<void> {
    return this.eventPosts.removePost(id, viewerId, postId);
  }
}
