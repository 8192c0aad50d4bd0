import type { Coordinate } from '../../src/utils/geoTypes.ts';

/** Returns the longitude equivalent to `lng` that is within 180 degrees of `referenceLng`. */
export function wrapLongitude(lng: number, referenceLng = 0): number {
  return lng - 360 * Math.round((lng - referenceLng) / 360);
}

/** Removes the jumps of a path at the antimeridian, starting near `referenceLng`. */
export function unwrapLongitudes(
  path: Coordinate[],
  referenceLng: number,
): Coordinate[] {
  let previousLng = referenceLng;
  return path.map(({ lat, lng }) => {
    previousLng = wrapLongitude(lng, previousLng);
    return { lat, lng: previousLng };
  });
}
