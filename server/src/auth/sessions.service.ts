import { createHash, randomBytes } from 'node:crypto';

import { Injectable } from '@nestjs/common';

import { Clock, DAY_MS } from '../common/clock.js';
import { DomainEvents } from '../domain-events/domain-events.js';
import { ApiError } from '../errors/api-error.js';
import { JobQueue } from '../jobs/job-queue.js';
import type { Session } from './session.js';
import { SessionsRepository } from './sessions.repository.js';

const TOKEN_BYTE_COUNT = 32;
/** A session expires after this long without a request. */
export const SESSION_LIFETIME_MS = 90 * DAY_MS;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly repository: SessionsRepository,
    private readonly clock: Clock,
    private readonly domainEvents: DomainEvents,
    jobQueue: JobQueue,
  ) {
    jobQueue.defineSchedule('delete-expired-sessions', '0 4 * * *', () =>
      repository.deleteExpiredSessions(clock.now()),
    );
  }

  /** Returns the session's token. Only its hash is stored. */
  async createSession(userId: string): Promise<string> {
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    await this.repository.insertSession({
      userId,
      tokenHash: hashToken(token),
      expiresAt: this.clock.getOffsetTime(SESSION_LIFETIME_MS),
    });
    return token;
  }

  async authenticateToken(token: string): Promise<Session> {
    const row = await this.repository.findActiveSession(
      hashToken(token),
      this.clock.now(),
    );
    if (!row) {
      throw new ApiError(
        'unauthenticated',
        'The session token is missing, expired or revoked',
      );
    }
    // Extending at most once a day keeps reads from writing.
    const expiresAt = this.clock.getOffsetTime(SESSION_LIFETIME_MS);
    if (expiresAt.getTime() - row.expiresAt.getTime() > DAY_MS) {
      await this.repository.extendSession(row.id, expiresAt);
    }
    const { id, userId, isEditor } = row;
    return { id, userId, isEditor, hasHandle: row.handle !== null };
  }

  async isSessionRevoked(sessionId: string): Promise<boolean> {
    return !(await this.repository.hasSession(sessionId));
  }

  async revokeSession(sessionId: string): Promise<void> {
    await this.repository.deleteSession(sessionId);
    await this.domainEvents.publish('session.revoked', { sessionId });
  }
}
