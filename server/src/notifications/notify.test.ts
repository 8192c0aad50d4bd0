import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { insertAttendance, insertEvent } from '../../test/factories/events.js';
import { fetchNotifications } from '../../test/factories/notifications.js';
import { insertPost } from '../../test/factories/posts.js';
import { connectSocket } from '../../test/factories/sockets.js';
import {
  createTestUser,
  insertBlock,
  insertFollow,
} from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { ROW_COUNT } from '../database/expressions.js';
import type { NotificationContent } from './notifications.repository.js';
import { NotificationsService } from './notifications.service.js';

const server = await startTestServer();
const service = server.app.get(NotificationsService);

async function createPair() {
  const actor = await createTestUser(server);
  const recipient = await createTestUser(server);
  const notify = (content: NotificationContent = { type: 'follow' }) =>
    service.notify({
      actorId: actor.id,
      recipientIds: [recipient.id],
      ...content,
    });
  return { actor, recipient, notify };
}

describe('notify', () => {
  it("tells the recipient's open socket", async () => {
    const { recipient, notify } = await createPair();
    const socket = await connectSocket(server, recipient);
    await notify();
    expect(await socket.waitForEvents('notifications:changed')).toHaveLength(1);
  });

  it('stores one notification for a repeated follow', async () => {
    const { recipient, notify } = await createPair();
    await notify();
    await notify();
    expect(await fetchNotifications(recipient)).toHaveLength(1);
  });

  it('stores each change of an event', async () => {
    const { actor, recipient, notify } = await createPair();
    const { id: eventId } = await insertEvent(server, actor);
    await notify({ type: 'event_changed', eventId });
    await notify({ type: 'event_changed', eventId });
    expect(await fetchNotifications(recipient)).toHaveLength(2);
  });

  it('skips the actor', async () => {
    const { recipient, notify } = await createPair();
    await notify({ type: 'follow', actorId: recipient.id });
    expect(await fetchNotifications(recipient)).toEqual([]);
  });

  it('skips a muted type', async () => {
    const { recipient, notify } = await createPair();
    await recipient.api
      .patch('/notifications/preferences')
      .send({ types: ['follow'], isEnabled: false });
    await notify();
    expect(await fetchNotifications(recipient)).toEqual([]);
  });

  it('skips a recipient who may not see the announced event', async () => {
    const { actor, recipient, notify } = await createPair();
    const event = await insertEvent(server, actor, { visibility: 'private' });
    await notify({ type: 'event_cancelled', eventId: event.id });
    expect(await fetchNotifications(recipient)).toEqual([]);
  });

  it('reports a removal without the target that is now hidden', async () => {
    const { recipient, notify } = await createPair();
    const post = await insertPost(server, recipient, { status: 'removed' });
    await notify({ type: 'content_removed', actorId: null, postId: post.id });
    expect(await fetchNotifications(recipient)).toMatchObject([
      { type: 'content_removed', actor: null, post: null },
    ]);
  });
});

describe('notifyFollowers', () => {
  it('skips a follower whose request is pending', async () => {
    const { actor, recipient } = await createPair();
    await insertFollow(server, recipient, actor, 'pending');
    const { id: postId } = await insertPost(server, actor);
    await service.notifyFollowers({
      type: 'live_started',
      actorId: actor.id,
      postId,
    });
    expect(await fetchNotifications(recipient)).toEqual([]);
  });
});

describe('notifyFollowers with 3,000 followers', async () => {
  const { actor, recipient } = await createPair();
  await insertFollow(server, recipient, actor);
  await sql`
    WITH followers AS (
      INSERT INTO users (email, created_at)
      SELECT number || '@example.com', now() FROM generate_series(1, 2999) AS number
      RETURNING id
    )
    INSERT INTO user_follows (follower_id, followee_id, state, created_at)
    SELECT id, ${actor.id}, 'active', now() FROM followers
  `.execute(server.database.query);

  /** Returns the id of the announced post. */
  async function notifyOfStream(): Promise<string> {
    const { id: postId } = await insertPost(server, actor);
    await service.notifyFollowers({
      type: 'live_started',
      actorId: actor.id,
      postId,
    });
    return postId;
  }

  it('stores a notification for each', async () => {
    const { count } = await server.database.query
      .selectFrom('notifications')
      .select(ROW_COUNT.as('count'))
      .where('postId', '=', await notifyOfStream())
      .executeTakeFirstOrThrow();
    expect(count).toBe(3000);
  });

  it("tells a follower's open socket", async () => {
    const socket = await connectSocket(server, recipient);
    await notifyOfStream();
    expect(await socket.waitForEvents('notifications:changed')).toHaveLength(1);
  });
});

describe('a stored notification', () => {
  it('shows its actor', async () => {
    const { actor, recipient, notify } = await createPair();
    await notify();
    const [notification] = await fetchNotifications(recipient);
    expect(notification?.actor?.handle).toBe(actor.handle);
  });

  it('shows the thumbnail of its post', async () => {
    const { actor, recipient, notify } = await createPair();
    const post = await insertPost(server, actor);
    await notify({ type: 'live_started', postId: post.id });
    const [notification] = await fetchNotifications(recipient);
    expect(notification?.post?.thumbUrl).toContain(`${post.mediaId}/thumbnail`);
  });

  it('does not name a private event from which the recipient is banned', async () => {
    const { actor, recipient, notify } = await createPair();
    const event = await insertEvent(server, actor, { visibility: 'private' });
    await insertAttendance(server, event, recipient, 'banned');
    await notify({ type: 'attendee_banned', eventId: event.id });
    expect(await fetchNotifications(recipient)).toMatchObject([
      { event: null },
    ]);
  });

  it('disappears when its actor blocks the recipient', async () => {
    const { actor, recipient, notify } = await createPair();
    await notify();
    await insertBlock(server, actor, recipient);
    expect(await fetchNotifications(recipient)).toEqual([]);
  });

  it('leaves the unread count when the announced post becomes private', async () => {
    const { actor, recipient, notify } = await createPair();
    const post = await insertPost(server, actor);
    await notify({ type: 'live_started', postId: post.id });
    await actor.api.patch(`/posts/${post.id}`).send({ visibility: 'private' });
    const response = await recipient.api.get('/notifications/unread-count');
    expect(response.body).toEqual({ unreadCount: 0 });
  });
});
