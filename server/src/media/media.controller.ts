import {
  Controller,
  Get,
  HttpStatus,
  Param,
  Post,
  Query,
  Req,
  Res,
} from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Request, Response } from 'express';

import { Access } from '../auth/access.decorator.js';
import { ViewerId } from '../auth/session.js';
import { Clock, HOUR_MS } from '../common/clock.js';
import { Responds } from '../openapi/responds.decorator.js';
import { RouteRateLimit } from '../rate-limits/rate-limit.guard.js';
import {
  type MediaFileParams,
  mediaFileParamsSchema,
  type MediaFileQuery,
  mediaFileQuerySchema,
  type UploadedMedia,
  uploadedMediaSchema,
} from './media.schemas.js';
import { MediaService } from './media.service.js';
import { getMaxUploadBytes } from './processing/file-format.js';
import { AcceptsFileUpload, receiveUpload } from './receive-upload.js';
import { StoredFileSender } from './storage/stored-file-sender.js';
import { withTemporaryDirectory } from './temporary-directory.js';
import { UploadsService } from './uploads.service.js';

const UPLOAD_RATE_LIMIT = { name: 'uploads', maxCount: 200, windowMs: HOUR_MS };

@Controller('media')
export class MediaController {
  constructor(
    private readonly uploads: UploadsService,
    private readonly media: MediaService,
    private readonly fileSender: StoredFileSender,
    private readonly clock: Clock,
  ) {}

  @Post()
  @RouteRateLimit(UPLOAD_RATE_LIMIT)
  @AcceptsFileUpload()
  @Responds(uploadedMediaSchema, HttpStatus.CREATED)
  uploadMedia(
    @ViewerId() viewerId: string,
    @Req() request: Request,
  ): Promise<UploadedMedia> {
    const startedAt = this.clock.now();
    return withTemporaryDirectory(async directory => {
      const upload = await receiveUpload(request, directory, getMaxUploadBytes);
      return this.uploads.storeUpload(viewerId, upload.filePath, startedAt);
    });
  }

  @Get(':id/:variant')
  @Access('public')
  @RouteRateLimit('none')
  @ApiOkResponse({ description: 'The file. Supports range requests.' })
  async getMediaFile(
    @Param({ schema: mediaFileParamsSchema }) { id, variant }: MediaFileParams,
    @Query({ schema: mediaFileQuerySchema }) { token }: MediaFileQuery,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    const file = await this.media.getVisibleFile(id, variant, token);
    await this.fileSender.sendFile(request, response, file);
  }
}
