import type { MapEvent, MapPin } from '../../api/mapApi';
import type { Post } from '../../api/types';
import { removeOverlappingPins } from '../../components/map/mapGeometry';
import type { MapCamera, MapViewport } from '../../platform/types/map';
import { isInBounds } from '../../utils/geo';
import type { BoundingBox, Coordinate } from '../../utils/geoTypes';
import { REGION_ZOOM } from './localArea';

interface MapItems {
  pins: MapPin[];
  posts: Post[];
  events: MapEvent[];
}

/** What the unfiltered map last showed, most recently seen first. */
interface MapCache extends MapItems {
  camera: MapCamera | null;
}

export const EMPTY_MAP_CACHE: MapCache = {
  camera: null,
  pins: [],
  posts: [],
  events: [],
};

export const MAX_CACHED_COUNTS = { pins: 180, posts: 60, events: 20 };

function replaceItems<Item extends Coordinate & { id: string }>(
  cachedItems: Item[],
  freshItems: Item[] | undefined,
  bounds: BoundingBox,
  maxCount: number,
): Item[] {
  if (!freshItems) {
    return cachedItems;
  }
  const freshIds = new Set(freshItems.map(item => item.id));
  const otherItems = cachedItems.filter(
    item => !isInBounds(item, bounds) && !freshIds.has(item.id),
  );
  return [...freshItems, ...otherItems].slice(0, maxCount);
}

/**
 * Replaces everything inside the viewport with the server's answer. A list that has not arrived yet
 * is undefined. Live streams are left out, since they will have ended when the cache is read.
 */
export function updateMapCache(
  cache: MapCache,
  { center, zoom, bounds }: MapViewport,
  { pins, posts, events }: Partial<MapItems>,
): MapCache {
  // A zoomed-out view has one pin for a whole city, which would replace the pins of its streets.
  if (zoom < REGION_ZOOM && cache.camera && cache.camera.zoom >= REGION_ZOOM) {
    return cache;
  }
  return {
    camera: { center, zoom },
    pins: replaceItems(
      cache.pins,
      pins?.filter(pin => pin.type !== 'live'),
      bounds,
      MAX_CACHED_COUNTS.pins,
    ),
    posts: replaceItems(
      cache.posts,
      posts?.filter(post => !post.isLive),
      bounds,
      MAX_CACHED_COUNTS.posts,
    ),
    events: replaceItems(
      cache.events,
      events,
      bounds,
      MAX_CACHED_COUNTS.events,
    ),
  };
}

/** The cached items in view. A list with none is undefined, since the cache cannot prove an area empty. */
export function readMapCache(
  cache: MapCache,
  { bounds, zoom }: MapViewport,
): Partial<MapItems> {
  function selectItemsInView<Item extends Coordinate>(items: Item[]) {
    const itemsInView = items.filter(item => isInBounds(item, bounds));
    return itemsInView.length > 0 ? itemsInView : undefined;
  }
  const pins = selectItemsInView(cache.pins);
  return {
    // They were spaced for the zoom at which each was fetched.
    pins: pins && removeOverlappingPins(pins, zoom),
    posts: selectItemsInView(cache.posts),
    events: selectItemsInView(cache.events),
  };
}
