import { act, screen, waitFor } from '@testing-library/react-native';

import { buildPage } from '../../../test/builders';
import { buildNotification } from '../../../test/chatBuilders';
import { mockApi, mockApiError } from '../../../test/mockApi';
import { renderComponent, renderScreen } from '../../../test/render';
import { notificationKeys } from '../../api/notificationsApi';
import { usePendingLinkStore } from '../../navigation/pendingLink';
import { NotificationBell } from '../../notifications/NotificationBell';
import { NotificationsScreen } from './NotificationsScreen';

const openInbox = () =>
  renderScreen(NotificationsScreen, { name: 'Notifications' });

async function openUnreadInbox() {
  const notifications = [
    buildNotification(),
    buildNotification({ type: 'follow_request' }),
  ];
  mockApi('get', '/notifications', buildPage(notifications));
  const reads = mockApi('post', '/notifications/read', { unreadCount: 0 });
  const result = await openInbox();
  await waitFor(() => expect(reads).toHaveLength(1));
  await waitFor(() => expect(result.queryClient.isMutating()).toBe(0));
  return { ...result, notifications, reads };
}

test('opens from the bell, which announces the unread count', async () => {
  mockApi('get', '/notifications/unread-count', { unreadCount: 3 });
  const { user, navigations } = await renderComponent(<NotificationBell />);
  await user.press(
    await screen.findByRole('button', { name: 'Notifications, 3 unread' }),
  );
  expect(navigations).toMatchObject([{ name: 'Notifications' }]);
});

test('marks everything up to the newest notification as read', async () => {
  const { notifications, reads } = await openUnreadInbox();
  expect(reads).toMatchObject([{ body: { newestId: notifications[0].id } }]);
});

test('keeps notifications under New after they are marked as read', async () => {
  const { notifications, queryClient } = await openUnreadInbox();
  const older = buildNotification({ isRead: true });
  const readNotifications = notifications.map(item => ({
    ...item,
    isRead: true,
  }));
  mockApi('get', '/notifications', buildPage([...readNotifications, older]));
  await act(() =>
    queryClient.invalidateQueries({ queryKey: notificationKeys.inbox }),
  );
  await screen.findByRole('heading', { name: 'Earlier' });
  expect(screen.getAllByRole('button', { name: /^Unread/ })).toHaveLength(2);
});

test("opens a notification's target", async () => {
  const { user } = await openUnreadInbox();
  await user.press(
    screen.getByRole('button', { name: /started following you/ }),
  );
  expect(usePendingLinkStore.getState().url).toBe('hereabouts://u/tidewalker');
});

test('shows a notification without a target as text instead of a button', async () => {
  const notification = buildNotification({
    type: 'content_removed',
    isRead: true,
  });
  mockApi('get', '/notifications', buildPage([notification]));
  await openInbox();
  await screen.findByLabelText(/^Content removed/);
  expect(screen.queryByRole('button', { name: /^Content removed/ })).toBeNull();
});

test('says what will appear in an empty inbox', async () => {
  mockApi('get', '/notifications', buildPage([]));
  await openInbox();
  expect(await screen.findByText('Nothing new yet')).toBeOnTheScreen();
});

test('offers a retry when the inbox fails to load', async () => {
  mockApiError('get', '/notifications', 'internal_error', 500);
  await openInbox();
  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeOnTheScreen();
});
