import { Injectable } from '@nestjs/common';

import { Database } from '../../database/database.js';
import {
  type DomainEventMap,
  OnDomainEvent,
} from '../../domain-events/domain-events.js';
import { createNotFoundError } from '../../errors/api-error.js';
import { NotificationsService } from '../../notifications/notifications.service.js';
import { LayerAccess } from '../layer-access.js';
import { LayerRemovalNotifier } from '../layer-removal-notifier.js';
import { LayersRepository } from '../layers.repository.js';
import { ModeratorsRepository } from './moderators.repository.js';

/** Passes a Layer to a co-moderator, at its owner's request or when the owner's account ends. */
@Injectable()
export class OwnershipService {
  constructor(
    private readonly repository: ModeratorsRepository,
    private readonly layers: LayersRepository,
    private readonly access: LayerAccess,
    private readonly removalNotifier: LayerRemovalNotifier,
    private readonly notifications: NotificationsService,
    private readonly database: Database,
  ) {}

  /** The former owner stays as a co-moderator. */
  transferLayer(
    layerId: string,
    ownerId: string,
    newOwnerId: string,
  ): Promise<void> {
    return this.database.runInTransaction(async () => {
      await this.access.lockOwnedLayer(layerId, ownerId);
      const candidateIds = await this.listSuccessorIds(layerId, ownerId);
      if (!candidateIds.includes(newOwnerId)) {
        throw createNotFoundError('Active co-moderator', newOwnerId);
      }
      await this.changeOwner(layerId, newOwnerId);
    });
  }

  /** A Layer without a successor is hidden, and then deleted, with its owner's account. */
  @OnDomainEvent('account.suspended')
  @OnDomainEvent('account.deleting')
  async transferOwnedLayers({
    userId,
  }: DomainEventMap['account.deleting']): Promise<void> {
    for (const layerId of await this.repository.listOwnedLayerIds(userId)) {
      await this.database.runInTransaction(async () => {
        await this.layers.lockLayer(layerId);
        const [successorId] = await this.listSuccessorIds(layerId, userId);
        if (successorId) {
          await this.changeOwner(layerId, successorId);
        } else {
          await this.removalNotifier.notifyOfRemoval(layerId);
        }
      });
    }
  }

  /** Lists the active co-moderators, longest-serving first. */
  private async listSuccessorIds(
    layerId: string,
    ownerId: string,
  ): Promise<string[]> {
    const moderators = await this.repository.listModerators(layerId, ownerId);
    return moderators
      .filter(({ role, state }) => role === 'co' && state === 'active')
      .map(({ user }) => user.id);
  }

  private async changeOwner(layerId: string, ownerId: string): Promise<void> {
    await this.layers.updateLayer(layerId, { ownerId });
    await this.repository.assignRoles(layerId, ownerId);
    await this.repository.deleteBlockedModerators(layerId, ownerId);
    await this.notifications.notify({
      type: 'layer_transferred',
      recipientIds: [ownerId],
      layerId,
    });
  }
}
