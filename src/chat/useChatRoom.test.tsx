import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { InMemoryChatServer } from '../../dev/realtime/InMemoryChatServer';
import {
  buildCurrentUser,
  buildUserSummary,
  createId,
} from '../../test/builders';
import { mockApi } from '../../test/mockApi';
import { renderComponent } from '../../test/render';
import {
  createRealtimeConnection,
  type RealtimeConnection,
} from '../realtime/RealtimeClient';
import { useChatRoom, type Chat } from './useChatRoom';

const currentUser = buildCurrentUser();
const sender = buildUserSummary();
let server: InMemoryChatServer;
let connection: RealtimeConnection;
let roomId: string;
let chat: Chat;

function ChatProbe() {
  chat = useChatRoom('event', roomId);
  const states = chat.items.map(item =>
    'state' in item ? item.state : item.text,
  );
  return <Text testID="items">{states.join()}</Text>;
}

function listNumbers(first: number, last: number): string[] {
  return Array.from({ length: last - first + 1 }, (_, index) =>
    String(first + index),
  );
}

function waitForItems(texts: string[]) {
  return waitFor(() =>
    expect(screen.getByTestId('items').props.children).toBe(texts.join()),
  );
}

beforeEach(async () => {
  roomId = createId();
  server = new InMemoryChatServer({ roomType: 'event', roomId }, currentUser);
  connection = createRealtimeConnection(
    await server.start(),
    'token',
    jest.fn(),
  );
  mockApi('get', '/chats/{roomType}/{roomId}/messages', () =>
    server.getHistory(),
  );
  const catchUps = mockApi(
    'get',
    '/chats/{roomType}/{roomId}/changes',
    ({ query }) => server.getChanges(query.afterSequence),
  );
  const { queryClient } = await renderComponent(<ChatProbe />, {
    currentUser,
    realtime: connection,
  });
  connection.connect();
  await waitFor(() => expect(catchUps).toHaveLength(1));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
});

afterEach(async () => {
  connection.disconnect();
  await server.stop();
});

test('has every message once, in order, and no deleted one after a reconnection', async () => {
  const messages = listNumbers(1, 10).map(text =>
    server.addMessage(sender, text),
  );
  await waitForItems(listNumbers(1, 10));

  server.dropConnections();
  await waitFor(() => expect(chat.isJoined).toBe(false));
  listNumbers(11, 130).forEach(text => server.addMessage(sender, text));
  server.deleteMessage(messages[6].id);

  await waitForItems([...listNumbers(1, 6), ...listNumbers(8, 130)]);
});

test('fetches a message whose broadcast was lost', async () => {
  server.isResponding = false;
  server.addMessage(sender, 'Lost');
  server.isResponding = true;
  server.addMessage(sender, 'Delivered');

  await waitForItems(['Lost', 'Delivered']);
});

test('shows a message once when its acknowledgement was lost', async () => {
  server.isResponding = false;
  act(() => chat.sendMessage('Hello'));
  await waitFor(() => expect(server.getHistory().items).toHaveLength(1));
  server.dropConnections();
  await waitForItems(['failed']);

  await waitForItems(['Hello']);
});
