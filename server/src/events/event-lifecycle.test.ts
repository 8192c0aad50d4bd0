import { describe, expect, it } from 'vitest';

import {
  createTestAttendee,
  insertEvent,
  listEventNotificationTypes,
} from '../../test/factories/events.js';
import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { HOUR_MS } from '../common/clock.js';
import { DomainEvents } from '../domain-events/domain-events.js';
import { EventsService } from './events.service.js';

const server = await startTestServer();
const organizer = await createTestUser(server);
const viewer = await createTestUser(server);

function insertUpcomingEvent(user = organizer) {
  return insertEvent(server, user, {
    startAt: server.clock.getOffsetTime(HOUR_MS),
  });
}

async function fetchEvent({ id }: { id: string }) {
  return (await viewer.api.get(`/events/${id}`)).body;
}

describe('the state of an event', () => {
  it('changes exactly at its start and its end', async () => {
    const event = await insertUpcomingEvent();
    const states = [];
    for (const stepMs of [HOUR_MS - 1, 1, 2 * HOUR_MS - 1, 1]) {
      server.clock.advanceBy(stepMs);
      states.push((await fetchEvent(event)).state);
    }
    expect(states).toEqual(['upcoming', 'ongoing', 'ongoing', 'ended']);
  });

  it('is cancelled by the organizer while upcoming, with notice to attendees', async () => {
    const event = await insertUpcomingEvent();
    const attendee = await createTestAttendee(server, event);
    const response = await organizer.api.post(`/events/${event.id}/cancel`);
    expect(response.body.state).toBe('cancelled');
    expect(await listEventNotificationTypes(server, event, attendee)).toEqual([
      'event_cancelled',
    ]);
  });

  it('cannot be cancelled while ongoing', async () => {
    const { id } = await insertEvent(server, organizer);
    expect((await organizer.api.post(`/events/${id}/cancel`)).body.code).toBe(
      'event_not_upcoming',
    );
  });

  it('is ended by the organizer while ongoing', async () => {
    const { id } = await insertEvent(server, organizer, { endAt: null });
    expect((await organizer.api.post(`/events/${id}/end`)).body.state).toBe(
      'ended',
    );
  });

  it('cannot be ended while upcoming', async () => {
    const { id } = await insertUpcomingEvent();
    expect((await organizer.api.post(`/events/${id}/end`)).body.code).toBe(
      'event_not_ongoing',
    );
  });
});

describe('PATCH /events/:id', () => {
  it.each([
    ['the pin', { lat: 37.77, lng: -122.45 }, ['event_changed']],
    ['the end', { endAt: null }, ['event_changed']],
    ['the rules', { rules: 'No drones', slowModeSec: 30 }, []],
  ])(
    'notifies attendees as a change to %s requires',
    async (_name, update, expectedTypes) => {
      const event = await insertEvent(server, organizer);
      const attendee = await createTestAttendee(server, event);
      const response = await organizer.api
        .patch(`/events/${event.id}`)
        .send(update);
      expect(response.body).toMatchObject(update);
      expect(await listEventNotificationTypes(server, event, attendee)).toEqual(
        expectedTypes,
      );
    },
  );

  it('takes the time zone from the new pin', async () => {
    const { id } = await insertEvent(server, organizer);
    const response = await organizer.api
      .patch(`/events/${id}`)
      .send({ lat: 35.68, lng: 139.69 });
    expect(response.body.timeZone).toBe('Asia/Tokyo');
  });

  it('refuses a latitude without a longitude', async () => {
    const { id } = await insertEvent(server, organizer);
    expect(
      (await organizer.api.patch(`/events/${id}`).send({ lat: 1 })).status,
    ).toBe(400);
  });

  it('checks a new start against the stored end', async () => {
    const { id } = await insertEvent(server, organizer);
    const response = await organizer.api
      .patch(`/events/${id}`)
      .send({ startAt: server.clock.getOffsetTime(5 * HOUR_MS) });
    expect(response.body.code).toBe('event_end_invalid');
  });

  it('cannot reopen an ended event', async () => {
    const { id } = await insertEvent(server, organizer, {
      endAt: server.clock.now(),
    });
    const response = await organizer.api
      .patch(`/events/${id}`)
      .send({ endAt: null });
    expect(response.body.code).toBe('event_closed');
  });

  it('still changes the visibility of an ended event', async () => {
    const event = await insertEvent(server, organizer, {
      endAt: server.clock.now(),
    });
    await organizer.api
      .patch(`/events/${event.id}`)
      .send({ visibility: 'private' });
    expect((await fetchEvent(event)).code).toBe('not_found');
  });
});

describe('removal', () => {
  it('hides an event from its organizer too', async () => {
    const { id } = await insertEvent(server, organizer);
    await server.app.get(EventsService).removeEvent(id);
    expect((await organizer.api.get(`/events/${id}`)).status).toBe(404);
  });

  it("cancels or ends a deleted account's events", async () => {
    const user = await createTestUser(server);
    const upcomingEvent = await insertUpcomingEvent(user);
    const ongoingEvent = await insertEvent(server, user);
    await server.app
      .get(DomainEvents)
      .publish('account.deleting', { userId: user.id });
    expect((await fetchEvent(upcomingEvent)).state).toBe('cancelled');
    expect((await fetchEvent(ongoingEvent)).state).toBe('ended');
  });

  it("hides a suspended account's events", async () => {
    const user = await createTestUser(server);
    const event = await insertEvent(server, user);
    await server.app
      .get(DomainEvents)
      .publish('account.suspended', { userId: user.id });
    expect((await fetchEvent(event)).code).toBe('not_found');
  });

  it('drops a suspended account from the attendees', async () => {
    const event = await insertEvent(server, organizer);
    const attendee = await createTestAttendee(server, event);
    await server.app
      .get(DomainEvents)
      .publish('account.suspended', { userId: attendee.id });
    expect((await fetchEvent(event)).attendeeCount).toBe(1);
  });
});
