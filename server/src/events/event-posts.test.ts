import { describe, expect, it } from 'vitest';

import {
  createTestAttendee,
  insertEvent,
  listEventNotificationTypes,
} from '../../test/factories/events.js';
import { insertPost, SAN_FRANCISCO } from '../../test/factories/posts.js';
import { createTestUser, insertBlock } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { MINUTE_MS } from '../common/clock.js';
import type { EventPostAttempt } from './event-posts.repository.js';
import { EventPostsService } from './event-posts.service.js';

const METERS_PER_LATITUDE_DEGREE = 111_195;

const server = await startTestServer();
const organizer = await createTestUser(server);

/** Returns the code of the refusal, or `accepted`. */
function attemptPost(
  event: { id: string },
  overrides: Partial<EventPostAttempt> = {},
) {
  return server.app
    .get(EventPostsService)
    .assertCanPost({
      eventId: event.id,
      userId: organizer.id,
      coordinate: SAN_FRANCISCO,
      fixAt: server.clock.now(),
      ...overrides,
    })
    .then(
      () => 'accepted',
      (error: { code: string }) => error.code,
    );
}

async function createEventWithPost(
  overrides: Parameters<typeof insertPost>[2] = {},
) {
  const event = await insertEvent(server, organizer);
  const author = await createTestAttendee(server, event);
  const post = await insertPost(server, author, {
    eventId: event.id,
    ...overrides,
  });
  return { event, author, post, path: `/events/${event.id}` };
}

describe('assertCanPost', () => {
  it.each([
    [499, 'accepted'],
    [501, 'event_too_far'],
  ])(
    'answers a fix %d m from the pin with %s',
    async (distanceM, expectedResult) => {
      const event = await insertEvent(server, organizer);
      const lat = event.lat + distanceM / METERS_PER_LATITUDE_DEGREE;
      expect(
        await attemptPost(event, { coordinate: { lat, lng: event.lng } }),
      ).toBe(expectedResult);
    },
  );

  it.each([
    ['left', 'event_not_joined'],
    ['removed', 'event_not_joined'],
    ['banned', 'attendee_banned'],
  ] as const)(
    'answers an attendance that is %s with %s',
    async (state, expectedResult) => {
      const event = await insertEvent(server, organizer);
      const { id } = await createTestAttendee(server, event, state);
      expect(await attemptPost(event, { userId: id })).toBe(expectedResult);
    },
  );

  it('refuses an event that the user may not see', async () => {
    const event = await insertEvent(server, organizer, {
      visibility: 'private',
    });
    const { id } = await createTestUser(server);
    expect(await attemptPost(event, { userId: id })).toBe('event_not_found');
  });

  it('refuses a fix from the end onward', async () => {
    const event = await insertEvent(server, organizer, {
      endAt: server.clock.now(),
    });
    expect(await attemptPost(event)).toBe('event_not_ongoing');
  });

  it('accepts a queued post whose fix precedes the end', async () => {
    const event = await insertEvent(server, organizer, {
      endAt: server.clock.now(),
    });
    expect(
      await attemptPost(event, {
        fixAt: server.clock.getOffsetTime(-MINUTE_MS),
      }),
    ).toBe('accepted');
  });

  it('refuses a queued post whose fix precedes the start', async () => {
    const event = await insertEvent(server, organizer, {
      startAt: server.clock.now(),
    });
    expect(
      await attemptPost(event, {
        fixAt: server.clock.getOffsetTime(-MINUTE_MS),
      }),
    ).toBe('event_not_ongoing');
  });
});

describe("an event's posts", () => {
  it('are listed apart from its streams', async () => {
    const { event, author, post, path } = await createEventWithPost();
    const stream = await insertPost(server, author, {
      eventId: event.id,
      kind: 'live',
    });
    expect((await organizer.api.get(`${path}/posts`)).body.items).toMatchObject(
      [{ id: post.id }],
    );
    expect(
      (await organizer.api.get(`${path}/streams`)).body.items,
    ).toMatchObject([{ id: stream.id }]);
  });

  it('keep their own audience', async () => {
    const { path } = await createEventWithPost({ visibility: 'followers' });
    expect((await organizer.api.get(`${path}/posts`)).body.items).toEqual([]);
  });

  it('give the event a cover only where they are visible', async () => {
    const { author, path } = await createEventWithPost({
      visibility: 'followers',
    });
    expect((await author.api.get(path)).body.cover).not.toBeNull();
    expect((await organizer.api.get(path)).body.cover).toBeNull();
  });

  it("omit a blocked author's", async () => {
    const { author, path } = await createEventWithPost();
    const viewer = await createTestUser(server);
    await insertBlock(server, viewer, author);
    expect((await viewer.api.get(`${path}/posts`)).body.items).toEqual([]);
  });
});

describe('post moderation', () => {
  it('redacts a post that the organizer may not see', async () => {
    const { author, post, path } = await createEventWithPost({
      visibility: 'followers',
    });
    expect(
      (await organizer.api.get(`${path}/moderation/posts`)).body.items,
    ).toEqual([
      {
        id: post.id,
        author: expect.objectContaining({ id: author.id }),
        createdAt: post.createdAt.toISOString(),
        post: null,
      },
    ]);
  });

  it('removes a redacted post from the event only', async () => {
    const { author, post, path } = await createEventWithPost({
      visibility: 'followers',
    });
    await organizer.api.delete(`${path}/posts/${post.id}`).expect(204);
    expect((await author.api.get(`/posts/${post.id}`)).body).toMatchObject({
      id: post.id,
      eventId: null,
    });
  });

  it('notifies the author of a removal', async () => {
    const { event, author, post, path } = await createEventWithPost();
    await organizer.api.delete(`${path}/posts/${post.id}`);
    expect(await listEventNotificationTypes(server, event, author)).toEqual([
      'event_post_removed',
    ]);
  });

  it("cannot remove another event's post", async () => {
    const { post } = await createEventWithPost();
    const { path } = await createEventWithPost();
    expect(
      (await organizer.api.delete(`${path}/posts/${post.id}`)).status,
    ).toBe(404);
  });
});
