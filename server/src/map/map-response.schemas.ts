import { z } from 'zod';

import { idSchema, timestampSchema } from '../common/common.schemas.js';
import { createPageSchema } from '../common/pagination.js';
import { eventStateSchema } from '../events/events.schemas.js';
import { boundsSchema } from '../places/bounds.js';
import { postSchema } from '../posts/posts.schemas.js';

const pinBaseSchema = z.object({
  id: z.string().describe('Stays the same while the type and cover do.'),
  lat: z
    .number()
    .describe(
      'Where to draw the pin. It moves aside from a pin of another type.',
    ),
  lng: z.number(),
  postCount: z.int().describe('0 for an event pin.'),
  bounds: boundsSchema.describe('Encloses all that the pin stands for.'),
  canSeparate: z
    .boolean()
    .describe('True when zooming to `bounds` splits the pin.'),
  clusterKey: z.string(),
});
export type PinBase = z.infer<typeof pinBaseSchema>;

const postPinSchema = pinBaseSchema
  .extend({
    type: z.enum(['post', 'live']),
    postId: idSchema.describe('The top-ranked post, which is the cover.'),
    ...postSchema.pick({
      kind: true,
      thumbUrl: true,
      thumbhash: true,
      editorPick: true,
    }).shape,
  })
  .meta({ id: 'PostPin' });
export type PostPin = z.infer<typeof postPinSchema>;

const eventPinSchema = pinBaseSchema
  .extend({
    type: z.literal('event'),
    eventCount: z.int(),
    eventId: idSchema.describe('The event that starts first.'),
    title: z.string(),
    state: eventStateSchema,
  })
  .meta({ id: 'EventPin' });
export type EventPin = z.infer<typeof eventPinSchema>;

export const mapContentSchema = z
  .object({
    pins: z.array(
      z.union([postPinSchema, eventPinSchema]).meta({ id: 'MapPin' }),
    ),
    postCount: z.int().describe('Does not include live streams.'),
    liveCount: z.int(),
    eventCount: z.int(),
  })
  .meta({ id: 'MapContent' });
export type MapContent = z.infer<typeof mapContentSchema>;

export const mapBoundsSchema = z
  .object({
    bounds: boundsSchema.nullable().describe('Null when no post matches.'),
  })
  .meta({ id: 'MapBounds' });
export type MapBounds = z.infer<typeof mapBoundsSchema>;

const mapEventSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    state: eventStateSchema,
    lat: z.number(),
    lng: z.number(),
    placeName: z.string(),
    timeZone: z.string(),
    startAt: timestampSchema,
    endAt: timestampSchema.nullable(),
  })
  .meta({ id: 'MapEvent' });
export type MapEvent = z.infer<typeof mapEventSchema>;

export const mapEventPageSchema = createPageSchema(mapEventSchema).meta({
  id: 'MapEventPage',
});
