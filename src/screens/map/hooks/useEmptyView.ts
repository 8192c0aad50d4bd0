import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import {
  useMapContent,
  type MapFilters,
  type MapPin,
} from '../../../api/mapApi';
import { getPinCount } from '../../../components/map/pinText';
import { LIMITS } from '../../../config/limits';
import { useIsScreenActive } from '../../../navigation/useIsScreenActive';
import { formatBbox, getBounds, getCircleBounds } from '../../../utils/geo';
import type { BoundingBox, Coordinate } from '../../../utils/geoTypes';
import { buildScopeQuery } from '../localArea';
import type { ViewContent } from './useViewContent';

export type EmptyView =
  | { reason: 'unexplored' | 'filtered' | 'filteredOffline' | 'beyondLocal' }
  | {
      reason: 'pinsNearby' | 'pinsWorldwide' | 'matchesElsewhere';
      pinBounds: BoundingBox;
    };

interface EmptyViewOptions {
  view: ViewContent;
  /** The centre of the circle in which to look for other pins. Null looks in the whole world. */
  searchCenter: Coordinate | null;
  filters: MapFilters;
  isFiltered: boolean;
  isBeyondLocal: boolean;
}

const WORLD_BOUNDS: BoundingBox = {
  west: -180,
  south: -85,
  east: 180,
  north: 85,
};

/** A phone cannot show the whole world at once, so the camera goes to one cluster. */
function getLargestPinBounds(pins: MapPin[]): BoundingBox | undefined {
  return [...pins].sort((a, b) => getPinCount(b) - getPinCount(a))[0]?.bounds;
}

/** Why the view has no pins. Null while it has some, or while the reason is not known yet. */
export function useEmptyView({
  view: { content, contentQuery },
  searchCenter,
  filters,
  isFiltered,
  isBeyondLocal,
}: EmptyViewOptions): EmptyView | null {
  // The counts decide, because a cluster leaves `pins` until the next load when its cover is deleted.
  const isEmpty =
    content !== undefined &&
    content.postCount + content.liveCount + content.eventCount === 0;
  const isActive = useIsScreenActive();
  const searchBounds = searchCenter
    ? getCircleBounds(searchCenter, LIMITS.localRadiusM)
    : WORLD_BOUNDS;
  const searchQuery = useMapContent(
    {
      bbox: formatBbox(searchBounds),
      ...buildScopeQuery(searchCenter),
      ...filters,
    },
    isActive && isEmpty && !isBeyondLocal,
  );

  // The previous responses stand in during a pan, but say nothing about other filters.
  const [loadedFilters, setLoadedFilters] = useState(filters);
  const areFiltersLoaded = shallow(filters, loadedFilters);
  if (
    !areFiltersLoaded &&
    !contentQuery.isPlaceholderData &&
    !searchQuery.isPlaceholderData
  ) {
    setLoadedFilters(filters);
  }

  if (!content && isFiltered && contentQuery.isPaused) {
    return { reason: 'filteredOffline' };
  }
  if (!isEmpty) {
    return null;
  }
  if (isBeyondLocal) {
    return { reason: 'beyondLocal' };
  }
  if (searchQuery.isLoading || !areFiltersLoaded) {
    return null;
  }
  const pins = searchQuery.data?.pins ?? [];
  const pinBounds = searchCenter ? getBounds(pins) : getLargestPinBounds(pins);
  if (!pinBounds) {
    return { reason: isFiltered ? 'filtered' : 'unexplored' };
  }
  if (isFiltered) {
    return { reason: 'matchesElsewhere', pinBounds };
  }
  return { reason: searchCenter ? 'pinsNearby' : 'pinsWorldwide', pinBounds };
}
