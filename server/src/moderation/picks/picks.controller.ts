import { Controller, Delete, Get, Param, Put, Query } from '@nestjs/common';

import { Access } from '../../auth/access.decorator.js';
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
import { PicksService } from './picks.service.js';

@Controller()
export class PicksController {
  constructor(private readonly picks: PicksService) {}

  @Get('picks')
  @Responds(postPageSchema)
  listPicks(
    @ViewerId() viewerId: string,
    @Query({ schema: pageQuerySchema }) page: PageQuery,
  ): Promise<Page<Post>> {
    return this.picks.listPicks(viewerId, page);
  }

  @Put('posts/:id/pick')
  @Access('editor')
  @RespondsNoContent()
  pickPost(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.picks.setPick(id, true, viewerId);
  }

  @Delete('posts/:id/pick')
  @Access('editor')
  @RespondsNoContent()
  unpickPost(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.picks.setPick(id, false, viewerId);
  }
}
