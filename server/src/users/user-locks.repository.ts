import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { IS_USER_ACTIVE } from '../visibility/user-visibility.js';

@Injectable()
export class UserLocksRepository {
  constructor(private readonly database: Database) {}

  /**
   * Returns the active users among `userIds`, locked until the transaction ends. This serializes
   * their writes with blocks, suspensions and changes of `approvesFollowers`. To prevent deadlocks,
   * it locks in id order, and a transaction calls it before it locks any other row.
   */
  lockActiveUsers(userIds: string[]) {
    return this.database.query
      .selectFrom('users')
      .select(['id', 'approvesFollowers'])
      .where('id', 'in', userIds)
      .where(IS_USER_ACTIVE)
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
  }
}
