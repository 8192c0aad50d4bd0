import fastCheck from 'fast-check';
import { describe, expect, it } from 'vitest';

import { toPointBounds } from '../places/bounds.js';
import type { MapCell } from './map-view.js';
import { PIN_SPACING, PinLayout } from './pin-layout.js';
import { Projection } from './projection.js';

const projection = new Projection(
  { west: 170, south: 30, east: -170, north: 60 },
  { width: 390, height: 844 },
);

function createCellsArbitrary(maxLength: number) {
  const point = fastCheck.record({
    x: fastCheck.integer({ min: -195, max: 195 }),
    y: fastCheck.integer({ min: -422, max: 422 }),
  });
  return fastCheck.array(point, { maxLength, size: 'max' }).map(points =>
    points.map((screenPoint, prefix): MapCell => {
      const coordinate = projection.toCoordinate(screenPoint);
      return {
        prefix,
        itemCount: 1,
        ...coordinate,
        ...toPointBounds(coordinate),
      };
    }),
  );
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

describe('PinLayout', () => {
  it('lets no two pins overlap, whatever their types', () => {
    const distances = layouts.flatMap(({ groups }) => {
      const points = groups.map(group =>
        projection.toScreenPoint(group.position),
      );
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
});
