import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { ApiError } from '../errors/api-error.js';
import type { CurrentUser } from '../users/users.schemas.js';
import { UsersService } from '../users/users.service.js';
import { MediaRepository } from './media.repository.js';
import { MediaService } from './media.service.js';

@Injectable()
export class AvatarsService {
  constructor(
    private readonly repository: MediaRepository,
    private readonly media: MediaService,
    private readonly users: UsersService,
    private readonly database: Database,
  ) {}

  /** Replaces the avatar, or removes it when `mediaId` is null. A repeat changes nothing. */
  async setAvatar(
    userId: string,
    mediaId: string | null,
  ): Promise<CurrentUser> {
    await this.database.runInTransaction(async () => {
      const previousId = await this.repository.lockAvatarId(userId);
      if (previousId === mediaId) {
        return;
      }
      if (mediaId) {
        await this.claimPhoto(mediaId, userId);
      }
      await this.repository.updateAvatarId(userId, mediaId);
      await this.media.deleteMedia(previousId ? [previousId] : []);
    });
    return this.users.getCurrentUser(userId);
  }

  private async claimPhoto(mediaId: string, userId: string): Promise<void> {
    const { kind } = await this.media.claimUpload(mediaId, userId);
    if (kind !== 'photo') {
      throw new ApiError(
        'media_unsupported',
        `mediaId ${mediaId} has the kind ${kind}; an avatar must be a photo`,
      );
    }
  }
}
