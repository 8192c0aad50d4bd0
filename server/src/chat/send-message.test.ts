import { randomUUID } from 'node:crypto';

import { describe, expect, it, vi } from 'vitest';

import {
  createChatMessage,
  createEventChat,
  fetchHistory,
  fetchHistoryTexts,
  joinChat,
  sendText,
} from '../../test/factories/chat.js';
import { createTestAttendee } from '../../test/factories/events.js';
import { startTestServer } from '../../test/test-server.js';
import { SECOND_MS } from '../common/clock.js';
import { SEND_LIMIT } from './chat.gateway.js';

const server = await startTestServer();

describe('chat:send', () => {
  it('delivers the message with its sender to the room', async () => {
    const { room, sender, reader } = await createEventChat(server);
    const readerSocket = await joinChat(server, room, reader);
    await sendText(await joinChat(server, room, sender), room, '<b>Hi</b>');
    expect(await readerSocket.waitForEvents('chat:message')).toMatchObject([
      { ...room, text: '<b>Hi</b>', sender: { handle: sender.handle } },
    ]);
  });

  it('trims the text', async () => {
    const { room, sender } = await createEventChat(server);
    await sendText(await joinChat(server, room, sender), room, ' Hi\n');
    expect(await fetchHistoryTexts(sender, room)).toEqual(['Hi']);
  });

  it('answers a repeated id with the first message', async () => {
    const { room, sender } = await createEventChat(server);
    const socket = await joinChat(server, room, sender);
    const first = await createChatMessage(server, room, sender);
    const repeat = { ...room, id: first.id, text: 'Changed' };
    expect(await socket.request('chat:send', repeat)).toEqual({
      ok: true,
      chatMessage: first,
    });
  });

  it('does not restore a deleted message when its id is repeated', async () => {
    const { room, sender } = await createEventChat(server);
    const socket = await joinChat(server, room, sender);
    const { id, text } = await createChatMessage(server, room, sender);
    await socket.request('chat:delete', { messageId: id });
    await socket.request('chat:send', { ...room, id, text });
    expect(await fetchHistoryTexts(sender, room)).toEqual([]);
  });

  it("refuses the id of another sender's message", async () => {
    const { room, sender, reader } = await createEventChat(server);
    const { id } = await createChatMessage(server, room, sender);
    const socket = await joinChat(server, room, reader);
    expect(
      await socket.request('chat:send', { ...room, id, text: 'Mine' }),
    ).toMatchObject({ ok: false, code: 'id_conflict' });
  });

  it('numbers the messages of concurrent senders without a gap', async () => {
    const { room, sender, reader } = await createEventChat(server);
    await Promise.all(
      Array.from({ length: 30 }, (_, index) =>
        createChatMessage(server, room, index % 2 ? sender : reader),
      ),
    );
    const { items } = await fetchHistory(reader, room, { order: 'oldest' });
    expect(items.map(message => message.sequence)).toEqual(
      Array.from({ length: 30 }, (_, index) => index + 1),
    );
  });

  it('uses no database connection per recipient', async () => {
    const { event, room, sender } = await createEventChat(server);
    const recipientCount = 20;
    const sockets = [];
    for (let index = 0; index < recipientCount; index++) {
      const attendee = await createTestAttendee(server, event);
      sockets.push(await joinChat(server, room, attendee));
    }
    const onAcquire = vi.fn();
    server.database.pool.on('acquire', onAcquire);
    await createChatMessage(server, room, sender);
    await Promise.all(
      sockets.map(socket => socket.waitForEvents('chat:message')),
    );
    server.database.pool.off('acquire', onAcquire);
    // Background jobs poll on the same pool, so the count is not exact.
    expect(onAcquire.mock.calls.length).toBeLessThan(recipientCount);
  });
});

describe('the input of chat:send', async () => {
  const { room, sender } = await createEventChat(server);
  const valid = { ...room, id: randomUUID(), text: 'Hello' };

  it('accepts 1,000 multi-code-point emoji', async () => {
    const socket = await joinChat(server, room, sender);
    expect(await sendText(socket, room, '👩🏽‍🚀'.repeat(1000))).toMatchObject({
      ok: true,
    });
  });

  it.each([
    ['1,001 characters', { ...valid, text: 'x'.repeat(1001) }],
    ['100,000 characters', { ...valid, text: 'x'.repeat(100_000) }],
    ['only white space', { ...valid, text: ' \n ' }],
    ['a NUL character', { ...valid, text: 'a\0b' }],
    ['a text that is a number', { ...valid, text: 7 }],
    ['a malformed id', { ...valid, id: '1' }],
    ['an unknown room type', { ...valid, roomType: 'post' }],
    ['a string payload', 'Hello'],
    ['no payload', undefined],
  ])('refuses %s', async (_description, payload) => {
    const socket = await joinChat(server, room, sender);
    expect(await socket.request('chat:send', payload)).toMatchObject({
      ok: false,
      code: 'invalid_request',
    });
  });
});

describe('the rate of chat:send', () => {
  it('refuses a message over the rate limit', async () => {
    const { room, sender } = await createEventChat(server);
    const socket = await joinChat(server, room, sender);
    for (let index = 0; index < SEND_LIMIT.maxCount; index++) {
      await sendText(socket, room);
    }
    expect(await sendText(socket, room)).toMatchObject({
      code: 'rate_limited',
      retryAfterSec: 10,
    });
  });

  it('gives the remaining time in slow mode', async () => {
    const { room, sender } = await createEventChat(server, { slowModeSec: 30 });
    await createChatMessage(server, room, sender);
    server.clock.advanceBy(18 * SECOND_MS);
    const socket = await joinChat(server, room, sender);
    expect(await sendText(socket, room)).toMatchObject({
      code: 'chat_slow_mode',
      retryAfterSec: 12,
    });
  });

  it('accepts a message once the slow mode interval has passed', async () => {
    const { room, sender } = await createEventChat(server, { slowModeSec: 30 });
    await createChatMessage(server, room, sender);
    server.clock.advanceBy(30 * SECOND_MS);
    const socket = await joinChat(server, room, sender);
    expect(await sendText(socket, room)).toMatchObject({ ok: true });
  });

  it('exempts the organizer from slow mode', async () => {
    const { room, organizer } = await createEventChat(server, {
      slowModeSec: 30,
    });
    await createChatMessage(server, room, organizer);
    const socket = await joinChat(server, room, organizer);
    expect(await sendText(socket, room)).toMatchObject({ ok: true });
  });
});
