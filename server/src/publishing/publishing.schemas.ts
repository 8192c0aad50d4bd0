import { z } from 'zod';

import {
  dateInputSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  visibilitySchema,
} from '../common/common.schemas.js';
import { createLineSchema } from '../common/text.schemas.js';
import { LIMITS } from '../config/limits.js';
import { captionSchema } from '../posts/posts.schemas.js';

export const fixSchema = z
  .object({
    lat: latitudeSchema,
    lng: longitudeSchema,
    accuracyM: z.number().min(0),
    fixAt: dateInputSchema,
  })
  .meta({ id: 'Fix' });
export type Fix = z.infer<typeof fixSchema>;

export const postCreationSchema = z
  .object({
    id: idSchema.describe('Chosen by the client, so that a retry is safe.'),
    mediaId: idSchema,
    caption: captionSchema.default(''),
    visibility: visibilitySchema,
    fix: fixSchema,
    placeName: createLineSchema(LIMITS.maxPlaceNameLength).nullish(),
    layerId: idSchema.nullish(),
    eventId: idSchema.nullish(),
  })
  .meta({ id: 'PostCreation' });
export type PostCreation = z.infer<typeof postCreationSchema>;
