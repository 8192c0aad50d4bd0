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
import { patchCachedEntity } from './entityCache';
import { mapKeys } from './mapApi';
import type { Schemas } from './types';
import { usePagedQuery } from './usePagedQuery';

export type EventDetails = Schemas['Event'];
export type EventState = Schemas['EventState'];
type EventUpdate = Schemas['EventUpdate'];
export type EventPostCategory = 'posts' | 'streams';

export const eventKeys = {
  all: ['events'] as const,
  lists: ['events', 'list'] as const,
  reminders: ['events', 'reminders'] as const,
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

/** `invite` is the token of an invite link, redeemed when the event is not otherwise visible. */
export function useEvent(eventId: string, invite?: string) {
  return useQuery({
    queryKey: eventKeys.detail(eventId),
    queryFn: ({ signal }) => fetchEvent(eventId, invite, signal),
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

export function useJoinedEvents(period: 'current' | 'past') {
  return usePagedQuery({
    queryKey: [...eventKeys.lists, period],
    fetchPage: ({ cursor, signal }) =>
      api.get('/events/joined', { query: { period, cursor }, signal }),
  });
}

/** The first `limit` joined events that have not ended, earliest first. */
export function useRemindedEvents(limit: number) {
  return useQuery({
    queryKey: eventKeys.reminders,
    queryFn: ({ signal }) =>
      api.get('/events/joined', { query: { limit }, signal }),
    select: ({ items }) => items,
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
  void queryClient.invalidateQueries({ queryKey: eventKeys.reminders });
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
