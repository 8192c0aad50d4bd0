import type { MapCamera, MapViewport } from '../../platform/types/map';
import { formatBbox, wrapLongitude } from '../../utils/geo';
import type { BoundingBox, Coordinate } from '../../utils/geoTypes';

interface Size {
  width: number;
  height: number;
}

/** Close enough to read street names. */
export const STREET_ZOOM = 15.7;
/** Zooming further separates no more pins. */
export const MAX_ZOOM = 20;

const ZOOM_0_WORLD_SIZE = 256;
const MAX_MERCATOR_LATITUDE = 85.0511;
/** Keeps a fitted pin, which stands above its coordinate, inside the view. */
const FIT_MARGIN = 64;
const MIN_PIN_SPACING = 56;

/** The Web Mercator ordinate, as a fraction of the world's height north of the equator. */
function projectLatitude(lat: number): number {
  const clampedLat = Math.max(
    -MAX_MERCATOR_LATITUDE,
    Math.min(MAX_MERCATOR_LATITUDE, lat),
  );
  return Math.asinh(Math.tan((clampedLat * Math.PI) / 180)) / (2 * Math.PI);
}

function unprojectLatitude(y: number): number {
  return (Math.atan(Math.sinh(y * 2 * Math.PI)) * 180) / Math.PI;
}

function getLongitudeSpan({ west, east }: BoundingBox): number {
  return east - west + (west > east ? 360 : 0);
}

/** The size of `bounds` in points at `zoom`. */
function measureBounds(bounds: BoundingBox, zoom: number): Size {
  const worldSize = ZOOM_0_WORLD_SIZE * 2 ** zoom;
  return {
    width: (getLongitudeSpan(bounds) / 360) * worldSize,
    height:
      (projectLatitude(bounds.north) - projectLatitude(bounds.south)) *
      worldSize,
  };
}

export function getViewportSize({ bounds, zoom }: MapViewport): Size {
  const { width, height } = measureBounds(bounds, zoom);
  return {
    width: Math.max(1, Math.round(width)),
    height: Math.max(1, Math.round(height)),
  };
}

/** The `bbox`, `width` and `height` parameters of the map routes. */
export function buildViewportQuery(viewport: MapViewport) {
  return { bbox: formatBbox(viewport.bounds), ...getViewportSize(viewport) };
}

/** The closest camera, up to `maxZoom`, that shows all of `bounds` in a view of `size`. */
export function fitCamera(
  bounds: BoundingBox,
  size: Size,
  maxZoom = STREET_ZOOM,
): MapCamera {
  const { width, height } = measureBounds(bounds, 0);
  const subtractMargin = (length: number) =>
    Math.max(length - 2 * FIT_MARGIN, length / 2);
  const scale = Math.min(
    subtractMargin(size.width) / width,
    subtractMargin(size.height) / height,
  );
  return {
    center: {
      lat: unprojectLatitude(
        (projectLatitude(bounds.south) + projectLatitude(bounds.north)) / 2,
      ),
      lng: wrapLongitude(bounds.west + getLongitudeSpan(bounds) / 2),
    },
    zoom: Math.max(0, Math.min(maxZoom, Math.log2(scale))),
  };
}

/** Of two pins that would overlap at `zoom`, keeps the earlier. */
export function removeOverlappingPins<Pin extends Coordinate>(
  pins: readonly Pin[],
  zoom: number,
): Pin[] {
  const minDistance = MIN_PIN_SPACING / (ZOOM_0_WORLD_SIZE * 2 ** zoom);
  const isOverlapping = (a: Pin, b: Pin) =>
    Math.hypot(
      wrapLongitude(a.lng - b.lng) / 360,
      projectLatitude(a.lat) - projectLatitude(b.lat),
    ) < minDistance;

  const keptPins: Pin[] = [];
  for (const pin of pins) {
    if (!keptPins.some(keptPin => isOverlapping(pin, keptPin))) {
      keptPins.push(pin);
    }
  }
  return keptPins;
}
