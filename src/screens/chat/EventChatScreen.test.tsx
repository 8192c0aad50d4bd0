import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listAnnouncements } from '../../../test/announcements';
import {
  buildCurrentUser,
  buildUserSummary,
  createId,
} from '../../../test/builders';
import { findButton } from '../../../test/buttonQueries';
import { buildChatMessage, mockChat } from '../../../test/chatBuilders';
import { buildEvent } from '../../../test/eventBuilders';
import { mockApi, mockApiError, mockPendingApi } from '../../../test/mockApi';
import { renderScreen, setOnline } from '../../../test/render';
import { ApiError } from '../../api/ApiError';
import type { ChatRoom } from '../../api/chatApi';
import { EventChatScreen } from './EventChatScreen';

const HISTORY_ROUTE = '/chats/{roomType}/{roomId}/messages';

const currentUser = buildCurrentUser();
const sender = buildUserSummary({ handle: 'highflyer' });
let room: ChatRoom;

beforeEach(() => {
  room = { roomType: 'event', roomId: createId() };
  mockApi(
    'get',
    '/events/{id}',
    buildEvent({ id: room.roomId, title: 'Kites' }),
  );
});

const getField = () => screen.getByLabelText('Message');
const getSendButton = () => screen.getByRole('button', { name: 'Send' });

async function openScreen(realtime: ReturnType<typeof mockChat>) {
  const result = await renderScreen(EventChatScreen, {
    name: 'EventChat',
    params: { eventId: room.roomId },
    currentUser,
    realtime,
  });
  await screen.findByRole('heading', { name: 'Kites' });
  return result;
}

/** Opens a chat that holds one message from `sender`. */
async function openChat(options: Parameters<typeof mockChat>[0] = {}) {
  const message = buildChatMessage(room, { sender, text: 'East lawn' });
  const result = await openScreen(
    mockChat({ messages: [message], ...options }),
  );
  await screen.findByText('East lawn');
  await waitFor(() => expect(result.queryClient.isFetching()).toBe(0));

  async function sendText(text: string) {
    fireEvent.changeText(getField(), text);
    await result.user.press(getSendButton());
  }
  async function pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) {
      await result.user.press(await findButton(name));
    }
  }
  const listPayloads = (name: string) =>
    result.realtime.emittedEvents
      .filter(({ event }) => event === name)
      .map(({ payload }) => payload);
  return { ...result, message, sendText, pressButtons, listPayloads };
}

function createRefusal(
  ...errorArguments: ConstructorParameters<typeof ApiError>
) {
  return () => {
    throw new ApiError(...errorArguments);
  };
}

const acceptMessage = (request: object) => ({
  ok: true,
  chatMessage: buildChatMessage(room, {
    ...request,
    sequence: 2,
    sender: currentUser,
  }),
});

