import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import supertest from 'supertest';
import { afterAll } from 'vitest';

import type { Environment } from '../src/config/config.js';
import type { TestUser } from './factories/users.js';
import { ServerProcess } from './server-process.js';
import { TcpProxy } from './tcp-proxy.js';
import { createTestApplication, type TestServer } from './test-server.js';

const MIN_DATABASE_POOL_SIZE = '4';

/** One server process at a time, behind an address that outlasts its restarts. */
class ServerInstance {
  private currentProcess: ServerProcess | undefined;

  constructor(
    private readonly environment: Environment,
    private readonly proxy: TcpProxy,
  ) {}

  get url(): string {
    return this.proxy.url;
  }

  get process(): ServerProcess {
    if (!this.currentProcess) {
      throw new Error('start() has not been called');
    }
    return this.currentProcess;
  }

  /** Starts a process, unless one is running. */
  async start(): Promise<void> {
    if (!this.currentProcess?.isRunning) {
      this.currentProcess = new ServerProcess(this.environment);
    }
    this.proxy.targetUrl = await this.currentProcess.waitUntilListening();
  }

  async kill(): Promise<void> {
    await this.currentProcess?.stop('SIGKILL');
  }

  /** Returns `user` with an `api` that sends requests to this instance. */
  routeUser(user: TestUser): TestUser {
    const api = supertest.agent(this.url).auth(user.token, { type: 'bearer' });
    return { ...user, api };
  }

  /** Returns `url` with the origin of this instance. */
  routeUrl(url: string): string {
    return url.replace(new URL(url).origin, this.url);
  }
}

function startInstanceProxy(): Promise<TcpProxy> {
  // `ServerInstance.start` sets the real target.
  return new TcpProxy('http://127.0.0.1:0').start();
}

function registerInstance(
  environment: Environment,
  proxy: TcpProxy,
): ServerInstance {
  const instance = new ServerInstance(environment, proxy);
  afterAll(() => instance.kill());
  return instance;
}

async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'hereabouts-test-'));
  afterAll(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/**
 * Prepares production processes on one new database, until the test file ends. They reach
 * PostgreSQL and SMTP through proxies. `server` lets the factories insert rows and send requests
 * to `primary`; its own application never starts, so only the processes run jobs.
 */
export async function createTestDeployment(overrides: Environment = {}) {
  const application = await createTestApplication({
    DATABASE_POOL_SIZE: MIN_DATABASE_POOL_SIZE,
  });
  const { config, clock } = application;
  clock.resumeSystemTime();
  const databaseProxy = await new TcpProxy(config.DATABASE_URL).start();
  const smtpProxy = await new TcpProxy(config.SMTP_URL).start();
  const primaryProxy = await startInstanceProxy();
  const { url } = primaryProxy;
  const environment = {
    PATH: process.env.PATH,
    TMPDIR: await createTemporaryDirectory(),
    HOST: config.HOST,
    PORT: '0',
    PUBLIC_URL: url,
    DATABASE_URL: databaseProxy.url,
    DATABASE_POOL_SIZE: MIN_DATABASE_POOL_SIZE,
    SIGNING_SECRET: config.SIGNING_SECRET,
    SMTP_URL: smtpProxy.url,
    MAIL_FROM: config.MAIL_FROM,
    MEDIA_DIRECTORY: config.MEDIA_DIRECTORY,
    REQUESTS_PER_MINUTE: String(config.REQUESTS_PER_MINUTE),
    ...overrides,
  };
  const anonymous = supertest.agent(url);
  const server: TestServer = { ...application, url, anonymous };
  return {
    server,
    environment,
    databaseProxy,
    smtpProxy,
    primary: registerInstance(environment, primaryProxy),
    secondary: registerInstance(environment, await startInstanceProxy()),
  };
}
