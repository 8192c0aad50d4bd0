import type { Coordinate } from '../common/common.schemas.js';
import type { Bounds } from '../places/bounds.js';
import { coverBounds, type Grid } from './geohash-grid.js';
import type { MapFilters, MapListQuery } from './map-request.schemas.js';

export interface MapArea {
  bounds: Bounds;
  /** Set for the Local scope, which cuts `bounds` to a circle around it. */
  localCenter?: Coordinate;
}

/** What one viewer looks at. */
export interface MapView {
  viewerId: string;
  area: MapArea;
  /** The cells to read: all those of the area, or those of one cluster. */
  grid: Grid;
  isCluster: boolean;
  filters: MapFilters;
  /**
   * The countries, states and cities among the places of `placeId` or of Following, when that is
   * the only filter. It changes how their posts are read, and never which posts match.
   */
  regionIds: string[];
  /** Keeps live streams only, or leaves them out. */
  isLive?: boolean;
}

/** The posts or events of one grid cell. */
export interface MapCell extends Coordinate, Bounds {
  prefix: number;
  itemCount: number;
}

export interface PostCell extends MapCell {
  /** The `posts.rank` of the cover. It may be that of a blocked author's post. */
  topRank: string;
}

export function createMapView(query: MapListQuery, viewerId: string): MapView {
  const { bbox, scope, lat, lng, clusterKey: cluster } = query;
  const isLocal = scope === 'local' && lat !== undefined && lng !== undefined;
  return {
    viewerId,
    area: { bounds: bbox, localCenter: isLocal ? { lat, lng } : undefined },
    grid: cluster?.grid ?? coverBounds(bbox),
    isCluster: cluster !== undefined,
    filters: query,
    regionIds: [],
    isLive: cluster && cluster.type === 'live',
  };
}
