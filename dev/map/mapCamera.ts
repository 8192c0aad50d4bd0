import type { LngLat, Map as MapLibreMap } from 'maplibre-gl';

import type {
  MapCamera,
  MapPadding,
  MapViewHandle,
  MapViewport,
} from '../../src/platform/types/map';
import type { Coordinate } from '../../src/utils/geoTypes';
import { wrapLongitude } from './longitudes.mts';

/** MapLibre's world is 512 points wide at zoom 0, and the app's is 256. */
const ZOOM_OFFSET = 1;
const ANIMATION_DURATION_MS = 350;

export function convertLngLat({ lat, lng }: LngLat): Coordinate {
  return { lat, lng: wrapLongitude(lng) };
}

/**
 * From the centre of the view to the centre of its uncovered area. MapLibre's own padding is not
 * used, because changing it moves the map and cancels a running animation.
 */
function getCenterOffset({
  top,
  right,
  bottom,
  left,
}: MapPadding): [number, number] {
  return [(left - right) / 2, (top - bottom) / 2];
}

/** As on a phone, the centre and the bounds describe the area inside `padding`. */
export function readViewport(
  map: MapLibreMap,
  padding: MapPadding,
): MapViewport {
  const [offsetX, offsetY] = getCenterOffset(padding);
  const viewCenter = map.project(map.getCenter());
  const northWest = map.unproject([padding.left, padding.top]);
  const southEast = map.unproject([
    2 * viewCenter.x - padding.right,
    2 * viewCenter.y - padding.bottom,
  ]);
  const spansWorld = southEast.lng - northWest.lng >= 360;
  return {
    center: convertLngLat(
      map.unproject([viewCenter.x + offsetX, viewCenter.y + offsetY]),
    ),
    zoom: map.getZoom() + ZOOM_OFFSET,
    bounds: {
      west: spansWorld ? -180 : wrapLongitude(northWest.lng),
      south: southEast.lat,
      east: spansWorld ? 180 : wrapLongitude(southEast.lng),
      north: northWest.lat,
    },
  };
}

export function createMapHandle(
  map: MapLibreMap,
  mapPadding: MapPadding,
): MapViewHandle {
  return {
    moveCamera({ center, zoom }: MapCamera, { animated }) {
      map.easeTo({
        center,
        zoom: zoom - ZOOM_OFFSET,
        offset: getCenterOffset(mapPadding),
        duration: animated ? ANIMATION_DURATION_MS : 0,
      });
    },
    fitBounds({ west, south, east, north }, { animated, padding }) {
      map.fitBounds([west, south, west > east ? east + 360 : east, north], {
        padding: {
          top: padding.top + mapPadding.top,
          right: padding.right + mapPadding.right,
          bottom: padding.bottom + mapPadding.bottom,
          left: padding.left + mapPadding.left,
        },
        linear: true,
        duration: animated ? ANIMATION_DURATION_MS : 0,
      });
    },
  };
}
