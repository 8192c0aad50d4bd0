import { Injectable } from '@nestjs/common';

import { NotificationsService } from '../notifications/notifications.service.js';
import { ModeratorsRepository } from './moderators/moderators.repository.js';
import { SubmissionsRepository } from './submissions/submissions.repository.js';

@Injectable()
export class LayerRemovalNotifier {
  constructor(
    private readonly moderators: ModeratorsRepository,
    private readonly submissions: SubmissionsRepository,
    private readonly notifications: NotificationsService,
  ) {}

  /**
   * Notifies the co-moderators and pending submitters of a Layer, before its rows are deleted.
   * The notifications have no `layerId`, because they would be deleted or hidden with the Layer.
   */
  async notifyOfRemoval(layerId: string): Promise<void> {
    await this.notifications.notify({
      type: 'layer_removed',
      recipientIds: await this.moderators.listActiveCoModeratorIds(layerId),
    });
    await this.notifications.notify({
      type: 'submission_cancelled',
      recipientIds: await this.submissions.listPendingSubmitterIds(layerId),
    });
  }
}
