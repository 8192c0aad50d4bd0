import { Module } from '@nestjs/common';

import { AuthModule } from '../auth/auth.module.js';
import { MediaModule } from '../media/media.module.js';
import { PostsModule } from '../posts/posts.module.js';
import { DeactivationRepository } from './deactivation.repository.js';
import { DeactivationService } from './deactivation.service.js';
import { DeletionController } from './deletion/deletion.controller.js';
import { DeletionRepository } from './deletion/deletion.repository.js';
import { DeletionService } from './deletion/deletion.service.js';
import { ExportController } from './export/export.controller.js';
import { ExportRepository } from './export/export.repository.js';
import { ExportService } from './export/export.service.js';

@Module({
  imports: [AuthModule, MediaModule, PostsModule],
  controllers: [DeletionController, ExportController],
  providers: [
    DeactivationRepository,
    DeactivationService,
    DeletionRepository,
    DeletionService,
    ExportRepository,
    ExportService,
  ],
  exports: [DeactivationService],
})
export class AccountModule {}
