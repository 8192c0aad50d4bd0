import { Controller, Get, Query } from '@nestjs/common';

import { Access } from '../../auth/access.decorator.js';
import { ViewerId } from '../../auth/session.js';
import {
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../../common/pagination.js';
import { Responds } from '../../openapi/responds.decorator.js';
import {
  type ModerationAction,
  moderationActionPageSchema,
} from './action-log.schemas.js';
import { ActionLogService } from './action-log.service.js';

@Controller('moderation/actions')
@Access('editor')
export class ActionLogController {
  constructor(private readonly actionLog: ActionLogService) {}

  @Get()
  @Responds(moderationActionPageSchema)
  listActions(
    @ViewerId() viewerId: string,
    @Query({ schema: pageQuerySchema }) page: PageQuery,
  ): Promise<Page<ModerationAction>> {
    return this.actionLog.listActions(viewerId, page);
  }
}
