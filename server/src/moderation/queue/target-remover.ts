import { Injectable } from '@nestjs/common';

import { DeactivationService } from '../../account/deactivation.service.js';
import { ChatDeletionService } from '../../chat/chat-deletion.service.js';
import { DomainEvents } from '../../domain-events/domain-events.js';
import { ApiError } from '../../errors/api-error.js';
import { EventsService } from '../../events/events.service.js';
import { LayersService } from '../../layers/layers.service.js';
import { UsersService } from '../../users/users.service.js';
import type { ReportTarget } from '../report-target.js';
import { ReportsRepository } from '../reports/reports.repository.js';
import { TargetsRepository } from '../targets.repository.js';

/** Applies an editor's Remove to each target type. */
@Injectable()
export class TargetRemover {
  constructor(
    private readonly targets: TargetsRepository,
    private readonly reports: ReportsRepository,
    private readonly users: UsersService,
    private readonly deactivation: DeactivationService,
    private readonly chatDeletion: ChatDeletionService,
    private readonly layers: LayersService,
    private readonly events: EventsService,
    private readonly domainEvents: DomainEvents,
  ) {}

  removeTarget({ targetType, targetId }: ReportTarget): Promise<void> {
    switch (targetType) {
      case 'post':
        return this.removePost(targetId);
      case 'user':
        return this.suspendUser(targetId);
      case 'message':
        return this.chatDeletion.removeMessage(targetId);
      case 'layer':
        return this.layers.removeLayer(targetId);
      case 'event':
        return this.events.removeEvent(targetId);
    }
  }

  private async removePost(postId: string): Promise<void> {
    await this.targets.markPostRemoved(postId);
    await this.domainEvents.publish('posts.audienceChanged', {
      postIds: [postId],
    });
  }

  private async suspendUser(userId: string): Promise<void> {
    const { isEditor } = await this.users.getCurrentUser(userId);
    if (isEditor) {
      throw new ApiError(
        'editor_not_suspendable',
        `User ${userId} is an editor; an operator must revoke the flag first`,
      );
    }
    await this.deactivation.suspendAccount(userId);
    // A Layer that did not pass to a co-moderator is now hidden with its owner.
    await this.reports.closeReportsOnOwnedLayers(userId);
  }
}
