import { describe, expect, it } from 'vitest';

import { createTestLayer } from '../../test/factories/layers.js';
import { fetchNotifications } from '../../test/factories/notifications.js';
import { createTestUser, type TestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { DeactivationService } from '../account/deactivation.service.js';
import { SessionsService } from '../auth/sessions.service.js';
import { SECOND_MS } from '../common/clock.js';
import { notificationPageSchema } from './notifications.schemas.js';
import { NotificationsService } from './notifications.service.js';

const UNDISPLAYED_PATH = '/installation/undisplayed-notifications';

const server = await startTestServer();

/** Returns the id of the new notification. */
async function createNotification(recipient: TestUser): Promise<string> {
  server.clock.advanceBy(SECOND_MS);
  await server.app
    .get(NotificationsService)
    .notify({ type: 'content_removed', recipientIds: [recipient.id] });
  server.clock.advanceBy(SECOND_MS);
  const [newest] = await fetchNotifications(recipient);
  return newest?.id ?? '';
}

async function listIds(user: TestUser, path: string): Promise<string[]> {
  return (await fetchNotifications(user, path)).map(({ id }) => id);
}

describe('the inbox', () => {
  it('pages from the newest notification', async () => {
    const user = await createTestUser(server);
    const oldestId = await createNotification(user);
    await createNotification(user);
    const response = await user.api.get('/notifications?limit=1');
    const { nextCursor } = notificationPageSchema.parse(response.body);
    expect(
      await listIds(user, `/notifications?cursor=${nextCursor ?? ''}`),
    ).toEqual([oldestId]);
  });

  it('omits a notification about a Layer whose owner is suspended', async () => {
    const user = await createTestUser(server);
    const owner = await createTestUser(server);
    const layer = await createTestLayer(owner);
    await server.app.get(NotificationsService).notify({
      type: 'submission_approved',
      recipientIds: [user.id],
      layerId: layer.id,
    });
    await server.app.get(DeactivationService).suspendAccount(owner.id);
    expect(await fetchNotifications(user)).toEqual([]);
  });

  it('leaves unread what arrived after the notification marked as read', async () => {
    const user = await createTestUser(server);
    await createNotification(user);
    const newestId = await createNotification(user);
    await createNotification(user);
    const response = await user.api
      .post('/notifications/read')
      .send({ newestId });
    expect(response.body).toEqual({ unreadCount: 1 });
  });

  it("marks nothing as read for another user's id", async () => {
    const user = await createTestUser(server);
    await createNotification(user);
    const newestId = await createNotification(await createTestUser(server));
    const response = await user.api
      .post('/notifications/read')
      .send({ newestId });
    expect(response.body).toEqual({ unreadCount: 1 });
  });
});

describe('the preferences', () => {
  it('change only the given types', async () => {
    const user = await createTestUser(server);
    const update = (body: object) =>
      user.api.patch('/notifications/preferences').send(body);
    await update({ types: ['follow', 'post_picked'], isEnabled: false });
    const response = await update({ types: ['follow'], isEnabled: true });
    expect(response.body).toEqual({ mutedTypes: ['post_picked'] });
  });

  it('refuse an unknown type', async () => {
    const user = await createTestUser(server);
    const response = await user.api
      .patch('/notifications/preferences')
      .send({ types: ['gossip'], isEnabled: false });
    expect(response.body).toMatchObject({ code: 'invalid_request' });
  });
});

describe('an installation', () => {
  const register = (user: TestUser) =>
    user.api.put('/installation').send({ token: 'phone-1' }).expect(204);
  const markDisplayed = (user: TestUser, id: string) =>
    user.api
      .post('/installation/displayed-notifications')
      .send({ notificationIds: [id] })
      .expect(204);

  it('gets what it missed, and nothing from before it first registered', async () => {
    const user = await createTestUser(server);
    await createNotification(user);
    await register(user);
    const missedId = await createNotification(user);
    await register(user);
    expect(await listIds(user, UNDISPLAYED_PATH)).toEqual([missedId]);
  });

  it('does not get a notification that it has displayed', async () => {
    const user = await createTestUser(server);
    await register(user);
    await markDisplayed(user, await createNotification(user));
    expect(await listIds(user, UNDISPLAYED_PATH)).toEqual([]);
  });

  it('does not get a notification that the user has read', async () => {
    const user = await createTestUser(server);
    await register(user);
    const newestId = await createNotification(user);
    await user.api.post('/notifications/read').send({ newestId });
    expect(await listIds(user, UNDISPLAYED_PATH)).toEqual([]);
  });

  it('gets a notification that only another installation has displayed', async () => {
    const user = await createTestUser(server);
    const token = await server.app.get(SessionsService).createSession(user.id);
    const auth = [token, { type: 'bearer' }] as const;
    await server.anonymous
      .put('/installation')
      .auth(...auth)
      .send({ token: 'phone-2' });
    await register(user);
    const id = await createNotification(user);
    await markDisplayed(user, id);
    const response = await server.anonymous.get(UNDISPLAYED_PATH).auth(...auth);
    expect(response.body).toMatchObject({ items: [{ id }] });
  });
});
