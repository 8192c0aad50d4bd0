import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, it } from 'vitest';

import { NotificationsService } from '../../src/notifications/notifications.service.js';
import { createChatMessage } from '../factories/chat.js';
import { createTestAttendee, insertEvent } from '../factories/events.js';
import { createReporters, postRemoval } from '../factories/moderation.js';
import { insertPost, SAN_FRANCISCO } from '../factories/posts.js';
import { startTestServer } from '../test-server.js';
import { isTextServed } from './responses.js';
import {
  createViewers,
  listReaders,
  relateViewers,
  VIEWER_NAMES,
} from './viewers.js';

// prettier-ignore
const EXPECTED_ACCESS = {
  //          organizer follower pending former stranger blocked blocking editor
  public:    ['yes',    'yes',   'yes',  'yes', 'yes',   'no',   'no',    'yes'],
  followers: ['yes',    'yes',   'no',   'no',  'no',    'no',   'no',    'no'],
  private:   ['yes',    'no',    'no',   'no',  'no',    'no',   'no',    'no'],
  removed:   ['no',     'no',    'no',   'no',  'no',    'no',   'no',    'no'],
};
type EventState = keyof typeof EXPECTED_ACCESS;

const server = await startTestServer();

async function createEventScenario(state: EventState) {
  const viewers = await createViewers(server);
  const event = await insertEvent(server, viewers.author, {
    title: randomUUID(),
  });
  const attendee = await createTestAttendee(server, event);
  const post = await insertPost(server, attendee, { eventId: event.id });
  const message = await createChatMessage(
    server,
    { roomType: 'event', roomId: event.id },
    attendee,
  );
  await server.app.get(NotificationsService).notify({
    type: 'event_changed',
    recipientIds: Object.values(viewers).map(viewer => viewer.id),
    eventId: event.id,
  });
  await relateViewers(viewers);
  if (state === 'removed') {
    const target = { targetType: 'event', targetId: event.id } as const;
    await createReporters(server, target);
    await postRemoval(viewers.editor, target).expect(204);
  } else {
    await viewers.author.api
      .patch(`/events/${event.id}`)
      .send({ visibility: state })
      .expect(200);
  }
  return { viewers, event, attendee, post, message };
}
type EventScenario = Awaited<ReturnType<typeof createEventScenario>>;

/** For each read path: its route, and the text whose presence reveals the event. */
const READ_PATHS: Record<
  string,
  (scenario: EventScenario) => [string, string]
> = {
  details: ({ event }) => [`/events/${event.id}`, event.title],
  'nearby events': ({ event }) => [
    `/events/nearby?lat=${SAN_FRANCISCO.lat}&lng=${SAN_FRANCISCO.lng}`,
    event.id,
  ],
  attendees: ({ event, attendee }) => [
    `/events/${event.id}/attendees`,
    attendee.id,
  ],
  'event posts': ({ event, post }) => [`/events/${event.id}/posts`, post.id],
  messages: ({ event, message }) => [
    `/chats/event/${event.id}/messages`,
    message.id,
  ],
  notifications: ({ event }) => ['/notifications', event.id],
  "an attendee's public post": ({ event, post }) => [
    `/posts/${post.id}`,
    event.id,
  ],
};

describe.each(Object.keys(EXPECTED_ACCESS) as EventState[])(
  'an event in the state %s',
  state => {
    const expectedReaders = VIEWER_NAMES.filter(
      (_name, index) => EXPECTED_ACCESS[state][index] === 'yes',
    );
    let scenario: EventScenario;

    beforeAll(async () => {
      scenario = await createEventScenario(state);
    });

    it.each(Object.entries(READ_PATHS))(
      'reaches only its audience through %s',
      async (_name, buildRead) => {
        const readers = await listReaders(scenario.viewers, viewer =>
          isTextServed(viewer.api, ...buildRead(scenario)),
        );
        expect(readers).toEqual(expectedReaders);
      },
    );

    it('stays open to an attendee unless removed', async () => {
      const { attendee, event } = scenario;
      expect(
        await isTextServed(attendee.api, `/events/${event.id}`, event.title),
      ).toBe(state !== 'removed');
    });

    it('is on its shared-link page only while public', async () => {
      const { id, title } = scenario.event;
      expect(await isTextServed(server.anonymous, `/e/${id}`, title)).toBe(
        state === 'public',
      );
    });
  },
);
