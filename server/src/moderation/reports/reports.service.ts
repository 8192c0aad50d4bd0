import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { Database } from '../../database/database.js';
import {
  DomainEvents,
  OnDomainEvent,
} from '../../domain-events/domain-events.js';
import { ApiError, createNotFoundError } from '../../errors/api-error.js';
import type { ReportTarget } from '../report-target.js';
import { TargetsRepository } from '../targets.repository.js';
import { ReportsRepository } from './reports.repository.js';
import type { ReportInput } from './reports.schemas.js';

const REPORTER_COUNT_TO_HIDE_POST = 3;

@Injectable()
export class ReportsService {
  constructor(
    private readonly repository: ReportsRepository,
    private readonly targets: TargetsRepository,
    private readonly domainEvents: DomainEvents,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** A repeat changes nothing, and succeeds even when the first report hid the post. */
  createReport(input: ReportInput, reporterId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      const target = await this.targets.lockTarget(input, reporterId);
      if (await this.repository.hasOpenReport(input, reporterId)) {
        return;
      }
      if (!target?.isVisible) {
        throw createNotFoundError(`The ${input.targetType}`, input.targetId);
      }
      if (target.ownerId === reporterId) {
        throw new ApiError(
          'report_own_content',
          `targetId ${input.targetId} belongs to the reporter`,
        );
      }
      await this.repository.insertReport(input, reporterId, this.clock.now());
      await this.updateReviewState(input);
    });
  }

  /** Hides or restores a post to match its open reports. Reports hide no other target type. */
  async updateReviewState({
    targetType,
    targetId,
  }: ReportTarget): Promise<void> {
    if (targetType === 'post') {
      await this.updatePostReviewStates([targetId]);
    }
  }

  /** Otherwise a post could stay hidden with no report left to bring it into the queue. */
  @OnDomainEvent('account.deleting')
  @OnDomainEvent('account.suspended')
  async withdrawReports({ userId }: { userId: string }): Promise<void> {
    await this.updatePostReviewStates(
      await this.repository.deleteOpenReports(userId),
    );
  }

  private async updatePostReviewStates(candidateIds: string[]): Promise<void> {
    const postIds = await this.repository.updateReviewStates(
      candidateIds,
      REPORTER_COUNT_TO_HIDE_POST,
    );
    if (postIds.length > 0) {
      await this.domainEvents.publish('posts.audienceChanged', { postIds });
    }
  }
}
