import { describe, expect, it } from 'vitest';

import {
  createTestAttendee,
  insertEvent,
  listEventNotificationTypes,
} from '../../test/factories/events.js';
import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { HOUR_MS } from '../common/clock.js';

const server = await startTestServer();
const organizer = await createTestUser(server);
const viewer = await createTestUser(server);

function insertUpcomingEvent() {
  return insertEvent(server, organizer, {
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

  it('is cancelled by the organizer while upcoming', async () => {
    const { id } = await insertUpcomingEvent();
    expect((await organizer.api.post(`/events/${id}/cancel`)).body.state).toBe(
      'cancelled',
    );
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

describe('a cancellation', () => {
  it('notifies an attendee', async () => {
    const event = await insertUpcomingEvent();
    const attendee = await createTestAttendee(server, event);
    await organizer.api.post(`/events/${event.id}/cancel`);
    expect(await listEventNotificationTypes(server, event, attendee)).toEqual([
      'event_cancelled',
    ]);
  });

  it('does not notify the organizer', async () => {
    const event = await insertUpcomingEvent();
    await organizer.api.post(`/events/${event.id}/cancel`).expect(200);
    expect(await listEventNotificationTypes(server, event, organizer)).toEqual(
      [],
    );
  });
});

describe('PATCH /events/:id', () => {
  it('changes the given fields', async () => {
    const { id } = await insertEvent(server, organizer);
    const update = {
      lat: 37.77,
      lng: -122.45,
      endAt: null,
      rules: 'No drones',
      slowModeSec: 30,
    };
    const response = await organizer.api.patch(`/events/${id}`).send(update);
    expect(response.body).toMatchObject(update);
  });

  it.each([
    ['the pin', { lat: 37.77, lng: -122.45 }, ['event_changed']],
    ['the end', { endAt: null }, ['event_changed']],
    ['the rules', { rules: 'No drones', slowModeSec: 30 }, []],
  ])(
    'notifies attendees as a change to %s requires',
    async (_name, update, expectedTypes) => {
      const event = await insertEvent(server, organizer);
      const attendee = await createTestAttendee(server, event);
      await organizer.api.patch(`/events/${event.id}`).send(update).expect(200);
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
