import { z } from 'zod';

import { SECOND_MS } from '../common/clock.js';
import {
  createQueryNumberSchema,
  idSchema,
  timestampSchema,
} from '../common/common.schemas.js';
import { LIMITS } from '../config/limits.js';
import { postCreationSchema } from '../publishing/publishing.schemas.js';

export const streamCreationSchema = postCreationSchema
  .omit({ mediaId: true })
  .meta({ id: 'StreamCreation' });
export type StreamCreation = z.infer<typeof streamCreationSchema>;

const statusSchema = z.object({
  id: idSchema.describe("Also the id of the stream's post and chat."),
  state: z
    .enum(['starting', 'live', 'ended', 'failed'])
    .meta({ id: 'StreamState' }),
  isPlayable: z.boolean().describe('True once a player can start.'),
  hasReplay: z.boolean().describe("True once the post's video exists."),
  rotationDeg: z
    .int()
    .describe('The clockwise rotation that the HLS video needs.'),
});

export const streamStatusSchema = statusSchema.meta({
  id: 'StreamStatus',
  description: 'Received as `live:state`, after `chat:join`.',
});
export type StreamStatus = z.infer<typeof streamStatusSchema>;

export const streamViewersSchema = z
  .object({ id: idSchema, viewerCount: z.int() })
  .meta({
    id: 'StreamViewers',
    description: 'Received as `live:viewers`, after `chat:join`.',
  });
export type StreamViewers = z.infer<typeof streamViewersSchema>;

export const streamSchema = statusSchema
  .extend({
    hostId: idSchema,
    viewerCount: z.int(),
    segmentCount: z.int(),
    segmentDurationMs: z.int().describe('The length of each recording.'),
    playlistUrl: z.string().describe('HLS, signed for this viewer.'),
    pauses: z
      .array(z.object({ positionMs: z.int(), durationMs: z.int() }))
      .describe('The wall-clock time that the video omits, in order.'),
    endReason: z
      .enum(['host', 'timeout', 'duration_limit', 'organizer', 'editor'])
      .meta({ id: 'StreamEndReason' })
      .nullable()
      .describe('Only the host sees it.'),
    startedAt: timestampSchema,
    endedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Stream' });
export type Stream = z.infer<typeof streamSchema>;

const sequenceNumberSchema = createQueryNumberSchema(z.int32().min(0));

/** The text fields of a segment upload. */
export const segmentFieldsSchema = z.object({
  sequenceNumber: sequenceNumberSchema,
  segmentIntervalMs: createQueryNumberSchema(
    z
      .int()
      .min(0)
      .max(LIMITS.maxStreamDurationSec * SECOND_MS),
  ),
});
export type SegmentFields = z.infer<typeof segmentFieldsSchema>;

export const segmentParamsSchema = z.object({
  id: idSchema,
  sequenceNumber: sequenceNumberSchema,
});
export type SegmentParams = z.infer<typeof segmentParamsSchema>;
