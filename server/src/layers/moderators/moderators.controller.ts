import {
  Body,
  Controller,
  Delete,
  Get,
  Param,
  Post,
  Put,
  Query,
} from '@nestjs/common';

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
import { layerPageSchema, type LayerSummary } from '../layers.schemas.js';
import {
  type Invitation,
  invitationSchema,
  type ModeratorList,
  moderatorListSchema,
  type ModeratorParams,
  moderatorParamsSchema,
  type Transfer,
  transferSchema,
} from './moderators.schemas.js';
import { ModeratorsService } from './moderators.service.js';
import { OwnershipService } from './ownership.service.js';

@Controller()
export class ModeratorsController {
  constructor(
    private readonly moderators: ModeratorsService,
    private readonly ownership: OwnershipService,
  ) {}

  @Get('layers/:id/moderators')
  @Responds(moderatorListSchema)
  listModerators(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<ModeratorList> {
    return this.moderators.listModerators(id, viewerId);
  }

  @Post('layers/:id/moderators')
  @RespondsNoContent()
  inviteModerator(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: invitationSchema }) { handle }: Invitation,
  ): Promise<void> {
    return this.moderators.inviteModerator(id, viewerId, handle);
  }

  @Delete('layers/:id/moderators/:userId')
  @RespondsNoContent()
  removeModerator(
    @ViewerId() viewerId: string,
    @Param({ schema: moderatorParamsSchema }) { id, userId }: ModeratorParams,
  ): Promise<void> {
    return this.moderators.removeModerator(id, viewerId, userId);
  }

  @Post('layers/:id/invitation/accept')
  @RespondsNoContent()
  acceptInvitation(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.moderators.acceptInvitation(id, viewerId);
  }

  @Put('layers/:id/owner')
  @RespondsNoContent()
  transferLayer(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: transferSchema }) { userId }: Transfer,
  ): Promise<void> {
    return this.ownership.transferLayer(id, viewerId, userId);
  }

  @Get('me/layer-invitations')
  @Responds(layerPageSchema)
  listInvitations(
    @ViewerId() viewerId: string,
    @Query({ schema: pageQuerySchema }) page: PageQuery,
  ): Promise<Page<LayerSummary>> {
    return this.moderators.listInvitations(viewerId, page);
  }
}
