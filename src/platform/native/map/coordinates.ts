import type { Camera, LatLng } from 'react-native-maps';

import { wrapLongitude } from '../../../utils/geo';
import type { BoundingBox, Coordinate } from '../../../utils/geoTypes';
import type { MapCamera } from '../../types/map';

export function convertToLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertToCoordinate(latLng: LatLng): Coordinate {
  return { lat: latLng.latitude, lng: latLng.longitude };
}

/** Google's zoom levels are those of `MapCamera`: 256 points a world at level 0. */
export function convertToNativeCamera({ center, zoom }: MapCamera): Camera {
  return { center: convertToLatLng(center), zoom, heading: 0, pitch: 0 };
}

/**
 * Google extends bounds in the shorter direction. The middle point selects the box's own
 * direction when it is wider than 180 degrees.
 */
export function listBoundsPoints(bounds: BoundingBox): LatLng[] {
  const { west, south, east, north } = bounds;
  const width = east >= west ? east - west : east - west + 360;
  return [
    { latitude: south, longitude: west },
    { latitude: south, longitude: wrapLongitude(west + width / 2) },
    { latitude: north, longitude: east },
  ];
}
