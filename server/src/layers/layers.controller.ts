import {
  Body,
  Controller,
  Delete,
  Get,
  HttpStatus,
  Param,
  Patch,
  Post,
  Put,
  Query,
} from '@nestjs/common';

import { ViewerId } from '../auth/session.js';
import { type IdParams, idParamsSchema } from '../common/common.schemas.js';
import type { Page } from '../common/pagination.js';
import { Responds, RespondsNoContent } from '../openapi/responds.decorator.js';
import {
  type Layer,
  type LayerCreation,
  layerCreationSchema,
  type LayerListQuery,
  layerListQuerySchema,
  layerPageSchema,
  layerSchema,
  type LayerSummary,
  type LayerUpdate,
  layerUpdateSchema,
} from './layers.schemas.js';
import { LayersService } from './layers.service.js';

@Controller('layers')
export class LayersController {
  constructor(private readonly layers: LayersService) {}

  @Get()
  @Responds(layerPageSchema)
  listLayers(
    @ViewerId() viewerId: string,
    @Query({ schema: layerListQuerySchema }) query: LayerListQuery,
  ): Promise<Page<LayerSummary>> {
    return this.layers.listLayers(viewerId, query);
  }

  @Post()
  @Responds(layerSchema, HttpStatus.CREATED)
  createLayer(
    @ViewerId() viewerId: string,
    @Body({ schema: layerCreationSchema }) creation: LayerCreation,
  ): Promise<Layer> {
    return this.layers.createLayer(viewerId, creation);
  }

  @Get(':id')
  @Responds(layerSchema)
  getLayer(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<Layer> {
    return this.layers.getLayer(id, viewerId);
  }

  @Patch(':id')
  @Responds(layerSchema)
  updateLayer(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: layerUpdateSchema }) update: LayerUpdate,
  ): Promise<Layer> {
    return this.layers.updateLayer(id, viewerId, update);
  }

  @Delete(':id')
  @RespondsNoContent()
  deleteLayer(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.layers.deleteLayer(id, viewerId);
  }

  @Put(':id/follow')
  @RespondsNoContent()
  followLayer(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.layers.followLayer(id, viewerId);
  }

  @Delete(':id/follow')
  @RespondsNoContent()
  unfollowLayer(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.layers.unfollowLayer(id, viewerId);
  }
}
