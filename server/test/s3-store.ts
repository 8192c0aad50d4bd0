import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { CreateBucketCommand, PutObjectCommand } from '@aws-sdk/client-s3';
import getPort from 'get-port';
import { afterAll, vi } from 'vitest';

import {
  createS3Client,
  type S3Config,
} from '../src/media/storage/s3-media-storage.js';

const HOST = '127.0.0.1';
const BUCKET = 'hereabouts-test';
const CREDENTIALS = { accessKey: 'test-access-key', secretKey: 'test-secret' };
const IDENTITIES = [
  {
    name: 'test',
    credentials: [CREDENTIALS],
    actions: ['Admin', 'Read', 'Write', 'List'],
  },
];
const START_TIMEOUT_MS = 90_000;

async function buildServerArguments(
  directory: string,
  s3Port: number,
): Promise<string[]> {
  const identitiesPath = join(directory, 'identities.json');
  await writeFile(identitiesPath, JSON.stringify({ identities: IDENTITIES }));
  const args = [
    ...['server', `-dir=${directory}`, `-ip=${HOST}`, `-ip.bind=${HOST}`],
    ...[
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=64',
      '-volume.max=32',
    ],
    ...['-s3', `-s3.config=${identitiesPath}`, `-s3.ip.bind=${HOST}`],
    ...[
      `-s3.port=${s3Port}`,
      `-s3.port.grpc=${await getPort()}`,
      '-s3.port.iceberg=0',
    ],
    `-s3.localSocket=${join(directory, 's3.sock')}`,
    `-filer.localSocket=${join(directory, 'filer.sock')}`,
  ];
  for (const service of ['master', 'volume', 'filer']) {
    args.push(
      `-${service}.port=${await getPort()}`,
      `-${service}.port.grpc=${await getPort()}`,
    );
  }
  return args;
}

/** The S3 port opens before the volume server accepts writes. */
async function waitForWritableBucket(config: S3Config): Promise<void> {
  const client = createS3Client(config);
  const options = { timeout: START_TIMEOUT_MS, interval: 500 };
  await vi.waitFor(
    () => client.send(new CreateBucketCommand({ Bucket: BUCKET })),
    options,
  );
  await vi.waitFor(
    () =>
      client.send(
        new PutObjectCommand({ Bucket: BUCKET, Key: 'ready', Body: 'ready' }),
      ),
    options,
  );
  client.destroy();
}

/** Runs SeaweedFS (`weed` on PATH) on loopback until the test file ends, and returns its settings. */
export async function startS3Store() {
  const directory = await mkdtemp(join(tmpdir(), 'hereabouts-s3-'));
  const port = await getPort();
  const store = spawn('weed', await buildServerArguments(directory, port), {
    cwd: directory,
    stdio: 'ignore',
  });
  const stopStore = async () => {
    if (store.kill('SIGKILL')) {
      await once(store, 'exit');
    }
    await rm(directory, { recursive: true });
  };
  const environment = {
    S3_BUCKET: BUCKET,
    S3_ENDPOINT: `http://${HOST}:${port}`,
    S3_REGION: 'us-east-1',
    S3_ACCESS_KEY_ID: CREDENTIALS.accessKey,
    S3_SECRET_ACCESS_KEY: CREDENTIALS.secretKey,
  };
  try {
    await once(store, 'spawn');
    await waitForWritableBucket(environment);
  } catch (error) {
    await stopStore();
    throw new Error('SeaweedFS did not start. Is `weed` on PATH?', {
      cause: error,
    });
  }
  afterAll(stopStore);
  return environment;
}
