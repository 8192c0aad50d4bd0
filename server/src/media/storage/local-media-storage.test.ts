import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll } from 'vitest';

import { describeMediaStorageContract } from '../../../test/media-storage-contract.js';
import { LocalMediaStorage } from './local-media-storage.js';

const directory = await mkdtemp(join(tmpdir(), 'hereabouts-test-'));
const regularFilePath = join(directory, 'not-a-directory');
await writeFile(regularFilePath, '');
afterAll(() => rm(directory, { recursive: true }));

describeMediaStorageContract(new LocalMediaStorage(directory), new LocalMediaStorage(regularFilePath));
