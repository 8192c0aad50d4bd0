import { describe, expect, it, vi } from 'vitest';

import { connectSocket } from '../../test/factories/sockets.js';
import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { SessionsService } from '../auth/sessions.service.js';
import { DomainEvents } from '../domain-events/domain-events.js';
import { RateLimiter } from '../rate-limits/rate-limiter.js';
import { RealtimeService } from './realtime.service.js';
import { getUserRoom } from './socket.js';

const server = await startTestServer();
const realtime = server.app.get(RealtimeService);
const sessions = server.app.get(SessionsService);

describe('the handshake', () => {
  it.each([undefined, '', 'unknown', 42, { length: 1 }])(
    'refuses the token %j',
    async token => {
      await expect(connectSocket(server, { token })).rejects.toMatchObject({
        data: { code: 'unauthenticated' },
      });
    },
  );

  it('leaves no socket open for a session that is revoked meanwhile', async () => {
    const user = await createTestUser(server);
    const { id } = await sessions.authenticateToken(user.token);
    const revocation = (await connectSocket(server, user)).waitForDisconnect();
    vi.spyOn(server.app.get(RateLimiter), 'consume').mockImplementationOnce(
      async () => {
        await sessions.revokeSession(id);
        await revocation;
      },
    );
    const { socket } = await connectSocket(server, user);
    await expect.poll(() => socket.connected).toBe(false);
  });

  it('refuses a user without a handle', async () => {
    const user = await createTestUser(server, { handle: null });
    await expect(connectSocket(server, user)).rejects.toMatchObject({
      data: { code: 'handle_required' },
    });
  });
});

describe('an open socket', () => {
  it('gets an error for an unknown event', async () => {
    const socket = await connectSocket(server, await createTestUser(server));
    expect(await socket.request('chat:shout')).toMatchObject({
      ok: false,
      code: 'not_found',
    });
  });

  it('closes after a packet over the size limit', async () => {
    const socket = await connectSocket(server, await createTestUser(server));
    socket.socket.emit('chat:send', 'x'.repeat(300_000));
    expect(await socket.waitForDisconnect()).toBe('transport close');
  });

  it('closes when its session is revoked', async () => {
    const user = await createTestUser(server);
    const disconnect = (await connectSocket(server, user)).waitForDisconnect();
    await sessions.revokeSession(
      (await sessions.authenticateToken(user.token)).id,
    );
    expect(await disconnect).toBe('io server disconnect');
  });

  it.each(['account.suspended', 'account.deleting'] as const)(
    'closes on %s',
    async name => {
      const user = await createTestUser(server);
      const socket = await connectSocket(server, user);
      const disconnect = socket.waitForDisconnect();
      await server.app.get(DomainEvents).publish(name, { userId: user.id });
      expect(await disconnect).toBe('io server disconnect');
    },
  );
});

describe('a broadcast', () => {
  async function connectListener() {
    const user = await createTestUser(server);
    const socket = await connectSocket(server, user);
    const rooms = [getUserRoom(user.id)];
    const listEventsSoFar = async () => {
      await realtime.broadcast({ rooms, eventName: 'marker' });
      await socket.waitForEvents('marker');
      return socket.listPayloads('news');
    };
    return { rooms, listEventsSoFar };
  }

  it('reaches nobody when it names no room', async () => {
    const { listEventsSoFar } = await connectListener();
    await realtime.broadcast({ rooms: [], eventName: 'news' });
    expect(await listEventsSoFar()).toEqual([]);
  });

  it('is dropped when its transaction rolls back', async () => {
    const { rooms, listEventsSoFar } = await connectListener();
    const transaction = server.database.runInTransaction(async () => {
      await realtime.broadcast({ rooms, eventName: 'news' });
      throw new Error('Roll back');
    });
    await expect(transaction).rejects.toThrow('Roll back');
    expect(await listEventsSoFar()).toEqual([]);
  });
});
