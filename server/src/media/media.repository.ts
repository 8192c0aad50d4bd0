import { Injectable } from '@nestjs/common';
import type { Insertable, Selectable, Updateable } from 'kysely';

import { Database } from '../database/database.js';
import { isAnyUuid } from '../database/expressions.js';
import type { Media } from '../database/tables.generated.js';
import type { MediaLocator } from './media-files.js';
import { isMediaVisible } from './media-visibility.js';

export type MediaRow = Selectable<Media>;

@Injectable()
export class MediaRepository {
  constructor(private readonly database: Database) {}

  insertMedia(values: Insertable<Media>): Promise<MediaRow> {
    return this.database.query
      .insertInto('media')
      .values(values)
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  findMedia(id: string): Promise<MediaLocator | undefined> {
    return this.selectLocator(id).executeTakeFirst();
  }

  findVisibleMedia(
    id: string,
    viewerId: string,
  ): Promise<MediaLocator | undefined> {
    return this.selectLocator(id)
      .where(isMediaVisible(viewerId))
      .executeTakeFirst();
  }

  /** Returns undefined when the row no longer exists. */
  updateMedia(
    id: string,
    update: Updateable<Media>,
  ): Promise<MediaRow | undefined> {
    return this.database.query
      .updateTable('media')
      .set(update)
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst();
  }

  /** Of several concurrent claims on one upload, only the first gets the row. */
  claimUpload(
    id: string,
    ownerId: string,
    now: Date,
  ): Promise<MediaRow | undefined> {
    return this.database.query
      .updateTable('media')
      .set({ expiresAt: null })
      .where('id', '=', id)
      .where('ownerId', '=', ownerId)
      .where('expiresAt', '>', now)
      .returningAll()
      .executeTakeFirst();
  }

  /** The lock keeps a concurrent claim from succeeding before the rows are deleted. */
  async lockExpiredIds(now: Date, limit: number): Promise<string[]> {
    const rows = await this.database.query
      .selectFrom('media')
      .select('id')
      .where('expiresAt', '<=', now)
      .limit(limit)
      .forUpdate()
      .skipLocked()
      .execute();
    return rows.map(row => row.id);
  }

  async listOwnedIds(ownerId: string, limit: number): Promise<string[]> {
    const rows = await this.database.query
      .selectFrom('media')
      .select('id')
      .where('ownerId', '=', ownerId)
      .limit(limit)
      .execute();
    return rows.map(row => row.id);
  }

  async deleteMedia(ids: string[]): Promise<void> {
    await this.database.query
      .deleteFrom('media')
      .where(isAnyUuid('id', ids))
      .execute();
  }

  async lockAvatarId(userId: string): Promise<string | null> {
    const user = await this.database.query
      .selectFrom('users')
      .select('avatarMediaId')
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirst();
    return user?.avatarMediaId ?? null;
  }

  async updateAvatarId(
    userId: string,
    avatarMediaId: string | null,
  ): Promise<void> {
    await this.database.query
      .updateTable('users')
      .set({ avatarMediaId })
      .where('id', '=', userId)
      .execute();
  }

  private selectLocator(id: string) {
    return this.database.query
      .selectFrom('media')
      .select(['id', 'kind', 'needsRendition'])
      .where('id', '=', id);
  }
}
