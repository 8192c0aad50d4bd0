import PgBoss from 'pg-boss';
import { describe, expect, it } from 'vitest';

import { withDatabase } from '../../src/database/database.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { listStoredFiles } from '../factories/media.js';
import {
  createReleasedDatabase,
  loadFixture,
  startServerOnReleasedData,
  toId,
} from './released-data.js';

const databaseUrl = await createReleasedDatabase();
const boss = await new PgBoss(databaseUrl).start();
await boss.stop();
await withDatabase(databaseUrl, async database => {
  await loadFixture(database, 'release-1.0-jobs.sql');
  await migrateDatabase(database);
});
const server = await startServerOnReleasedData(databaseUrl);

describe('a job that release 1.0 queued', () => {
  it('erases a deleted account', async () => {
    const users = server.database.query
      .selectFrom('users')
      .select('id')
      .where('id', '=', toId('dev'));
    await expect.poll(() => users.execute()).toEqual([]);
  });

  it('finalizes a stream', async () => {
    const path = `/live/${toId('emptyStream')}`;
    await expect
      .poll(() => server.anonymous.get(path).auth('ben', { type: 'bearer' }))
      .toMatchObject({ body: { state: 'failed' } });
  });

  it('deletes the files of deleted media', async () => {
    await expect
      .poll(() => listStoredFiles(server, toId('deletedMedia')))
      .toEqual([]);
  });

  it('deletes the source of a rendition', async () => {
    await expect
      .poll(() => listStoredFiles(server, toId('videoMedia')))
      .toEqual(['file.mp4']);
  });
});
