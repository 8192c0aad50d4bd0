import { describe } from 'vitest';

import { withDatabase } from '../../src/database/database.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import {
  createReleasedDatabase,
  startServerOnReleasedData,
} from './released-data.js';
import { declareReleasedReadTests } from './released-reads.js';

const databaseUrl = await createReleasedDatabase();
await withDatabase(databaseUrl, migrateDatabase);
const server = await startServerOnReleasedData(databaseUrl);

describe('a server that is upgraded from release 1.0', () => {
  declareReleasedReadTests(server);
});
