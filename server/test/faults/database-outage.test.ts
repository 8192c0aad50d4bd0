import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { createEventChat, joinChat, sendText } from '../factories/chat.js';
import {
  decodeMarkers,
  finishStream,
  generateSegment,
  sendSegment,
  startLiveStream,
  uploadSegments,
  waitForReplay,
} from '../factories/live.js';
import { listItemIds } from '../factories/people.js';
import { buildPostCreation } from '../factories/posts.js';
import { createTestUser } from '../factories/users.js';
import { createTestDeployment } from '../test-deployment.js';
import { interruptWrite } from './inject-faults.js';

const UNAVAILABLE = { status: 503, body: { code: 'service_unavailable' } };

const { server, primary, databaseProxy } = await createTestDeployment();
await primary.start();

function terminateBackend(processId: number) {
  return sql`SELECT pg_terminate_backend(${processId})`.execute(
    server.database.query,
  );
}

async function getHealth() {
  return await server.anonymous.get('/health');
}

describe('while the database is unreachable', () => {
  it('a request gets service_unavailable', async () => {
    const { api } = await createTestUser(server);
    const response = await databaseProxy.runOutage(() => api.get('/me'));
    expect(response).toMatchObject(UNAVAILABLE);
  });

  it('the health check fails', async () => {
    expect(await databaseProxy.runOutage(getHealth)).toMatchObject(UNAVAILABLE);
  });
});

describe('a connection that is terminated in a transaction', () => {
  async function interruptPost() {
    const author = await createTestUser(server);
    const creation = await buildPostCreation(server, author);
    const sendPost = () => author.api.post('/posts').send(creation);
    const response = await interruptWrite(
      server,
      'posts',
      sendPost(),
      terminateBackend,
    );
    return { author, creation, sendPost, response };
  }

  it('fails the request with service_unavailable', async () => {
    expect((await interruptPost()).response).toMatchObject(UNAVAILABLE);
  });

  it('lets a retry create the post once', async () => {
    const { author, creation, sendPost } = await interruptPost();
    await sendPost().expect(201);
    expect(await listItemIds(author, `/users/${author.id}/posts`)).toEqual([
      creation.id,
    ]);
  });

  it('lets a retry append the segment once', async () => {
    const stream = await startLiveStream(server);
    const request = sendSegment(stream, 1, await generateSegment(1));
    await interruptWrite(server, 'live_segments', request, terminateBackend);
    await uploadSegments(stream, [1, 2]);
    const { mediaUrl } = await finishStream(stream);
    expect(await decodeMarkers(mediaUrl)).toEqual([0, 1, 2]);
  });
});

describe('after an outage', () => {
  it('the pool has leaked no connection', async () => {
    for (let outageCount = 0; outageCount < 10; outageCount++) {
      await databaseProxy.runOutage(getHealth);
      expect((await getHealth()).status).toBe(200);
    }
  });

  it('chat delivers again', async () => {
    const { room, sender, reader } = await createEventChat(server);
    const disconnect = (
      await joinChat(server, room, reader)
    ).waitForDisconnect();
    await databaseProxy.runOutage(() => disconnect);
    const readerSocket = await joinChat(server, room, reader);
    await sendText(await joinChat(server, room, sender), room, 'Back');
    expect(await readerSocket.waitForEvents('chat:message')).toMatchObject([
      { text: 'Back' },
    ]);
  });

  it('the job that it interrupted runs again', async () => {
    const stream = await startLiveStream(server);
    const request = stream.host.api.post(`/live/${stream.id}/end`);
    await interruptWrite(server, 'media', request, () =>
      databaseProxy.runOutage(async () => {
        await expect
          .poll(() => primary.process.stdout)
          .toContain('Job finalize-stream failed');
        await getHealth();
      }),
    );
    const { mediaUrl } = await waitForReplay(stream);
    expect(await decodeMarkers(mediaUrl)).toEqual([0]);
  });
});
