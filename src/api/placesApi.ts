import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { useCoarsePosition } from '../location/position';
import type { Coordinate } from '../utils/geoTypes';
import { api } from './client';
import { mapKeys } from './mapApi';
import type { Schemas } from './types';
import { useOptimisticToggle } from './useOptimisticToggle';
import { usePagedQuery } from './usePagedQuery';

export type Place = Schemas['Place'];
export type PlaceSummary = Schemas['PlaceSummary'];

/** About 11 m, so that GPS jitter does not repeat a reverse lookup. */
const REVERSE_LOOKUP_DECIMAL_COUNT = 4;

const placeKeys = {
  detail: (placeId: string) => ['places', 'detail', placeId] as const,
  posts: (placeId: string) => ['places', 'posts', placeId] as const,
  followed: ['places', 'followed'] as const,
  search: (query: string, position: Coordinate | null) =>
    ['places', 'search', query, position] as const,
  reverse: (coordinate: Coordinate | null) =>
    ['places', 'reverse', coordinate] as const,
};

/** Prefers places near the user. Disabled while `query` is empty. */
export function usePlaceSearch(query: string) {
  const position = useCoarsePosition();
  return useQuery({
    queryKey: placeKeys.search(query, position),
    queryFn: ({ signal }) =>
      api.get('/places/search', { query: { query, ...position }, signal }),
    select: ({ items }) => items,
    placeholderData: keepPreviousData,
    enabled: query !== '',
  });
}

function roundCoordinate({ lat, lng }: Coordinate): Coordinate {
  return {
    lat: Number(lat.toFixed(REVERSE_LOOKUP_DECIMAL_COUNT)),
    lng: Number(lng.toFixed(REVERSE_LOOKUP_DECIMAL_COUNT)),
  };
}

/** The name of the place at `coordinate`. Null while loading, offline, after a failure, or far from any place. */
export function useReversePlaceName(
  coordinate: Coordinate | null | undefined,
): string | null {
  const query = coordinate ? roundCoordinate(coordinate) : null;
  const { data } = useQuery({
    queryKey: placeKeys.reverse(query),
    queryFn: query
      ? ({ signal }) => api.get('/places/reverse', { query, signal })
      : skipToken,
  });
  return data?.name ?? null;
}

export function usePlace(placeId: string) {
  return useQuery({
    queryKey: placeKeys.detail(placeId),
    queryFn: ({ signal }) =>
      api.get('/places/{id}', { path: { id: placeId }, signal }),
  });
}

export function usePlacePosts(placeId: string) {
  return usePagedQuery({
    queryKey: placeKeys.posts(placeId),
    fetchPage: ({ cursor, signal }) =>
      api.get('/places/{id}/posts', {
        path: { id: placeId },
        query: { cursor },
        signal,
      }),
  });
}

export function useFollowedPlaces() {
  return usePagedQuery({
    queryKey: placeKeys.followed,
    fetchPage: ({ cursor, signal }) =>
      api.get('/me/followed-places', { query: { cursor }, signal }),
  });
}

export function usePlaceFollowToggle(place: Place): () => void {
  const path = { id: place.id };
  return useOptimisticToggle({
    entity: place,
    isOn: place.isFollowed,
    getPatch: isFollowed => ({ isFollowed }),
    sendRequest: isFollowed =>
      isFollowed
        ? api.put('/places/{id}/follow', { path })
        : api.delete('/places/{id}/follow', { path }),
    invalidates: [placeKeys.followed, mapKeys.all],
  });
}

export function fetchPlaceBoundary(placeId: string) {
  return api.get('/places/{id}/boundary', { path: { id: placeId } });
}
