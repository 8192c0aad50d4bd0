import { act, waitFor } from '@testing-library/react-native';

import { buildPage } from '../../test/builders';
import { buildNotification } from '../../test/chatBuilders';
import { mockApi, mockApiError } from '../../test/mockApi';
import { renderComponent } from '../../test/render';
import type { Notification } from '../api/notificationsApi';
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
  const { platform, realtime } = await renderComponent(
    <NotificationDelivery />,
  );
  await waitFor(() => expect(fetches).toHaveLength(1));
  const announce = () => act(() => realtime.receive('notifications:changed'));
  const { shownMessages } = platform.pushService;
  return { announce, fetches, realtime, registrations, shownMessages };
}

beforeEach(() => {
  acceptReceipts();
});

it("registers the installation's token", async () => {
  const { registrations } = await renderDelivery([]);
  expect(registrations).toMatchObject([
    { body: { token: 'fake-installation-token' } },
  ]);
});

it('shows an announced notification with the link to its target', async () => {
  const { announce, shownMessages } = await renderDelivery([]);
  const event = { id: 'event-id', title: 'Kites & <cake>' };
  undisplayed = [buildNotification({ type: 'event_cancelled', event })];
  announce();
  await waitFor(() =>
    expect(shownMessages).toMatchObject([
      {
        title: 'Event cancelled',
        body: 'Kites & <cake> isn’t going ahead.',
        url: 'hereabouts://e/event-id',
      },
    ]),
  );
});

it('shows what it missed when the socket reconnects', async () => {
  const { realtime, shownMessages } = await renderDelivery([]);
  act(() => realtime.setConnected(false));
  undisplayed = [buildNotification()];
  act(() => realtime.setConnected(true));
  await waitFor(() => expect(shownMessages).toHaveLength(1));
});

it('shows a notification once when two announcements overlap', async () => {
  const { announce, fetches, shownMessages } = await renderDelivery([]);
  undisplayed = [buildNotification()];
  announce();
  announce();
  await waitFor(() => expect(fetches).toHaveLength(3));
  expect(shownMessages).toHaveLength(1);
});

it('does not show a notification again after its receipt failed', async () => {
  const failedReceipts = mockApiError('post', RECEIPT_ROUTE, 'network');
  const { announce, fetches, shownMessages } = await renderDelivery([
    buildNotification(),
  ]);
  await waitFor(() => expect(failedReceipts).toHaveLength(1));
  acceptReceipts();
  announce();
  await waitFor(() => expect(fetches).toHaveLength(2));
  expect(shownMessages).toHaveLength(1);
});

it('shows a large backlog as one summary', async () => {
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
