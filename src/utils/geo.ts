import { computeDestinationPoint, getDistance } from 'geolib';

import type { BoundingBox, Coordinate } from './geoTypes';

/** The great-circle distance, to the nearest metre. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  return getDistance(
    { lat: from.lat, lng: from.lng },
    { lat: to.lat, lng: to.lng },
  );
}

/** Maps any longitude into [-180, 180]. */
export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : ((((lng + 180) % 360) + 360) % 360) - 180;
}

/** The box that frames a circle of `radiusM` around `center`. */
export function getCircleBounds(
  { lat, lng }: Coordinate,
  radiusM: number,
): BoundingBox {
  const getEdge = (bearing: number) =>
    computeDestinationPoint({ lat, lng }, radiusM, bearing);
  return {
    west: getEdge(270).longitude,
    south: getEdge(180).latitude,
    east: getEdge(90).longitude,
    north: getEdge(0).latitude,
  };
}

/** The narrowest box around `coordinates`, which may cross the antimeridian. Null for an empty list. */
export function getBounds(
  coordinates: readonly Coordinate[],
): BoundingBox | null {
  const lngs = coordinates
    .map(({ lng }) => wrapLongitude(lng))
    .sort((a, b) => a - b);
  const lats = coordinates.map(({ lat }) => lat);
  let previousLng = lngs.at(-1);
  if (previousLng === undefined) {
    return null;
  }
  // The box is the complement of the widest gap between neighbouring longitudes.
  let widestGap = { width: -1, west: previousLng, east: previousLng };
  for (const [index, lng] of lngs.entries()) {
    const width = lng - previousLng + (index === 0 ? 360 : 0);
    if (width > widestGap.width) {
      widestGap = { width, west: lng, east: previousLng };
    }
    previousLng = lng;
  }
  return {
    west: widestGap.west,
    south: Math.min(...lats),
    east: widestGap.east,
    north: Math.max(...lats),
  };
}

export function isInBounds(
  { lat, lng }: Coordinate,
  { west, south, east, north }: BoundingBox,
): boolean {
  const isInLngRange =
    west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return isInLngRange && lat >= south && lat <= north;
}

/** The API's `bbox` parameter. */
export function formatBbox({ west, south, east, north }: BoundingBox): string {
  return [west, south, east, north].map(value => value.toFixed(6)).join(',');
}
