import { execFileSync } from 'node:child_process';

import { withDatabase } from '../src/database/database.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { runEntryPoint } from '../src/errors/startup-error.js';
import { createTemporaryDatabase, dropDatabase } from './databases.js';

await runEntryPoint(async () => {
  const databaseUrl = await createTemporaryDatabase();
  try {
    await withDatabase(databaseUrl, migrateDatabase);
    execFileSync(
      'kysely-codegen',
      [
        '--dialect=postgres',
        '--camel-case',
        '--log-level=error',
        '--exclude-pattern=public.(spatial_ref_sys|geography_columns|geometry_columns)',
        '--out-file=src/database/tables.generated.ts',
      ],
      { env: { ...process.env, DATABASE_URL: databaseUrl }, stdio: 'inherit' },
    );
  } finally {
    await dropDatabase(databaseUrl);
  }
});
