import { describe, expect, it } from 'vitest';

import {
  createTestAttendee,
  insertAttendance,
  insertEvent,
} from '../../test/factories/events.js';
import {
  createTestUser,
  insertBlock,
  insertFollow,
  type TestUser,
} from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { HOUR_MS } from '../common/clock.js';

const server = await startTestServer();
const organizer = await createTestUser(server);
const viewer = await createTestUser(server);

async function listIds(user: TestUser, list: string, query: object) {
  const { body } = await user.api
    .get(`/events/${list}`)
    .query(query)
    .expect(200);
  return body.items.map((event: { id: string }) => event.id);
}

describe('GET /events/nearby', () => {
  it('lists ongoing, then upcoming events, and no others', async () => {
    const pin = { lat: 10, lng: 10 };
    const now = server.clock.now();
    const upcomingEvent = await insertEvent(server, organizer, {
      ...pin,
      startAt: server.clock.getOffsetTime(HOUR_MS),
    });
    const ongoingEvent = await insertEvent(server, organizer, {
      ...pin,
      endAt: null,
    });
    await insertEvent(server, organizer, { ...pin, endAt: now });
    await insertEvent(server, organizer, { ...pin, cancelledAt: now });
    expect(await listIds(viewer, 'nearby', pin)).toEqual([
      ongoingEvent.id,
      upcomingEvent.id,
    ]);
  });

  it('reaches 25 km, also across the antimeridian', async () => {
    const { id } = await insertEvent(server, organizer, {
      lat: 0,
      lng: -179.88,
    });
    await insertEvent(server, organizer, { lat: 0, lng: -179.87 });
    expect(await listIds(viewer, 'nearby', { lat: 0, lng: 179.9 })).toEqual([
      id,
    ]);
  });

  it('shows a followers event to followers only', async () => {
    const pin = { lat: 20, lng: 20 };
    const { id } = await insertEvent(server, organizer, {
      ...pin,
      visibility: 'followers',
    });
    const follower = await createTestUser(server);
    await insertFollow(server, follower, organizer);
    expect(await listIds(follower, 'nearby', pin)).toEqual([id]);
    expect(await listIds(viewer, 'nearby', pin)).toEqual([]);
  });

  it("omits a blocked organizer's events", async () => {
    const pin = { lat: 30, lng: 30 };
    await insertEvent(server, organizer, pin);
    const blocker = await createTestUser(server);
    await insertBlock(server, blocker, organizer);
    expect(await listIds(blocker, 'nearby', pin)).toEqual([]);
  });

  it('pages through events with the same start', async () => {
    const pin = { lat: 40, lng: 40 };
    const events = await Promise.all(
      [1, 2, 3].map(() => insertEvent(server, organizer, pin)),
    );
    const { body } = await viewer.api
      .get('/events/nearby')
      .query({ ...pin, limit: 2 });
    const remainingIds = await listIds(viewer, 'nearby', {
      ...pin,
      cursor: body.nextCursor,
    });
    expect([body.items[0].id, body.items[1].id, ...remainingIds]).toEqual(
      events.map(event => event.id).sort(),
    );
  });
});

describe('GET /events/joined', async () => {
  const user = await createTestUser(server);
  const ongoingEvent = await insertEvent(server, organizer);
  const endedEvent = await insertEvent(server, organizer, {
    endAt: server.clock.now(),
  });
  await insertAttendance(server, ongoingEvent, user);
  await insertAttendance(server, endedEvent, user);

  it('lists the current events by default', async () => {
    expect(await listIds(user, 'joined', {})).toEqual([ongoingEvent.id]);
  });

  it('lists the past events on request', async () => {
    expect(await listIds(user, 'joined', { period: 'past' })).toEqual([
      endedEvent.id,
    ]);
  });

  it('omits an event that the viewer has left', async () => {
    const formerAttendee = await createTestAttendee(
      server,
      ongoingEvent,
      'left',
    );
    expect(await listIds(formerAttendee, 'joined', {})).toEqual([]);
  });
});

describe('GET /events/postable', async () => {
  const user = await createTestUser(server);
  const pin = { lat: 50, lng: 50 };
  const distantEvent = await insertEvent(server, user, { ...pin, lat: 50.01 });
  const nearEvent = await insertEvent(server, user, pin);
  await insertEvent(server, user, {
    ...pin,
    startAt: server.clock.getOffsetTime(HOUR_MS),
  });
  await insertEvent(server, organizer, pin);

  it('lists the joined ongoing events by distance', async () => {
    const response = await user.api.get('/events/postable').query(pin);
    expect(response.body.items).toMatchObject([
      { event: { id: nearEvent.id } },
      { event: { id: distantEvent.id } },
    ]);
  });

  it('marks the events within 500 m', async () => {
    const response = await user.api.get('/events/postable').query(pin);
    expect(response.body.items).toMatchObject([
      { isInRange: true },
      { isInRange: false },
    ]);
  });
});
