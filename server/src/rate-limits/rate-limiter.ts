import { Injectable } from '@nestjs/common';

import { Clock, SECOND_MS } from '../common/clock.js';
import { Signer } from '../common/signer.js';
import { ApiError } from '../errors/api-error.js';
import { JobQueue } from '../jobs/job-queue.js';
import { RateLimitsRepository } from './rate-limits.repository.js';

export interface RateLimit {
  /** Names what is counted, in the plural. */
  name: string;
  maxCount: number;
  windowMs: number;
}

/** Fixed-window rate limits, counted in PostgreSQL so that they hold across server processes. */
@Injectable()
export class RateLimiter {
  constructor(
    private readonly repository: RateLimitsRepository,
    private readonly clock: Clock,
    private readonly signer: Signer,
    jobQueue: JobQueue,
  ) {
    jobQueue.defineSchedule('delete-expired-rate-limits', '*/10 * * * *', () =>
      repository.deleteExpiredWindows(clock.now()),
    );
  }

  /**
   * Counts a hit by `subject`, and throws `rate_limited` when it exceeds `limit`.
   * Call it outside a transaction: a rollback would undo the count.
   */
  async consume(limit: RateLimit, subject: string): Promise<void> {
    const now = this.clock.now();
    const { hitCount, expiresAt } = await this.repository.recordHit(
      // Signed, so that the table holds no email or IP address.
      this.signer.sign('rate-limit', [limit.name, limit.windowMs, subject]),
      now,
      this.clock.getOffsetTime(limit.windowMs),
    );
    if (hitCount > limit.maxCount) {
      const remainingMs = expiresAt.getTime() - now.getTime();
      throw new ApiError(
        'rate_limited',
        `The limit for ${limit.name} is ${limit.maxCount} in ${limit.windowMs / SECOND_MS} s`,
        { retryAfterSec: Math.ceil(remainingMs / SECOND_MS) },
      );
    }
  }
}
