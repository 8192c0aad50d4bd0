import { Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { buildPage, type Page } from '../common/pagination.js';
import { Database } from '../database/database.js';
import {
  type DomainEventMap,
  OnDomainEvent,
} from '../domain-events/domain-events.js';
import { createNotFoundError } from '../errors/api-error.js';
import { BoundariesService } from './boundaries/boundaries.service.js';
import { getBoundaryBbox } from './boundaries/boundary-bbox.js';
import type { BoundaryInput } from './boundaries/boundary.schemas.js';
import { LayerAccess } from './layer-access.js';
import { LayerRemovalNotifier } from './layer-removal-notifier.js';
import { LayerMapper } from './layer.mapper.js';
import { LayersRepository } from './layers.repository.js';
import type {
  Layer,
  LayerCreation,
  LayerListQuery,
  LayerSummary,
  LayerUpdate,
} from './layers.schemas.js';
import { ModeratorsRepository } from './moderators/moderators.repository.js';

@Injectable()
export class LayersService {
  constructor(
    private readonly repository: LayersRepository,
    private readonly moderators: ModeratorsRepository,
    private readonly boundaries: BoundariesService,
    private readonly access: LayerAccess,
    private readonly mapper: LayerMapper,
    private readonly removalNotifier: LayerRemovalNotifier,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getLayer(id: string, viewerId: string): Promise<Layer> {
    const row = await this.repository.findVisibleLayer(id, viewerId);
    if (!row) {
      throw createNotFoundError('Layer', id);
    }
    return {
      ...this.mapper.toLayerSummary(row, viewerId),
      boundary: row.boundary,
      bbox: row.boundary && getBoundaryBbox(row.boundary),
      isViewerInvited: row.isViewerInvited,
    };
  }

  async listLayers(
    viewerId: string,
    query: LayerListQuery,
  ): Promise<Page<LayerSummary>> {
    return buildPage(
      await this.repository.listLayers(viewerId, query),
      query.limit,
      row => [row.totalFollowerCount, row.id],
      row => this.mapper.toLayerSummary(row, viewerId),
    );
  }

  /** The owner follows the new Layer, so that it shows under the map's Layers chip. */
  async createLayer(ownerId: string, creation: LayerCreation): Promise<Layer> {
    const shape = await this.buildShape(creation.boundary ?? null);
    const now = this.clock.now();
    return this.database.runInTransaction(async () => {
      const layerId = await this.repository.insertLayer({
        ...creation,
        ...shape,
        ownerId,
        createdAt: now,
      });
      await this.moderators.insertModerator({
        layerId,
        userId: ownerId,
        role: 'owner',
        state: 'active',
        since: now,
      });
      await this.repository.insertFollow(layerId, ownerId, now);
      return this.getLayer(layerId, ownerId);
    });
  }

  /** A new boundary applies to later submissions only. */
  async updateLayer(
    id: string,
    viewerId: string,
    { boundary, ...fields }: LayerUpdate,
  ): Promise<Layer> {
    await this.access.assertOwner(id, viewerId);
    const shape = boundary === undefined ? {} : await this.buildShape(boundary);
    const update = { ...fields, ...shape };
    if (Object.keys(update).length > 0) {
      await this.repository.updateLayer(id, update);
    }
    return this.getLayer(id, viewerId);
  }

  async deleteLayer(id: string, viewerId: string): Promise<void> {
    await this.access.assertOwner(id, viewerId);
    await this.removeLayer(id);
  }

  /** Deletes the Layer without an ownership check, for editors. Its posts stay on the map. */
  removeLayer(id: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      // The lock makes a repeated request wait, and then find nobody to notify.
      await this.repository.lockLayer(id);
      await this.removalNotifier.notifyOfRemoval(id);
      await this.repository.deleteLayer(id);
    });
  }

  async followLayer(id: string, viewerId: string): Promise<void> {
    await this.access.assertVisible(id, viewerId);
    await this.repository.insertFollow(id, viewerId, this.clock.now());
  }

  unfollowLayer(id: string, viewerId: string): Promise<void> {
    return this.repository.deleteFollow(id, viewerId);
  }

  @OnDomainEvent('account.suspended')
  unfollowAllLayers({
    userId,
  }: DomainEventMap['account.suspended']): Promise<void> {
    return this.repository.deleteFollowsOfUser(userId);
  }

  private async buildShape(boundary: BoundaryInput | null) {
    return boundary
      ? {
          type: 'regional' as const,
          boundary: await this.boundaries.buildGeometry(boundary),
        }
      : { type: 'thematic' as const, boundary: null };
  }
}
