import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { type ByteRange, MediaStorage } from './media-storage.js';

export class LocalMediaStorage extends MediaStorage {
  constructor(private readonly rootDirectory: string) {
    super();
  }

  writeFile(key: string, filePath: string): Promise<void> {
    const targetPath = this.getPath(key);
    const partialPath = `${targetPath}.${randomUUID()}.partial`;
    return this.runOperation('write', key, async () => {
      await mkdir(dirname(targetPath), { recursive: true });
      try {
        await pipeline(
          createReadStream(filePath),
          createWriteStream(partialPath, { flush: true }),
        );
        await rename(partialPath, targetPath);
      } finally {
        await rm(partialPath, { force: true });
      }
    });
  }

  getFileSize(key: string): Promise<number | undefined> {
    return this.runOperation('read', key, async () => {
      try {
        return (await stat(this.getPath(key))).size;
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
          return undefined;
        }
        throw error;
      }
    });
  }

  openFile(key: string, range?: ByteRange): Promise<Readable> {
    return this.runOperation('read', key, async () => {
      const fileHandle = await open(this.getPath(key));
      return fileHandle.createReadStream(range);
    });
  }

  deleteFile(key: string): Promise<void> {
    return this.runOperation('delete', key, () =>
      rm(this.getPath(key), { force: true }),
    );
  }

  deleteDirectory(directoryKey: string): Promise<void> {
    return this.runOperation('delete', directoryKey, () =>
      rm(this.getPath(directoryKey), { recursive: true, force: true }),
    );
  }

  private getPath(key: string): string {
    return join(this.rootDirectory, key);
  }
}
