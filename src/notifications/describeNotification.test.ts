import { buildNotification } from '../../test/chatBuilders';
import { buildAppLink, parseLink } from '../navigation/deepLinks';
import { describeNotification } from './describeNotification';

const clock = { timeZone: 'Europe/Berlin', uses24HourClock: true };
const layer = { id: 'layer-id', name: 'Street art' };
const event = { id: 'event-id', title: 'Kites' };
const post = { id: 'post-id', caption: '', thumbUrl: null, thumbhash: null };

test.each([
  ['UserProfile', { type: 'follow' }],
  ['FollowRequests', { type: 'follow_request' }],
  ['Layer', { type: 'layer_invitation', layer }],
  ['LayerModeration', { type: 'layer_submission', layer }],
  ['Event', { type: 'event_changed', event }],
  ['LiveViewer', { type: 'live_started', post: { ...post, isLive: true } }],
  ['Post', { type: 'live_started', post: { ...post, isLive: false } }],
])('links to the %s screen', (screenName, overrides) => {
  const { path } = describeNotification(buildNotification(overrides), clock);
  expect(parseLink(buildAppLink(path), 'https://api')?.name).toBe(screenName);
});

test('neither names nor links an event that the user may no longer see', () => {
  expect(
    describeNotification(
      buildNotification({ type: 'attendee_removed' }),
      clock,
    ),
  ).toMatchObject({
    body: 'The organizer removed you from an event.',
    path: null,
  });
});

test('identifies a removed event by its start', () => {
  const notification = buildNotification({
    type: 'event_cancelled',
    removedEvent: { startAt: '2099-07-10T18:00:00Z', timeZone: clock.timeZone },
  });
  expect(describeNotification(notification, clock).body).toBe(
    'An event you joined (Fri, Jul 10, 2099, 20:00) is no longer on Hereabouts.',
  );
});

test('describes a type from a newer server', () => {
  expect(
    describeNotification(buildNotification({ type: 'future_type' }), clock)
      .body,
  ).toBe('Update the app to read this notification.');
});
