import { Body, Controller, Delete, Put } from '@nestjs/common';

import { ViewerId } from '../auth/session.js';
import { Responds } from '../openapi/responds.decorator.js';
import { type CurrentUser, currentUserSchema } from '../users/users.schemas.js';
import { AvatarsService } from './avatars.service.js';
import { type AvatarUpdate, avatarUpdateSchema } from './media.schemas.js';

@Controller('me/avatar')
export class AvatarsController {
  constructor(private readonly avatars: AvatarsService) {}

  @Put()
  @Responds(currentUserSchema)
  setAvatar(
    @ViewerId() viewerId: string,
    @Body({ schema: avatarUpdateSchema }) { mediaId }: AvatarUpdate,
  ): Promise<CurrentUser> {
    return this.avatars.setAvatar(viewerId, mediaId);
  }

  @Delete()
  @Responds(currentUserSchema)
  removeAvatar(@ViewerId() viewerId: string): Promise<CurrentUser> {
    return this.avatars.setAvatar(viewerId, null);
  }
}
