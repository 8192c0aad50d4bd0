import { Injectable } from '@nestjs/common';
import type { Insertable } from 'kysely';

import { type PageQuery, paginateByTime } from '../../common/pagination.js';
import { Database } from '../../database/database.js';
import type { ModerationActions } from '../../database/tables.generated.js';
import {
  selectUserSummary,
  type UserSummaryRow,
} from '../../users/user-summary.query.js';

export type NewAction = Insertable<ModerationActions>;

@Injectable()
export class ActionLogRepository {
  constructor(private readonly database: Database) {}

  async insertAction(action: NewAction): Promise<void> {
    await this.database.query
      .insertInto('moderationActions')
      .values(action)
      .execute();
  }

  listActions(page: PageQuery) {
    const actions = this.database.query
      .selectFrom('moderationActions')
      .select([
        'id',
        'type',
        'targetType',
        'targetId',
        'reportCount',
        'createdAt',
        selectUserSummary('moderationActions.editorId')
          .$castTo<UserSummaryRow | null>()
          .as('editor'),
        selectUserSummary('moderationActions.targetOwnerId')
          .$castTo<UserSummaryRow | null>()
          .as('targetOwner'),
      ]);
    return paginateByTime(
      actions,
      { timeColumn: 'createdAt', idColumn: 'id', direction: 'desc' },
      page,
    ).execute();
  }
}
