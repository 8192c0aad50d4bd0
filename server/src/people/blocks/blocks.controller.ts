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
import { type Person, personPageSchema } from '../people.schemas.js';
import { BlocksService } from './blocks.service.js';

@Controller()
export class BlocksController {
  constructor(private readonly blocks: BlocksService) {}

  @Put('users/:id/block')
  @RespondsNoContent()
  blockUser(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.blocks.blockUser({ blockerId: viewerId, blockedId: id });
  }

  @Delete('users/:id/block')
  @RespondsNoContent()
  unblockUser(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.blocks.unblockUser({ blockerId: viewerId, blockedId: id });
  }

  @Get('me/blocks')
  @Responds(personPageSchema)
  listBlockedPeople(
    @ViewerId() viewerId: string,
    @Query({ schema: pageQuerySchema }) page: PageQuery,
  ): Promise<Page<Person>> {
    return this.blocks.listBlockedPeople(viewerId, page);
  }
}
