import { createHash } from 'node:crypto';

import fc from 'fast-check';

import type { TestServer } from '../test-server.js';

const SEED = process.env.FUZZ_SEED ?? '1';
/** Multiplies the number of inputs of every fuzz test. */
export const ROUND_COUNT = Number(process.env.FUZZ_ROUND_COUNT ?? 2);

/** The same `FUZZ_SEED` and `key` give the same values. */
export function sampleValues<Value>(
  arbitrary: fc.Arbitrary<Value>,
  key: string,
  valueCount: number,
): Value[] {
  const hash = createHash('sha256').update(`${SEED} ${key}`).digest();
  const seed = hash.readInt32BE();
  return fc.sample(fc.noBias(arbitrary), { seed, numRuns: valueCount });
}

/** A rate limit would refuse an input before it reaches its service. */
export async function resetRateLimits(server: TestServer): Promise<void> {
  await server.database.query.deleteFrom('rateLimitWindows').execute();
}
