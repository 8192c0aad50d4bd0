import { createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { ApiError } from '../../errors/api-error.js';

/** Both offsets are inclusive, as in an HTTP `Range` header. */
export interface ByteRange {
  start: number;
  end: number;
}

/**
 * Stores files by key. A key is a relative path that the server builds, never user input.
 * Every failure of the store is an `ApiError` with the code `storage_unavailable`.
 */
export abstract class MediaStorage {
  /** Copies a local file to `key`. A reader sees all of the file or none of it. */
  abstract writeFile(key: string, filePath: string): Promise<void>;

  /** Returns undefined when `key` does not exist. */
  abstract getFileSize(key: string): Promise<number | undefined>;

  abstract openFile(key: string, range?: ByteRange): Promise<Readable>;

  /** Succeeds when `key` does not exist. */
  abstract deleteFile(key: string): Promise<void>;

  /** Deletes every file whose key starts with `directoryKey` and a slash. */
  abstract deleteDirectory(directoryKey: string): Promise<void>;

  async downloadFile(key: string, filePath: string): Promise<void> {
    await this.runOperation('download', key, async () => {
      await pipeline(await this.openFile(key), createWriteStream(filePath));
    });
  }

  protected async runOperation<Result>(
    operationName: string,
    key: string,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await operation();
    } catch (error) {
      throw new ApiError(
        'storage_unavailable',
        `The media storage failed to ${operationName} ${key}`,
        { cause: error },
      );
    }
  }
}
