import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { isUserActive } from './person.query.js';

@Injectable()
export class UserLocksRepository {
  constructor(private readonly database: Database) {}

  /**
   * Returns the active users among `userIds`, locked until the transaction ends. This serializes
   * follows with blocks, suspensions and changes of `approvesFollowers`. The order prevents deadlocks.
   */
  lockActiveUsers(userIds: string[]) {
    return this.database.query
      .selectFrom('users')
      .select(['id', 'approvesFollowers'])
      .where('id', 'in', userIds)
      .where(isUserActive)
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
  }
}
