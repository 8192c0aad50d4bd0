import type { Boundary } from './boundary.schemas.js';
import { getLongitudeRange } from './unwrap-boundary.js';

/** Returns the narrowest `[west, south, east, north]`. Across the antimeridian, west exceeds east. */
export function getBoundaryBbox({ coordinates }: Boundary): number[] {
  const outerRings = coordinates.map(([outerRing = []]) => outerRing);
  const ranges = outerRings
    .map(getLongitudeRange)
    .toSorted(([firstWest], [secondWest]) => firstWest - secondWest);

  // The box leaves out the widest gap between parts. The first candidate wraps around the globe.
  let west = Math.min(...ranges.map(([partWest]) => partWest));
  let east = Math.max(...ranges.map(([, partEast]) => partEast));
  let widestGap = 360 - (east - west);
  let coveredEast = west;
  for (const [partWest, partEast] of ranges) {
    if (partWest - coveredEast > widestGap) {
      widestGap = partWest - coveredEast;
      [west, east] = [partWest, coveredEast];
    }
    coveredEast = Math.max(coveredEast, partEast);
  }

  const latitudes = outerRings.flat().map(([, lat]) => lat);
  return [west, Math.min(...latitudes), east, Math.max(...latitudes)];
}
