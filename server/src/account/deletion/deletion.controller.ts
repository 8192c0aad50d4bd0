import { Controller, Delete, Get } from '@nestjs/common';

import { Access } from '../../auth/access.decorator.js';
import { ViewerId } from '../../auth/session.js';
import {
  Responds,
  RespondsNoContent,
} from '../../openapi/responds.decorator.js';
import {
  type DeletionSummary,
  deletionSummarySchema,
} from './deletion.schemas.js';
import { DeletionService } from './deletion.service.js';

@Controller('me')
@Access('session')
export class DeletionController {
  constructor(private readonly deletion: DeletionService) {}

  @Get('deletion-summary')
  @Responds(deletionSummarySchema)
  getDeletionSummary(@ViewerId() viewerId: string): Promise<DeletionSummary> {
    return this.deletion.getSummary(viewerId);
  }

  @Delete()
  @RespondsNoContent()
  deleteAccount(@ViewerId() viewerId: string): Promise<void> {
    return this.deletion.requestDeletion(viewerId);
  }
}
