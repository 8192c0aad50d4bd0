import { Circle, Polygon, Polyline } from 'react-native-maps';

import type {
  MapCircleProps,
  MapPolygonProps,
  MapPolylineProps,
} from '../../types/map';
import { convertToLatLng } from './coordinates';

export function MapCircle({ center, radiusM, ...paint }: MapCircleProps) {
  return (
    <Circle {...paint} center={convertToLatLng(center)} radius={radiusM} />
  );
}

export function MapPolygon({ outerRing, holes, ...paint }: MapPolygonProps) {
  // The Android SDK throws on a polygon without points.
  if (outerRing.length === 0) {
    return null;
  }
  return (
    <Polygon
      {...paint}
      coordinates={outerRing.map(convertToLatLng)}
      holes={holes?.map(hole => hole.map(convertToLatLng))}
      tappable={false}
    />
  );
}

export function MapPolyline({ coordinates, ...paint }: MapPolylineProps) {
  return (
    <Polyline
      {...paint}
      coordinates={coordinates.map(convertToLatLng)}
      tappable={false}
    />
  );
}
