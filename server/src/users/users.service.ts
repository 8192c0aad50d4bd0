import { Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { isUniqueViolation } from '../database/database-errors.js';
import { ApiError, createNotFoundError } from '../errors/api-error.js';
import { UserMapper } from './user.mapper.js';
import { UsersRepository } from './users.repository.js';
import type { CurrentUser, UserUpdate } from './users.schemas.js';

@Injectable()
export class UsersService {
  constructor(
    private readonly repository: UsersRepository,
    private readonly mapper: UserMapper,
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

  async updateUser(userId: string, update: UserUpdate): Promise<CurrentUser> {
    if (Object.keys(update).length > 0) {
      await this.repository
        .updateUser(userId, update)
        .catch((error: unknown) => {
          throw isUniqueViolation(error)
            ? new ApiError('handle_taken', 'handle belongs to another user')
            : error;
        });
    }
    return this.getCurrentUser(userId);
  }

  async isHandleAvailable(handle: string, viewerId: string): Promise<boolean> {
    const ownerId = await this.repository.findUserIdByHandle(handle);
    return ownerId === undefined || ownerId === viewerId;
  }
}
