import { Module } from '@nestjs/common';

import { CONFIG } from '../config/config.js';
import { UsersModule } from '../users/users.module.js';
import { AvatarsController } from './avatars.controller.js';
import { AvatarsService } from './avatars.service.js';
import { Ffmpeg } from './ffmpeg/ffmpeg.js';
import { MediaController } from './media.controller.js';
import { MediaRepository } from './media.repository.js';
import { MediaService } from './media.service.js';
import { RenditionsService } from './renditions.service.js';
import { createMediaStorage } from './storage/create-media-storage.js';
import { MediaStorage } from './storage/media-storage.js';
import { StoredFileSender } from './storage/stored-file-sender.js';
import { UploadsService } from './uploads.service.js';

@Module({
  imports: [UsersModule],
  controllers: [AvatarsController, MediaController],
  providers: [
    { provide: MediaStorage, inject: [CONFIG], useFactory: createMediaStorage },
    AvatarsService,
    Ffmpeg,
    MediaRepository,
    MediaService,
    RenditionsService,
    StoredFileSender,
    UploadsService,
  ],
  exports: [Ffmpeg, MediaService, MediaStorage, StoredFileSender],
})
export class MediaModule {}
