import { z } from 'zod';

import { idSchema } from '../common/common.schemas.js';

/** What an upload and a post both tell about their media. */
export const mediaPropertiesSchema = z.object({
  thumbUrl: z.string().nullable(),
  thumbhash: z.string().nullable().describe('Base64.'),
  width: z.int().nullable(),
  height: z.int().nullable(),
  durationSec: z.number().nullable(),
  waveform: z.array(z.int()).nullable().describe('Peaks from 0 to 100.'),
});

export const uploadedMediaSchema = z
  .object({
    id: idSchema,
    kind: z.enum(['photo', 'voice', 'video']).meta({ id: 'MediaKind' }),
    url: z.string(),
    ...mediaPropertiesSchema.shape,
  })
  .meta({ id: 'UploadedMedia' });
export type UploadedMedia = z.infer<typeof uploadedMediaSchema>;

export const mediaFileParamsSchema = z.object({
  id: idSchema,
  variant: z.enum(['file', 'thumbnail']),
});
export type MediaFileParams = z.infer<typeof mediaFileParamsSchema>;

/** A missing token is not a validation error: it answers 404, as an invalid one does. */
export const mediaFileQuerySchema = z.object({ token: z.string().default('') });
export type MediaFileQuery = z.infer<typeof mediaFileQuerySchema>;

export const avatarUpdateSchema = z.object({ mediaId: idSchema });
export type AvatarUpdate = z.infer<typeof avatarUpdateSchema>;
