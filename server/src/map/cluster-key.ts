import { z } from 'zod';

import {
  createGrid,
  type Grid,
  MAX_BIT_COUNT,
  MAX_CELL_COUNT,
  MIN_BIT_COUNT,
} from './geohash-grid.js';

const PREFIX_RADIX = 36;
const MAX_KEY_LENGTH = 3000;

export const pinTypeSchema = z.enum(['post', 'live', 'event']);
export type PinType = z.infer<typeof pinTypeSchema>;

/** The cells that one pin stands for. */
export interface Cluster {
  type: PinType;
  grid: Grid;
}

export function encodeClusterKey({ type, grid }: Cluster): string {
  const prefixes = grid.prefixes.map(prefix => prefix.toString(PREFIX_RADIX));
  return [type, grid.bitCount, ...prefixes].join('.');
}

function splitClusterKey(key: string) {
  const [type, bitCount, ...prefixes] = key.split('.');
  return {
    type,
    bitCount: Number(bitCount),
    prefixes: prefixes.map(prefix => parseInt(prefix, PREFIX_RADIX)),
  };
}

const clusterPartsSchema = z
  .object({
    type: pinTypeSchema,
    bitCount: z.int().min(MIN_BIT_COUNT).max(MAX_BIT_COUNT),
    prefixes: z.array(z.int().min(0)).min(1).max(MAX_CELL_COUNT),
  })
  .refine(
    ({ bitCount, prefixes }) =>
      bitCount % 2 === 1 && prefixes.every(prefix => prefix < 2 ** bitCount),
    'is not the clusterKey of a pin',
  );

export const clusterKeySchema = z
  .string()
  .max(MAX_KEY_LENGTH)
  .transform((key): unknown => splitClusterKey(key))
  .pipe(clusterPartsSchema)
  .transform(({ type, bitCount, prefixes }): Cluster => ({
    type,
    grid: createGrid(bitCount, prefixes),
  }));
