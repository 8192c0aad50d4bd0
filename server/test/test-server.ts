import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { NestExpressApplication } from '@nestjs/platform-express';
import getPort from 'get-port';
import supertest from 'supertest';
import { afterAll, inject } from 'vitest';

import { AdjustableClock } from '../dev/adjustable-clock.js';
import { createTemporaryDatabase, dropDatabase } from '../dev/databases.js';
import { parseDevConfig } from '../dev/dev-config.js';
import { GoogleTokenIssuer } from '../dev/google-token-issuer.js';
import { SmtpSink } from '../dev/smtp-sink.js';
import { createApplication } from '../src/application.js';
import type { Config, Environment } from '../src/config/config.js';
import { Database } from '../src/database/database.js';

export interface TestServer {
  app: NestExpressApplication;
  config: Config;
  /** The origin that the server listens on. */
  url: string;
  /** Sends requests without a session. */
  anonymous: supertest.Agent;
  /** Stands still until a test advances it. */
  clock: AdjustableClock;
  database: Database;
  smtpSink: SmtpSink;
  googleTokenIssuer: GoogleTokenIssuer;
}

/**
 * Starts the real application on its own database and media directory, until the test file ends.
 * Await it at the top level of the file.
 */
export async function startTestServer(
  environment: Environment = {},
): Promise<TestServer> {
  const smtpSink = new SmtpSink();
  const googleTokenIssuer = new GoogleTokenIssuer();
  const clock = new AdjustableClock();
  clock.setTime(new Date());
  const databaseUrl = await createTemporaryDatabase(
    inject('templateDatabaseUrl'),
  );
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'hereabouts-test-'));
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const config = parseDevConfig({
    PORT: String(port),
    PUBLIC_URL: url,
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '10',
    MEDIA_DIRECTORY: mediaDirectory,
    SMTP_URL: await smtpSink.start(),
    REQUESTS_PER_MINUTE: '100000',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...environment,
  });
  const app = await createApplication({
    config,
    clock,
    googleKeySource: googleTokenIssuer,
  });
  await app.listen(config.PORT, config.HOST);

  afterAll(async () => {
    await app.close();
    await smtpSink.stop();
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, { recursive: true, force: true });
  });

  return {
    app,
    config,
    url,
    anonymous: supertest.agent(url),
    clock,
    database: app.get(Database),
    smtpSink,
    googleTokenIssuer,
  };
}
