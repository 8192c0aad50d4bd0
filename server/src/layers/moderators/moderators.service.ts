import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import {
  buildPage,
  type Page,
  type PageQuery,
} from '../../common/pagination.js';
import { LIMITS } from '../../config/limits.js';
import { Database } from '../../database/database.js';
import {
  type DomainEventMap,
  OnDomainEvent,
} from '../../domain-events/domain-events.js';
import { ApiError, createNotFoundError } from '../../errors/api-error.js';
import { NotificationsService } from '../../notifications/notifications.service.js';
import { UserMapper } from '../../users/user.mapper.js';
import { LayerAccess } from '../layer-access.js';
import { LayerMapper } from '../layer.mapper.js';
import { LayersRepository } from '../layers.repository.js';
import type { LayerSummary } from '../layers.schemas.js';
import { ModeratorsRepository } from './moderators.repository.js';
import type { ModeratorList } from './moderators.schemas.js';

@Injectable()
export class ModeratorsService {
  constructor(
    private readonly repository: ModeratorsRepository,
    private readonly layers: LayersRepository,
    private readonly access: LayerAccess,
    private readonly layerMapper: LayerMapper,
    private readonly userMapper: UserMapper,
    private readonly notifications: NotificationsService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Only moderators see open invitations. */
  async listModerators(
    layerId: string,
    viewerId: string,
  ): Promise<ModeratorList> {
    const viewerRole = await this.access.getRole(layerId, viewerId);
    const rows = await this.repository.listModerators(layerId, viewerId);
    return {
      items: rows
        .filter(({ state }) => state === 'active' || viewerRole !== null)
        .map(row => ({
          ...row,
          user: this.userMapper.toUserSummary(row.user, viewerId),
        })),
    };
  }

  async listInvitations(
    viewerId: string,
    page: PageQuery,
  ): Promise<Page<LayerSummary>> {
    return buildPage(
      await this.repository.listInvitations(viewerId, page),
      page.limit,
      row => [row.since, row.id],
      row => this.layerMapper.toLayerSummary(row, viewerId),
    );
  }

  inviteModerator(
    layerId: string,
    ownerId: string,
    handle: string,
  ): Promise<void> {
    return this.runAsOwner(layerId, ownerId, async () => {
      const userId = await this.repository.findInviteeId(handle, ownerId);
      if (!userId) {
        throw new ApiError('invitee_not_found', `No user has handle ${handle}`);
      }
      const moderators = await this.repository.listModerators(layerId, ownerId);
      if (moderators.some(({ user }) => user.id === userId)) {
        throw new ApiError(
          'moderator_exists',
          `${handle} is already a moderator or invited`,
        );
      }
      if (moderators.length >= LIMITS.maxLayerModeratorCount) {
        throw new ApiError(
          'moderator_limit_reached',
          `A Layer has at most ${LIMITS.maxLayerModeratorCount} moderators`,
        );
      }
      await this.repository.insertModerator({
        layerId,
        userId,
        role: 'co',
        state: 'invited',
        since: this.clock.now(),
      });
      await this.notifications.notify({
        type: 'layer_invitation',
        recipientIds: [userId],
        actorId: ownerId,
        layerId,
      });
    });
  }

  async acceptInvitation(layerId: string, viewerId: string): Promise<void> {
    await this.repository.activateInvitation(
      layerId,
      viewerId,
      this.clock.now(),
    );
    if ((await this.access.getRole(layerId, viewerId)) === null) {
      throw createNotFoundError('Invitation to Layer', layerId);
    }
  }

  /** The owner removes a co-moderator or an invitation; anyone else leaves or declines. */
  removeModerator(
    layerId: string,
    viewerId: string,
    userId: string,
  ): Promise<void> {
    return this.database.runInTransaction(async () => {
      await this.layers.lockLayer(layerId);
      const isOwner =
        (await this.access.getRole(layerId, viewerId)) === 'owner';
      if (isOwner && userId === viewerId) {
        throw new ApiError(
          'forbidden',
          'The owner must transfer the Layer before leaving it',
        );
      }
      if (!isOwner && userId !== viewerId) {
        throw new ApiError(
          'forbidden',
          'Only the owner may remove another moderator',
        );
      }
      await this.repository.deleteCoModerator(layerId, userId);
    });
  }

  /** The former owner stays as a co-moderator. */
  transferLayer(
    layerId: string,
    ownerId: string,
    newOwnerId: string,
  ): Promise<void> {
    return this.runAsOwner(layerId, ownerId, async () => {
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
        }
      });
    }
  }

  @OnDomainEvent('block.created')
  async separateModerators({
    blockerId,
    blockedId,
  }: DomainEventMap['block.created']): Promise<void> {
    await this.repository.deleteFromOwnedLayers(blockerId, blockedId);
    await this.repository.deleteFromOwnedLayers(blockedId, blockerId);
  }

  private runAsOwner(
    layerId: string,
    viewerId: string,
    operation: () => Promise<void>,
  ): Promise<void> {
    return this.database.runInTransaction(async () => {
      await this.layers.lockLayer(layerId);
      await this.access.assertOwner(layerId, viewerId);
      await operation();
    });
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
