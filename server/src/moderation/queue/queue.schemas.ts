import { z } from 'zod';

import { chatRoomSchema } from '../../chat/chat.schemas.js';
import {
  idSchema,
  timestampSchema,
  visibilitySchema,
} from '../../common/common.schemas.js';
import { createPageSchema } from '../../common/pagination.js';
import { postSchema } from '../../posts/posts.schemas.js';
import { userSummarySchema } from '../../users/users.schemas.js';
import { targetTypeSchema } from '../report-target.js';
import { reportReasonSchema } from '../reports/reports.schemas.js';

/** The reported content that is only text. SQL builds it as JSON. */
const textContentSchemas = [
  z.object({ type: z.literal('user'), bio: z.string() }),
  z.object({
    type: z.literal('message'),
    text: z.string(),
    roomType: chatRoomSchema.shape.roomType,
    eventTitle: z
      .string()
      .nullable()
      .describe('Null unless the room is a public event.'),
  }),
  z.object({
    type: z.literal('layer'),
    name: z.string(),
    theme: z.string(),
    rules: z.string(),
  }),
  z.object({
    type: z.literal('event'),
    title: z.string(),
    description: z.string(),
    placeName: z.string(),
    rules: z.string(),
    visibility: visibilitySchema,
  }),
] as const;
export type TextContent = z.infer<(typeof textContentSchemas)[number]>;

const reportedContentSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('post'), post: postSchema }),
    ...textContentSchemas,
  ])
  .meta({ id: 'ReportedContent' });

const queueItemSchema = z
  .object({
    targetType: targetTypeSchema,
    targetId: idSchema,
    owner: userSummarySchema
      .nullable()
      .describe(
        'The reported user, or the author of the content. Null for an event with no organizer.',
      ),
    content: reportedContentSchema,
    firstReportedAt: timestampSchema,
    reportCount: z.int(),
    reasons: z
      .array(z.object({ reason: reportReasonSchema, reportCount: z.int() }))
      .describe('Most frequent first.'),
    notes: z
      .array(
        z.object({
          id: idSchema,
          reporterHandle: z.string(),
          reason: reportReasonSchema,
          note: z.string(),
        }),
      )
      .describe('The newest notes.'),
  })
  .meta({ id: 'ModerationQueueItem' });
export type QueueItem = z.infer<typeof queueItemSchema>;

export const queuePageSchema = createPageSchema(queueItemSchema)
  .extend({ totalCount: z.int() })
  .meta({ id: 'ModerationQueuePage' });
export type QueuePage = z.infer<typeof queuePageSchema>;
