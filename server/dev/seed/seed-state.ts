import type { INestApplicationContext } from '@nestjs/common';
import { sql } from 'kysely';

import { Database } from '../../src/database/database.js';
import { MediaService } from '../../src/media/media.service.js';
import { PostsService } from '../../src/posts/posts.service.js';

/** Exists from the start of a seed until its last step has succeeded. */
const MARKER_TABLE = 'incomplete_seed';

export async function hasUsers(database: Database): Promise<boolean> {
  const users = database.query.selectFrom('users').select('id').limit(1);
  return (await users.executeTakeFirst()) !== undefined;
}

export async function isSeedIncomplete(database: Database): Promise<boolean> {
  const { hasMarker } = await database.query
    .selectNoFrom(
      sql<boolean>`to_regclass(${MARKER_TABLE}) IS NOT NULL`.as('hasMarker'),
    )
    .executeTakeFirstOrThrow();
  return hasMarker;
}

export async function markSeedIncomplete(database: Database): Promise<void> {
  await database.query.schema.createTable(MARKER_TABLE).execute();
}

export async function clearSeedMarker(database: Database): Promise<void> {
  await database.query.schema.dropTable(MARKER_TABLE).ifExists().execute();
}

/** Deletes every account with its content and files. Bundled and imported places stay. */
export function eraseContent(app: INestApplicationContext): Promise<void> {
  const database = app.get(Database);
  const listIds = async (table: 'posts' | 'media') => {
    const rows = await database.query.selectFrom(table).select('id').execute();
    return rows.map(row => row.id);
  };
  return database.runInTransaction(async () => {
    await app.get(PostsService).deletePosts(await listIds('posts'));
    await app.get(MediaService).deleteMedia(await listIds('media'));
    await database.query.deleteFrom('events').execute();
    await database.query.deleteFrom('users').execute();
    await clearSeedMarker(database);
  });
}
