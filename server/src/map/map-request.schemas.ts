import { z } from 'zod';

import {
  coordinateQuerySchema,
  createQueryNumberSchema,
  dateInputSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  queryBooleanSchema,
} from '../common/common.schemas.js';
import {
  createPageQuerySchema,
  pageQuerySchema,
} from '../common/pagination.js';
import { clusterKeySchema } from './cluster-key.js';

const MAX_LAYER_ID_COUNT = 100;

const bboxSchema = z
  .string()
  .describe(
    '`west,south,east,north`. `west` is greater than `east` across the antimeridian.',
  )
  .transform((text): unknown => text.split(','))
  .pipe(
    z.tuple([
      createQueryNumberSchema(longitudeSchema),
      createQueryNumberSchema(latitudeSchema),
      createQueryNumberSchema(longitudeSchema),
      createQueryNumberSchema(latitudeSchema),
    ]),
  )
  .transform(([west, south, east, north]) => ({ west, south, east, north }))
  .refine(({ south, north }) => south <= north, 'south is greater than north');

/** A post must pass every filter that is given. */
export const mapFiltersSchema = z.object({
  following: queryBooleanSchema
    .describe('Posts by followed people, or in followed places.')
    .optional(),
  picks: queryBooleanSchema.optional(),
  since: dateInputSchema
    .describe('For Today: the start of the local day.')
    .optional(),
  followedLayers: queryBooleanSchema
    .describe('Posts in any followed Layer.')
    .optional(),
  layerIds: z
    .string()
    .describe('Posts in any of these Layers, separated by commas.')
    .transform(text => text.split(','))
    .pipe(z.array(idSchema).max(MAX_LAYER_ID_COUNT))
    .optional(),
  saved: queryBooleanSchema.describe("The viewer's saved spots.").optional(),
  authorId: idSchema.optional(),
  placeId: idSchema.optional(),
  eventId: idSchema.optional(),
});
export type MapFilters = z.infer<typeof mapFiltersSchema>;

const mapViewSchema = z
  .object({
    bbox: bboxSchema,
    scope: z
      .enum(['local', 'global'])
      .describe('`local` keeps what is within 25 km of `lat` and `lng`.')
      .default('global'),
    ...coordinateQuerySchema.partial().shape,
    ...mapFiltersSchema.shape,
  })
  .refine(
    ({ scope, lat, lng }) =>
      scope === 'global' || (lat !== undefined && lng !== undefined),
    { path: ['scope'], error: 'is local, which requires lat and lng' },
  );
export type MapViewQuery = z.infer<typeof mapViewSchema>;

const viewportLengthSchema = createQueryNumberSchema(
  z.number().min(1).max(10_000),
).describe('The size of the map view in points, which spaces the pins.');

export const mapQuerySchema = mapViewSchema.safeExtend({
  width: viewportLengthSchema.default(390),
  height: viewportLengthSchema.default(844),
});
export type MapQuery = z.infer<typeof mapQuerySchema>;

const mapListQuerySchema = mapViewSchema.safeExtend({
  clusterKey: clusterKeySchema
    .describe('Lists one pin. Send the view and filters that returned it.')
    .optional(),
});
export type MapListQuery = z.infer<typeof mapListQuerySchema>;

const rankSchema = z
  .string()
  .refine(text => /^\d{1,19}$/.test(text) && BigInt(text) < 2n ** 63n);

const rankPageQuerySchema = createPageQuerySchema(
  z.tuple([rankSchema, idSchema]),
);
export type RankPageQuery = z.infer<typeof rankPageQuerySchema>;

export const mapPostsQuerySchema = mapListQuerySchema.safeExtend(
  rankPageQuerySchema.shape,
);
export type MapPostsQuery = z.infer<typeof mapPostsQuerySchema>;

export const mapEventsQuerySchema = mapListQuerySchema.safeExtend(
  pageQuerySchema.shape,
);
export type MapEventsQuery = z.infer<typeof mapEventsQuerySchema>;
