import type { Geometry, Position } from 'geojson';

import { type Bounds, encloseBounds, toPointBounds } from './bounds.js';

export type SimpleGeometry = Exclude<Geometry, { type: 'GeometryCollection' }>;

function listPositions({ type, coordinates }: SimpleGeometry): Position[] {
  switch (type) {
    case 'Point':
      return [coordinates];
    case 'MultiPoint':
    case 'LineString':
      return coordinates;
    case 'MultiLineString':
    case 'Polygon':
      return coordinates.flatMap(line => line);
    case 'MultiPolygon':
      return coordinates.flatMap(([outerRing = []]) => outerRing);
  }
}

export function getGeometryBounds(geometry: SimpleGeometry): Bounds {
  return encloseBounds(
    listPositions(geometry).map(([lng = 0, lat = 0]) =>
      toPointBounds({ lat, lng }),
    ),
  );
}

/** The form of `places.bounds`. */
export function toBoundsArray({ west, south, east, north }: Bounds): number[] {
  return [west, south, east, north];
}
