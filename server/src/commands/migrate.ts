import { parseDatabaseUrl } from '../config/config.js';
import { withDatabase } from '../database/database.js';
import { prepareDatabase } from '../database/prepare-database.js';
import { runEntryPoint } from '../errors/startup-error.js';

await runEntryPoint(async () => {
  await withDatabase(parseDatabaseUrl(process.env), prepareDatabase);
  console.log('The database is up to date.');
});
