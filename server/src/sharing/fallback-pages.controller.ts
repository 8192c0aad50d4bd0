import { Controller, Get, Param, UseInterceptors } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';

import { Access } from '../auth/access.decorator.js';
import { type IdParams, idParamsSchema } from '../common/common.schemas.js';
import {
  type HandleParams,
  handleParamsSchema,
} from '../users/users.schemas.js';
import { FallbackPageInterceptor } from './fallback-page.interceptor.js';
import type { PageContent } from './page-layout.js';
import { SharingService } from './sharing.service.js';

@Controller()
@Access('public')
@ApiExcludeController()
@UseInterceptors(FallbackPageInterceptor)
export class FallbackPagesController {
  constructor(private readonly sharing: SharingService) {}

  @Get('p/:id')
  getPostPage(
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<PageContent> {
    return this.sharing.getPostContent(id);
  }

  @Get('e/:id')
  getEventPage(
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<PageContent> {
    return this.sharing.getEventContent(id);
  }

  @Get('l/:id')
  getLayerPage(
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<PageContent> {
    return this.sharing.getLayerContent(id);
  }

  @Get('u/:handle')
  getProfilePage(
    @Param({ schema: handleParamsSchema }) { handle }: HandleParams,
  ): Promise<PageContent> {
    return this.sharing.getProfileContent(handle);
  }
}
