import { Injectable } from '@nestjs/common';

import type { ModeratorRole } from '../database/tables.generated.js';
import { ApiError, createNotFoundError } from '../errors/api-error.js';
import { LayersRepository } from './layers.repository.js';

/** Checks a viewer's role in a Layer. Each method throws `not_found` for a hidden Layer. */
@Injectable()
export class LayerAccess {
  constructor(private readonly repository: LayersRepository) {}

  async getRole(
    layerId: string,
    viewerId: string,
  ): Promise<ModeratorRole | null> {
    const row = await this.repository.findViewerRole(layerId, viewerId);
    if (!row) {
      throw createNotFoundError('Layer', layerId);
    }
    return row.role;
  }

  async assertVisible(layerId: string, viewerId: string): Promise<void> {
    await this.getRole(layerId, viewerId);
  }

  async assertModerator(layerId: string, viewerId: string): Promise<void> {
    if ((await this.getRole(layerId, viewerId)) === null) {
      throw new ApiError(
        'forbidden',
        `Only a moderator of Layer ${layerId} may do this`,
      );
    }
  }

  async assertOwner(layerId: string, viewerId: string): Promise<void> {
    if ((await this.getRole(layerId, viewerId)) !== 'owner') {
      throw new ApiError(
        'forbidden',
        `Only the owner of Layer ${layerId} may do this`,
      );
    }
  }

  /** Locks the Layer until the transaction ends, so that `viewerId` stays its owner. */
  async lockOwnedLayer(layerId: string, viewerId: string): Promise<void> {
    await this.repository.lockLayer(layerId);
    await this.assertOwner(layerId, viewerId);
  }
}
