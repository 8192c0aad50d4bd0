import type { Coordinate } from '../common/common.schemas.js';
import {
  type Bounds,
  getCenter,
  getLongitudeSpan,
  toRadians,
  wrapLongitude,
} from '../places/bounds.js';

const MAX_MERCATOR_LATITUDE = 85.0511;
/** Keeps the scale finite for a box without area. */
const MIN_SPAN_DEGREES = 1e-6;

export interface Size {
  width: number;
  height: number;
}

/** In points from the middle of the view. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** Returns the Web Mercator ordinate, scaled so that one unit is a degree at the equator. */
function projectLatitude(lat: number): number {
  const clampedLat = Math.max(
    -MAX_MERCATOR_LATITUDE,
    Math.min(lat, MAX_MERCATOR_LATITUDE),
  );
  return Math.asinh(Math.tan(toRadians(clampedLat))) / toRadians(1);
}

/** Maps coordinates to the screen of a map view that shows all of `bounds`. */
export class Projection {
  private readonly centerLng: number;
  private readonly centerY: number;
  private readonly pointsPerDegree: number;

  constructor(
    bounds: Bounds,
    private readonly size: Size,
  ) {
    const top = projectLatitude(bounds.north);
    const bottom = projectLatitude(bounds.south);
    this.centerLng = getCenter(bounds).lng;
    this.centerY = (top + bottom) / 2;
    this.pointsPerDegree = Math.min(
      size.width / Math.max(getLongitudeSpan(bounds), MIN_SPAN_DEGREES),
      size.height / Math.max(top - bottom, MIN_SPAN_DEGREES),
    );
  }

  toScreenPoint({ lat, lng }: Coordinate): ScreenPoint {
    return {
      x: wrapLongitude(lng - this.centerLng) * this.pointsPerDegree,
      y: (this.centerY - projectLatitude(lat)) * this.pointsPerDegree,
    };
  }

  toCoordinate({ x, y }: ScreenPoint): Coordinate {
    const mercatorY = toRadians(this.centerY - y / this.pointsPerDegree);
    return {
      lat: Math.atan(Math.sinh(mercatorY)) / toRadians(1),
      lng: wrapLongitude(this.centerLng + x / this.pointsPerDegree),
    };
  }

  isOnScreen({ x, y }: ScreenPoint): boolean {
    return (
      Math.abs(x) <= this.size.width / 2 && Math.abs(y) <= this.size.height / 2
    );
  }
}
