import type { Map as MapLibreMap } from 'maplibre-gl';
import { useCallback, useSyncExternalStore } from 'react';
import { createPortal } from 'react-dom';

import type {
  MapCircleProps,
  MapPolygonProps,
  MapPolylineProps,
} from '../../src/platform/types/map';
import type { Coordinate } from '../../src/utils/geoTypes';
import { unwrapLongitudes } from './longitudes.mts';
import { useMap } from './MapContext';

const METERS_PER_DEGREE = 111_320;
const CIRCLE_VERTEX_COUNT = 72;

interface ShapeProps {
  testId: string;
  paths: Coordinate[][];
  /** Makes the paths closed rings. */
  fillColor?: string;
  strokeColor: string;
  strokeWidth: number;
}

function projectPath(map: MapLibreMap, path: Coordinate[]): string {
  return unwrapLongitudes(path, map.getCenter().lng)
    .map(coordinate => map.project(coordinate))
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`)
    .join('');
}

/** Draws in SVG above the canvas, so that a shape survives a change of map style. */
function Shape({
  testId,
  paths,
  fillColor,
  strokeColor,
  strokeWidth,
}: ShapeProps) {
  const map = useMap();
  const subscribeToMoves = useCallback(
    (onMove: () => void) => {
      const subscription = map.on('move', onMove);
      return () => subscription.unsubscribe();
    },
    [map],
  );
  const pathData = useSyncExternalStore(subscribeToMoves, () =>
    paths
      .filter(path => path.length > 0)
      .map(path => projectPath(map, path) + (fillColor ? 'Z' : ''))
      .join(''),
  );

  return createPortal(
    <svg className="map-shape" data-testid={testId} aria-hidden>
      <path
        d={pathData}
        fill={fillColor ?? 'none'}
        stroke={strokeColor}
        strokeWidth={strokeWidth}
      />
    </svg>,
    map.getCanvasContainer(),
  );
}

export function BrowserMapCircle({
  center,
  radiusM,
  ...appearance
}: MapCircleProps) {
  const latRadius = radiusM / METERS_PER_DEGREE;
  const lngRadius = latRadius / Math.cos((center.lat * Math.PI) / 180);
  const ring = Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return {
      lat: Math.max(
        -90,
        Math.min(90, center.lat + latRadius * Math.sin(angle)),
      ),
      lng: center.lng + lngRadius * Math.cos(angle),
    };
  });
  return <Shape testId="map-circle" paths={[ring]} {...appearance} />;
}

export function BrowserMapPolygon({
  outerRing,
  holes = [],
  ...appearance
}: MapPolygonProps) {
  return (
    <Shape testId="map-polygon" paths={[outerRing, ...holes]} {...appearance} />
  );
}

export function BrowserMapPolyline({
  coordinates,
  ...appearance
}: MapPolylineProps) {
  return <Shape testId="map-polyline" paths={[coordinates]} {...appearance} />;
}
