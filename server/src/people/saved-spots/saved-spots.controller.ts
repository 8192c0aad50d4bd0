import { Controller, Delete, Get, Param, Put, Query } from '@nestjs/common';

import { ViewerId } from '../../auth/session.js';
import { type IdParams, idParamsSchema } from '../../common/common.schemas.js';
import {
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../../common/pagination.js';
import {
  Responds,
  RespondsNoContent,
} from '../../openapi/responds.decorator.js';
import { type Post, postPageSchema } from '../../posts/posts.schemas.js';
import { SavedSpotsService } from './saved-spots.service.js';

@Controller()
export class SavedSpotsController {
  constructor(private readonly savedSpots: SavedSpotsService) {}

  @Put('posts/:id/save')
  @RespondsNoContent()
  savePost(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.savedSpots.savePost(id, viewerId);
  }

  @Delete('posts/:id/save')
  @RespondsNoContent()
  unsavePost(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.savedSpots.unsavePost(id, viewerId);
  }

  @Get('me/saved-spots')
  @Responds(postPageSchema)
  listSavedPosts(
    @ViewerId() viewerId: string,
    @Query({ schema: pageQuerySchema }) page: PageQuery,
  ): Promise<Page<Post>> {
    return this.savedSpots.listSavedPosts(viewerId, page);
  }
}
