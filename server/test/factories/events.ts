import type { Insertable, Selectable } from 'kysely';

import { HOUR_MS } from '../../src/common/clock.js';
import type {
  AttendanceState,
  Events,
} from '../../src/database/tables.generated.js';
import type { TestServer } from '../test-server.js';
import { SAN_FRANCISCO } from './posts.js';
import { createTestUser, type TestUser } from './users.js';

export async function insertAttendance(
  server: TestServer,
  event: { id: string },
  user: TestUser,
  state: AttendanceState = 'joined',
): Promise<void> {
  const now = server.clock.now();
  await server.database.query
    .insertInto('attendances')
    .values({
      eventId: event.id,
      userId: user.id,
      state,
      joinedAt: now,
      bannedAt: state === 'banned' ? now : null,
    })
    .execute();
}

/** Inserts a public event that began an hour ago and ends in three, with its organizer joined. */
export async function insertEvent(
  server: TestServer,
  organizer: TestUser,
  overrides: Partial<Insertable<Events>> = {},
): Promise<Selectable<Events>> {
  const event = await server.database.query
    .insertInto('events')
    .values({
      organizerId: organizer.id,
      title: 'A test event',
      ...SAN_FRANCISCO,
      placeName: 'The Panhandle',
      timeZone: 'America/Los_Angeles',
      startAt: server.clock.getOffsetTime(-HOUR_MS),
      endAt: server.clock.getOffsetTime(3 * HOUR_MS),
      visibility: 'public',
      createdAt: server.clock.now(),
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await insertAttendance(server, event, organizer);
  return event;
}

export async function createTestAttendee(
  server: TestServer,
  event: { id: string },
  state: AttendanceState = 'joined',
): Promise<TestUser> {
  const user = await createTestUser(server);
  await insertAttendance(server, event, user, state);
  return user;
}

export async function listEventNotificationTypes(
  server: TestServer,
  event: { id: string },
  recipient: TestUser,
): Promise<string[]> {
  const rows = await server.database.query
    .selectFrom('notifications')
    .select('type')
    .where('eventId', '=', event.id)
    .where('recipientId', '=', recipient.id)
    .execute();
  return rows.map(row => row.type);
}
