import { randomInt } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { FullConfig } from '@playwright/test';
import getPort from 'get-port';

import { type Service, startService } from './startService';
import { reserveTemporaryDatabase } from './temporaryDatabase';
import { LOCATION_COUNT } from './testLocations';

async function choosePort(configuredPort: string | undefined) {
  const port = configuredPort ?? String(await getPort({ host: '127.0.0.1' }));
  return { port, url: `http://127.0.0.1:${port}` };
}

async function startApi(
  temporaryDirectory: string,
  isSeeded: boolean,
): Promise<Service & { url: string }> {
  const { port, url } = await choosePort(process.env.E2E_API_PORT);
  const database = reserveTemporaryDatabase();
  const service = startService({
    name: 'api',
    command: `npm run --silent dev --prefix server -- ${isSeeded ? '' : '--no-seed'}`,
    env: {
      PORT: port,
      PUBLIC_URL: url,
      DATABASE_URL: database.url,
      MEDIA_DIRECTORY: path.join(temporaryDirectory, 'media'),
      REQUESTS_PER_MINUTE: '100000',
    },
    readyUrl: `${url}/health`,
  });
  return {
    ...service,
    url,
    async stop() {
      await service.stop();
      await database.drop();
    },
  };
}

async function startPreview(
  temporaryDirectory: string,
  apiUrl: string,
): Promise<Service & { url: string }> {
  const { port, url } = await choosePort(process.env.E2E_PREVIEW_PORT);
  const options = `dev --outDir "${path.join(temporaryDirectory, 'preview')}"`;
  const service = startService({
    name: 'preview',
    command: `npx vite build ${options} && npx vite preview ${options} --port ${port}`,
    env: { API_URL: apiUrl },
    readyUrl: `${url}/preview/config`,
  });
  return { ...service, url };
}

/**
 * Starts the API on a temporary database and serves a build of the preview, unless `E2E_API_URL`
 * or `E2E_PREVIEW_URL` names one that is already running. Returns the teardown.
 */
export default async function startStack({ metadata }: FullConfig) {
  const temporaryDirectory = await mkdtemp(
    path.join(tmpdir(), 'hereabouts-e2e-'),
  );
  const services: Service[] = [];

  async function stopStack() {
    await Promise.all(services.map(service => service.stop()));
    await rm(temporaryDirectory, { recursive: true, force: true });
  }

  // A running API still holds the posts of earlier runs. A new one gets the same locations each time.
  process.env.E2E_FIRST_LOCATION_INDEX = String(
    process.env.E2E_API_URL ? randomInt(LOCATION_COUNT) : 0,
  );
  try {
    if (!process.env.E2E_API_URL) {
      const api = await startApi(
        temporaryDirectory,
        metadata.isSeeded === true,
      );
      services.push(api);
      process.env.E2E_API_URL = api.url;
    }
    if (!process.env.E2E_PREVIEW_URL) {
      const preview = await startPreview(
        temporaryDirectory,
        process.env.E2E_API_URL,
      );
      services.push(preview);
      process.env.E2E_PREVIEW_URL = preview.url;
    }
    await Promise.all(services.map(service => service.waitUntilReady()));
  } catch (error) {
    await stopStack();
    throw error;
  }
  return stopStack;
}
