import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import type { Page, PageQuery } from '../../common/pagination.js';
import { Database } from '../../database/database.js';
import { DomainEvents } from '../../domain-events/domain-events.js';
import { ApiError, createNotFoundError } from '../../errors/api-error.js';
import { UserLocksRepository } from '../../users/user-locks.repository.js';
import { FollowsService } from '../follows/follows.service.js';
import type { Person } from '../people.schemas.js';
import { PersonMapper } from '../person.mapper.js';
import { type BlockKey, BlocksRepository } from './blocks.repository.js';

@Injectable()
export class BlocksService {
  constructor(
    private readonly repository: BlocksRepository,
    private readonly userLocks: UserLocksRepository,
    private readonly follows: FollowsService,
    private readonly mapper: PersonMapper,
    private readonly domainEvents: DomainEvents,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async blockUser(key: BlockKey): Promise<void> {
    const { blockerId, blockedId } = key;
    if (blockerId === blockedId) {
      throw new ApiError('block_self', "id is the viewer's own id");
    }
    await this.database.runInTransaction(async () => {
      const users = await this.userLocks.lockActiveUsers([
        blockerId,
        blockedId,
      ]);
      if (!users.some(user => user.id === blockedId)) {
        throw createNotFoundError('User', blockedId);
      }
      if (await this.repository.insertBlock(key, this.clock.now())) {
        await this.follows.removeFollow({
          followerId: blockerId,
          followeeId: blockedId,
        });
        await this.follows.removeFollow({
          followerId: blockedId,
          followeeId: blockerId,
        });
        await this.domainEvents.publish('block.created', key);
      }
    });
  }

  unblockUser(key: BlockKey): Promise<void> {
    return this.database.runInTransaction(async () => {
      if (await this.repository.deleteBlock(key)) {
        await this.domainEvents.publish('block.removed', key);
      }
    });
  }

  async listBlockedPeople(
    viewerId: string,
    page: PageQuery,
  ): Promise<Page<Person>> {
    const rows = await this.repository.listBlockedPeople(viewerId, page);
    // A block hides avatars too.
    const rowsWithoutAvatars = rows.map(row => ({
      ...row,
      avatarMediaId: null,
    }));
    return this.mapper.toPersonPage(rowsWithoutAvatars, page.limit, viewerId);
  }
}
