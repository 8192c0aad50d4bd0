import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import {
  createChatMessage,
  createEventChat,
  joinChat,
} from '../../test/factories/chat.js';
import {
  connectSocket,
  startPeerServer,
} from '../../test/factories/sockets.js';
import { createTestUser, type TestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { SessionsService } from '../auth/sessions.service.js';

const server = await startTestServer();
const peer = await startPeerServer(server);

async function terminateListeners(): Promise<void> {
  await sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'LISTEN%'
  `.execute(server.database.query);
}

describe('a socket on another server', () => {
  it('receives a message', async () => {
    const { room, sender, reader } = await createEventChat(server);
    const socket = await joinChat(peer, room, reader);
    const message = await createChatMessage(server, room, sender);
    expect(await socket.waitForEvents('chat:message')).toEqual([message]);
  });

  it('receives a message that exceeds the NOTIFY limit', async () => {
    const { room, sender, reader } = await createEventChat(server);
    const socket = await joinChat(peer, room, reader);
    const text = '👨‍👩‍👧‍👦'.repeat(1000);
    const message = await createChatMessage(server, room, sender, text);
    expect(await socket.waitForEvents('chat:message')).toEqual([message]);
  });

  it('learns of a ban', async () => {
    const { event, room, organizer, reader } = await createEventChat(server);
    const socket = await joinChat(peer, room, reader);
    await organizer.api.put(`/events/${event.id}/bans/${reader.id}`);
    expect(await socket.waitForEvents('chat:status')).toMatchObject([
      { access: 'banned' },
    ]);
  });

  it('closes at sign-out', async () => {
    const { reader } = await createEventChat(server);
    const disconnect = (await connectSocket(peer, reader)).waitForDisconnect();
    const sessions = server.app.get(SessionsService);
    await sessions.revokeSession(
      (await sessions.authenticateToken(reader.token)).id,
    );
    expect(await disconnect).toBe('io server disconnect');
  });
});

describe('a server that loses its listening connection', () => {
  async function interruptListener(user: TestUser) {
    const disconnect = (await connectSocket(peer, user)).waitForDisconnect();
    await terminateListeners();
    return disconnect;
  }

  it('makes its clients reconnect', async () => {
    const user = await createTestUser(server);
    expect(await interruptListener(user)).toBe('transport close');
  });

  it('delivers again to a client that reconnects', async () => {
    const { room, sender, reader } = await createEventChat(server);
    await interruptListener(reader);
    const socket = await joinChat(peer, room, reader);
    const message = await createChatMessage(server, room, sender);
    expect(await socket.waitForEvents('chat:message')).toEqual([message]);
  });
});
