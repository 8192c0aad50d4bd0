import type { Coordinate } from '../common/common.schemas.js';
import type { MapCell } from './map-view.js';
import type { Projection, ScreenPoint } from './projection.js';

/** A 48-point pin with its tail and badge. */
export const PIN_SPACING = 64;
const SPACING_GROWTH_FACTOR = 1.15;

/** The moves that a pin tries when its position is taken, the shortest first. */
const DISPLACEMENTS = listDisplacements(PIN_SPACING / 4, 24);

export interface CellGroup<Cell extends MapCell> {
  cells: Cell[];
  /** The centroid of the group's fullest cell, so that a pin never falls between two cities. */
  position: Coordinate;
  point: ScreenPoint;
}

function listDisplacements(step: number, maxStepCount: number): ScreenPoint[] {
  const offsets = Array.from(
    { length: 2 * maxStepCount + 1 },
    (_, index) => (index - maxStepCount) * step,
  );
  return offsets
    .flatMap(y => offsets.map(x => ({ x, y })))
    .sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y));
}

/** Pins are square, so two overlap when they are close on both axes. */
function getAxisDistance(a: ScreenPoint, b: ScreenPoint): number {
  return Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y));
}

function mergeCloseGroups<Cell extends MapCell>(
  groups: CellGroup<Cell>[],
  spacing: number,
): CellGroup<Cell>[] {
  const mergedGroups: CellGroup<Cell>[] = [];
  for (const group of groups) {
    const getDistance = (other: CellGroup<Cell>) =>
      getAxisDistance(other.point, group.point);
    const [nearestGroup] = mergedGroups
      .filter(other => getDistance(other) < spacing)
      .sort((a, b) => getDistance(a) - getDistance(b));
    if (nearestGroup) {
      nearestGroup.cells.push(...group.cells);
    } else {
      mergedGroups.push({ ...group, cells: [...group.cells] });
    }
  }
  return mergedGroups;
}

/** Groups cells into pins, one type at a time, so that no pin overlaps an earlier one. */
export class PinLayout {
  private readonly takenPoints: ScreenPoint[] = [];

  constructor(private readonly projection: Projection) {}

  get pinCount(): number {
    return this.takenPoints.length;
  }

  /** Returns at most `maxPinCount` groups, which together hold every cell. */
  addCells<Cell extends MapCell>(
    cells: Cell[],
    maxPinCount: number,
  ): CellGroup<Cell>[] {
    const singleCellGroups = cells
      .toSorted((a, b) => b.itemCount - a.itemCount || a.prefix - b.prefix)
      .map(cell => ({
        cells: [cell],
        position: cell,
        point: this.projection.toScreenPoint(cell),
      }));
    let spacing = PIN_SPACING;
    let groups = mergeCloseGroups(singleCellGroups, spacing);
    while (groups.length > maxPinCount) {
      spacing *= SPACING_GROWTH_FACTOR;
      groups = mergeCloseGroups(singleCellGroups, spacing);
    }
    return this.placeGroups(groups);
  }

  /** Places the groups that fit first, so that a moved pin never displaces another. */
  private placeGroups<Cell extends MapCell>(
    groups: CellGroup<Cell>[],
  ): CellGroup<Cell>[] {
    const placedGroups = groups.filter(group => this.isFree(group.point));
    const blockedGroups = groups.filter(group => !this.isFree(group.point));
    this.takenPoints.push(...placedGroups.map(group => group.point));
    for (const group of blockedGroups) {
      const point = this.findFreePoint(group.point);
      this.takenPoints.push(point);
      const position = this.projection.toCoordinate(point);
      placedGroups.push({ ...group, point, position });
    }
    return placedGroups;
  }

  /** Prefers a point on screen. A view that is too small for its pins has none. */
  private findFreePoint(origin: ScreenPoint): ScreenPoint {
    let offScreenPoint: ScreenPoint | undefined;
    for (const { x, y } of DISPLACEMENTS) {
      const point = { x: origin.x + x, y: origin.y + y };
      if (this.isFree(point)) {
        if (this.projection.isOnScreen(point)) {
          return point;
        }
        offScreenPoint ??= point;
      }
    }
    return offScreenPoint ?? origin;
  }

  private isFree(point: ScreenPoint): boolean {
    return this.takenPoints.every(
      takenPoint => getAxisDistance(takenPoint, point) >= PIN_SPACING - 0.001,
    );
  }
}
