import { Injectable } from '@nestjs/common';

import { type PageQuery, paginateByTime } from '../../common/pagination.js';
import { Database } from '../../database/database.js';
import { selectPeople } from '../person.query.js';

export interface BlockKey {
  blockerId: string;
  blockedId: string;
}

@Injectable()
export class BlocksRepository {
  constructor(private readonly database: Database) {}

  /** Returns false when the block already exists. */
  async insertBlock(key: BlockKey, createdAt: Date): Promise<boolean> {
    const row = await this.database.query
      .insertInto('blocks')
      .values({ ...key, createdAt })
      .onConflict(conflict => conflict.doNothing())
      .returning('blockedId')
      .executeTakeFirst();
    return row !== undefined;
  }

  /** Returns false when there was no block. */
  async deleteBlock(key: BlockKey): Promise<boolean> {
    const { numDeletedRows } = await this.database.query
      .deleteFrom('blocks')
      .where(block => block.and({ ...key }))
      .executeTakeFirstOrThrow();
    return numDeletedRows > 0;
  }

  listBlockedPeople(blockerId: string, page: PageQuery) {
    const people = selectPeople(this.database.query, blockerId)
      .innerJoin('blocks', 'blocks.blockedId', 'users.id')
      .select('blocks.createdAt as relatedAt')
      .where('blocks.blockerId', '=', blockerId);
    return paginateByTime(
      people,
      {
        timeColumn: 'blocks.createdAt',
        idColumn: 'blocks.blockedId',
        direction: 'desc',
      },
      page,
    ).execute();
  }
}
