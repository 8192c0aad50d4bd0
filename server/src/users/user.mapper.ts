import { Injectable } from '@nestjs/common';
import type { Selectable } from 'kysely';

import type { Users } from '../database/tables.generated.js';
import { MediaUrls } from '../media/media-urls.js';
import type { UserSummaryRow } from './user-summary.query.js';
import type { CurrentUser, UserSummary } from './users.schemas.js';

@Injectable()
export class UserMapper {
  constructor(private readonly mediaUrls: MediaUrls) {}

  toUserSummary(row: UserSummaryRow, viewerId: string): UserSummary {
    return {
      id: row.id,
      handle: row.handle,
      displayName: row.displayName || row.handle,
      avatarUrl:
        row.avatarMediaId &&
        this.mediaUrls.buildUrl(row.avatarMediaId, 'thumbnail', viewerId),
    };
  }

  toCurrentUser(row: Selectable<Users>): CurrentUser {
    return {
      ...this.toUserSummary({ ...row, handle: row.handle ?? '' }, row.id),
      handle: row.handle,
      email: row.email,
      bio: row.bio,
      isEditor: row.isEditor,
      approvesFollowers: row.approvesFollowers,
      createdAt: row.createdAt.toISOString(),
    };
  }
}
