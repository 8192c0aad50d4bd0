import { LIMITS } from '../../config/limits.js';
import { ApiError } from '../../errors/api-error.js';
import type { BoundaryInput, Position } from './boundary.schemas.js';

/** Three corners, and the first again. */
const MIN_RING_LENGTH = 4;

export type Rings = Position[][];

/** Returns the multiple of 360 that brings `lng` nearest to `referenceLng`. */
function getLongitudeShift(lng: number, referenceLng: number): number {
  return 360 * Math.round((referenceLng - lng) / 360);
}

function verifyRing(ring: Position[]): void {
  const [first] = ring;
  const last = ring.at(-1);
  if (first?.[0] !== last?.[0] || first?.[1] !== last?.[1]) {
    throw new ApiError(
      'boundary_open',
      `A boundary ring starts at ${String(first)} and ends at ${String(last)}`,
    );
  }
  if (ring.length < MIN_RING_LENGTH) {
    throw new ApiError(
      'boundary_invalid',
      `A boundary ring has ${ring.length} positions; the minimum is ${MIN_RING_LENGTH}`,
    );
  }
}

/**
 * Makes each edge take the shorter way around the globe: 179 to -179 becomes 179 to 181.
 * An edge from -180 to 180, such as the southern one of Antarctica, spans the globe and stays.
 */
function unwrapRing(ring: Position[]): Position[] {
  let shift = 0;
  const unwrappedRing = ring.map(([lng, lat], index): Position => {
    const previousLng = ring[index - 1]?.[0] ?? lng;
    const edgeWidth = Math.abs(lng - previousLng);
    if (edgeWidth > 180 && edgeWidth !== 360) {
      shift += getLongitudeShift(lng, previousLng);
    }
    return [lng + shift, lat];
  });
  if (shift !== 0) {
    throw new ApiError('boundary_invalid', 'A boundary ring circles a pole');
  }
  return unwrappedRing;
}

export function getLongitudeRange(ring: Position[]): [number, number] {
  const longitudes = ring.map(([lng]) => lng);
  return [Math.min(...longitudes), Math.max(...longitudes)];
}

/** Moves `ring` by whole turns, so that its middle is nearest to `referenceLng`. */
function alignRing(ring: Position[], referenceLng: number): Position[] {
  const shift = getLongitudeShift(getMiddleLongitude(ring), referenceLng);
  return ring.map(([lng, lat]) => [lng + shift, lat]);
}

function getMiddleLongitude(ring: Position[]): number {
  const [west, east] = getLongitudeRange(ring);
  return (west + east) / 2;
}

function unwrapPolygon(rings: Rings): Rings {
  rings.forEach(verifyRing);
  const [outerRing = [], ...holes] = rings.map(unwrapRing);
  const [west, east] = getLongitudeRange(outerRing);
  if (east - west > 360) {
    throw new ApiError(
      'boundary_invalid',
      `A boundary ring spans ${east - west} degrees of longitude; the maximum is 360`,
    );
  }
  const alignedRing = alignRing(outerRing, 0);
  const middleLng = getMiddleLongitude(alignedRing);
  return [alignedRing, ...holes.map(hole => alignRing(hole, middleLng))];
}

/** Checks the structure of `boundary`, and returns its polygons with continuous longitudes. */
export function unwrapBoundary(boundary: BoundaryInput): Rings[] {
  const polygons =
    boundary.type === 'Polygon' ? [boundary.coordinates] : boundary.coordinates;
  const vertexCount = polygons.flat(2).length;
  if (vertexCount > LIMITS.maxBoundaryVertexCount) {
    throw new ApiError(
      'boundary_too_large',
      `boundary has ${vertexCount} vertices; the maximum is ${LIMITS.maxBoundaryVertexCount}`,
    );
  }
  return polygons.map(unwrapPolygon);
}
