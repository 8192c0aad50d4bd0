import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { parseDatabaseUrl } from '../config/config.js';
import { withDatabase } from '../database/database.js';
import { verifyMigrations } from '../database/migrate.js';
import { runEntryPoint, StartupError } from '../errors/startup-error.js';
import { importPlaces } from '../places/import/import-places.js';
import { parseGeoJson } from '../places/import/parse-geojson.js';

const MAX_PRINTED_SKIP_COUNT = 10;

async function readInputFile(): Promise<Buffer> {
  const [path, ...extraArguments] = process.argv.slice(2);
  if (!path || extraArguments.length > 0) {
    throw new StartupError('Usage: npm run import-places -- <file.geojson>');
  }
  // npm runs scripts in the package's directory, and keeps the caller's in INIT_CWD.
  const absolutePath = resolve(process.env.INIT_CWD ?? '', path);
  return readFile(absolutePath).catch((error: unknown) => {
    throw new StartupError(`Cannot read the file: ${(error as Error).message}`);
  });
}

await runEntryPoint(async () => {
  const { features, skipMessages } = parseGeoJson(await readInputFile());
  for (const message of skipMessages.slice(0, MAX_PRINTED_SKIP_COUNT)) {
    console.warn(message);
  }
  if (features.length === 0) {
    throw new StartupError('The file has no named point, line or polygon.');
  }
  const placeCount = await withDatabase(
    parseDatabaseUrl(process.env),
    async database => {
      await verifyMigrations(database);
      return importPlaces(database, features);
    },
  );
  console.log(
    `Places imported: ${placeCount}. Features skipped: ${skipMessages.length}.`,
  );
});
