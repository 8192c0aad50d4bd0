import { Injectable } from '@nestjs/common';
import { type Insertable, sql } from 'kysely';

import { type PageQuery, paginateByTime } from '../../common/pagination.js';
import { Database } from '../../database/database.js';
import type { LayerModerators } from '../../database/tables.generated.js';
import { selectUserSummary } from '../../users/user-summary.query.js';
import { isNotBlocked } from '../../visibility/relations.js';
import { selectVisibleLayers } from '../layer.query.js';

@Injectable()
export class ModeratorsRepository {
  constructor(private readonly database: Database) {}

  /** Lists the owner, then the others by length of service. Invitations come last. */
  listModerators(layerId: string, viewerId: string) {
    return this.database.query
      .selectFrom('layerModerators')
      .innerJoin('users', 'users.id', 'layerModerators.userId')
      .select(['role', 'state', selectUserSummary('users.id').as('user')])
      .where('layerId', '=', layerId)
      .where('suspendedAt', 'is', null)
      .where(isNotBlocked(viewerId, 'users.id'))
      .orderBy('role')
      .orderBy('state', 'desc')
      .orderBy('since')
      .execute();
  }

  async listActiveModeratorIds(layerId: string): Promise<string[]> {
    const rows = await this.database.query
      .selectFrom('layerModerators')
      .select('userId')
      .where('layerId', '=', layerId)
      .where('state', '=', 'active')
      .execute();
    return rows.map(({ userId }) => userId);
  }

  async listActiveCoModeratorIds(layerId: string): Promise<string[]> {
    const rows = await this.database.query
      .selectFrom('layerModerators')
      .select('userId')
      .where(moderator =>
        moderator.and({ layerId, role: 'co', state: 'active' }),
      )
      .execute();
    return rows.map(({ userId }) => userId);
  }

  listInvitations(userId: string, page: PageQuery) {
    const query = selectVisibleLayers(this.database.query, userId)
      .innerJoin('layerModerators as invites', 'invites.layerId', 'layers.id')
      .select('invites.since')
      .where('invites.userId', '=', userId)
      .where('invites.state', '=', 'invited');
    return paginateByTime(
      query,
      { timeColumn: 'invites.since', idColumn: 'layers.id', direction: 'desc' },
      page,
    ).execute();
  }

  async findInviteeId(
    handle: string,
    ownerId: string,
  ): Promise<string | undefined> {
    const row = await this.database.query
      .selectFrom('users')
      .select('id')
      .where('handle', '=', handle)
      .where('suspendedAt', 'is', null)
      .where(isNotBlocked(ownerId, 'users.id'))
      .executeTakeFirst();
    return row?.id;
  }

  async listOwnedLayerIds(ownerId: string): Promise<string[]> {
    const rows = await this.database.query
      .selectFrom('layers')
      .select('id')
      .where('ownerId', '=', ownerId)
      .execute();
    return rows.map(({ id }) => id);
  }

  async insertModerator(moderator: Insertable<LayerModerators>): Promise<void> {
    await this.database.query
      .insertInto('layerModerators')
      .values(moderator)
      .execute();
  }

  async activateInvitation(
    layerId: string,
    userId: string,
    since: Date,
  ): Promise<void> {
    await this.database.query
      .updateTable('layerModerators')
      .set({ state: 'active', since })
      .where('layerId', '=', layerId)
      .where('userId', '=', userId)
      .where('state', '=', 'invited')
      .execute();
  }

  /** Makes `ownerId` the owner, and every other moderator a co-moderator. */
  async assignRoles(layerId: string, ownerId: string): Promise<void> {
    await this.database.query
      .updateTable('layerModerators')
      .set({
        role: sql`(CASE user_id WHEN ${ownerId} THEN 'owner' ELSE 'co' END)::moderator_role`,
      })
      .where('layerId', '=', layerId)
      .execute();
  }

  async deleteCoModerator(layerId: string, userId: string): Promise<void> {
    await this.database.query
      .deleteFrom('layerModerators')
      .where('layerId', '=', layerId)
      .where('userId', '=', userId)
      .where('role', '=', 'co')
      .execute();
  }

  /** Removes the moderators who block `ownerId` or whom `ownerId` blocks. */
  async deleteBlockedModerators(
    layerId: string,
    ownerId: string,
  ): Promise<void> {
    await this.database.query
      .deleteFrom('layerModerators')
      .where('layerId', '=', layerId)
      .where(eb => eb.not(isNotBlocked(ownerId, 'layerModerators.userId')))
      .execute();
  }

  /** Removes `userId` as a moderator of every Layer that `ownerId` owns. */
  async deleteFromOwnedLayers(ownerId: string, userId: string): Promise<void> {
    await this.database.query
      .deleteFrom('layerModerators')
      .using('layers')
      .whereRef('layers.id', '=', 'layerModerators.layerId')
      .where('layers.ownerId', '=', ownerId)
      .where('userId', '=', userId)
      .execute();
  }
}
