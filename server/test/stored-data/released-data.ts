import { createHash } from 'node:crypto';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { afterAll } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { type Database, withDatabase } from '../../src/database/database.js';
import { createMigrator } from '../../src/database/migrate.js';
import { startTestServer, type TestServer } from '../test-server.js';

const LAST_RELEASED_MIGRATION = '0012-map';
const SIGNING_SECRET = 'the-secret-of-the-released-deployment';
/** Follows every stored time, and precedes the end of the event. */
const READ_TIME = new Date('2027-01-10T12:00:00Z');

/** The media name and the file name of each stored file. Its content is the same two words. */
const STORED_FILES = [
  ['avatarMedia', 'thumbnail.jpg'],
  ['photoMedia', 'file.jpg'],
  ['photoMedia', 'thumbnail.jpg'],
  ['voiceMedia', 'file.m4a'],
  ['videoMedia', 'file.mp4'],
  ['replayMedia', 'file.mp4'],
  // The jobs of release-1.0-jobs.sql delete these.
  ['videoMedia', 'source.mp4'],
  ['deletedMedia', 'file.jpg'],
] as const;

/** Returns the UUID of the row that release-1.0.sql calls `name`. */
export function toId(name: string): string {
  return createHash('md5')
    .update(name)
    .digest('hex')
    .replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
}

/** Returns the URL of an empty database, which lasts until the test file ends. */
export async function createEmptyDatabase(): Promise<string> {
  const databaseUrl = await createTemporaryDatabase();
  afterAll(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

/** Runs the SQL file `fileName` of this directory. */
export async function loadFixture(
  database: Database,
  fileName: string,
): Promise<void> {
  const text = await readFile(new URL(fileName, import.meta.url), 'utf8');
  await database.pool.query(
    text.replace(/:'(\w+)'/g, (_match, name: string) => `'${toId(name)}'`),
  );
}

/** Returns the URL of a database with the schema and the rows of release 1.0. */
export async function createReleasedDatabase(): Promise<string> {
  const databaseUrl = await createEmptyDatabase();
  await withDatabase(databaseUrl, async database => {
    const { error } = await createMigrator(database).migrateTo(
      LAST_RELEASED_MIGRATION,
    );
    if (error instanceof Error) {
      throw error;
    }
    await loadFixture(database, 'release-1.0.sql');
  });
  return databaseUrl;
}

/** Returns a directory with the media files of release 1.0, which lasts until the test file ends. */
async function createReleasedMediaDirectory(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'hereabouts-test-'));
  afterAll(() => rm(directory, { recursive: true, force: true }));
  for (const [mediaName, fileName] of STORED_FILES) {
    const id = toId(mediaName);
    const filePath = join(directory, 'media', id.slice(0, 2), id, fileName);
    await mkdir(dirname(filePath), { recursive: true });
    await writeFile(filePath, `${mediaName} ${fileName}`);
  }
  return directory;
}

/** Starts the current server on `databaseUrl`, with the secret and the media files of release 1.0. */
export async function startServerOnReleasedData(
  databaseUrl: string,
): Promise<TestServer> {
  const mediaDirectory = await createReleasedMediaDirectory();
  return startTestServer(
    {
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
      SIGNING_SECRET,
    },
    READ_TIME,
  );
}
