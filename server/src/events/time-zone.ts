import { find, setCache } from 'geo-tz/all';
import { LRUCache } from 'lru-cache';

import type { Coordinate } from '../common/common.schemas.js';

const MAX_CACHED_TILE_COUNT = 500;

// The default cache keeps every boundary tile that it has ever read.
setCache({ store: new LRUCache({ max: MAX_CACHED_TILE_COUNT }) });

/** Returns the IANA time zone at `coordinate`, from bundled boundaries. */
export function findTimeZone({ lat, lng }: Coordinate): string {
  const [timeZone = 'Etc/UTC'] = find(lat, lng);
  return timeZone;
}
