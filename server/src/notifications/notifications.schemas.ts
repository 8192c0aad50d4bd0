import { z } from 'zod';

import { idSchema, timestampSchema } from '../common/common.schemas.js';
import { createPageSchema } from '../common/pagination.js';
import type { NotificationType } from '../database/tables.generated.js';
import { userSummarySchema } from '../users/users.schemas.js';

/** Counting stops here, so that the cost does not grow with an unread backlog. */
export const MAX_UNREAD_COUNT = 100;
const MAX_ID_COUNT = 100;
const MAX_TOKEN_LENGTH = 200;

const NOTIFICATION_TYPES = [
  'follow',
  'follow_request',
  'follow_accepted',
  'layer_invitation',
  'layer_submission',
  'layer_transferred',
  'layer_removed',
  'submission_approved',
  'submission_rejected',
  'submission_removed',
  'submission_cancelled',
  'event_changed',
  'event_cancelled',
  'event_reminder',
  'attendee_removed',
  'attendee_banned',
  'event_post_removed',
  'post_picked',
  'content_removed',
  'live_started',
] as const satisfies NotificationType[];

const notificationTypeSchema = z
  .enum(NOTIFICATION_TYPES)
  .meta({ id: 'NotificationType' });

export const notificationSchema = z
  .object({
    id: idSchema,
    type: notificationTypeSchema,
    actor: userSummarySchema.nullable(),
    post: z
      .object({
        id: idSchema,
        caption: z.string(),
        isLive: z.boolean(),
        thumbUrl: z.string().nullable(),
        thumbhash: z.string().nullable(),
      })
      .nullable(),
    layer: z.object({ id: idSchema, name: z.string() }).nullable(),
    event: z.object({ id: idSchema, title: z.string() }).nullable(),
    removedEvent: z
      .object({ startAt: timestampSchema, timeZone: z.string() })
      .nullable()
      .describe(
        'Replaces `event` in the cancellation of a removed event. It has no text and no location.',
      ),
    isRead: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({
    id: 'Notification',
    description: 'A target that the recipient may not see is null.',
  });
export type Notification = z.infer<typeof notificationSchema>;

export const notificationPageSchema = createPageSchema(notificationSchema).meta(
  { id: 'NotificationPage' },
);

export const unreadCountSchema = z
  .object({ unreadCount: z.int().max(MAX_UNREAD_COUNT) })
  .meta({ id: 'UnreadCount' });
export type UnreadCount = z.infer<typeof unreadCountSchema>;

export const readRequestSchema = z.object({
  newestId: idSchema.describe('This notification and all older ones are read.'),
});
export type ReadRequest = z.infer<typeof readRequestSchema>;

export const preferencesSchema = z
  .object({ mutedTypes: z.array(notificationTypeSchema) })
  .meta({ id: 'NotificationPreferences' });
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferenceUpdateSchema = z.object({
  types: z.array(notificationTypeSchema).min(1).max(NOTIFICATION_TYPES.length),
  isEnabled: z.boolean(),
});
export type PreferenceUpdate = z.infer<typeof preferenceUpdateSchema>;

export const installationSchema = z.object({
  token: z.string().regex(new RegExp(`^[\\w:-]{1,${MAX_TOKEN_LENGTH}}$`)),
});
export type Installation = z.infer<typeof installationSchema>;

export const displayReceiptSchema = z.object({
  notificationIds: z.array(idSchema).max(MAX_ID_COUNT),
});
export type DisplayReceipt = z.infer<typeof displayReceiptSchema>;
