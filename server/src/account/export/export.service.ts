import { Readable } from 'node:stream';

import { Inject, Injectable } from '@nestjs/common';
import pLimit from 'p-limit';

import { Clock, HOUR_MS, MINUTE_MS } from '../../common/clock.js';
import { Signer } from '../../common/signer.js';
import { CONFIG, type Config } from '../../config/config.js';
import { ApiError, createNotFoundError } from '../../errors/api-error.js';
import { FILE_TYPES } from '../../media/media-files.js';
import { MediaService } from '../../media/media.service.js';
import { RateLimiter } from '../../rate-limits/rate-limiter.js';
import {
  EXPORT_SECTIONS,
  type SectionQuery,
  selectOwnedMedia,
} from './export-sections.js';
import { ExportRepository } from './export.repository.js';
import type { ExportLink, ExportQuery } from './export.schemas.js';
import type { ZipEntry } from './write-zip.js';

const SIGNATURE_PURPOSE = 'export-link';
export const EXPORT_LINK_LIFETIME_MS = 10 * MINUTE_MS;
/** Leaves a connection free in the smallest pool. */
const MAX_CONCURRENT_QUERY_COUNT = 3;
const DOWNLOAD_RATE_LIMIT = {
  name: 'export downloads',
  maxCount: 10,
  windowMs: HOUR_MS,
};

async function* serializeJsonArray(
  batches: AsyncIterable<object[]>,
): AsyncGenerator<string> {
  let isEmpty = true;
  for await (const rows of batches) {
    const items = rows.map(row => JSON.stringify(row, null, 2));
    yield `${isEmpty ? '[' : ','}\n${items.join(',\n')}`;
    isEmpty = false;
  }
  yield isEmpty ? '[]\n' : '\n]\n';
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
    const limit = pLimit(MAX_CONCURRENT_QUERY_COUNT);
    yield* await Promise.all(
      Object.entries(EXPORT_SECTIONS).map(([name, selectRows]) =>
        limit(() => this.openSection(name, selectRows, userId)),
      ),
    );
    yield* this.generateMediaEntries(userId);
  }

  private async openSection(
    name: string,
    selectRows: SectionQuery,
    userId: string,
  ): Promise<ZipEntry> {
    const batches = await this.repository.openBatches(selectRows, userId);
    return {
      path: `${name}.json`,
      content: Readable.from(serializeJsonArray(batches)),
    };
  }

  private async *generateMediaEntries(
    userId: string,
  ): AsyncGenerator<ZipEntry> {
    const batches = await this.repository.openBatches(selectOwnedMedia, userId);
    for await (const batch of batches) {
      for (const media of batch) {
        const content = await this.media.openFile(media);
        if (content) {
          const path = `media/${media.id}.${FILE_TYPES[media.kind].fileExtension}`;
          yield { path, content };
        }
      }
    }
  }
}
