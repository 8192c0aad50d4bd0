import {
  Body,
  Controller,
  Get,
  HttpStatus,
  Param,
  Post,
  Req,
} from '@nestjs/common';
import type { Request } from 'express';

import { ViewerId } from '../auth/session.js';
import { HOUR_MS } from '../common/clock.js';
import { type IdParams, idParamsSchema } from '../common/common.schemas.js';
import { validationPipe } from '../errors/validation-pipe.js';
import { AcceptsFileUpload, receiveUpload } from '../media/receive-upload.js';
import { withTemporaryDirectory } from '../media/temporary-directory.js';
import { Responds, RespondsNoContent } from '../openapi/responds.decorator.js';
import { RouteRateLimit } from '../rate-limits/rate-limit.guard.js';
import {
  type SegmentFields,
  segmentFieldsSchema,
  type Stream,
  type StreamCreation,
  streamCreationSchema,
  streamSchema,
} from './live.schemas.js';
import { SegmentsService } from './segments/segments.service.js';
import { StreamsService } from './streams.service.js';

/** Sixteen times what the app records, for encoders that ignore the requested bit rate. */
export const MAX_SEGMENT_BYTES = 8 * 1024 * 1024;
/** Each stream notifies the host's followers. */
const START_RATE_LIMIT = { name: 'streams', maxCount: 30, windowMs: HOUR_MS };

function parseSegmentFields(fields: object): Promise<SegmentFields> {
  return validationPipe.transform(fields, {
    type: 'body',
    schema: segmentFieldsSchema,
  }) as Promise<SegmentFields>;
}

@Controller('live')
export class LiveController {
  constructor(
    private readonly streams: StreamsService,
    private readonly segments: SegmentsService,
  ) {}

  @Post()
  @RouteRateLimit(START_RATE_LIMIT)
  @Responds(streamSchema, HttpStatus.CREATED)
  startStream(
    @ViewerId() viewerId: string,
    @Body({ schema: streamCreationSchema }) input: StreamCreation,
  ): Promise<Stream> {
    return this.streams.startStream(viewerId, input);
  }

  @Get(':id')
  @Responds(streamSchema)
  getStream(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<Stream> {
    return this.streams.getStream(id, viewerId);
  }

  @Post(':id/segments')
  @AcceptsFileUpload({
    sequenceNumber: { type: 'integer' },
    segmentIntervalMs: { type: 'integer' },
  })
  @RespondsNoContent()
  async uploadSegment(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Req() request: Request,
  ): Promise<void> {
    // Refuses before the body is stored.
    await this.segments.getRunningStream(id, viewerId);
    await withTemporaryDirectory(async directory => {
      const { filePath, fields } = await receiveUpload(
        request,
        directory,
        () => MAX_SEGMENT_BYTES,
      );
      const { sequenceNumber, segmentIntervalMs } =
        await parseSegmentFields(fields);
      await this.segments.receiveSegment(id, viewerId, {
        filePath,
        sequenceNumber,
        intervalMs: segmentIntervalMs,
      });
    });
  }

  @Post(':id/end')
  @Responds(streamSchema)
  endStream(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<Stream> {
    return this.streams.endStream(id, viewerId);
  }
}
