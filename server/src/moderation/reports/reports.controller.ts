import { Body, Controller, Post } from '@nestjs/common';

import { ViewerId } from '../../auth/session.js';
import { HOUR_MS } from '../../common/clock.js';
import { RespondsNoContent } from '../../openapi/responds.decorator.js';
import { RouteRateLimit } from '../../rate-limits/rate-limit.guard.js';
import { type ReportInput, reportInputSchema } from './reports.schemas.js';
import { ReportsService } from './reports.service.js';

@Controller('reports')
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Post()
  @RouteRateLimit({ name: 'reports', maxCount: 60, windowMs: HOUR_MS })
  @RespondsNoContent()
  createReport(
    @ViewerId() viewerId: string,
    @Body({ schema: reportInputSchema }) input: ReportInput,
  ): Promise<void> {
    return this.reports.createReport(input, viewerId);
  }
}
