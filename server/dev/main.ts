import { parseArgs } from 'node:util';

import { createApplication } from '../src/application.js';
import { withDatabase } from '../src/database/database.js';
import { prepareDatabase } from '../src/database/prepare-database.js';
import { runEntryPoint } from '../src/errors/startup-error.js';
import { AdjustableClock } from './adjustable-clock.js';
import { createDatabaseIfAbsent } from './databases.js';
import { parseDevConfig } from './dev-config.js';
import { DevModule } from './dev.module.js';
import { GoogleTokenIssuer } from './google-token-issuer.js';
import { eraseContent } from './seed/seed-state.js';
import { discardIncompleteSeed, seedEmptyDatabase } from './seed/seed.js';
import { SmtpSink } from './smtp-sink.js';
import { getTestEmail, TEST_LOGINS } from './test-logins.js';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const { values: options } = parseArgs({
  options: {
    'no-seed': { type: 'boolean', default: false },
    reset: { type: 'boolean', default: false },
  },
});

await runEntryPoint(async () => {
  const smtpSink = new SmtpSink(({ to, subject }) => {
    console.log(`Email to ${to}: ${subject}`);
  });
  const config = parseDevConfig({
    ...process.env,
    SMTP_URL: await smtpSink.start(),
  });
  await createDatabaseIfAbsent(config.DATABASE_URL);
  await withDatabase(config.DATABASE_URL, prepareDatabase);

  const clock = new AdjustableClock();
  const googleTokenIssuer = new GoogleTokenIssuer();
  const app = await createApplication(
    { config, clock, googleKeySource: googleTokenIssuer },
    [DevModule.register(smtpSink, googleTokenIssuer)],
  );
  // The preview runs on another port, and reads the server's clock from `Date`.
  app.enableCors({
    origin: LOOPBACK_ORIGIN_PATTERN,
    exposedHeaders: ['Date'],
    maxAge: 3600,
  });
  app.enableShutdownHooks();
  await app.init();

  if (options.reset) {
    await eraseContent(app);
  }
  await discardIncompleteSeed(app);
  if (!options['no-seed']) {
    await seedEmptyDatabase(app, clock);
    console.log('Test logins:');
    for (const { handle, role } of TEST_LOGINS) {
      console.log(`  ${getTestEmail(handle)} (${role})`);
    }
  }
  await app.listen(config.PORT, config.HOST);
  console.log(`API listening at ${config.PUBLIC_URL}`);
});
