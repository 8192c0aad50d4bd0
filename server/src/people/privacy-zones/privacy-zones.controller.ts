import {
  Body,
  Controller,
  Delete,
  Get,
  HttpStatus,
  Param,
  Post,
  Put,
} from '@nestjs/common';

import { ViewerId } from '../../auth/session.js';
import { type IdParams, idParamsSchema } from '../../common/common.schemas.js';
import {
  Responds,
  RespondsNoContent,
} from '../../openapi/responds.decorator.js';
import {
  type PrivacyZone,
  type PrivacyZoneInput,
  privacyZoneInputSchema,
  type PrivacyZoneList,
  privacyZoneListSchema,
  privacyZoneSchema,
} from './privacy-zones.schemas.js';
import { PrivacyZonesService } from './privacy-zones.service.js';

@Controller('me/privacy-zones')
export class PrivacyZonesController {
  constructor(private readonly zones: PrivacyZonesService) {}

  @Get()
  @Responds(privacyZoneListSchema)
  async listZones(@ViewerId() viewerId: string): Promise<PrivacyZoneList> {
    return { items: await this.zones.listZones(viewerId) };
  }

  @Post()
  @Responds(privacyZoneSchema, HttpStatus.CREATED)
  createZone(
    @ViewerId() viewerId: string,
    @Body({ schema: privacyZoneInputSchema }) input: PrivacyZoneInput,
  ): Promise<PrivacyZone> {
    return this.zones.createZone(viewerId, input);
  }

  @Put(':id')
  @Responds(privacyZoneSchema)
  updateZone(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: privacyZoneInputSchema }) input: PrivacyZoneInput,
  ): Promise<PrivacyZone> {
    return this.zones.updateZone(id, viewerId, input);
  }

  @Delete(':id')
  @RespondsNoContent()
  deleteZone(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.zones.deleteZone(id, viewerId);
  }
}
