import { describe, expect, it } from 'vitest';

import {
  createTestAttendee,
  insertEvent,
} from '../../test/factories/events.js';
import { insertPost, SAN_FRANCISCO } from '../../test/factories/posts.js';
import {
  createTestUser,
  insertBlock,
  type TestUser,
} from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { MINUTE_MS } from '../common/clock.js';

const server = await startTestServer();
const organizer = await createTestUser(server);

async function createPrivateEvent() {
  const event = await insertEvent(server, organizer, { visibility: 'private' });
  const path = `/events/${event.id}`;
  const token = (await organizer.api.get(path)).body.inviteToken;
  const redeemInvite = (user: TestUser) =>
    user.api.post(`${path}/invite-redemptions`).send({ token });
  return {
    event,
    path,
    token,
    redeemInvite,
    guest: await createTestUser(server),
  };
}

describe('a private event', () => {
  it.each([
    ['get', ''],
    ['get', '/attendees'],
    ['get', '/posts'],
    ['get', '/streams'],
    ['get', '/moderation/posts'],
    ['put', '/attendance'],
  ] as const)(
    'answers 404 to %s /events/:id%s without its invite',
    async (method, suffix) => {
      const { path, guest } = await createPrivateEvent();
      expect((await guest.api[method](path + suffix)).status).toBe(404);
    },
  );

  it('admits the holder of its invite link', async () => {
    const { path, guest, redeemInvite } = await createPrivateEvent();
    await redeemInvite(guest).expect(200);
    expect((await guest.api.put(`${path}/attendance`)).status).toBe(204);
  });

  it("refuses another event's token", async () => {
    const { path, guest } = await createPrivateEvent();
    const { token } = await createPrivateEvent();
    expect(
      (await guest.api.post(`${path}/invite-redemptions`).send({ token }))
        .status,
    ).toBe(404);
  });

  it('refuses a blocked holder of the link', async () => {
    const { guest, redeemInvite } = await createPrivateEvent();
    await insertBlock(server, organizer, guest);
    expect((await redeemInvite(guest)).status).toBe(404);
  });

  it('gives its link to nobody but the organizer', async () => {
    const { event, path } = await createPrivateEvent();
    const attendee = await createTestAttendee(server, event);
    expect((await attendee.api.get(path)).body.inviteToken).toBeNull();
  });

  it('closes to a guest who has not joined when the link is revoked', async () => {
    const { path, guest, redeemInvite } = await createPrivateEvent();
    await redeemInvite(guest);
    await organizer.api.delete(`${path}/invite`);
    expect((await redeemInvite(guest)).status).toBe(404);
  });

  it('stays open to an attendee when the link is revoked', async () => {
    const { event, path, redeemInvite } = await createPrivateEvent();
    const attendee = await createTestAttendee(server, event);
    await organizer.api.delete(`${path}/invite`);
    expect((await redeemInvite(attendee)).status).toBe(200);
  });
});

describe('an attendee banned from a private event', async () => {
  const { event, path } = await createPrivateEvent();
  const attendee = await createTestAttendee(server, event);
  const earlierPost = await insertPost(server, organizer, {
    eventId: event.id,
  });
  await organizer.api.put(`${path}/bans/${attendee.id}`);
  server.clock.advanceBy(MINUTE_MS);
  const laterPost = await insertPost(server, organizer, { eventId: event.id });
  await createTestAttendee(server, event);
  await organizer.api
    .patch(path)
    .send({ title: 'Moved', lat: 37.78, lng: -122.44, placeName: 'New venue' });

  it('sees the details as they were at the ban', async () => {
    expect((await attendee.api.get(path)).body).toMatchObject({
      title: event.title,
      ...SAN_FRANCISCO,
      placeName: event.placeName,
      attendeeCount: 1,
      cover: { thumbUrl: expect.stringContaining(earlierPost.mediaId) },
    });
  });

  it('sees no later post', async () => {
    expect((await attendee.api.get(`${path}/posts`)).body.items).toMatchObject([
      { id: earlierPost.id },
    ]);
  });

  it('cannot tell that a later public post belongs to the event', async () => {
    expect(
      (await attendee.api.get(`/posts/${laterPost.id}`)).body.eventId,
    ).toBeNull();
  });

  it('sees no later attendee', async () => {
    expect(
      (await attendee.api.get(`${path}/attendees`)).body.items,
    ).toMatchObject([{ user: { id: organizer.id } }]);
  });

  it('cannot find the new pin by searching nearby', async () => {
    expect(
      (await attendee.api.get('/events/nearby').query(SAN_FRANCISCO)).body
        .items,
    ).toEqual([]);
  });
});
