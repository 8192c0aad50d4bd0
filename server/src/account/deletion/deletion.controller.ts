import { Controller, Delete, Get, Param } from '@nestjs/common';

import { Access } from '../../auth/access.decorator.js';
import { ViewerId } from '../../auth/session.js';
import { type IdParams, idParamsSchema } from '../../common/common.schemas.js';
import {
  Responds,
  RespondsNoContent,
} from '../../openapi/responds.decorator.js';
import {
  type DeletionStatus,
  deletionStatusSchema,
  type DeletionSummary,
  deletionSummarySchema,
} from './deletion.schemas.js';
import { DeletionService } from './deletion.service.js';

@Controller()
@Access('session')
export class DeletionController {
  constructor(private readonly deletion: DeletionService) {}

  @Get('me/deletion-summary')
  @Responds(deletionSummarySchema)
  getDeletionSummary(@ViewerId() viewerId: string): Promise<DeletionSummary> {
    return this.deletion.getSummary(viewerId);
  }

  /** Public, because the phone that still holds a deleted account's drafts has no session. */
  @Get('users/:id/deletion-status')
  @Access('public')
  @Responds(deletionStatusSchema)
  getDeletionStatus(
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<DeletionStatus> {
    return this.deletion.getStatus(id);
  }

  @Delete('me')
  @RespondsNoContent()
  deleteAccount(@ViewerId() viewerId: string): Promise<void> {
    return this.deletion.requestDeletion(viewerId);
  }
}
