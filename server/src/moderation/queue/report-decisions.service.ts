import { Injectable } from '@nestjs/common';

import { Database } from '../../database/database.js';
import { ApiError } from '../../errors/api-error.js';
import { NotificationsService } from '../../notifications/notifications.service.js';
import { ActionLogService } from '../action-log/action-log.service.js';
import type { ReportTarget } from '../report-target.js';
import { ReportsRepository } from '../reports/reports.repository.js';
import { ReportsService } from '../reports/reports.service.js';
import { type LockedTarget, TargetsRepository } from '../targets.repository.js';
import { TargetRemover } from './target-remover.js';

const REPORT_STATES_BY_DECISION = {
  dismiss: 'dismissed',
  remove: 'actioned',
} as const;

@Injectable()
export class ReportDecisionsService {
  constructor(
    private readonly targets: TargetsRepository,
    private readonly reportsRepository: ReportsRepository,
    private readonly reports: ReportsService,
    private readonly remover: TargetRemover,
    private readonly actionLog: ActionLogService,
    private readonly notifications: NotificationsService,
    private readonly database: Database,
  ) {}

  dismissReports(target: ReportTarget, editorId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      await this.recordDecision('dismiss', target, editorId);
      await this.reports.updateReviewState(target);
    });
  }

  removeTarget(target: ReportTarget, editorId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      const { ownerId } = await this.recordDecision('remove', target, editorId);
      await this.remover.removeTarget(target);
      if (ownerId && target.targetType !== 'user') {
        await this.notifications.notify({
          type: 'content_removed',
          recipientIds: [ownerId],
        });
      }
    });
  }

  /** Closes the open reports and logs the decision. Of two concurrent decisions, the second throws. */
  private async recordDecision(
    type: keyof typeof REPORT_STATES_BY_DECISION,
    target: ReportTarget,
    editorId: string,
  ): Promise<LockedTarget> {
    const lockedTarget = await this.targets.lockTarget(target, editorId);
    const reportCount = await this.reportsRepository.closeReports(
      target,
      REPORT_STATES_BY_DECISION[type],
    );
    if (!lockedTarget || reportCount === 0) {
      throw new ApiError(
        'reports_already_resolved',
        `The ${target.targetType} ${target.targetId} has no open report`,
      );
    }
    await this.actionLog.logAction({
      ...target,
      type,
      editorId,
      targetOwnerId: lockedTarget.ownerId,
      reportCount,
    });
    return lockedTarget;
  }
}
