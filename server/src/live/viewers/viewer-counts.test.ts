import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { joinChat } from '../../../test/factories/chat.js';
import {
  fetchStream,
  startStream,
  type TestStream,
} from '../../../test/factories/live.js';
import { startPeerServer } from '../../../test/factories/sockets.js';
import { createTestUser } from '../../../test/factories/users.js';
import { startTestServer } from '../../../test/test-server.js';
import { SECOND_MS } from '../../common/clock.js';
import { ViewerCountsRepository } from './viewer-counts.repository.js';

const server = await startTestServer();
const peerServer = await startPeerServer(server);

async function countViewers(stream: TestStream): Promise<number> {
  return (await fetchStream(stream)).viewerCount;
}

describe('the viewer count', () => {
  it('sums the viewers of every server in live:viewers', async () => {
    const { id, room, host } = await startStream(server);
    const hostSocket = await joinChat(server, room, host);
    await joinChat(server, room, await createTestUser(server));
    await joinChat(peerServer, room, await createTestUser(server));
    await expect
      .poll(() => hostSocket.listPayloads('live:viewers'))
      .toContainEqual({ id, viewerCount: 2 });
  });

  it('counts a user with two sockets once', async () => {
    const stream = await startStream(server);
    const viewer = await createTestUser(server);
    await joinChat(server, stream.room, viewer);
    await joinChat(server, stream.room, viewer);
    await expect.poll(() => countViewers(stream)).toBe(1);
  });

  it('omits the host', async () => {
    const stream = await startStream(server);
    await joinChat(server, stream.room, stream.host);
    await joinChat(server, stream.room, await createTestUser(server));
    await expect.poll(() => countViewers(stream)).toBe(1);
  });

  it('falls when a viewer disconnects', async () => {
    const stream = await startStream(server);
    const viewer = await createTestUser(server);
    const { socket } = await joinChat(server, stream.room, viewer);
    await expect.poll(() => countViewers(stream)).toBe(1);
    socket.close();
    await expect.poll(() => countViewers(stream)).toBe(0);
  });

  it('drops the viewers of a process that stopped reporting', async () => {
    const stream = await startStream(server);
    await server.app
      .get(ViewerCountsRepository)
      .replaceReports(randomUUID(), [{ id: stream.id, viewerCount: 7 }], {
        reportedAt: server.clock.now(),
        expiredAt: new Date(0),
      });
    await expect.poll(() => countViewers(stream)).toBe(7);
    server.clock.advanceBy(11 * SECOND_MS);
    await expect.poll(() => countViewers(stream)).toBe(0);
  });
});
