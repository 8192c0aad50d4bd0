import { describe, expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import type { Environment } from '../../src/config/config.js';
import { ServerProcess } from '../server-process.js';
import { createTestDeployment } from '../test-deployment.js';

const { environment, databaseProxy } = await createTestDeployment();

async function runFailingStartup(overrides: Environment = {}) {
  const serverProcess = new ServerProcess({ ...environment, ...overrides });
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  const exitCode = await serverProcess.exit;
  const output = serverProcess.stdout + serverProcess.stderr;
  return { exitCode, lines: output.trimEnd().split('\n') };
}

function buildFailure(text: string) {
  return { exitCode: 1, lines: [expect.stringContaining(text)] };
}

describe('start-up exits with one line', () => {
  it('for an invalid environment', async () => {
    expect(await runFailingStartup({ SIGNING_SECRET: 'short' })).toEqual(
      buildFailure('SIGNING_SECRET'),
    );
  });

  it('for an unreachable database', async () => {
    expect(await databaseProxy.runOutage(runFailingStartup)).toEqual(
      buildFailure('Cannot connect to PostgreSQL'),
    );
  });

  it('for pending migrations', async () => {
    const databaseUrl = await createTemporaryDatabase();
    onTestFinished(() => dropDatabase(databaseUrl));
    expect(await runFailingStartup({ DATABASE_URL: databaseUrl })).toEqual(
      buildFailure('npm run migrate'),
    );
  });

  it('for missing FFmpeg', async () => {
    expect(await runFailingStartup({ PATH: environment.TMPDIR })).toEqual(
      buildFailure('Install FFmpeg'),
    );
  });
});
