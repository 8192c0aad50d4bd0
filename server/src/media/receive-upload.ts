import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { finished, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { applyDecorators } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import busboy, { type Busboy } from 'busboy';
import type { Request } from 'express';

import { ApiError } from '../errors/api-error.js';

const FILE_FIELD_NAME = 'file';
const PARSER_LIMITS = { files: 1, fields: 10, fieldSize: 1024 };
/** Allows for the boundaries, part headers and text fields around the file. */
const MAX_FRAMING_BYTES = 65_536;
/** Enough to identify each supported file type. */
const SIGNATURE_BYTE_COUNT = 256;

/** Returns the size limit for a file that starts with `signature`, which is empty before the file arrives. */
type GetMaxBytes = (signature: Buffer) => number | Promise<number>;

interface ReceivedUpload {
  filePath: string;
  fields: Record<string, string>;
}

/** Documents a multipart body with a `file` part and the given required text fields. */
export function AcceptsFileUpload(
  fieldSchemas: Record<string, { type: 'string' | 'integer' }> = {},
) {
  const properties = {
    ...fieldSchemas,
    [FILE_FIELD_NAME]: { type: 'string', format: 'binary' },
  } as const;
  return applyDecorators(
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: { type: 'object', properties, required: Object.keys(properties) },
    }),
  );
}

export function createTooLargeError(maxBytes: number): ApiError {
  return new ApiError(
    'media_too_large',
    `file exceeds the maximum of ${maxBytes} bytes`,
  );
}

function createMalformedBodyError(cause: unknown): ApiError {
  const reason = cause instanceof Error ? cause.message : String(cause);
  return new ApiError('invalid_request', `Invalid multipart body: ${reason}`);
}

function createParser(request: Request): Busboy {
  try {
    return busboy({ headers: request.headers, limits: PARSER_LIMITS });
  } catch (error) {
    throw createMalformedBodyError(error);
  }
}

async function saveFile(
  file: Readable,
  filePath: string,
  getMaxBytes: GetMaxBytes,
): Promise<void> {
  async function* enforceSizeLimit(chunks: AsyncIterable<Buffer>) {
    let signature = Buffer.alloc(0);
    let byteCount = 0;
    let maxBytes = 0;
    for await (const chunk of chunks) {
      if (signature.length < SIGNATURE_BYTE_COUNT) {
        signature = Buffer.concat([signature, chunk]);
        maxBytes = await getMaxBytes(signature);
      }
      byteCount += chunk.length;
      if (byteCount > maxBytes) {
        throw createTooLargeError(maxBytes);
      }
      yield chunk;
    }
  }
  await pipeline(file, enforceSizeLimit, createWriteStream(filePath));
}

/** Resolves when the whole body is parsed and the file is on disk. */
function parseBody(
  request: Request,
  parser: Busboy,
  onFile: (file: Readable) => Promise<void>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    let fileSaved: Promise<void> | undefined;
    const rejectAsMalformed = (cause: unknown) => {
      reject(createMalformedBodyError(cause));
    };
    parser.on('file', (name, file) => {
      if (name === FILE_FIELD_NAME) {
        fileSaved = onFile(file);
        fileSaved.catch(reject);
      } else {
        file.on('error', rejectAsMalformed).resume();
      }
    });
    parser.on('error', rejectAsMalformed);
    parser.on('finish', () => {
      if (fileSaved) {
        resolve(fileSaved);
      } else {
        rejectAsMalformed(`the file part "${FILE_FIELD_NAME}" is missing`);
      }
    });
    finished(request, error => {
      if (error) {
        rejectAsMalformed(error);
      }
    });
    request.pipe(parser);
  });
}

/** Streams the `file` part of a multipart request into `directory`. */
export async function receiveUpload(
  request: Request,
  directory: string,
  getMaxBytes: GetMaxBytes,
): Promise<ReceivedUpload> {
  const maxBytes = await getMaxBytes(Buffer.alloc(0));
  if (Number(request.get('Content-Length')) > maxBytes + MAX_FRAMING_BYTES) {
    throw createTooLargeError(maxBytes);
  }
  const filePath = join(directory, 'upload');
  const fields = new Map<string, string>();
  const parser = createParser(request);
  parser.on('field', (name, value) => fields.set(name, value));
  try {
    await parseBody(request, parser, file =>
      saveFile(file, filePath, getMaxBytes),
    );
    return { filePath, fields: Object.fromEntries(fields) };
  } finally {
    // Discard the rest of a refused body: a client whose socket closes mid-send never reads the error.
    request.unpipe(parser).resume();
    parser.destroy();
  }
}
