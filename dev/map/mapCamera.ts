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

export function readViewport(
  map: MapLibreMap,
  padding: MapPadding,
): MapViewport {
  const [offsetX, offsetY] = getCenterOffset(padding);
  const viewCenter = map.project(map.getCenter());
  const bounds = map.getBounds();
  const spansWorld = bounds.getEast() - bounds.getWest() >= 360;
  return {
    center: convertLngLat(
      map.unproject([viewCenter.x + offsetX, viewCenter.y + offsetY]),
    ),
    zoom: map.getZoom() + ZOOM_OFFSET,
    bounds: {
      west: spansWorld ? -180 : wrapLongitude(bounds.getWest()),
      south: bounds.getSouth(),
      east: spansWorld ? 180 : wrapLongitude(bounds.getEast()),
      north: bounds.getNorth(),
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
