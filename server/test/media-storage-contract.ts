import { randomBytes, randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { describe, expect, it } from 'vitest';

import type { MediaStorage } from '../src/media/storage/media-storage.js';
import { withTemporaryDirectory } from '../src/media/temporary-directory.js';

const UNAVAILABLE_ERROR = { code: 'storage_unavailable', status: 503 };

async function storeBytes(
  storage: MediaStorage,
  bytes: Buffer,
  key = `${randomUUID()}/file`,
): Promise<string> {
  await withTemporaryDirectory(async directory => {
    const filePath = join(directory, 'input');
    await writeFile(filePath, bytes);
    await storage.writeFile(key, filePath);
  });
  return key;
}

/** Declares the behaviour that every `MediaStorage` shares. `brokenStorage` cannot reach its store. */
export function describeMediaStorageContract(
  storage: MediaStorage,
  brokenStorage: MediaStorage,
): void {
  const digits = Buffer.from('0123456789');

  describe(storage.constructor.name, () => {
    it('returns the bytes that were written', async () => {
      const bytes = randomBytes(6_000_000);
      const key = await storeBytes(storage, bytes);
      expect((await buffer(await storage.openFile(key))).equals(bytes)).toBe(
        true,
      );
    });

    it('returns an inclusive byte range', async () => {
      const key = await storeBytes(storage, digits);
      const stream = await storage.openFile(key, { start: 2, end: 4 });
      expect((await buffer(stream)).toString()).toBe('234');
    });

    it('downloads to a local file', async () => {
      const key = await storeBytes(storage, digits);
      await withTemporaryDirectory(async directory => {
        await storage.downloadFile(key, join(directory, 'output'));
        expect(await readFile(join(directory, 'output'))).toEqual(digits);
      });
    });

    it('replaces an existing file', async () => {
      const key = await storeBytes(storage, digits);
      await storeBytes(storage, Buffer.from('new'), key);
      expect(await storage.getFileSize(key)).toBe(3);
    });

    it('has no size for a deleted file', async () => {
      const key = await storeBytes(storage, digits);
      await storage.deleteFile(key);
      expect(await storage.getFileSize(key)).toBeUndefined();
    });

    it('deletes a directory with its nested files', async () => {
      const key = await storeBytes(storage, digits, 'nested/segments/0.ts');
      await storage.deleteDirectory('nested');
      expect(await storage.getFileSize(key)).toBeUndefined();
    });

    it('keeps a directory whose name extends the deleted one', async () => {
      const key = await storeBytes(storage, digits, 'prefix-2/file');
      await storage.deleteDirectory('prefix');
      expect(await storage.getFileSize(key)).toBe(digits.length);
    });

    it('deletes a missing file without an error', async () => {
      await expect(storage.deleteFile('missing/file')).resolves.toBeUndefined();
    });

    it('reports a failed write as unavailable', async () => {
      await expect(storeBytes(brokenStorage, digits)).rejects.toMatchObject(
        UNAVAILABLE_ERROR,
      );
    });

    it('reports a failed read as unavailable, not as a missing file', async () => {
      await expect(brokenStorage.getFileSize('any/file')).rejects.toMatchObject(
        UNAVAILABLE_ERROR,
      );
    });
  });
}
