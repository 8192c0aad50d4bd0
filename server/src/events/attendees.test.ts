import { describe, expect, it } from 'vitest';

import {
  createTestAttendee,
  insertEvent,
  listEventNotificationTypes,
} from '../../test/factories/events.js';
import {
  createTestUser,
  insertBlock,
  type TestUser,
} from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';

const server = await startTestServer();
const organizer = await createTestUser(server);

async function createAttendedEvent() {
  const event = await insertEvent(server, organizer);
  const attendee = await createTestAttendee(server, event);
  return { event, attendee, path: `/events/${event.id}` };
}

async function listUserIds(user: TestUser, path: string, query = {}) {
  const { body } = await user.api.get(path).query(query).expect(200);
  return body.items.map((item: { user: { id: string } }) => item.user.id);
}

describe('joining and leaving', () => {
  it('counts each of many concurrent, repeated joins once', async () => {
    const { id } = await insertEvent(server, organizer);
    const users = await Promise.all(
      [1, 2, 3, 4].map(() => createTestUser(server)),
    );
    await Promise.all(
      [...users, ...users].map(user =>
        user.api.put(`/events/${id}/attendance`).expect(204),
      ),
    );
    expect((await organizer.api.get(`/events/${id}`)).body.attendeeCount).toBe(
      5,
    );
  });

  it('stops counting an attendee who leaves', async () => {
    const { attendee, path } = await createAttendedEvent();
    await attendee.api.delete(`${path}/attendance`);
    expect((await attendee.api.get(path)).body).toMatchObject({
      attendanceState: 'left',
      attendeeCount: 1,
    });
  });

  it.each(['endAt', 'cancelledAt'])(
    'refuses to join after %s',
    async column => {
      const { id } = await insertEvent(server, organizer, {
        [column]: server.clock.now(),
      });
      const user = await createTestUser(server);
      expect((await user.api.put(`/events/${id}/attendance`)).body.code).toBe(
        'event_closed',
      );
    },
  );

  it('does not let the organizer leave', async () => {
    const { path } = await createAttendedEvent();
    expect((await organizer.api.delete(`${path}/attendance`)).status).toBe(403);
  });
});

describe('a block between two attendees', () => {
  it.each(['blocker', 'blocked'] as const)(
    "hides the other from the %s user's count, preview and list",
    async role => {
      const { event, attendee: blocker, path } = await createAttendedEvent();
      const blocked = await createTestAttendee(server, event);
      await insertBlock(server, blocker, blocked);
      const viewer = { blocker, blocked }[role];
      const { body } = await viewer.api.get(path);
      expect(body.attendeeCount).toBe(2);
      expect(body.attendeePreview).toHaveLength(2);
      expect((await listUserIds(viewer, `${path}/attendees`)).sort()).toEqual(
        [organizer.id, viewer.id].sort(),
      );
    },
  );
});

describe('attendee moderation', () => {
  it('notifies a removed attendee', async () => {
    const { event, attendee, path } = await createAttendedEvent();
    await organizer.api.delete(`${path}/attendees/${attendee.id}`).expect(204);
    expect(await listEventNotificationTypes(server, event, attendee)).toEqual([
      'attendee_removed',
    ]);
  });

  it('lets a removed attendee rejoin', async () => {
    const { attendee, path } = await createAttendedEvent();
    await organizer.api.delete(`${path}/attendees/${attendee.id}`).expect(204);
    expect((await attendee.api.put(`${path}/attendance`)).status).toBe(204);
  });

  it('lets a banned attendee open the event', async () => {
    const { attendee, path } = await createAttendedEvent();
    await organizer.api.put(`${path}/bans/${attendee.id}`).expect(204);
    expect((await attendee.api.get(path)).body.attendanceState).toBe('banned');
  });

  it('does not let a banned attendee rejoin', async () => {
    const { attendee, path } = await createAttendedEvent();
    await organizer.api.put(`${path}/bans/${attendee.id}`).expect(204);
    expect((await attendee.api.put(`${path}/attendance`)).body.code).toBe(
      'attendee_banned',
    );
  });

  it('notifies once of a repeated ban', async () => {
    const { event, attendee, path } = await createAttendedEvent();
    await organizer.api.put(`${path}/bans/${attendee.id}`);
    await organizer.api.put(`${path}/bans/${attendee.id}`);
    expect(await listEventNotificationTypes(server, event, attendee)).toEqual([
      'attendee_banned',
    ]);
  });

  it('keeps a ban when the attendee leaves', async () => {
    const { attendee, path } = await createAttendedEvent();
    await organizer.api.put(`${path}/bans/${attendee.id}`);
    await attendee.api.delete(`${path}/attendance`);
    expect((await attendee.api.get(path)).body.attendanceState).toBe('banned');
  });

  it('lets an unbanned attendee rejoin', async () => {
    const { attendee, path } = await createAttendedEvent();
    await organizer.api.put(`${path}/bans/${attendee.id}`);
    await organizer.api.delete(`${path}/bans/${attendee.id}`);
    expect((await attendee.api.put(`${path}/attendance`)).status).toBe(204);
  });

  it('bans an attendee who has blocked the organizer', async () => {
    const { attendee, path } = await createAttendedEvent();
    await insertBlock(server, attendee, organizer);
    await organizer.api.put(`${path}/bans/${attendee.id}`);
    expect(
      await listUserIds(organizer, `${path}/moderation/attendees`, {
        state: 'banned',
      }),
    ).toEqual([attendee.id]);
  });

  it('does not let the organizer ban themselves', async () => {
    const { path } = await createAttendedEvent();
    expect(
      (await organizer.api.put(`${path}/bans/${organizer.id}`)).status,
    ).toBe(403);
  });

  it('finds an attendee by a handle as people type it', async () => {
    const { attendee, path } = await createAttendedEvent();
    const query = ` @${attendee.handle.slice(0, 12).toUpperCase()}`;
    expect(
      await listUserIds(organizer, `${path}/moderation/attendees`, { query }),
    ).toEqual([attendee.id]);
  });

  it.each([
    ['patch', ''],
    ['post', '/end'],
    ['post', '/cancel'],
    ['delete', '/invite'],
    ['get', '/moderation/attendees'],
    ['get', '/moderation/posts'],
    ['delete', '/posts/:id'],
    ['delete', '/attendees/:id'],
    ['put', '/bans/:id'],
    ['delete', '/bans/:id'],
  ] as const)(
    'refuses %s /events/:id%s to an attendee',
    async (method, suffix) => {
      const { attendee, path } = await createAttendedEvent();
      const response = await attendee.api[method](
        path + suffix.replace(':id', attendee.id),
      ).send({});
      expect(response.body.code).toBe('forbidden');
    },
  );
});
