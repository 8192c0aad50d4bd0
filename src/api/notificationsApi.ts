import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { showErrorToast } from '../components/common/toast';
import { api } from './client';
import type { RequestBody } from './operationTypes';
import type { Schemas } from './types';
import { usePagedQuery } from './usePagedQuery';

export type Notification = Schemas['Notification'];
export type NotificationType = Schemas['NotificationType'];
type PreferenceUpdate = RequestBody<'patch', '/notifications/preferences'>;

const MAX_PAGE_SIZE = 100;

export const notificationKeys = {
  inbox: ['notifications', 'inbox'] as const,
  list: ['notifications', 'inbox', 'list'] as const,
  unreadCount: ['notifications', 'inbox', 'unreadCount'] as const,
  preferences: ['notifications', 'preferences'] as const,
};

export function useNotifications() {
  return usePagedQuery({
    queryKey: notificationKeys.list,
    fetchPage: ({ cursor, signal }) =>
      api.get('/notifications', { query: { cursor }, signal }),
  });
}

export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: notificationKeys.unreadCount,
    queryFn: ({ signal }) => api.get('/notifications/unread-count', { signal }),
  });
  return data?.unreadCount ?? 0;
}

/** Marks a notification and all older ones as read. */
export function useMarkRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (newestId: string) =>
      api.post('/notifications/read', { body: { newestId } }),
    onSuccess: count =>
      queryClient.setQueryData(notificationKeys.unreadCount, count),
  });
}

export function useNotificationPreferences() {
  return useQuery({
    queryKey: notificationKeys.preferences,
    queryFn: ({ signal }) => api.get('/notifications/preferences', { signal }),
  });
}

/** Changes the cached preferences at once, and back again on failure. */
export function useUpdateNotificationPreferences() {
  const queryClient = useQueryClient();

  function applyUpdate({ types, isEnabled }: PreferenceUpdate) {
    queryClient.setQueryData<Schemas['NotificationPreferences']>(
      notificationKeys.preferences,
      ({ mutedTypes } = { mutedTypes: [] }) => {
        const otherTypes = mutedTypes.filter(type => !types.includes(type));
        return {
          mutedTypes: isEnabled ? otherTypes : [...otherTypes, ...types],
        };
      },
    );
  }

  return useMutation({
    // A shared scope sends quick toggles in the order in which they were made.
    scope: { id: 'notificationPreferences' },
    mutationFn: (body: PreferenceUpdate) =>
      api.patch('/notifications/preferences', { body }),
    onMutate: async update => {
      await queryClient.cancelQueries({
        queryKey: notificationKeys.preferences,
      });
      applyUpdate(update);
    },
    onError: (error, update) => {
      applyUpdate({ ...update, isEnabled: !update.isEnabled });
      showErrorToast(error);
    },
  });
}

export function registerInstallation(token: string) {
  return api.put('/installation', { body: { token } });
}

/** Oldest first. A backlog beyond one page follows on the next call. */
export async function fetchUndisplayedNotifications(): Promise<Notification[]> {
  const { items } = await api.get('/installation/undisplayed-notifications', {
    query: { limit: MAX_PAGE_SIZE },
  });
  return items;
}

export function markNotificationsDisplayed(notificationIds: string[]) {
  return api.post('/installation/displayed-notifications', {
    body: { notificationIds },
  });
}
