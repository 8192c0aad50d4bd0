import { z } from 'zod';

import {
  createQueryNumberSchema,
  idSchema,
  timestampSchema,
} from '../common/common.schemas.js';
import {
  createPageQuerySchema,
  createPageSchema,
} from '../common/pagination.js';
import { createTextSchema } from '../common/text.schemas.js';
import { LIMITS } from '../config/limits.js';
import { socketSuccessSchema } from '../realtime/socket.js';
import { userSummarySchema } from '../users/users.schemas.js';

/** Numbers a room's messages and deletions together, from 1, without gaps. */
const sequenceSchema = z.int32().min(0);

export const roomParamsSchema = z.object({
  roomType: z.enum(['event', 'stream']),
  roomId: idSchema,
});

export const chatRoomSchema = roomParamsSchema.meta({
  id: 'ChatRoom',
  description:
    'Sent with `chat:join` and `chat:leave`. Received as `chat:reload`.',
});
export type ChatRoom = z.infer<typeof chatRoomSchema>;

export const chatMessageSchema = roomParamsSchema
  .extend({
    id: idSchema,
    sequence: sequenceSchema,
    sender: userSummarySchema,
    text: z.string(),
    sentAt: timestampSchema,
  })
  .meta({ id: 'ChatMessage', description: 'Received as `chat:message`.' });
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const chatDeletionSchema = roomParamsSchema
  .extend({ sequence: sequenceSchema, messageIds: z.array(idSchema) })
  .meta({ id: 'ChatDeletion', description: 'Received as `chat:delete`.' });
export type ChatDeletion = z.infer<typeof chatDeletionSchema>;

export const chatStatusSchema = roomParamsSchema
  .extend({
    access: z
      .enum(['writable', 'not_joined', 'banned', 'closed', 'unavailable'])
      .describe(
        '`unavailable` ends the subscription. The three before it are read-only.',
      ),
    moderatorId: idSchema.nullable().describe('The organizer or the host.'),
    slowModeSec: z.int(),
  })
  .meta({ id: 'ChatStatus', description: 'Received as `chat:status`.' });
export type ChatStatus = z.infer<typeof chatStatusSchema>;

export const chatJoinResultSchema = socketSuccessSchema
  .extend({ status: chatStatusSchema })
  .meta({ id: 'ChatJoinResult' });
export type ChatJoinResult = z.infer<typeof chatJoinResultSchema>;

export const chatSendRequestSchema = roomParamsSchema
  .extend({
    id: idSchema,
    text: createTextSchema(LIMITS.maxChatMessageLength).min(1),
  })
  .meta({ id: 'ChatSendRequest', description: 'Sent with `chat:send`.' });
export type ChatSendRequest = z.infer<typeof chatSendRequestSchema>;

export const chatSendResultSchema = socketSuccessSchema
  .extend({
    chatMessage: chatMessageSchema
      .nullable()
      .describe('Null when a repeated message has since been deleted.'),
  })
  .meta({ id: 'ChatSendResult' });
export type ChatSendResult = z.infer<typeof chatSendResultSchema>;

export const chatDeleteRequestSchema = z
  .object({ messageId: idSchema })
  .meta({ id: 'ChatDeleteRequest', description: 'Sent with `chat:delete`.' });
export type ChatDeleteRequest = z.infer<typeof chatDeleteRequestSchema>;

export const senderParamsSchema = roomParamsSchema.extend({
  senderId: idSchema,
});
export type SenderParams = z.infer<typeof senderParamsSchema>;

export const historyQuerySchema = createPageQuerySchema(sequenceSchema).extend({
  order: z.enum(['newest', 'oldest']).default('newest'),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

export const chatHistorySchema = createPageSchema(chatMessageSchema)
  .extend({
    lastSequence: sequenceSchema.describe(
      'The `afterSequence` to catch up from.',
    ),
  })
  .meta({ id: 'ChatHistory' });
export type ChatHistory = z.infer<typeof chatHistorySchema>;

export const changesQuerySchema = z.object({
  afterSequence: createQueryNumberSchema(sequenceSchema),
});
export type ChangesQuery = z.infer<typeof changesQuerySchema>;

export const chatChangesSchema = z
  .object({
    messages: z.array(chatMessageSchema).describe('Oldest first.'),
    deletedMessageIds: z.array(idSchema),
    lastSequence: sequenceSchema.describe('The next `afterSequence`.'),
    hasMore: z.boolean(),
  })
  .meta({ id: 'ChatChanges' });
export type ChatChanges = z.infer<typeof chatChangesSchema>;