describe('the messages', () => {
  it('name the organizer', async () => {
    await openChat({ status: { moderatorId: sender.id } });
    expect(screen.getByText('highflyer · Organizer')).toBeOnTheScreen();
  });

  it('are announced to a screen reader as they arrive', async () => {
    const { realtime } = await openChat();
    const message = buildChatMessage(room, {
      sequence: 2,
      sender,
      text: 'Wind!',
    });
    act(() => realtime.receive('chat:message', message));
    await waitFor(() =>
      expect(listAnnouncements()).toContain('highflyer: Wind!'),
    );
  });

  it('show a run of blank lines as one', async () => {
    const { realtime } = await openChat();
    const text = `Top${'\n '.repeat(400)}\nBottom`;
    act(() =>
      realtime.receive(
        'chat:message',
        buildChatMessage(room, { sequence: 2, text }),
      ),
    );
    expect((await screen.findByText(/^Top/)).props.children).toBe(
      'Top\n\nBottom',
    );
  });

  it('lose a message that is deleted', async () => {
    const { realtime, message } = await openChat();
    act(() =>
      realtime.receive('chat:delete', {
        ...room,
        sequence: 2,
        messageIds: [message.id],
      }),
    );
    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  it('load again when the server asks for it', async () => {
    const { realtime } = await openChat();
    mockChat({ messages: [] });
    act(() => realtime.receive('chat:reload', room));
    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  it('load an older page at the top of the list', async () => {
    const realtime = mockChat();
    const [older, newer] = ['Older', 'Newer'].map((text, index) =>
      buildChatMessage(room, { text, sequence: index + 1 }),
    );
    mockApi('get', HISTORY_ROUTE, ({ query }) => ({
      items: [query.cursor ? older : newer],
      nextCursor: query.cursor ? null : 'older',
      lastSequence: 2,
    }));
    await openScreen(realtime);
    fireEvent(await screen.findByText('Newer'), 'startReached');
    expect(await screen.findByText('Older')).toBeOnTheScreen();
  });

  it('do not render again while the user types', async () => {
    await openChat();
    const listProps = screen.UNSAFE_getByType(FlashList.type).props;
    fireEvent.changeText(getField(), 'Typing');
    expect(screen.UNSAFE_getByType(FlashList.type).props).toBe(listProps);
  });

  it('show a skeleton while they load', async () => {
    const realtime = mockChat();
    mockPendingApi('get', HISTORY_ROUTE);
    await openScreen(realtime);
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('offer a retry when they fail to load', async () => {
    const realtime = mockChat();
    mockApiError('get', HISTORY_ROUTE, 'internal_error', 500);
    await openScreen(realtime);
    expect(await findButton('Try again')).toBeOnTheScreen();
  });

  it('disappear when access is lost', async () => {
    const { realtime } = await openChat();
    act(() =>
      realtime.receive('chat:status', { ...room, access: 'unavailable' }),
    );
    expect(screen.getByText('This chat isn’t available')).toBeOnTheScreen();
  });
});

describe('sending', () => {
  it('shows the message as sending until it is acknowledged', async () => {
    const { sendText } = await openChat({
      onSend: () => new Promise(() => {}),
    });
    await sendText('On my way');
    expect(await screen.findByText('Sending…')).toBeOnTheScreen();
  });

  it('retries a failed message with the same id', async () => {
    const onSend = jest
      .fn(acceptMessage)
      .mockImplementationOnce(createRefusal('timeout', 'No answer'));
    const { sendText, pressButtons, listPayloads } = await openChat({ onSend });
    await sendText('On my way');
    await screen.findByText(/Not sent/);
    await pressButtons('figtree: On my way', 'Try again');
    await waitFor(() =>
      expect(screen.queryByText(/Not sent|Sending/)).toBeNull(),
    );
    const [firstAttempt, secondAttempt] = listPayloads('chat:send');
    expect(secondAttempt).toEqual(firstAttempt);
  });

  it('discards a failed message', async () => {
    const { sendText, pressButtons } = await openChat({
      onSend: createRefusal('network', 'Closed'),
    });
    await sendText('On my way');
    await pressButtons('figtree: On my way', 'Discard');
    await waitFor(() => expect(screen.queryByText('On my way')).toBeNull());
  });

  it('returns refused text to the field, with the reason', async () => {
    const { sendText } = await openChat({
      onSend: createRefusal('chat_read_only', 'Banned'),
    });
    await sendText('On my way');
    await screen.findByText('This chat is read-only for you.');
    expect(getField()).toHaveDisplayValue('On my way');
  });

  it('counts down the delay that the server names', async () => {
    const { sendText } = await openChat({
      onSend: createRefusal('rate_limited', 'Too many', null, 600),
    });
    await sendText('On my way');
    await screen.findByText(/You can send again in (10:00|9:\d\d)/);
    expect(getSendButton()).toBeDisabled();
  });

  it('counts down after a message in slow mode', async () => {
    const { sendText } = await openChat({
      status: { slowModeSec: 600 },
      onSend: acceptMessage,
    });
    await sendText('On my way');
    expect(
      await screen.findByText(/Slow mode: you can send again in/),
    ).toBeOnTheScreen();
  });

  it.each([
    ['1,000 emoji', '👩🏽‍🚀'.repeat(1000), false],
    ['1,001 characters', 'x'.repeat(1001), true],
    ['only spaces', '   ', true],
  ])('judges a text of %s', async (_description, text, isDisabled) => {
    await openChat();
    fireEvent.changeText(getField(), text);
    expect(getSendButton().props.accessibilityState.disabled).toBe(isDisabled);
  });

  it('is disabled while offline', async () => {
    await openChat();
    fireEvent.changeText(getField(), 'On my way');
    setOnline(false);
    expect(getSendButton()).toBeDisabled();
  });

  it('is replaced by a notice after a ban', async () => {
    const { realtime } = await openChat();
    act(() => realtime.receive('chat:status', { ...room, access: 'banned' }));
    expect(screen.getByText('This chat is read-only')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('announces a ban to a screen reader', async () => {
    const { realtime } = await openChat();
    act(() => realtime.receive('chat:status', { ...room, access: 'banned' }));
    expect(listAnnouncements().at(-1)).toMatch(/banned you/);
  });

  it('keeps typed text for the next visit', async () => {
    await openChat();
    fireEvent.changeText(getField(), 'Half a thought');
    screen.unmount();
    await openChat();
    expect(getField()).toHaveDisplayValue('Half a thought');
  });
});

describe("a message's menu", () => {
  const asOrganizer = { status: { moderatorId: currentUser.id } };

  it('offers an attendee no moderation', async () => {
    const { pressButtons } = await openChat();
    await pressButtons('highflyer: East lawn');
    await findButton('View profile');
    expect(screen.queryByRole('button', { name: /Delete|Ban/ })).toBeNull();
  });

  it('reports the message', async () => {
    const reports = mockApi('post', '/reports');
    const { pressButtons, user, message } = await openChat();
    await pressButtons('highflyer: East lawn', 'Report message');
    await user.press(await screen.findByRole('radio', { name: /^Spam/ }));
    await pressButtons('Send report');
    await screen.findByRole('alert');
    expect(reports).toMatchObject([
      { body: { targetType: 'message', targetId: message.id } },
    ]);
  });

  it('lets the organizer delete the message', async () => {
    const { pressButtons, listPayloads, message } = await openChat(asOrganizer);
    await pressButtons('highflyer: East lawn', 'Delete message', 'Delete');
    await screen.findByText('Message deleted');
    expect(listPayloads('chat:delete')).toEqual([{ messageId: message.id }]);
  });

  it("lets the organizer ban the sender and delete all of the sender's messages", async () => {
    const bans = mockApi('put', '/events/{id}/bans/{userId}');
    const deletions = mockApi(
      'delete',
      '/chats/{roomType}/{roomId}/senders/{senderId}/messages',
    );
    const { pressButtons, queryClient } = await openChat(asOrganizer);
    await pressButtons(
      'highflyer: East lawn',
      /^Ban and delete messages/,
      'Ban and delete',
    );
    await screen.findByText(/is banned and their messages/);
    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    expect([...bans, ...deletions]).toMatchObject([
      { path: { userId: sender.id } },
      { path: { senderId: sender.id } },
    ]);
  });
});
