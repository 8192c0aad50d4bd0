import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';

import type { Coordinate } from '../common/common.schemas.js';

/** The length of one degree of a great circle, on the mean Earth sphere. */
export const METRES_PER_DEGREE = 111_195.08;

export const boundsSchema = z
  .object({
    west: z.number(),
    south: z.number(),
    east: z.number(),
    north: z.number(),
  })
  .describe('`west` is greater than `east` across the antimeridian.')
  .meta({ id: 'Bounds' });
export type Bounds = z.infer<typeof boundsSchema>;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Brings a longitude into the range from -180 to 180. */
export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

/** The degrees from `west` eastwards to `east`. */
export function getLongitudeSpan({ west, east }: Bounds): number {
  return east >= west ? east - west : east - west + 360;
}

export function getCenter(bounds: Bounds): Coordinate {
  return {
    lat: (bounds.south + bounds.north) / 2,
    lng: wrapLongitude(bounds.west + getLongitudeSpan(bounds) / 2),
  };
}

export function getDiagonalM(bounds: Bounds): number {
  const scale = Math.cos(toRadians(getCenter(bounds).lat));
  const width = getLongitudeSpan(bounds) * scale;
  return Math.hypot(width, bounds.north - bounds.south) * METRES_PER_DEGREE;
}

/** Returns one or two boxes, neither of which crosses the antimeridian. */
export function splitAtAntimeridian(bounds: Bounds): Bounds[] {
  return bounds.west <= bounds.east
    ? [bounds]
    : [
        { ...bounds, east: 180 },
        { ...bounds, west: -180 },
      ];
}

export function getBoundsAround(center: Coordinate, radiusM: number): Bounds {
  const latRadius = radiusM / METRES_PER_DEGREE;
  const lngRadius = Math.min(latRadius / Math.cos(toRadians(center.lat)), 179);
  return {
    west: wrapLongitude(center.lng - lngRadius),
    south: Math.max(center.lat - latRadius, -90),
    east: wrapLongitude(center.lng + lngRadius),
    north: Math.min(center.lat + latRadius, 90),
  };
}

export function toPointBounds({ lat, lng }: Coordinate): Bounds {
  return { west: lng, south: lat, east: lng, north: lat };
}

function encloseWithoutWrapping(boxes: Bounds[]): Bounds {
  const total = { west: 180, south: 90, east: -180, north: -90 };
  for (const { west, south, east, north } of boxes) {
    total.west = Math.min(total.west, west);
    total.south = Math.min(total.south, south);
    total.east = Math.max(total.east, east);
    total.north = Math.max(total.north, north);
  }
  return total;
}

/** Encloses one or more boxes, across the antimeridian when that is narrower. */
export function encloseBounds(boxes: Bounds[]): Bounds {
  const direct = encloseWithoutWrapping(boxes);
  if (getLongitudeSpan(direct) <= 180) {
    return direct;
  }
  const eastern = boxes.filter(box => box.west >= 0);
  const western = boxes.filter(box => box.west < 0);
  if (eastern.length === 0 || western.length === 0) {
    return direct;
  }
  const wrapped = {
    ...direct,
    west: encloseWithoutWrapping(eastern).west,
    east: encloseWithoutWrapping(western).east,
  };
  const isNarrower =
    wrapped.west > wrapped.east &&
    getLongitudeSpan(wrapped) < getLongitudeSpan(direct);
  return isNarrower ? wrapped : direct;
}

/** True when the `lat` and `lng` of `table` are inside `bounds` or on its edge. */
export function isInBounds(table: string, bounds: Bounds): RawBuilder<boolean> {
  const row = sql.table(table);
  const longitudeTests = splitAtAntimeridian(bounds).map(
    ({ west, east }) => sql`${row}.lng BETWEEN ${west} AND ${east}`,
  );
  return sql<boolean>`(
    ${row}.lat BETWEEN ${bounds.south} AND ${bounds.north}
    AND (${sql.join(longitudeTests, sql` OR `)})
  )`;
}

/** The great-circle distance from `origin`. Plain arithmetic costs a fraction of a PostGIS call. */
export function selectDistanceM(
  origin: Coordinate,
  lat: RawBuilder<unknown>,
  lng: RawBuilder<unknown>,
): RawBuilder<number> {
  const originLat = toRadians(origin.lat);
  return sql<number>`(${METRES_PER_DEGREE} * degrees(acos(greatest(-1, least(1,
    ${Math.sin(originLat)} * sin(radians(${lat}))
    + ${Math.cos(originLat)} * cos(radians(${lat})) * cos(radians(${lng} - ${origin.lng}))
  )))))`;
}
