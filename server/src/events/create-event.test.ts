import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { SAN_FRANCISCO } from '../../test/factories/posts.js';
import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { HOUR_MS } from '../common/clock.js';

const BERLIN = { lat: 52.52, lng: 13.405 };

const server = await startTestServer();
server.clock.setTime(new Date('2030-01-15T12:00:00-08:00'));
const organizer = await createTestUser(server);

function postEvent(overrides: object = {}, user = organizer) {
  return user.api.post('/events').send({
    title: 'Kite day',
    ...SAN_FRANCISCO,
    placeName: 'The Panhandle',
    startAt: server.clock.getOffsetTime(HOUR_MS),
    visibility: 'public',
    ...overrides,
  });
}

describe('POST /events', () => {
  it('creates an upcoming event with its organizer joined', async () => {
    const response = await postEvent().expect(201);
    expect(response.body).toMatchObject({
      state: 'upcoming',
      isOrganizer: true,
      attendanceState: 'joined',
      attendeeCount: 1,
      inviteToken: null,
    });
  });

  it("stores 20:00 on 10 July in Berlin as 18:00Z, with the venue's zone", async () => {
    const response = await postEvent({
      ...BERLIN,
      startAt: '2030-07-10T20:00:00+02:00',
    });
    expect(response.body).toMatchObject({
      startAt: '2030-07-10T18:00:00.000Z',
      timeZone: 'Europe/Berlin',
    });
  });

  it('creates an ongoing event from a past start and no end', async () => {
    const response = await postEvent({
      startAt: server.clock.getOffsetTime(-HOUR_MS),
    });
    expect(response.body).toMatchObject({ state: 'ongoing', endAt: null });
  });

  it.each([
    ['before the start', 2, 1],
    ['at the start', 2, 2],
    ['in the past', -2, -1],
  ])('refuses an end %s', async (_name, startHours, endHours) => {
    const response = await postEvent({
      startAt: server.clock.getOffsetTime(startHours * HOUR_MS),
      endAt: server.clock.getOffsetTime(endHours * HOUR_MS),
    });
    expect(response.body.code).toBe('event_end_invalid');
  });

  it.each([
    { title: '   ' },
    { title: 'a'.repeat(81) },
    { lat: 91 },
    { startAt: '2030-07-10 20:00' },
  ])('refuses %o', async overrides => {
    expect((await postEvent(overrides)).body.code).toBe('invalid_request');
  });

  it('returns the first event for a repeated id', async () => {
    const id = randomUUID();
    const firstResponse = await postEvent({ id });
    const secondResponse = await postEvent({ id });
    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it("refuses another organizer's id", async () => {
    const { id } = (await postEvent()).body;
    const response = await postEvent({ id }, await createTestUser(server));
    expect(response.body.code).toBe('id_conflict');
  });
});

describe('GET /events/time-zone', () => {
  it.each([
    [42.3149, -83.0364, 'America/Toronto'],
    [42.3314, -83.0458, 'America/Detroit'],
    [0, -150, 'Etc/GMT+10'],
  ])('finds the zone at (%d, %d)', async (lat, lng, timeZone) => {
    const response = await organizer.api
      .get('/events/time-zone')
      .query({ lat, lng });
    expect(response.body).toEqual({ timeZone });
  });
});
