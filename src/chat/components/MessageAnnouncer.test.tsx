import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { create } from 'zustand';

import { listAnnouncements } from '../../../test/announcements';
import { buildCurrentUser, buildUserSummary } from '../../../test/builders';
import { buildChatMessage } from '../../../test/chatBuilders';
import { renderComponent } from '../../../test/render';
import type { ChatMessage } from '../../api/chatApi';
import { MessageAnnouncer } from './MessageAnnouncer';

const INTERVAL_MS = 10_000;

const room = { roomType: 'event', roomId: 'event-id' } as const;
const currentUser = buildCurrentUser();
const otherUser = buildUserSummary({ handle: 'highflyer' });
const useMessages = create<ChatMessage[]>(() => []);

function ConnectedAnnouncer() {
  return <MessageAnnouncer messages={useMessages()} />;
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function receiveMessage(text: string, sender = otherUser) {
  const messages = useMessages.getState();
  const sequence = messages.length + 1;
  const message = buildChatMessage(room, { sequence, sender, text });
  act(() => useMessages.setState([...messages, message], true));
  advanceTime(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  useMessages.setState([buildChatMessage(room, { text: 'Earlier' })], true);
  await renderComponent(<ConnectedAnnouncer />, { currentUser });
});

afterEach(() => jest.useRealTimers());

test('does not announce the history', () => {
  advanceTime(INTERVAL_MS);
  expect(listAnnouncements()).toEqual([]);
});

test('announces a new message at once', () => {
  receiveMessage('East lawn');
  expect(listAnnouncements()).toEqual(['highflyer: East lawn']);
});

test("does not announce the user's own message", () => {
  receiveMessage('On my way', currentUser);
  expect(listAnnouncements()).toEqual([]);
});

test('announces the messages of one interval as their count and the latest', () => {
  ['One', 'Two', 'Three', 'Four'].forEach(text => receiveMessage(text));
  advanceTime(INTERVAL_MS);
  expect(listAnnouncements()).toEqual([
    'highflyer: One',
    '3 new messages. highflyer: Four',
  ]);
});

test('does not announce a message that is deleted within the interval', () => {
  ['One', 'Spam'].forEach(text => receiveMessage(text));
  act(() => useMessages.setState(messages => messages.slice(0, -1), true));
  advanceTime(INTERVAL_MS);
  expect(listAnnouncements()).toEqual(['highflyer: One']);
});

test('truncates a long message', () => {
  receiveMessage('x'.repeat(1000));
  expect(listAnnouncements()).toEqual([`highflyer: ${'x'.repeat(120)}…`]);
});

test('announces nothing in the background', () => {
  act(() => focusManager.setFocused(false));
  receiveMessage('East lawn');
  expect(listAnnouncements()).toEqual([]);
});
