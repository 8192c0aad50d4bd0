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
    return this.database.runInTransaction(async () => {
      await this.access.lockOwnedLayer(layerId, ownerId);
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
          `Layer ${layerId} has ${moderators.length} moderators; the maximum is ${LIMITS.maxLayerModeratorCount}`,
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

  @OnDomainEvent('block.created')
  async removeBlockedModerators({
    blockerId,
    blockedId,
  }: DomainEventMap['block.created']): Promise<void> {
    await this.repository.deleteFromOwnedLayers(blockerId, blockedId);
    await this.repository.deleteFromOwnedLayers(blockedId, blockerId);
  }
}
