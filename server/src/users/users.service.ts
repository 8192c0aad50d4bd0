import { Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { isUniqueViolation } from '../database/database-errors.js';
import { Database } from '../database/database.js';
import { DomainEvents } from '../domain-events/domain-events.js';
import { ApiError, createNotFoundError } from '../errors/api-error.js';
import { UserLocksRepository } from './user-locks.repository.js';
import { UserMapper } from './user.mapper.js';
import { UsersRepository } from './users.repository.js';
import type { CurrentUser, UserUpdate } from './users.schemas.js';

/** The handle is the only unique column that an update can change. */
function rethrowAsTaken(error: unknown): never {
  throw isUniqueViolation(error)
    ? new ApiError('handle_taken', 'handle belongs to another user')
    : error;
}

@Injectable()
export class UsersService {
  constructor(
    private readonly repository: UsersRepository,
    private readonly userLocks: UserLocksRepository,
    private readonly mapper: UserMapper,
    private readonly database: Database,
    private readonly domainEvents: DomainEvents,
    private readonly clock: Clock,
  ) {}

  async findOrCreateUser(email: string): Promise<CurrentUser> {
    const row = await this.repository.upsertUser(email, this.clock.now());
    if (row.suspendedAt) {
      throw new ApiError('account_suspended', `User ${row.id} is suspended`);
    }
    return this.mapper.toCurrentUser(row);
  }

  async getCurrentUser(userId: string): Promise<CurrentUser> {
    const row = await this.repository.findUser(userId);
    if (!row) {
      throw createNotFoundError('User', userId);
    }
    return this.mapper.toCurrentUser(row);
  }

  updateUser(userId: string, update: UserUpdate): Promise<CurrentUser> {
    return this.database.runInTransaction(async () => {
      if (Object.keys(update).length > 0) {
        await this.repository.updateUser(userId, update).catch(rethrowAsTaken);
      }
      if (update.approvesFollowers === false) {
        await this.domainEvents.publish('followerApproval.disabled', {
          userId,
        });
      }
      return this.getCurrentUser(userId);
    });
  }

  /**
   * Call it first in a transaction that creates something which a suspension must remove.
   * A concurrent suspension then either commits first, and this throws, or sees the new rows.
   */
  async lockActiveUser(userId: string): Promise<void> {
    const [user] = await this.userLocks.lockActiveUsers([userId]);
    if (!user) {
      throw new ApiError('unauthenticated', `User ${userId} is not active`);
    }
  }

  async isHandleAvailable(handle: string, viewerId: string): Promise<boolean> {
    const ownerId = await this.repository.findUserIdByHandle(handle);
    return ownerId === undefined || ownerId === viewerId;
  }
}
