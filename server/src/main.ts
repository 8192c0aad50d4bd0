import { Logger } from '@nestjs/common';

import { createApplication } from './application.js';
import { RemoteGoogleKeySource } from './auth/google-key-source.js';
import { Clock } from './common/clock.js';
import { parseConfig } from './config/config.js';
import { withDatabase } from './database/database.js';
import { verifyMigrations } from './database/migrate.js';
import { runEntryPoint, StartupError } from './errors/startup-error.js';

await runEntryPoint(async () => {
  const config = parseConfig(process.env);
  await withDatabase(config.DATABASE_URL, verifyMigrations);
  const app = await createApplication({
    config,
    clock: new Clock(),
    googleKeySource: new RemoteGoogleKeySource(),
  });
  app.enableShutdownHooks();
  await app.init();
  await app.listen(config.PORT, config.HOST).catch((error: unknown) => {
    throw new StartupError(
      `Cannot listen (${(error as Error).message}). Correct HOST or PORT.`,
    );
  });
  new Logger('Main').log(`Listening at ${await app.getUrl()}`);
});
