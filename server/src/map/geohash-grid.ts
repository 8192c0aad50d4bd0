import { type Bounds, splitAtAntimeridian } from '../places/bounds.js';

/** The length of `posts.geohash_key`. */
export const KEY_BIT_COUNT = 50;
/** Bit counts are odd, which makes a cell as wide as it is high in degrees. */
export const MIN_BIT_COUNT = 7;
export const MAX_BIT_COUNT = 49;
/** The finest level of `map_cells`: about 150 m. */
export const MAX_STORED_BIT_COUNT = 35;
export const MAX_CELL_COUNT = 256;

/** A set of geohash cells of one size. */
export interface Grid {
  bitCount: number;
  /** In ascending order. */
  prefixes: number[];
}

export interface KeyRange {
  firstKey: number;
  lastKey: number;
}

interface CellBlock {
  firstColumn: number;
  firstRow: number;
  columnCount: number;
  rowCount: number;
}

function getCellSizeDegrees(bitCount: number): number {
  return 360 / 2 ** Math.ceil(bitCount / 2);
}

/** Rounds as `encode_geohash_key` does, so both put an edge point in the same cell. */
function getCellIndex(degrees: number, span: number, bitCount: number): number {
  const cellCount = span / getCellSizeDegrees(bitCount);
  const index = Math.floor(((degrees + span / 2) / span) * cellCount);
  return Math.min(index, cellCount - 1);
}

/** Interleaves by arithmetic, because JavaScript's bitwise operators stop at 32 bits. */
function encodePrefix(column: number, row: number, bitCount: number): number {
  let prefix = 0;
  for (let bit = Math.floor(bitCount / 2); bit >= 0; bit -= 1) {
    prefix = prefix * 4 + ((row >> bit) & 1) * 2 + ((column >> bit) & 1);
  }
  return prefix;
}

export function getCellBounds(prefix: number, bitCount: number): Bounds {
  let column = 0;
  let row = 0;
  for (let bit = Math.floor(bitCount / 2); bit >= 0; bit -= 1) {
    const quadrant = Math.floor(prefix / 4 ** bit) % 4;
    column = column * 2 + (quadrant & 1);
    row = row * 2 + (quadrant >> 1);
  }
  const size = getCellSizeDegrees(bitCount);
  const west = column * size - 180;
  const south = row * size - 90;
  return { west, south, east: west + size, north: south + size };
}

function getCellBlocks(bounds: Bounds, bitCount: number): CellBlock[] {
  return splitAtAntimeridian(bounds).map(({ west, south, east, north }) => {
    const firstColumn = getCellIndex(west, 360, bitCount);
    const firstRow = getCellIndex(south, 180, bitCount);
    return {
      firstColumn,
      firstRow,
      columnCount: getCellIndex(east, 360, bitCount) - firstColumn + 1,
      rowCount: getCellIndex(north, 180, bitCount) - firstRow + 1,
    };
  });
}

function countCells(bounds: Bounds, bitCount: number): number {
  return getCellBlocks(bounds, bitCount).reduce(
    (total, block) => total + block.columnCount * block.rowCount,
    0,
  );
}

export function createGrid(bitCount: number, prefixes: number[]): Grid {
  return { bitCount, prefixes: [...new Set(prefixes)].sort((a, b) => a - b) };
}

/** Returns the finest grid that covers `bounds` with at most `MAX_CELL_COUNT` cells. */
export function coverBounds(bounds: Bounds): Grid {
  let bitCount = MAX_BIT_COUNT;
  while (countCells(bounds, bitCount) > MAX_CELL_COUNT) {
    bitCount -= 2;
  }
  const prefixes = getCellBlocks(bounds, bitCount).flatMap(block =>
    Array.from({ length: block.columnCount * block.rowCount }, (_, index) =>
      encodePrefix(
        block.firstColumn + (index % block.columnCount),
        block.firstRow + Math.floor(index / block.columnCount),
        bitCount,
      ),
    ),
  );
  return createGrid(bitCount, prefixes);
}

/** Returns the cells of the next larger size that contain those of `grid`. */
export function getParentGrid({ bitCount, prefixes }: Grid): Grid {
  const parentPrefixes = prefixes.map(prefix => Math.floor(prefix / 4));
  return createGrid(bitCount - 2, parentPrefixes);
}

/** Returns the geohash keys of `grid`, with consecutive cells joined. */
export function getKeyRanges({ bitCount, prefixes }: Grid): KeyRange[] {
  const keyCount = 2 ** (KEY_BIT_COUNT - bitCount);
  const ranges: KeyRange[] = [];
  for (const prefix of prefixes) {
    const firstKey = prefix * keyCount;
    const lastKey = firstKey + keyCount - 1;
    const previousRange = ranges.at(-1);
    if (previousRange?.lastKey === firstKey - 1) {
      previousRange.lastKey = lastKey;
    } else {
      ranges.push({ firstKey, lastKey });
    }
  }
  return ranges;
}
