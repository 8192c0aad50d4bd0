import type { Coordinate } from '../common/common.schemas.js';
import type { MapCell } from './map-view.js';
import type { Projection, ScreenPoint } from './projection.js';

/** A 48-point pin with its tail and badge. */
export const PIN_SPACING = 64;
/** Cells that are closer than this share a pin. It leaves some map visible between pins. */
const MERGE_DISTANCE = 80;
const MERGE_DISTANCE_GROWTH_FACTOR = 1.15;
/** A pin that cannot move aside joins a pin of its own type that is at most this far away. */
const MAX_JOIN_DISTANCE = 2 * PIN_SPACING;

/** The moves that a pin tries when its position is taken, the shortest first. */
const SHORT_DISPLACEMENTS = listDisplacements(PIN_SPACING / 4 + 1, 4);
const LONG_DISPLACEMENTS = listDisplacements(PIN_SPACING / 2, 12);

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

function findNearestGroup<Cell extends MapCell>(
  groups: CellGroup<Cell>[],
  point: ScreenPoint,
  maxDistance: number,
): CellGroup<Cell> | undefined {
  let nearestGroup: CellGroup<Cell> | undefined;
  let nearestDistance = maxDistance;
  for (const group of groups) {
    const distance = getAxisDistance(group.point, point);
    if (distance < nearestDistance) {
      nearestGroup = group;
      nearestDistance = distance;
    }
  }
  return nearestGroup;
}

function mergeCloseGroups<Cell extends MapCell>(
  groups: CellGroup<Cell>[],
  mergeDistance: number,
): CellGroup<Cell>[] {
  const mergedGroups: CellGroup<Cell>[] = [];
  for (const group of groups) {
    const nearestGroup = findNearestGroup(
      mergedGroups,
      group.point,
      mergeDistance,
    );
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
    let mergeDistance = MERGE_DISTANCE;
    let groups = mergeCloseGroups(singleCellGroups, mergeDistance);
    while (groups.length > maxPinCount) {
      mergeDistance *= MERGE_DISTANCE_GROWTH_FACTOR;
      groups = mergeCloseGroups(singleCellGroups, mergeDistance);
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
      const nearPoint = this.findFreePoint(group.point, SHORT_DISPLACEMENTS);
      const nearestGroup = findNearestGroup(
        placedGroups,
        group.point,
        MAX_JOIN_DISTANCE,
      );
      if (!nearPoint && nearestGroup) {
        nearestGroup.cells.push(...group.cells);
        continue;
      }
      const point =
        nearPoint ??
        this.findFreePoint(group.point, LONG_DISPLACEMENTS) ??
        group.point;
      this.takenPoints.push(point);
      const position = this.projection.toCoordinate(point);
      placedGroups.push({ ...group, point, position });
    }
    return placedGroups;
  }

  private findFreePoint(
    origin: ScreenPoint,
    displacements: ScreenPoint[],
  ): ScreenPoint | undefined {
    return displacements
      .map(({ x, y }) => ({ x: origin.x + x, y: origin.y + y }))
      .find(point => this.projection.isOnScreen(point) && this.isFree(point));
  }

  private isFree(point: ScreenPoint): boolean {
    return this.takenPoints.every(
      takenPoint => getAxisDistance(takenPoint, point) >= PIN_SPACING,
    );
  }
}
