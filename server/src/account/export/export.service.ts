import { Readable } from 'node:stream';

import { Inject, Injectable } from '@nestjs/common';

import { Clock, HOUR_MS, MINUTE_MS } from '../../common/clock.js';
import { Signer } from '../../common/signer.js';
import { CONFIG, type Config } from '../../config/config.js';
import { ApiError, createNotFoundError } from '../../errors/api-error.js';
import { FILE_TYPES } from '../../media/media-files.js';
import { MediaService } from '../../media/media.service.js';
import { RateLimiter } from '../../rate-limits/rate-limiter.js';
import { EXPORT_SECTIONS, selectOwnedMedia } from './export-sections.js';
import { ExportRepository } from './export.repository.js';
import type { ExportLink, ExportQuery } from './export.schemas.js';
import type { ZipEntry } from './write-zip.js';

const SIGNATURE_PURPOSE = 'export-link';
export const EXPORT_LINK_LIFETIME_MS = 10 * MINUTE_MS;
const DOWNLOAD_RATE_LIMIT = {
  name: 'export downloads',
  maxCount: 10,
  windowMs: HOUR_MS,
};

async function* serializeJsonArray(
  rows: AsyncIterable<object>,
): AsyncGenerator<string> {
  yield '[';
  let separator = '\n';
  for await (const row of rows) {
    yield separator + JSON.stringify(row, null, 2);
    separator = ',\n';
  }
  yield '\n]\n';
}

@Injectable()
export class ExportService {
  constructor(
    private readonly repository: ExportRepository,
    private readonly media: MediaService,
    private readonly rateLimiter: RateLimiter,
    private readonly signer: Signer,
    private readonly clock: Clock,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  /** The link names the session, so signing out revokes it. */
  createLink(sessionId: string): ExportLink {
    const expiresAt = this.clock.getOffsetTime(EXPORT_LINK_LIFETIME_MS);
    const expiresAtMs = expiresAt.getTime();
    const query = new URLSearchParams({
      sessionId,
      expiresAtMs: String(expiresAtMs),
      signature: this.signer.sign(SIGNATURE_PURPOSE, [sessionId, expiresAtMs]),
    });
    return {
      url: `${this.config.PUBLIC_URL}/export?${query.toString()}`,
      expiresAt: expiresAt.toISOString(),
    };
  }

  /** Returns the id of the user whose data the link downloads. */
  async authorizeDownload({
    sessionId,
    expiresAtMs,
    signature,
  }: ExportQuery): Promise<string> {
    if (
      !this.signer.verify(
        SIGNATURE_PURPOSE,
        [sessionId, expiresAtMs],
        signature,
      )
    ) {
      throw createNotFoundError('The export of session', sessionId);
    }
    const userId = await this.repository.findSessionUserId(sessionId);
    if (!userId || expiresAtMs <= this.clock.now().getTime()) {
      throw new ApiError(
        'export_link_expired',
        'The link has expired; request a new export in the app',
      );
    }
    await this.rateLimiter.consume(DOWNLOAD_RATE_LIMIT, userId);
    return userId;
  }

  /** Yields a JSON file per section, then each media file under the `mediaId` that the JSON names. */
  async *generateEntries(userId: string): AsyncGenerator<ZipEntry> {
    for (const [name, selectRows] of Object.entries(EXPORT_SECTIONS)) {
      const rows = this.repository.iterateRows(selectRows, userId);
      yield {
        path: `${name}.json`,
        content: Readable.from(serializeJsonArray(rows)),
        isCompressible: true,
      };
    }
    for await (const media of this.repository.iterateRows(
      selectOwnedMedia,
      userId,
    )) {
      const content = await this.media.openFile(media);
      if (content) {
        yield {
          path: `media/${media.id}.${FILE_TYPES[media.kind].fileExtension}`,
          content,
          isCompressible: false,
        };
      }
    }
  }
}
