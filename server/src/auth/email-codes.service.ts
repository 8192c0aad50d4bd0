import { randomInt } from 'node:crypto';

import { Injectable } from '@nestjs/common';

import { Clock, DAY_MS, HOUR_MS, MINUTE_MS } from '../common/clock.js';
import { Signer } from '../common/signer.js';
import { LIMITS } from '../config/limits.js';
import { ApiError } from '../errors/api-error.js';
import { JobQueue } from '../jobs/job-queue.js';
import { type RateLimit, RateLimiter } from '../rate-limits/rate-limiter.js';
import { EmailCodeMailer } from './email-code-mailer.js';
import { EmailCodesRepository } from './email-codes.repository.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
/** The daily limit bounds the guesses against one address at 150 in a million. */
const ADDRESS_LIMITS: RateLimit[] = [
  { name: 'codes per address', maxCount: 5, windowMs: 10 * MINUTE_MS },
  { name: 'codes per address', maxCount: 30, windowMs: DAY_MS },
];

function generateCode(): string {
  const length = LIMITS.emailCodeLength;
  return String(randomInt(10 ** length)).padStart(length, '0');
}

@Injectable()
export class EmailCodesService {
  constructor(
    private readonly repository: EmailCodesRepository,
    private readonly mailer: EmailCodeMailer,
    private readonly rateLimiter: RateLimiter,
    private readonly signer: Signer,
    private readonly clock: Clock,
    jobQueue: JobQueue,
  ) {
    // Expired codes stay for an hour, so that a late attempt learns the cause.
    jobQueue.defineSchedule('delete-expired-email-codes', '0 * * * *', () =>
      repository.deleteCodesExpiredBefore(clock.getOffsetTime(-HOUR_MS)),
    );
  }

  async sendCode(email: string): Promise<void> {
    for (const limit of ADDRESS_LIMITS) {
      await this.rateLimiter.consume(limit, email);
    }
    const code = generateCode();
    // Sent before it is stored: a failed delivery leaves the previous code valid.
    await this.mailer.sendCode(email, code, CODE_LIFETIME_MINUTES);
    await this.repository.replaceCode(
      email,
      this.hashCode(email, code),
      this.clock.getOffsetTime(CODE_LIFETIME_MINUTES * MINUTE_MS),
    );
  }

  /** Consumes the code of `email`, or throws. */
  async redeemCode(email: string, code: string): Promise<void> {
    const stored = await this.repository.recordAttempt(email);
    if (stored && stored.expiresAt <= this.clock.now()) {
      throw new ApiError(
        'code_expired',
        `code is older than ${CODE_LIFETIME_MINUTES} minutes`,
      );
    }
    if (stored && stored.attemptCount > MAX_ATTEMPT_COUNT) {
      throw new ApiError(
        'code_attempts_exceeded',
        `A code allows ${MAX_ATTEMPT_COUNT} attempts`,
      );
    }
    const codeHash = this.hashCode(email, code);
    if (
      !stored ||
      !(await this.repository.deleteMatchingCode(email, codeHash))
    ) {
      throw new ApiError('code_invalid', 'code does not match email');
    }
  }

  private hashCode(email: string, code: string): string {
    return this.signer.sign('email-code', [email, code]);
  }
}
