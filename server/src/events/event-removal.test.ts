import { describe, expect, it } from 'vitest';

import {
  createTestAttendee,
  insertEvent,
} from '../../test/factories/events.js';
import { fetchNotifications } from '../../test/factories/notifications.js';
import {
  createTestUser,
  insertBlock,
  type TestUser,
} from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { DeactivationService } from '../account/deactivation.service.js';
import { DeletionService } from '../account/deletion/deletion.service.js';
import { HOUR_MS } from '../common/clock.js';
import { EventsService } from './events.service.js';

const server = await startTestServer();

const SCHEDULES = {
  upcoming: { startAt: server.clock.getOffsetTime(HOUR_MS) },
  ongoing: {},
  ended: { endAt: server.clock.now() },
};

async function createAttendedEvent(state: keyof typeof SCHEDULES = 'upcoming') {
  const organizer = await createTestUser(server);
  const event = await insertEvent(server, organizer, SCHEDULES[state]);
  const attendee = await createTestAttendee(server, event);
  return { organizer, event, attendee, path: `/events/${event.id}` };
}

function removeEvent({ id }: { id: string }) {
  return server.app.get(EventsService).removeEvent(id);
}

function suspendAccount({ id }: TestUser) {
  return server.app.get(DeactivationService).suspendAccount(id);
}

async function deleteAccount({ id }: TestUser) {
  const deletion = server.app.get(DeletionService);
  await deletion.requestDeletion(id);
  await deletion.eraseMarkedAccounts();
}

describe("an editor's removal", () => {
  it('hides the event from its organizer too', async () => {
    const { organizer, event, path } = await createAttendedEvent();
    await removeEvent(event);
    expect((await organizer.api.get(path)).status).toBe(404);
  });

  it.each(['upcoming', 'ongoing'] as const)(
    'notifies the attendee of an %s event, with nothing of it but its start',
    async state => {
      const { event, attendee } = await createAttendedEvent(state);
      await removeEvent(event);
      expect(await fetchNotifications(attendee)).toMatchObject([
        {
          type: 'event_cancelled',
          actor: null,
          event: null,
          removedEvent: {
            startAt: event.startAt.toISOString(),
            timeZone: event.timeZone,
          },
        },
      ]);
    },
  );

  it('does not notify the attendee of an ended event', async () => {
    const { event, attendee } = await createAttendedEvent('ended');
    await removeEvent(event);
    expect(await fetchNotifications(attendee)).toEqual([]);
  });

  it('does not notify an attendee who has blocked the organizer', async () => {
    const { organizer, event, attendee } = await createAttendedEvent();
    await insertBlock(server, attendee, organizer);
    await removeEvent(event);
    expect(await fetchNotifications(attendee)).toEqual([]);
  });

  it('hides an earlier notification of a change', async () => {
    const { organizer, event, attendee, path } = await createAttendedEvent();
    await organizer.api.patch(path).send({ endAt: null }).expect(200);
    await removeEvent(event);
    expect(await fetchNotifications(attendee)).toMatchObject([
      { type: 'event_cancelled' },
    ]);
  });
});

describe('a suspension', () => {
  it("hides the account's events", async () => {
    const { organizer, attendee, path } = await createAttendedEvent();
    await suspendAccount(organizer);
    expect((await attendee.api.get(path)).status).toBe(404);
  });

  it("notifies the attendees of the account's events", async () => {
    const { organizer, attendee } = await createAttendedEvent();
    await suspendAccount(organizer);
    expect(await fetchNotifications(attendee)).toMatchObject([
      { type: 'event_cancelled', event: null },
    ]);
  });

  it('drops the account from the attendees', async () => {
    const { organizer, attendee, path } = await createAttendedEvent();
    await suspendAccount(attendee);
    expect((await organizer.api.get(path)).body.attendeeCount).toBe(1);
  });
});

describe("the deletion of an organizer's account", () => {
  it.each([
    ['upcoming', 'cancelled'],
    ['ongoing', 'ended'],
  ] as const)('turns an %s event into %s', async (state, expectedState) => {
    const { organizer, attendee, path } = await createAttendedEvent(state);
    await deleteAccount(organizer);
    expect((await attendee.api.get(path)).body.state).toBe(expectedState);
  });

  it.each(['upcoming', 'ongoing'] as const)(
    'notifies the attendee of an %s event',
    async state => {
      const { organizer, event, attendee } = await createAttendedEvent(state);
      await deleteAccount(organizer);
      expect(await fetchNotifications(attendee)).toMatchObject([
        { type: 'event_cancelled', event: { title: event.title } },
      ]);
    },
  );
});

it.each([
  ['suspension', suspendAccount],
  ['deletion', deleteAccount],
])(
  "keeps the notification of a cancellation after the organizer's %s",
  async (_name, closeAccount) => {
    const { organizer, attendee, path } = await createAttendedEvent();
    await organizer.api.post(`${path}/cancel`).expect(200);
    await closeAccount(organizer);
    expect(await fetchNotifications(attendee)).toMatchObject([
      { type: 'event_cancelled' },
    ]);
  },
);
