import { z } from 'zod';

import {
  idSchema,
  timestampSchema,
  visibilitySchema,
} from '../common/common.schemas.js';
import { createPageSchema } from '../common/pagination.js';
import { createTextSchema } from '../common/text.schemas.js';
import { LIMITS } from '../config/limits.js';
import { mediaPropertiesSchema } from '../media/media.schemas.js';
import { userSummarySchema } from '../users/users.schemas.js';

const postKindSchema = z
  .enum(['photo', 'voice', 'video', 'live'])
  .meta({ id: 'PostKind' });

export const postSchema = z
  .object({
    id: idSchema,
    author: userSummarySchema,
    kind: postKindSchema,
    isLive: z
      .boolean()
      .describe('True while the stream with the same id has no replay yet.'),
    mediaUrl: z.string().describe('Answers 404 while `isLive` is true.'),
    ...mediaPropertiesSchema.shape,
    caption: z.string(),
    lat: z.number(),
    lng: z.number(),
    accuracyM: z.number(),
    fixAt: timestampSchema,
    placeName: z.string().nullable(),
    placeId: idSchema.nullable(),
    visibility: visibilitySchema,
    eventId: idSchema
      .nullable()
      .describe('Null too when the viewer may not see the event.'),
    editorPick: z.boolean(),
    isUnderReview: z.boolean(),
    isSaved: z.boolean(),
    createdAt: timestampSchema,
    editedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Post' });
export type Post = z.infer<typeof postSchema>;

export const postPageSchema = createPageSchema(postSchema).meta({
  id: 'PostPage',
});

export const captionSchema = createTextSchema(LIMITS.maxCaptionLength);

export const postUpdateSchema = z
  .object({ caption: captionSchema, visibility: visibilitySchema })
  .partial()
  .meta({ id: 'PostUpdate' });
export type PostUpdate = z.infer<typeof postUpdateSchema>;

export const bulkUpdateResultSchema = z.object({ updatedCount: z.int() });
export type BulkUpdateResult = z.infer<typeof bulkUpdateResultSchema>;
