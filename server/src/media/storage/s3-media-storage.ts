import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';

import {
  DeleteObjectCommand,
  DeleteObjectsCommand,
  GetObjectCommand,
  HeadObjectCommand,
  NotFound,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { Logger, type OnApplicationShutdown } from '@nestjs/common';

import type { Config } from '../../config/config.js';
import { type ByteRange, MediaStorage } from './media-storage.js';

const CONNECTION_TIMEOUT_MS = 5000;
const SOCKET_IDLE_TIMEOUT_MS = 60_000;
/** Each file that is being served holds a socket, and the SDK's default is 50. */
const MAX_SOCKET_COUNT = 1000;

const logger = new Logger('S3Client');
const ignoreMessage = () => undefined;

/** Without a logger, the SDK prints warnings outside the JSON log. Errors reach it as causes. */
const SDK_LOGGER = {
  debug: ignoreMessage,
  info: ignoreMessage,
  warn: (message: unknown) => {
    logger.warn(message);
  },
  error: ignoreMessage,
};

export type S3Config = Pick<
  Config,
  'S3_ENDPOINT' | 'S3_REGION' | 'S3_ACCESS_KEY_ID' | 'S3_SECRET_ACCESS_KEY'
>;

export function createS3Client(config: S3Config): S3Client {
  const accessKeyId = config.S3_ACCESS_KEY_ID;
  const secretAccessKey = config.S3_SECRET_ACCESS_KEY;
  return new S3Client({
    logger: SDK_LOGGER,
    region: config.S3_REGION,
    endpoint: config.S3_ENDPOINT,
    forcePathStyle: config.S3_ENDPOINT !== undefined,
    // Without a key pair, the SDK uses its default credential chain.
    credentials:
      accessKeyId && secretAccessKey
        ? { accessKeyId, secretAccessKey }
        : undefined,
    // Several S3-compatible stores refuse the SDK's optional checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_IDLE_TIMEOUT_MS,
      httpAgent: { maxSockets: MAX_SOCKET_COUNT },
      httpsAgent: { maxSockets: MAX_SOCKET_COUNT },
    },
  });
}

export class S3MediaStorage
  extends MediaStorage
  implements OnApplicationShutdown
{
  constructor(
    private readonly client: S3Client,
    private readonly bucket: string,
  ) {
    super();
  }

  writeFile(key: string, filePath: string): Promise<void> {
    return this.runOperation('write', key, async () => {
      const { size } = await stat(filePath);
      const body = createReadStream(filePath);
      try {
        await this.client.send(
          new PutObjectCommand({
            Bucket: this.bucket,
            Key: key,
            Body: body,
            ContentLength: size,
          }),
        );
      } finally {
        body.destroy();
      }
    });
  }

  getFileSize(key: string): Promise<number | undefined> {
    return this.runOperation('read', key, async () => {
      try {
        const { ContentLength } = await this.client.send(
          new HeadObjectCommand({ Bucket: this.bucket, Key: key }),
        );
        return ContentLength;
      } catch (error) {
        if (error instanceof NotFound) {
          return undefined;
        }
        throw error;
      }
    });
  }

  openFile(key: string, range?: ByteRange): Promise<Readable> {
    return this.runOperation('read', key, async () => {
      const { Body } = await this.client.send(
        new GetObjectCommand({
          Bucket: this.bucket,
          Key: key,
          Range: range && `bytes=${range.start}-${range.end}`,
        }),
      );
      // The SDK's type includes the body types of browsers.
      return Body as Readable;
    });
  }

  deleteFile(key: string): Promise<void> {
    return this.runOperation('delete', key, async () => {
      await this.client.send(
        new DeleteObjectCommand({ Bucket: this.bucket, Key: key }),
      );
    });
  }

  deleteDirectory(directoryKey: string): Promise<void> {
    return this.runOperation('delete', directoryKey, async () => {
      const pages = paginateListObjectsV2(
        { client: this.client },
        { Bucket: this.bucket, Prefix: `${directoryKey}/` },
      );
      for await (const { Contents = [] } of pages) {
        await this.deleteObjects(Contents.map(({ Key }) => ({ Key })));
      }
    });
  }

  onApplicationShutdown(): void {
    this.client.destroy();
  }

  private async deleteObjects(
    objects: { Key: string | undefined }[],
  ): Promise<void> {
    if (objects.length === 0) {
      return;
    }
    const { Errors = [] } = await this.client.send(
      new DeleteObjectsCommand({
        Bucket: this.bucket,
        Delete: { Objects: objects, Quiet: true },
      }),
    );
    if (Errors.length > 0) {
      throw new Error(`DeleteObjects failed: ${JSON.stringify(Errors[0])}`);
    }
  }
}
