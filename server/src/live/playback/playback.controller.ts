import { Controller, Get, Param, Query, Req, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Request, Response } from 'express';

import { Access } from '../../auth/access.decorator.js';
import { type IdParams, idParamsSchema } from '../../common/common.schemas.js';
import {
  type MediaFileQuery,
  mediaFileQuerySchema,
} from '../../media/media.schemas.js';
import { StoredFileSender } from '../../media/storage/stored-file-sender.js';
import { RouteRateLimit } from '../../rate-limits/rate-limit.guard.js';
import { type SegmentParams, segmentParamsSchema } from '../live.schemas.js';
import { PlaybackService } from './playback.service.js';
import { PLAYLIST_CONTENT_TYPE } from './playlist.js';

@Controller('live/:id')
@Access('public')
@RouteRateLimit('none')
export class PlaybackController {
  constructor(
    private readonly playback: PlaybackService,
    private readonly fileSender: StoredFileSender,
  ) {}

  @Get('playlist.m3u8')
  @ApiOkResponse({ description: 'The HLS playlist.' })
  async getPlaylist(
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: mediaFileQuerySchema }) { token }: MediaFileQuery,
    @Res() response: Response,
  ): Promise<void> {
    const playlist = await this.playback.getPlaylist(id, token);
    response.set({
      'Cache-Control': 'private, no-store',
      'Content-Type': PLAYLIST_CONTENT_TYPE,
    });
    response.end(playlist);
  }

  @Get('segments/:sequenceNumber.ts')
  @ApiOkResponse({ description: 'An MPEG-TS segment.' })
  async getSegment(
    @Param({ schema: segmentParamsSchema }) params: SegmentParams,
    @Query({ schema: mediaFileQuerySchema }) { token }: MediaFileQuery,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    const file = await this.playback.getSegmentFile(params, token);
    await this.fileSender.sendFile(request, response, file);
  }
}
