import type { Projection, ScreenPoint } from './projection.js';

/** A 48-point pin with its tail and badge. */
export const PIN_SPACING = 64;
/** The extra point keeps a moved pin clear of its neighbour despite rounding. */
const MOVED_PIN_SPACING = PIN_SPACING + 1;
/** Favours pins side by side: in a stack, the tail of one points at the other. */
const VERTICAL_DISTANCE_FACTOR = 1.2;

/** Pins are square, so two overlap when they are close on both axes. */
export function getAxisDistance(a: ScreenPoint, b: ScreenPoint): number {
  return Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y));
}

export function isOverlapping(a: ScreenPoint, b: ScreenPoint): boolean {
  return getAxisDistance(a, b) < PIN_SPACING;
}

export function isFree(
  point: ScreenPoint,
  takenPoints: ScreenPoint[],
): boolean {
  return !takenPoints.some(takenPoint => isOverlapping(takenPoint, point));
}

/** On each axis, the nearest free point is level with `origin` or touches another pin. */
function listOffsets(
  axis: keyof ScreenPoint,
  origin: ScreenPoint,
  takenPoints: ScreenPoint[],
): number[] {
  const offsets = [0];
  for (const point of takenPoints) {
    const offset = point[axis] - origin[axis];
    offsets.push(offset + MOVED_PIN_SPACING, offset - MOVED_PIN_SPACING);
  }
  return offsets.sort((a, b) => Math.abs(a) - Math.abs(b));
}

/** Returns the free point on screen that is nearest to `origin`, and nearer than `maxDistance`. */
export function findFreePoint(
  origin: ScreenPoint,
  takenPoints: ScreenPoint[],
  maxDistance: number,
  projection: Projection,
): ScreenPoint | undefined {
  if (isFree(origin, takenPoints)) {
    return origin;
  }
  const nearbyPoints = takenPoints.filter(
    point => getAxisDistance(point, origin) < maxDistance + PIN_SPACING,
  );
  const xOffsets = listOffsets('x', origin, nearbyPoints);
  let nearestPoint: ScreenPoint | undefined;
  let nearestDistance = maxDistance;
  for (const yOffset of listOffsets('y', origin, nearbyPoints)) {
    for (const xOffset of xOffsets) {
      const distance = Math.hypot(xOffset, yOffset * VERTICAL_DISTANCE_FACTOR);
      if (distance >= nearestDistance) {
        break;
      }
      const point = { x: origin.x + xOffset, y: origin.y + yOffset };
      if (projection.isOnScreen(point) && isFree(point, nearbyPoints)) {
        nearestPoint = point;
        nearestDistance = distance;
      }
    }
  }
  return nearestPoint;
}
