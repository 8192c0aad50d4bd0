import {
  queryOptions,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import type { Coordinate } from '../utils/geoTypes';
import { isNotFoundError } from './ApiError';
import { api } from './client';
import { findCachedEntity, patchCachedEntity } from './entityCache';
import { mapKeys } from './mapApi';
import { persistedQueryOptions } from './queryPersistence';
import type { Schemas } from './types';
import { usePagedQuery } from './usePagedQuery';

export type EventDetails = Schemas['Event'];
export type EventState = Schemas['EventState'];
type EventUpdate = Schemas['EventUpdate'];
export type EventPostCategory = 'posts' | 'streams';
export type JoinedPeriod = 'current' | 'past';

/** Each event on the first page gets a reminder, and iOS schedules at most 64 notifications. */
export const JOINED_EVENTS_PAGE_SIZE = 60;

export const eventKeys = {
  all: ['events'] as const,
  lists: ['events', 'list'] as const,
  joined: (period: JoinedPeriod) => ['events', 'list', period] as const,
  /** Also the prefix of the event's posts, attendees and moderation lists. */
  detail: (eventId: string) => ['events', 'detail', eventId] as const,
};

async function fetchEvent(
  id: string,
  invite: string | undefined,
  signal: AbortSignal,
) {
  try {
    return await api.get('/events/{id}', { path: { id }, signal });
  } catch (error) {
    if (invite === undefined || !isNotFoundError(error)) {
      throw error;
    }
    return api.post('/events/{id}/invite-redemptions', {
      path: { id },
      body: { token: invite },
      signal,
    });
  }
}

function isEventDetails(entity: object): entity is EventDetails {
  return 'attendeePreview' in entity;
}

/**
 * Opens at once, and offline, with the copy from a list. `invite` is the token of an invite link,
 * redeemed when the event is not otherwise visible.
 */
export function useEvent(eventId: string, invite?: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: eventKeys.detail(eventId),
    queryFn: ({ signal }) => fetchEvent(eventId, invite, signal),
    initialData: () => findCachedEntity(queryClient, eventId, isEventDetails),
    initialDataUpdatedAt: 0,
  });
}

export function useNearbyEvents(position: Coordinate) {
  const { lat, lng } = position;
  return usePagedQuery({
    queryKey: [...eventKeys.lists, 'nearby', lat, lng],
    fetchPage: ({ cursor, signal }) =>
      api.get('/events/nearby', { query: { lat, lng, cursor }, signal }),
    keepsPreviousItems: true,
  });
}

/** The `current` list is stored, so that an attendee finds the time and place after a restart offline. */
export function useJoinedEvents(period: JoinedPeriod) {
  return usePagedQuery({
    ...(period === 'current' && persistedQueryOptions),
    queryKey: eventKeys.joined(period),
    fetchPage: ({ cursor, signal }) =>
      api.get('/events/joined', {
        query: { period, cursor, limit: JOINED_EVENTS_PAGE_SIZE },
        signal,
      }),
  });
}

/** The ongoing events that the user has joined, nearest to `position` first. */
export function usePostableEvents(position: Coordinate | null) {
  const query = position && { lat: position.lat, lng: position.lng };
  return useQuery({
    queryKey: [...eventKeys.lists, 'postable', query],
    queryFn: query
      ? ({ signal }) => api.get('/events/postable', { query, signal })
      : skipToken,
    select: ({ items }) => items,
  });
}

export function useEventPosts(id: string, category: EventPostCategory) {
  return usePagedQuery({
    queryKey: [...eventKeys.detail(id), category],
    fetchPage: ({ cursor, signal }) =>
      api.get(`/events/{id}/${category}`, {
        path: { id },
        query: { cursor },
        signal,
      }),
  });
}

export function useAttendees(id: string) {
  return usePagedQuery({
    queryKey: [...eventKeys.detail(id), 'attendees'],
    fetchPage: ({ cursor, signal }) =>
      api.get('/events/{id}/attendees', {
        path: { id },
        query: { cursor },
        signal,
      }),
  });
}

export function createTimeZoneQueryOptions(pin: Coordinate | null) {
  const query = pin && { lat: pin.lat, lng: pin.lng };
  return queryOptions({
    queryKey: ['timeZone', query],
    queryFn: query
      ? async () => (await api.get('/events/time-zone', { query })).timeZone
      : skipToken,
    staleTime: Infinity,
    // Saving an event awaits this query, and must fail offline instead of pausing.
    networkMode: 'always',
    refetchOnReconnect: true,
  });
}

export function setAttendance(id: string, isJoined: boolean) {
  return isJoined
    ? api.put('/events/{id}/attendance', { path: { id } })
    : api.delete('/events/{id}/attendance', { path: { id } });
}

export function createEvent(body: Schemas['EventCreation']) {
  return api.post('/events', { body });
}

export function updateEvent(id: string, body: EventUpdate) {
  return api.patch('/events/{id}', { path: { id }, body });
}

function cacheEvent(queryClient: QueryClient, event: EventDetails): void {
  patchCachedEntity(queryClient, event.id, event);
  queryClient.setQueryData(eventKeys.detail(event.id), event);
  void queryClient.invalidateQueries({ queryKey: eventKeys.lists });
  void queryClient.invalidateQueries({ queryKey: mapKeys.all });
}

/** Runs a request that returns the changed event, and shows the change everywhere. */
export function useEventMutation<Variables = void>(
  sendRequest: (variables: Variables) => Promise<EventDetails>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: event => cacheEvent(queryClient, event),
  });
}
