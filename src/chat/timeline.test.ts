import { buildChatMessage } from '../../test/chatBuilders';
import {
  applyCatchUp,
  applyChange,
  applyOlderPage,
  createTimeline,
} from './timeline';

const room = { roomType: 'event', roomId: 'event-id' } as const;
const [first, second, third] = [1, 2, 3].map(sequence =>
  buildChatMessage(room, { sequence }),
);
const empty = createTimeline({ items: [], nextCursor: null, lastSequence: 0 });

function receiveMessages(...messages: (typeof first)[]) {
  return messages.reduce(
    (timeline, message) =>
      applyChange(timeline, message.sequence, { messages: [message] }),
    empty,
  );
}

test('sorts messages that arrive out of order', () => {
  expect(receiveMessages(third, first, second).messages).toEqual([
    first,
    second,
    third,
  ]);
});

test('holds a repeated message once', () => {
  expect(receiveMessages(first, first).messages).toEqual([first]);
});

test('does not count past a missing change', () => {
  expect(receiveMessages(first, third)).toMatchObject({
    syncedSequence: 1,
    laterSequences: [3],
  });
});

test('closes a gap when the missing change arrives', () => {
  expect(receiveMessages(first, third, second)).toMatchObject({
    syncedSequence: 3,
    laterSequences: [],
  });
});

test('closes a gap that the catch-up shows to hold nothing visible', () => {
  const changes = {
    messages: [],
    deletedMessageIds: [],
    lastSequence: 2,
    hasMore: false,
  };
  expect(applyCatchUp(receiveMessages(first, third), changes)).toMatchObject({
    syncedSequence: 3,
    laterSequences: [],
  });
});

test('drops a message that arrives after its deletion', () => {
  const timeline = applyChange(empty, 2, { deletedMessageIds: [first.id] });
  expect(applyChange(timeline, 1, { messages: [first] }).messages).toEqual([]);
});

test('puts an older page before the loaded messages', () => {
  const page = { items: [second, first], nextCursor: 'next', lastSequence: 3 };
  expect(applyOlderPage(receiveMessages(third), page)).toMatchObject({
    messages: [first, second, third],
    olderCursor: 'next',
  });
});
