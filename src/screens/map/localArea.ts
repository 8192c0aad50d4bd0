import { LIMITS } from '../../config/limits';
import type { MapCamera } from '../../platform/types/map';
import { getDistanceM } from '../../utils/geo';
import type { BoundingBox, Coordinate } from '../../utils/geoTypes';

/** At this zoom and further out, a phone shows more than the Local circle. */
export const REGION_ZOOM = 10;
/** About as far as a phone's map zooms out. */
export const WORLD_ZOOM = 2;

export function isInLocalArea(
  coordinate: Coordinate,
  center: Coordinate,
): boolean {
  return getDistanceM(coordinate, center) <= LIMITS.localRadiusM;
}

/** True for a country or region, most of which would lie outside the Local circle. */
export function exceedsLocalArea({
  west,
  south,
  east,
  north,
}: BoundingBox): boolean {
  const diagonalM = getDistanceM(
    { lat: south, lng: west },
    { lat: north, lng: east },
  );
  return diagonalM > 4 * LIMITS.localRadiusM;
}

/** The `scope`, `lat` and `lng` parameters of the map routes. */
export function buildScopeQuery(localCenter: Coordinate | null) {
  return localCenter
    ? ({ scope: 'local', lat: localCenter.lat, lng: localCenter.lng } as const)
    : ({ scope: 'global' } as const);
}

/** True for a Global view that is wider than the Local circle. */
export function isWorldView(
  viewport: MapCamera,
  localCenter: Coordinate | null,
): boolean {
  return localCenter === null && viewport.zoom < REGION_ZOOM;
}
