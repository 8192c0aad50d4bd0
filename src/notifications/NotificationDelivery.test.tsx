import { act, waitFor } from '@testing-library/react-native';

import { buildPage } from '../../test/builders';
import { buildNotification } from '../../test/chatBuilders';
import { mockApi, mockApiError } from '../../test/mockApi';
import { renderComponent } from '../../test/render';
import { eventKeys } from '../api/eventsApi';
import { layerKeys } from '../api/layersApi';
import type { Notification } from '../api/notificationsApi';
import { postKeys } from '../api/postsApi';
import { NotificationDelivery } from './NotificationDelivery';

const RECEIPT_ROUTE = '/installation/displayed-notifications';

let undisplayed: Notification[];

function acceptReceipts() {
  return mockApi('post', RECEIPT_ROUTE, ({ body }) => {
    undisplayed = undisplayed.filter(
      ({ id }) => !body.notificationIds.includes(id),
    );
  });
}

async function renderDelivery(missedNotifications: Notification[]) {
  undisplayed = missedNotifications;
  const registrations = mockApi('put', '/installation');
  const fetches = mockApi(
    'get',
    '/installation/undisplayed-notifications',
    () => buildPage(undisplayed),
  );
  const { platform, queryClient, realtime } = await renderComponent(
    <NotificationDelivery />,
  );
  await waitFor(() => expect(fetches).toHaveLength(1));
  const announceChange = () =>
    act(() => realtime.receive('notifications:changed'));
  const { shownMessages } = platform.pushService;
  return {
    announceChange,
    fetches,
    queryClient,
    realtime,
    registrations,
    shownMessages,
  };
}

beforeEach(() => {
  acceptReceipts();
});

test("registers the installation's token", async () => {
  const { registrations } = await renderDelivery([]);
  expect(registrations).toMatchObject([
    { body: { token: 'fake-installation-token' } },
  ]);
});

test('shows an announced notification with the link to its target', async () => {
  const { announceChange, shownMessages } = await renderDelivery([]);
  const event = { id: 'event-id', title: 'Kites & <cake>' };
  undisplayed = [buildNotification({ type: 'event_cancelled', event })];
  announceChange();
  await waitFor(() =>
    expect(shownMessages).toMatchObject([
      {
        title: 'Event cancelled',
        body: '“Kites & <cake>” isn’t going ahead.',
        url: 'hereabouts://e/event-id',
      },
    ]),
  );
});

test('shows what it missed when the socket reconnects', async () => {
  const { realtime, shownMessages } = await renderDelivery([]);
  act(() => realtime.setConnected(false));
  undisplayed = [buildNotification()];
  act(() => realtime.setConnected(true));
  await waitFor(() => expect(shownMessages).toHaveLength(1));
});

test('shows a notification once when two announcements overlap', async () => {
  const { announceChange, fetches, shownMessages } = await renderDelivery([]);
  undisplayed = [buildNotification()];
  announceChange();
  announceChange();
  await waitFor(() => expect(fetches).toHaveLength(3));
  expect(shownMessages).toHaveLength(1);
});

test('does not show a notification again after its receipt failed', async () => {
  const failedReceipts = mockApiError('post', RECEIPT_ROUTE, 'network');
  const { announceChange, fetches, shownMessages } = await renderDelivery([
    buildNotification(),
  ]);
  await waitFor(() => expect(failedReceipts).toHaveLength(1));
  acceptReceipts();
  announceChange();
  await waitFor(() => expect(fetches).toHaveLength(2));
  expect(shownMessages).toHaveLength(1);
});

test('shows a large backlog as one summary', async () => {
  const backlog = Array.from({ length: 6 }, () => buildNotification());
  const { shownMessages } = await renderDelivery(backlog);
  await waitFor(() =>
    expect(shownMessages).toMatchObject([
      {
        body: 'You have 6 new notifications.',
        url: 'hereabouts://notifications',
      },
    ]),
  );
});

test.each([
  ['follow_accepted', postKeys.byAuthor('user-1')],
  ['content_removed', layerKeys.lists],
  ['content_removed', eventKeys.lists],
  ['event_cancelled', eventKeys.joined('current')],
])('a %s notification invalidates %j', async (type, queryKey) => {
  const { announceChange, queryClient } = await renderDelivery([]);
  queryClient.setQueryData(queryKey, []);
  undisplayed = [buildNotification({ type })];
  announceChange();
  await waitFor(() =>
    expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true),
  );
});
