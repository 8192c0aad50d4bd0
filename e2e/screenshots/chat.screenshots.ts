import { createAccount, signInAsTestLogin, type Account } from '../support/api';
import {
  getChatLink,
  getMessage,
  sendChatMessage,
  sendMessages,
} from '../support/chat';
import { createEvent, joinEvent } from '../support/events';
import {
  captureScreen,
  expect,
  REMOTE_LOCATION,
  test,
} from '../support/screenshots';

async function getKiteChatLink(attendee: Account): Promise<string> {
  const { data } = await attendee.api.get<{
    items: { id: string; title: string }[];
  }>('/events/joined');
  const event = data.items.find(({ title }) => title.startsWith('Kites'));
  return `hereabouts://e/${event?.id ?? ''}/chat`;
}

async function createChat(fields: object = {}) {
  const organizer = await createAccount();
  const attendee = await createAccount();
  const event = await createEvent(organizer, REMOTE_LOCATION, fields);
  await joinEvent(attendee, event);
  return { organizer, attendee, event, link: getChatLink(event) };
}

test('conversation', async ({ account, openDevice }) => {
  const device = await openDevice({
    account,
    link: await getKiteChatLink(account),
  });
  const { page } = device;
  await expect(getMessage(page, 'Save me one please!')).toBeVisible();
  await captureScreen(page, 'chat/conversation');

  await page
    .getByRole('textbox', { name: 'Message' })
    .fill(
      'Nearly there, I can see the kites from the corner of Oak and Masonic',
    );
  await device.setOffline(true);
  await captureScreen(page, 'chat/offline');

  await device.setOffline(false);
  await device.updateState({ textScale: 2 });
  await captureScreen(page, 'chat/large-text');
});

test('organizer', async ({ openDevice }) => {
  const account = await signInAsTestLogin('highflyer');
  const { page } = await openDevice({
    account,
    link: await getKiteChatLink(account),
  });
  await getMessage(page, 'Save me one please!').click();
  await captureScreen(page, 'chat/organizer-menu');
});

test('empty, slow mode and banned', async ({ openDevice }) => {
  const { organizer, attendee, event, link } = await createChat({
    title: 'Stargazing from the old railway depot, with telescopes',
  });
  const { page } = await openDevice({ account: attendee, link });
  await expect(page.getByText(/Say hello/)).toBeVisible();
  await captureScreen(page, 'chat/empty');

  await organizer.api.patch(`/events/${event.id}`, { slowModeSec: 60 });
  await sendMessages(organizer, event, [
    'Slow mode is on while we set up.',
    `https://example.com/${'a-very-long-address'.repeat(4)}`,
    'Red lights only, please 🔭',
  ]);
  await sendChatMessage(page, 'Understood');
  await expect(page.getByText(/send again in/)).toBeVisible();
  await captureScreen(page, 'chat/slow-mode');

  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('So long. '.repeat(115));
  await captureScreen(page, 'chat/too-long');

  await page.getByRole('textbox', { name: 'Message' }).clear();
  await organizer.api.put(`/events/${event.id}/bans/${attendee.id}`);
  await expect(page.getByText('This chat is read-only')).toBeVisible();
  await captureScreen(page, 'chat/banned');
});

test('sending and failed', async ({ openDevice }) => {
  const { attendee, link } = await createChat();
  const device = await openDevice({ account: attendee });
  const { page } = device;
  await page.routeWebSocket(/socket\.io/, socket => {
    const server = socket.connectToServer();
    socket.onMessage(message => {
      if (!String(message).includes('chat:send')) {
        server.send(message);
      }
    });
  });
  await device.launchApp(link);
  await sendChatMessage(page, 'Can anyone hear me?');
  await expect(page.getByText(/Not sent/)).toBeVisible({ timeout: 15_000 });
  await sendChatMessage(page, 'The signal is poor here');
  await captureScreen(page, 'chat/unsent');
});

test('loading, failure and no access', async ({ openDevice }) => {
  const { organizer, event, link } = await createChat();
  const device = await openDevice({ account: await createAccount() });
  const { page } = device;
  await device.stallRequests('/chats');
  await device.launchApp(link);
  await expect(page.getByText('This chat is read-only')).toBeVisible();
  await captureScreen(page, 'chat/loading-not-joined');

  await device.restoreRequests();
  await device.failRequests('/chats');
  await device.launchApp(link);
  await expect(page.getByText('We couldn’t load this')).toBeVisible();
  await captureScreen(page, 'chat/error');

  await organizer.api.patch(`/events/${event.id}`, { visibility: 'private' });
  await expect(page.getByText('This chat isn’t available')).toBeVisible();
  await captureScreen(page, 'chat/unavailable');
});
