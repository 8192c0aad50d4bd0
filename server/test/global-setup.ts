import type { TestProject } from 'vitest/node';

import { createTemporaryDatabase, dropDatabase } from '../dev/databases.js';
import { withDatabase } from '../src/database/database.js';
import { migrateDatabase } from '../src/database/migrate.js';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database, which each test file then copies. */
export default async function setUpTemplateDatabase(project: TestProject) {
  const databaseUrl = await createTemporaryDatabase();
  await withDatabase(databaseUrl, migrateDatabase);
  project.provide('templateDatabaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
