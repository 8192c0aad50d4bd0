import { z } from 'zod';

import { latitudeSchema } from '../../common/common.schemas.js';

/** A map that was panned across the antimeridian reports longitudes beyond 180. */
const MAX_ABSOLUTE_LONGITUDE = 540;

/** `[lng, lat]`. GeoJSON allows an altitude after them, which is ignored. */
const positionSchema = z
  .array(z.number())
  .min(2)
  .max(4)
  .pipe(
    z.tuple(
      [
        z.number().min(-MAX_ABSOLUTE_LONGITUDE).max(MAX_ABSOLUTE_LONGITUDE),
        latitudeSchema,
      ],
      z.number(),
    ),
  )
  .transform(([lng, lat]): Position => [lng, lat]);
export type Position = [lng: number, lat: number];

const ringsSchema = z.array(z.array(positionSchema)).min(1);

export const boundaryInputSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
    z.object({
      type: z.literal('MultiPolygon'),
      coordinates: z.array(ringsSchema).min(1),
    }),
  ])
  .meta({ id: 'LayerBoundaryInput' });
export type BoundaryInput = z.infer<typeof boundaryInputSchema>;

export const boundarySchema = z
  .object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(z.array(z.array(z.array(z.number())))),
  })
  .describe('GeoJSON, split at the antimeridian.')
  .meta({ id: 'LayerBoundary' });

export interface Boundary {
  type: 'MultiPolygon';
  coordinates: Position[][][];
}
