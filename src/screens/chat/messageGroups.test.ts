import { buildUserSummary } from '../../../test/builders';
import { buildChatMessage } from '../../../test/chatBuilders';
import { isSameGroup, needsSeparator } from './messageGroups';

const room = { roomType: 'event', roomId: 'event-id' } as const;
const sender = buildUserSummary();

function buildMessageAt(localTime: string, overrides = {}) {
  const sentAt = new Date(localTime).toISOString();
  return buildChatMessage(room, { sender, sentAt, ...overrides });
}

test.each([
  ['a minute later', '2027-01-10T23:51', false],
  ['after local midnight', '2027-01-11T00:01', true],
])(
  'decides on a separator for a message %s',
  (_description, time, expected) => {
    expect(
      needsSeparator(buildMessageAt('2027-01-10T23:50'), buildMessageAt(time)),
    ).toBe(expected);
  },
);

test.each([
  ['the same sender', buildMessageAt('2027-01-10T12:01'), true],
  [
    'the same sender after a long pause',
    buildMessageAt('2027-01-10T12:15'),
    false,
  ],
  [
    'another sender',
    buildMessageAt('2027-01-10T12:01', { sender: buildUserSummary() }),
    false,
  ],
])(
  'decides whether a group continues with %s',
  (_description, message, expected) => {
    expect(isSameGroup(buildMessageAt('2027-01-10T12:00'), message)).toBe(
      expected,
    );
  },
);
