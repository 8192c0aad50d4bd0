import type { MultiPolygon } from 'geojson';

import { type Bounds, getCenter, getLongitudeSpan } from './bounds.js';

/** Few enough to drag by hand. */
const VERTEX_COUNT = 12;

/** Returns the ellipse that fills `bounds`. Its longitudes continue past the antimeridian. */
export function createOutline(bounds: Bounds): MultiPolygon {
  const { lat, lng } = getCenter(bounds);
  const lngRadius = getLongitudeSpan(bounds) / 2;
  const latRadius = (bounds.north - bounds.south) / 2;
  const ring = Array.from({ length: VERTEX_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % VERTEX_COUNT)) / VERTEX_COUNT;
    return [
      lng + lngRadius * Math.cos(angle),
      lat + latRadius * Math.sin(angle),
    ].map(degrees => Number(degrees.toFixed(6)));
  });
  return { type: 'MultiPolygon', coordinates: [[ring]] };
}
