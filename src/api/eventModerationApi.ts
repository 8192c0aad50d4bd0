import { api } from './client';
import { eventKeys } from './eventsApi';
import type { Schemas } from './types';
import { usePagedQuery } from './usePagedQuery';

export type ModeratedEventPost = Schemas['ModeratedEventPost'];

export function useModeratedAttendees(
  id: string,
  state: 'joined' | 'banned',
  query: string,
) {
  return usePagedQuery({
    queryKey: [...eventKeys.detail(id), 'moderation', state, query],
    fetchPage: ({ cursor, signal }) =>
      api.get('/events/{id}/moderation/attendees', {
        path: { id },
        query: { state, query, cursor },
        signal,
      }),
    keepsPreviousItems: true,
    staleTime: 0,
  });
}

export function useModeratedEventPosts(id: string) {
  return usePagedQuery({
    queryKey: [...eventKeys.detail(id), 'moderation', 'posts'],
    fetchPage: ({ cursor, signal }) =>
      api.get('/events/{id}/moderation/posts', {
        path: { id },
        query: { cursor },
        signal,
      }),
    staleTime: 0,
  });
}

export function removeEventPost(id: string, postId: string) {
  return api.delete('/events/{id}/posts/{postId}', { path: { id, postId } });
}

export function removeAttendee(id: string, userId: string) {
  return api.delete('/events/{id}/attendees/{userId}', {
    path: { id, userId },
  });
}

export function banAttendee(id: string, userId: string) {
  return api.put('/events/{id}/bans/{userId}', { path: { id, userId } });
}

export function unbanAttendee(id: string, userId: string) {
  return api.delete('/events/{id}/bans/{userId}', { path: { id, userId } });
}

const organizerRequests = {
  cancel: (id: string) => api.post('/events/{id}/cancel', { path: { id } }),
  end: (id: string) => api.post('/events/{id}/end', { path: { id } }),
  resetInvite: (id: string) =>
    api.delete('/events/{id}/invite', { path: { id } }),
};
export type OrganizerAction = keyof typeof organizerRequests;

export function sendOrganizerAction(id: string, action: OrganizerAction) {
  return organizerRequests[action](id);
}
