import { Injectable } from '@nestjs/common';

import type { Session } from '../auth/session.js';
import { Clock } from '../common/clock.js';
import { NotificationSettingsRepository } from './notification-settings.repository.js';
import type { Preferences, PreferenceUpdate } from './notifications.schemas.js';

@Injectable()
export class NotificationSettingsService {
  constructor(
    private readonly clock: Clock,
    private readonly repository: NotificationSettingsRepository,
  ) {}

  async getPreferences(userId: string): Promise<Preferences> {
    return { mutedTypes: await this.repository.listMutedTypes(userId) };
  }

  async updatePreferences(
    userId: string,
    { types, isEnabled }: PreferenceUpdate,
  ): Promise<Preferences> {
    if (isEnabled) {
      await this.repository.unmuteTypes(userId, types);
    } else {
      await this.repository.muteTypes(userId, types);
    }
    return this.getPreferences(userId);
  }

  registerInstallation(session: Session, token: string): Promise<void> {
    return this.repository.upsertInstallation(
      session.id,
      token,
      this.clock.now(),
    );
  }

  markDisplayed(session: Session, notificationIds: string[]): Promise<void> {
    return this.repository.insertDisplayReceipts(session, notificationIds);
  }
}
