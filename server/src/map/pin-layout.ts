import type { Coordinate } from '../common/common.schemas.js';
import type { MapCell } from './map-view.js';
import {
  findFreePoint,
  getAxisDistance,
  isFree,
  isOverlapping,
} from './pin-spacing.js';
import type { Projection, ScreenPoint } from './projection.js';

/** A cell joins a pin that is closer than this. It leaves some map visible between pins. */
const MERGE_DISTANCE = 80;
const MERGE_DISTANCE_GROWTH_FACTOR = 1.15;

export interface CellGroup<Cell extends MapCell = MapCell> {
  cells: Cell[];
  /** The centroid of the fullest cell, so that a pin never falls between two cities. */
  origin: ScreenPoint;
  /** Where the pin is drawn: at `origin`, unless that would overlap another pin. */
  point: ScreenPoint;
  /** The coordinate of `point`. */
  position: Coordinate;
}

interface NearestGroup<Cell extends MapCell> {
  group?: CellGroup<Cell>;
  distance: number;
}

function listPoints(groups: CellGroup[]): ScreenPoint[] {
  return groups.map(group => group.point);
}

function isDisplaced({ origin, point }: CellGroup): boolean {
  return getAxisDistance(origin, point) > 0;
}

function findNearestGroup<Cell extends MapCell>(
  groups: CellGroup<Cell>[],
  point: ScreenPoint,
): NearestGroup<Cell> {
  let nearest: NearestGroup<Cell> = { distance: Infinity };
  for (const group of groups) {
    const distance = getAxisDistance(group.point, point);
    if (distance < nearest.distance) {
      nearest = { group, distance };
    }
  }
  return nearest;
}

/** Groups cells into pins, one type at a time, so that no two pins overlap. */
export class PinLayout {
  private readonly groups: CellGroup[] = [];

  constructor(private readonly projection: Projection) {}

  get pinCount(): number {
    return this.groups.length;
  }

  /** Returns at most `maxPinCount` groups, which together hold every cell. It can move earlier pins. */
  addCells<Cell extends MapCell>(
    cells: Cell[],
    maxPinCount: number,
  ): CellGroup<Cell>[] {
    const sortedCells = cells.toSorted(
      (a, b) => b.itemCount - a.itemCount || a.prefix - b.prefix,
    );
    let mergeDistance = MERGE_DISTANCE;
    let groups = this.groupCells(sortedCells, mergeDistance);
    while (groups.length > maxPinCount) {
      mergeDistance *= MERGE_DISTANCE_GROWTH_FACTOR;
      groups = this.groupCells(sortedCells, mergeDistance);
    }
    this.groups.push(...groups);
    for (const group of groups.filter(isDisplaced)) {
      this.shareDisplacement(group);
    }
    return groups;
  }

  /** A cell starts a pin at the nearest free point, unless a pin of its type is close or closer. */
  private groupCells<Cell extends MapCell>(
    cells: Cell[],
    mergeDistance: number,
  ): CellGroup<Cell>[] {
    const groups: CellGroup<Cell>[] = [];
    for (const cell of cells) {
      const origin = this.projection.toScreenPoint(cell);
      const { group, distance } = findNearestGroup(groups, origin);
      const point =
        distance < mergeDistance
          ? undefined
          : findFreePoint(
              origin,
              listPoints([...this.groups, ...groups]),
              distance,
              this.projection,
            );
      if (group && !point) {
        group.cells.push(cell);
      } else {
        groups.push(this.createGroup(cell, origin, point ?? origin));
      }
    }
    return groups;
  }

  private createGroup<Cell extends MapCell>(
    cell: Cell,
    origin: ScreenPoint,
    point: ScreenPoint,
  ): CellGroup<Cell> {
    // The projection clamps polar latitudes, so it cannot restore every coordinate.
    const position =
      point === origin ? cell : this.projection.toCoordinate(point);
    return { cells: [cell], origin, point, position };
  }

  /** Moves a displaced pin half of the way back, and the pins in its way as far, if there is room. */
  private shareDisplacement(displacedGroup: CellGroup): void {
    const { origin, point } = displacedGroup;
    const movePoint = ({ x, y }: ScreenPoint) => ({
      x: x + (origin.x - point.x) / 2,
      y: y + (origin.y - point.y) / 2,
    });
    const isMoving = (group: CellGroup) =>
      group === displacedGroup || isOverlapping(group.point, origin);
    const movingGroups = this.groups.filter(isMoving);
    const fixedPoints = listPoints(
      this.groups.filter(group => !isMoving(group)),
    );
    const hasRoom = listPoints(movingGroups)
      .map(movePoint)
      .every(
        movedPoint =>
          this.projection.isOnScreen(movedPoint) &&
          isFree(movedPoint, fixedPoints),
      );
    if (hasRoom) {
      for (const group of movingGroups) {
        group.point = movePoint(group.point);
        group.position = this.projection.toCoordinate(group.point);
      }
    }
  }
}
