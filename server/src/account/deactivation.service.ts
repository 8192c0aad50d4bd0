import { Injectable } from '@nestjs/common';

import { SessionsService } from '../auth/sessions.service.js';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { DomainEvents } from '../domain-events/domain-events.js';
import { DeactivationRepository } from './deactivation.repository.js';

@Injectable()
export class DeactivationService {
  constructor(
    private readonly repository: DeactivationRepository,
    private readonly sessions: SessionsService,
    private readonly domainEvents: DomainEvents,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Signs the user out everywhere and hides their profile and posts: the first step of suspension and of deletion. */
  deactivateAccount(userId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      await this.repository.markSuspended(userId, this.clock.now());
      for (const sessionId of await this.repository.listSessionIds(userId)) {
        await this.sessions.revokeSession(sessionId);
      }
      await this.repository.deleteFollows(userId);
      const postIds = await this.repository.markPostsRemoved(userId);
      await this.domainEvents.publish('posts.audienceChanged', { postIds });
    });
  }

  suspendAccount(userId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      await this.deactivateAccount(userId);
      await this.domainEvents.publish('account.suspended', { userId });
    });
  }
}
