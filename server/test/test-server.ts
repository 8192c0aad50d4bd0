import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { NestExpressApplication } from '@nestjs/platform-express';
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

/** Four workers with two servers each stay below PostgreSQL's default of 100 connections. */
const DATABASE_POOL_SIZE = 8;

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
 * Builds the real application on its own database and media directory, until the test file ends.
 * It serves no requests and runs no jobs until it listens.
 */
export async function createTestApplication(
  environment: Environment,
): Promise<Omit<TestServer, 'url' | 'anonymous'>> {
  const smtpSink = new SmtpSink();
  const googleTokenIssuer = new GoogleTokenIssuer();
  const clock = new AdjustableClock();
  clock.setTime(new Date());
  const databaseUrl = await createTemporaryDatabase(
    inject('templateDatabaseUrl'),
  );
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'hereabouts-test-'));
  const config = parseDevConfig({
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: String(DATABASE_POOL_SIZE),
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

  afterAll(async () => {
    await app.close();
    await smtpSink.stop();
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, { recursive: true, force: true });
  });

  return {
    app,
    config,
    clock,
    database: app.get(Database),
    smtpSink,
    googleTokenIssuer,
  };
}

/** Listens on port 0, because another worker can take a port that is chosen in advance. */
export async function listenOnFreePort(
  app: NestExpressApplication,
): Promise<string> {
  await app.listen(0, '127.0.0.1');
  return app.getUrl();
}

/** Starts the application of `createTestApplication`. Await it at the top level of the file. */
export async function startTestServer(
  environment: Environment = {},
  startTime = new Date(),
): Promise<TestServer> {
  const application = await createTestApplication(environment);
  application.clock.setTime(startTime);
  const url = await listenOnFreePort(application.app);
  application.config.PUBLIC_URL = url;
  return { ...application, url, anonymous: supertest.agent(url) };
}
