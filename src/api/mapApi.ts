import {
  keepPreviousData,
  skipToken,
  useQuery,
  type QueryClient,
} from '@tanstack/react-query';

import { api } from './client';
import { removeCachedItems } from './entityCache';
import type { RequestQuery } from './operationTypes';
import type { Schemas } from './types';
import { usePagedQuery } from './usePagedQuery';

export type MapContent = Schemas['MapContent'];
export type MapEvent = Schemas['MapEvent'];
export type MapPin = Schemas['MapPin'];
export type MapFilters = NonNullable<RequestQuery<'get', '/map/bounds'>>;
/** The area, its size in points, the scope and the filters. */
export type MapQuery = RequestQuery<'get', '/map'>;

export const MAP_REFRESH_INTERVAL_MS = 20_000;

/** Every pan makes a new key, so an unused one is collected early. */
const VIEW_GC_TIME_MS = 30_000;

export const mapKeys = {
  all: ['map'] as const,
  offlineCache: ['map', 'offlineCache'] as const,
  bounds: (filters: MapFilters) => ['map', 'bounds', filters] as const,
  content: (query: MapQuery | null) => ['map', 'content', query] as const,
  list: (
    resource: 'posts' | 'events',
    query: MapQuery | null,
    clusterKey?: string,
  ) => ['map', resource, query, clusterKey] as const,
};

/** Drops a post, and any pin whose cover it is, from every loaded view and from the offline cache. */
export function removePostFromMap(
  queryClient: QueryClient,
  postId: string,
): void {
  removeCachedItems(
    queryClient,
    mapKeys.all,
    item => item.id === postId || item.postId === postId,
  );
}

/** A view refreshes as soon as it is enabled again, and periodically while it `isPolling`. */
function buildViewOptions(enabled: boolean, isPolling: boolean) {
  return {
    enabled,
    staleTime: 0,
    gcTime: VIEW_GC_TIME_MS,
    refetchInterval: isPolling ? MAP_REFRESH_INTERVAL_MS : undefined,
  };
}

/** A new `query` aborts the request of the previous one, whose pins stay until the response. */
export function useMapContent(query: MapQuery | null, enabled: boolean) {
  return useQuery({
    ...buildViewOptions(enabled && query !== null, true),
    queryKey: mapKeys.content(query),
    queryFn: query
      ? ({ signal }) => api.get('/map', { query, signal })
      : skipToken,
    placeholderData: keepPreviousData,
  });
}

interface MapListOptions {
  enabled: boolean;
  /** Lists one pin instead of the whole view. */
  clusterKey?: string;
  /** Leave it off while the user scrolls the list, whose rows would move. */
  isPolling?: boolean;
}

function buildListOptions(
  resource: 'posts' | 'events',
  query: MapQuery | null,
  { enabled, clusterKey, isPolling = false }: MapListOptions,
) {
  return {
    ...buildViewOptions(enabled && query !== null, isPolling),
    queryKey: mapKeys.list(resource, query, clusterKey),
    keepsPreviousItems: clusterKey === undefined,
  };
}

function buildListQuery(
  query: MapQuery | null,
  { clusterKey }: MapListOptions,
  cursor: string | undefined,
) {
  if (query === null) {
    throw new Error('A map list was requested while its query is null');
  }
  const { width, height, ...view } = query;
  return { ...view, clusterKey, cursor };
}

/** Live streams first, then posts by rank. */
export function useMapPosts(query: MapQuery | null, options: MapListOptions) {
  return usePagedQuery({
    ...buildListOptions('posts', query, options),
    fetchPage: ({ cursor, signal }) =>
      api.get('/map/posts', {
        query: buildListQuery(query, options, cursor),
        signal,
      }),
  });
}

export function useMapEvents(query: MapQuery | null, options: MapListOptions) {
  return usePagedQuery({
    ...buildListOptions('events', query, options),
    fetchPage: ({ cursor, signal }) =>
      api.get('/map/events', {
        query: buildListQuery(query, options, cursor),
        signal,
      }),
  });
}

/** The box around every post that matches `filters`, or null when there is none. */
export function useMapBounds(filters: MapFilters, enabled: boolean) {
  return useQuery({
    queryKey: mapKeys.bounds(filters),
    queryFn: ({ signal }) => api.get('/map/bounds', { query: filters, signal }),
    select: ({ bounds }) => bounds,
    enabled,
  });
}
