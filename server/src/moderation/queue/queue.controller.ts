import { Body, Controller, Get, Post, Query } from '@nestjs/common';

import { Access } from '../../auth/access.decorator.js';
import { ViewerId } from '../../auth/session.js';
import { type PageQuery, pageQuerySchema } from '../../common/pagination.js';
import {
  Responds,
  RespondsNoContent,
} from '../../openapi/responds.decorator.js';
import { type ReportTarget, reportTargetSchema } from '../report-target.js';
import { type QueuePage, queuePageSchema } from './queue.schemas.js';
import { QueueService } from './queue.service.js';
import { ReportDecisionsService } from './report-decisions.service.js';

@Controller('moderation')
@Access('editor')
export class QueueController {
  constructor(
    private readonly queue: QueueService,
    private readonly decisions: ReportDecisionsService,
  ) {}

  @Get('queue')
  @Responds(queuePageSchema)
  listQueue(
    @ViewerId() viewerId: string,
    @Query({ schema: pageQuerySchema }) page: PageQuery,
  ): Promise<QueuePage> {
    return this.queue.listQueue(viewerId, page);
  }

  @Post('dismissals')
  @RespondsNoContent()
  dismissReports(
    @ViewerId() viewerId: string,
    @Body({ schema: reportTargetSchema }) target: ReportTarget,
  ): Promise<void> {
    return this.decisions.dismissReports(target, viewerId);
  }

  @Post('removals')
  @RespondsNoContent()
  removeTarget(
    @ViewerId() viewerId: string,
    @Body({ schema: reportTargetSchema }) target: ReportTarget,
  ): Promise<void> {
    return this.decisions.removeTarget(target, viewerId);
  }
}
