import { z } from 'zod';

import { coordinateQuerySchema, idSchema } from '../common/common.schemas.js';
import { createPageSchema } from '../common/pagination.js';
import { createLineSchema } from '../common/text.schemas.js';
import { LIMITS } from '../config/limits.js';
import { boundsSchema } from './bounds.js';

export const MAX_COUNTED_POST_COUNT = 1000;

export const placeSummarySchema = z
  .object({
    id: idSchema,
    kind: z
      .enum([
        'country',
        'state',
        'city',
        'neighbourhood',
        'landmark',
        'community',
      ])
      .describe('An operator imports a `landmark`; posts name a `community`.')
      .meta({ id: 'PlaceKind' }),
    name: z.string(),
    context: z
      .string()
      .describe('Such as "California, United States". Empty for a country.'),
    lat: z.number(),
    lng: z.number(),
    bounds: boundsSchema,
  })
  .meta({ id: 'PlaceSummary' });
export type PlaceSummary = z.infer<typeof placeSummarySchema>;

export const placeSchema = placeSummarySchema
  .extend({
    isFollowed: z.boolean(),
    postCount: z.int().max(MAX_COUNTED_POST_COUNT),
    isPostCountCapped: z
      .boolean()
      .describe('True when there are more posts than `postCount`.'),
  })
  .meta({ id: 'Place' });
export type Place = z.infer<typeof placeSchema>;

export const placeListSchema = z
  .object({ items: z.array(placeSummarySchema) })
  .meta({ id: 'PlaceList' });
export type PlaceList = z.infer<typeof placeListSchema>;

export const placePageSchema = createPageSchema(placeSummarySchema).meta({
  id: 'PlacePage',
});

export const placeSearchQuerySchema = z.object({
  query: createLineSchema(LIMITS.maxSearchQueryLength),
  ...coordinateQuerySchema.partial().shape,
});
export type PlaceSearchQuery = z.infer<typeof placeSearchQuerySchema>;

export const reverseLookupSchema = z
  .object({
    name: z.string().nullable().describe('Null when no place is near.'),
  })
  .meta({ id: 'ReverseLookup' });
export type ReverseLookup = z.infer<typeof reverseLookupSchema>;

export const placeBoundarySchema = z
  .object({
    type: z
      .enum(['region', 'outline'])
      .describe(
        "`region` is the place's own polygon. `outline` is one small ring around a place that has none, for the user to adjust.",
      ),
    boundary: z.object({
      type: z.literal('MultiPolygon'),
      coordinates: z.array(z.array(z.array(z.array(z.number())))),
    }),
  })
  .meta({ id: 'PlaceBoundary' });
export type PlaceBoundary = z.infer<typeof placeBoundarySchema>;
