import { useMapContent } from '../../../api/mapApi';
import { LIMITS } from '../../../config/limits';
import { useIsScreenActive } from '../../../navigation/useIsScreenActive';
import { formatBbox, getBounds, getCircleBounds } from '../../../utils/geo';
import type { BoundingBox, Coordinate } from '../../../utils/geoTypes';
import { buildScopeQuery } from '../localArea';
import type { ViewContent } from './useViewContent';

export type EmptyView =
  | { reason: 'unexplored' | 'filtered' | 'filteredOffline' | 'beyondLocal' }
  | { reason: 'quiet'; nearbyBounds: BoundingBox };

interface EmptyViewOptions {
  view: ViewContent;
  /** The centre of the circle in which other pins count as nearby. */
  center: Coordinate | undefined;
  isFiltered: boolean;
  isBeyondLocal: boolean;
}

/** Why the view has no pins. Null while it has some, or while the reason is not known yet. */
export function useEmptyView({
  view: { content, contentQuery },
  center,
  isFiltered,
  isBeyondLocal,
}: EmptyViewOptions): EmptyView | null {
  // The counts decide, because a cluster leaves `pins` until the next load when its cover is deleted.
  const isEmpty =
    content !== undefined &&
    content.postCount + content.liveCount + content.eventCount === 0;
  const isActive = useIsScreenActive();
  const nearbyQuery = useMapContent(
    center
      ? {
          bbox: formatBbox(getCircleBounds(center, LIMITS.localRadiusM)),
          ...buildScopeQuery(center),
        }
      : null,
    isActive && isEmpty && !isFiltered && !isBeyondLocal,
  );

  if (!content && isFiltered && contentQuery.isPaused) {
    return { reason: 'filteredOffline' };
  }
  if (!isEmpty) {
    return null;
  }
  if (isBeyondLocal) {
    return { reason: 'beyondLocal' };
  }
  if (isFiltered) {
    return { reason: 'filtered' };
  }
  if (nearbyQuery.isLoading) {
    return null;
  }
  const nearbyBounds = getBounds(nearbyQuery.data?.pins ?? []);
  return nearbyBounds
    ? { reason: 'quiet', nearbyBounds }
    : { reason: 'unexplored' };
}
