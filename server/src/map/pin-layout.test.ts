import fastCheck from 'fast-check';
import { describe, expect, it } from 'vitest';

import { toPointBounds } from '../places/bounds.js';
import type { MapCell } from './map-view.js';
import { type CellGroup, PinLayout } from './pin-layout.js';
import { PIN_SPACING } from './pin-spacing.js';
import { Projection, type ScreenPoint } from './projection.js';

const projection = new Projection(
  { west: 170, south: 30, east: -170, north: 60 },
  { width: 390, height: 844 },
);

/** The earlier a point, the fuller its cell. */
function createCells(points: ScreenPoint[]): MapCell[] {
  return points.map((point, prefix) => {
    const coordinate = projection.toCoordinate(point);
    return {
      prefix,
      itemCount: points.length - prefix,
      ...coordinate,
      ...toPointBounds(coordinate),
    };
  });
}

/** Lays out one pin type for each list of points, and returns where the pins are drawn. */
function layOutPoints(...pointLists: ScreenPoint[][]): ScreenPoint[] {
  const layout = new PinLayout(projection);
  return pointLists
    .flatMap(points => layout.addCells(createCells(points), 60))
    .map(getDrawnPoint);
}

function getDrawnPoint(group: CellGroup): ScreenPoint {
  return projection.toScreenPoint(group.position);
}

function matchPoint(x: number, y: number) {
  return { x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) };
}

function createCellsArbitrary(maxLength: number) {
  const point = fastCheck.record({
    x: fastCheck.integer({ min: -195, max: 195 }),
    y: fastCheck.integer({ min: -422, max: 422 }),
  });
  return fastCheck.array(point, { maxLength, size: 'max' }).map(createCells);
}

/** The cells of three pin types, and the pins that they become. */
const layoutArbitrary = fastCheck
  .tuple(
    createCellsArbitrary(20),
    createCellsArbitrary(20),
    createCellsArbitrary(256),
  )
  .map(([liveCells, eventCells, postCells]) => {
    const layout = new PinLayout(projection);
    return {
      cellCount: liveCells.length + eventCells.length + postCells.length,
      groups: [
        ...layout.addCells(liveCells, 8),
        ...layout.addCells(eventCells, 8),
        ...layout.addCells(postCells, 60 - layout.pinCount),
      ],
    };
  });

const layouts = fastCheck.sample(layoutArbitrary, { seed: 7, numRuns: 60 });

const CENTER = { x: 0, y: 0 };

describe('PinLayout', () => {
  it('lets no two pins overlap, whatever their types', () => {
    const distances = layouts.flatMap(({ groups }) => {
      const points = groups.map(getDrawnPoint);
      return points.flatMap((a, index) =>
        points
          .slice(index + 1)
          .map(b => Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y))),
      );
    });
    expect(distances.filter(distance => distance < PIN_SPACING - 0.01)).toEqual(
      [],
    );
  });

  it('puts every cell in one pin', () => {
    for (const { groups, cellCount } of layouts) {
      expect(groups.flatMap(group => group.cells)).toHaveLength(cellCount);
    }
  });

  it('keeps to the pin limit', () => {
    const pinCounts = layouts.map(({ groups }) => groups.length);
    expect(Math.max(...pinCounts)).toBeLessThanOrEqual(60);
  });

  it('draws two types of one spot on either side of it', () => {
    expect(layOutPoints([CENTER], [CENTER])).toEqual([
      matchPoint(-32.5, 0),
      matchPoint(32.5, 0),
    ]);
  });

  it('draws three types of one spot around it', () => {
    const distances = layOutPoints([CENTER], [CENTER], [CENTER]).map(
      ({ x, y }) => Math.hypot(x, y),
    );
    expect(Math.max(...distances)).toBeLessThan(0.75 * PIN_SPACING);
  });

  it('moves two pins no farther than their overlap', () => {
    expect(layOutPoints([CENTER], [{ x: 55, y: 10 }])).toEqual([
      matchPoint(-5, 0),
      matchPoint(60, 10),
    ]);
  });

  it('keeps the pin of the fullest cell beside it when smaller cells surround it', () => {
    const neighbours = [-90, 0, 90]
      .flatMap(y => [-90, 0, 90].map(x => ({ x, y })))
      .filter(({ x, y }) => x !== 0 || y !== 0);
    const [, { x, y }] = layOutPoints([CENTER], [CENTER, ...neighbours]);
    expect(Math.hypot(x, y)).toBeLessThan(PIN_SPACING + 2);
  });

  it('keeps a moved pin on the screen', () => {
    const edge = { x: 190, y: 0 };
    const positions = layOutPoints([edge], [edge]).map(point => point.x);
    expect(Math.max(...positions)).toBeLessThanOrEqual(195);
  });
});
