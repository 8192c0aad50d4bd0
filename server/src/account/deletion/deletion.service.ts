import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { Database } from '../../database/database.js';
import { DomainEvents } from '../../domain-events/domain-events.js';
import { type EnqueueJob, JobQueue } from '../../jobs/job-queue.js';
import { PostsService } from '../../posts/posts.service.js';
import { DeactivationService } from '../deactivation.service.js';
import { DeletionRepository } from './deletion.repository.js';
import type { DeletionStatus, DeletionSummary } from './deletion.schemas.js';

export const ERASURE_BATCH_SIZE = 100;

@Injectable()
export class DeletionService {
  /** The job has no data, so that the queue's history holds no user id. */
  private readonly enqueueErasure: EnqueueJob<object>;

  constructor(
    private readonly repository: DeletionRepository,
    private readonly deactivation: DeactivationService,
    private readonly posts: PostsService,
    private readonly domainEvents: DomainEvents,
    private readonly database: Database,
    private readonly clock: Clock,
    jobQueue: JobQueue,
  ) {
    const eraseAccounts = () => this.eraseMarkedAccounts();
    this.enqueueErasure = jobQueue.defineJob('erase-accounts', eraseAccounts);
    // Resumes an erasure whose process ended or whose job ran out of retries.
    jobQueue.defineSchedule('resume-erasures', '*/10 * * * *', eraseAccounts);
  }

  getSummary(userId: string): Promise<DeletionSummary> {
    return this.repository.getSummary(userId, this.clock.now());
  }

  /** Phones erase drafts on a positive answer, so a missing user row is not evidence: the database may be incomplete. */
  async getStatus(userId: string): Promise<DeletionStatus> {
    return { isDeleted: await this.repository.hasTombstone(userId) };
  }

  /** Hides the account at once. A job then erases it. */
  requestDeletion(userId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      await this.repository.markForDeletion(userId, this.clock.now());
      await this.repository.insertTombstone(userId);
      await this.deactivation.deactivateAccount(userId);
      await this.enqueueErasure({});
    });
  }

  /** Commits each batch, so that locks stay short and an interrupted run loses one batch at most. */
  async eraseMarkedAccounts(): Promise<void> {
    let hasErasedRows = true;
    while (hasErasedRows) {
      hasErasedRows = await this.database.runInTransaction(async () => {
        const userId = await this.repository.lockNextMarkedUserId();
        if (userId) {
          await this.eraseNextBatch(userId);
        }
        return userId !== undefined;
      });
    }
  }

  private async eraseNextBatch(userId: string): Promise<void> {
    const postIds = await this.repository.listPostIds(
      userId,
      ERASURE_BATCH_SIZE,
    );
    if (postIds.length > 0) {
      await this.posts.deletePosts(postIds);
      return;
    }
    // Each deleted save locks another user's post, to update its save count.
    if ((await this.repository.deleteSaves(userId, ERASURE_BATCH_SIZE)) > 0) {
      return;
    }
    await this.domainEvents.publish('account.deleting', { userId });
    await this.repository.deleteUser(userId);
  }
}
