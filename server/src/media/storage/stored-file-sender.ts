import { createHash } from 'node:crypto';
import { pipeline } from 'node:stream/promises';

import { HttpStatus, Injectable } from '@nestjs/common';
import type { Request, Response } from 'express';

import { ignoreClientDisconnect } from '../../common/client-disconnect.js';
import { ApiError } from '../../errors/api-error.js';
import { type ByteRange, MediaStorage } from './media-storage.js';

/** A signed URL stays the same for a day. */
const FINAL_CACHE_CONTROL = 'private, max-age=86400';
const PROVISIONAL_CACHE_CONTROL = 'private, no-store';
const UNSATISFIABLE_RANGES = -1;

export interface StoredFile {
  key: string;
  contentType: string;
  /** False when the same URL will later serve other bytes. */
  isFinal: boolean;
}

function createEntityTag(key: string, size: number): string {
  return `"${createHash('sha256').update(`${key}:${size}`).digest('base64url')}"`;
}

/** Returns undefined for the whole file: RFC 9110 lets a server ignore malformed and multiple ranges. */
function parseRange(
  request: Request,
  size: number,
  entityTag: string,
): ByteRange | 'unsatisfiable' | undefined {
  if ((request.get('If-Range') ?? entityTag) !== entityTag) {
    return undefined;
  }
  const ranges = request.range(size, { combine: true });
  if (ranges === UNSATISFIABLE_RANGES) {
    return 'unsatisfiable';
  }
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1
    ? ranges[0]
    : undefined;
}

function setContentHeaders(
  response: Response,
  size: number,
  range: ByteRange | undefined,
): void {
  if (range) {
    response.status(HttpStatus.PARTIAL_CONTENT);
    response.set('Content-Range', `bytes ${range.start}-${range.end}/${size}`);
  }
  response.setHeader(
    'Content-Length',
    range ? range.end - range.start + 1 : size,
  );
}

/** Serves a stored file over HTTP. The caller has checked that the viewer may see it. */
@Injectable()
export class StoredFileSender {
  constructor(private readonly storage: MediaStorage) {}

  async sendFile(
    request: Request,
    response: Response,
    { key, contentType, isFinal }: StoredFile,
  ): Promise<void> {
    const size = await this.storage.getFileSize(key);
    if (size === undefined) {
      throw new ApiError('not_found', 'The file was not found');
    }
    const entityTag = createEntityTag(key, size);
    const headers = {
      'Accept-Ranges': 'bytes',
      'Cache-Control': isFinal
        ? FINAL_CACHE_CONTROL
        : PROVISIONAL_CACHE_CONTROL,
      'Content-Type': contentType,
      ETag: entityTag,
    };
    if (request.get('If-None-Match') === entityTag) {
      response.status(HttpStatus.NOT_MODIFIED).set(headers).end();
      return;
    }
    const range = parseRange(request, size, entityTag);
    if (range === 'unsatisfiable') {
      response.status(HttpStatus.REQUESTED_RANGE_NOT_SATISFIABLE);
      response.set('Content-Range', `bytes */${size}`).end();
      return;
    }

    // Opened before any header is set, so that an error response is never cacheable.
    const body =
      request.method === 'HEAD' ? [] : await this.storage.openFile(key, range);
    setContentHeaders(response.set(headers), size, range);
    await pipeline(body, response).catch(ignoreClientDisconnect);
  }
}
