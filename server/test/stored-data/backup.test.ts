import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { describe } from 'vitest';

import { withDatabase } from '../../src/database/database.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { withTemporaryDirectory } from '../../src/media/temporary-directory.js';
import {
  createEmptyDatabase,
  createReleasedDatabase,
  startServerOnReleasedData,
} from './released-data.js';
import { declareReleasedReadTests } from './released-reads.js';

const execFileAsync = promisify(execFile);

/** Runs the commands of docs/deployment.md, and returns the URL of the restored database. */
async function dumpAndRestore(sourceUrl: string): Promise<string> {
  const targetUrl = await createEmptyDatabase();
  await withTemporaryDirectory(async directory => {
    const dumpPath = join(directory, 'hereabouts.dump');
    await execFileAsync('pg_dump', [
      '--format=custom',
      `--file=${dumpPath}`,
      sourceUrl,
    ]);
    await execFileAsync('pg_restore', [
      '--exit-on-error',
      `--dbname=${targetUrl}`,
      dumpPath,
    ]);
  });
  await withDatabase(targetUrl, migrateDatabase);
  return targetUrl;
}

const sourceUrl = await createReleasedDatabase();
await withDatabase(sourceUrl, migrateDatabase);
// A backup is taken while a server runs, so it includes the schema of the job queue.
await startServerOnReleasedData(sourceUrl);
const server = await startServerOnReleasedData(await dumpAndRestore(sourceUrl));

describe('a server on a restored backup', () => {
  declareReleasedReadTests(server);
});
