import { describe, expect, it } from 'vitest';

import { sendBeforeCommit } from '../../test/concurrency.js';
import { insertEvent } from '../../test/factories/events.js';
import { buildStreamCreation } from '../../test/factories/live.js';
import {
  buildPostCreation,
  SAN_FRANCISCO,
} from '../../test/factories/posts.js';
import { createTestUser, type TestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { DeactivationService } from './deactivation.service.js';

const server = await startTestServer();

function sendDuringSuspension<Response>(
  user: TestUser,
  sendRequest: () => PromiseLike<Response>,
): Promise<Response> {
  return sendBeforeCommit(
    server,
    () => server.app.get(DeactivationService).suspendAccount(user.id),
    sendRequest,
  );
}

describe('a suspension that commits during a request of the user', () => {
  it('refuses a post', async () => {
    const user = await createTestUser(server);
    const body = await buildPostCreation(server, user);
    const response = await sendDuringSuspension(user, () =>
      user.api.post('/posts').send(body),
    );
    expect(response.body).toMatchObject({ code: 'unauthenticated' });
  });

  it('refuses a stream', async () => {
    const user = await createTestUser(server);
    const response = await sendDuringSuspension(user, () =>
      user.api.post('/live').send(buildStreamCreation(server)),
    );
    expect(response.body).toMatchObject({ code: 'unauthenticated' });
  });

  it('refuses an event', async () => {
    const user = await createTestUser(server);
    const response = await sendDuringSuspension(user, () =>
      user.api.post('/events').send({
        title: 'A test event',
        ...SAN_FRANCISCO,
        placeName: 'The Panhandle',
        startAt: server.clock.now(),
        visibility: 'public',
      }),
    );
    expect(response.body).toMatchObject({ code: 'unauthenticated' });
  });

  it('refuses joining an event', async () => {
    const user = await createTestUser(server);
    const event = await insertEvent(server, await createTestUser(server));
    const response = await sendDuringSuspension(user, () =>
      user.api.put(`/events/${event.id}/attendance`),
    );
    expect(response.body).toMatchObject({ code: 'unauthenticated' });
  });
});
