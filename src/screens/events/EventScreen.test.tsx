import { act, screen, waitFor } from '@testing-library/react-native';

import { buildPage, buildPost } from '../../../test/builders';
import {
  getButton,
  findButton,
  queryButton,
} from '../../../test/buttonQueries';
import { buildEvent } from '../../../test/eventBuilders';
import { mockApi, mockApiError, mockPendingApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { getTab } from '../../../test/tabQueries';
import { eventKeys, type EventDetails } from '../../api/eventsApi';
import { EventScreen } from './EventScreen';

async function renderEvent(overrides: Partial<EventDetails> = {}) {
  const event = buildEvent(overrides);
  mockApi('get', '/events/{id}', event);
  mockApi('get', '/events/{id}/posts', buildPage([buildPost()]));
  const result = await renderScreen(EventScreen, {
    name: 'Event',
    params: { eventId: event.id },
  });
  await findButton(/^Photo by/);
  return { ...result, event };
}

describe('joining', () => {
  it('shows the viewer as joined before the server answers', async () => {
    mockPendingApi('put', '/events/{id}/attendance');
    const { user } = await renderEvent();
    await user.press(getButton('Join event'));
    expect(await findButton('Joined')).toBeOnTheScreen();
    expect(getButton('2 going')).toBeOnTheScreen();
  });

  it('asks for the notification permission', async () => {
    mockApi('put', '/events/{id}/attendance');
    const { user, platform } = await renderEvent();
    await user.press(getButton('Join event'));
    await waitFor(() =>
      expect(platform.pushService.permissionRequestCount).toBe(1),
    );
  });

  it('is refused to a banned attendee', async () => {
    mockApiError('put', '/events/{id}/attendance', 'attendee_banned', 403);
    const { user } = await renderEvent({ attendanceState: 'banned' });
    await user.press(getButton('Join event'));
    expect(
      await screen.findByText('The organizer has banned you from this event.'),
    ).toBeOnTheScreen();
    expect(queryButton('Joined')).toBeNull();
  });

  it('is undone after a confirmation', async () => {
    const requests = mockApi('delete', '/events/{id}/attendance');
    const { user } = await renderEvent({ attendanceState: 'joined' });
    await user.press(getButton('Joined'));
    await user.press(await findButton('Leave event'));
    await waitFor(() => expect(requests).toHaveLength(1));
  });

  it.each(['ended', 'cancelled'] as const)(
    'is not offered when the event is %s',
    async state => {
      await renderEvent({ state });
      expect(queryButton('Join event')).toBeNull();
    },
  );
});

describe('posting', () => {
  it.each([
    ['Post to this event', {}],
    ['Go live', { kind: 'live' }],
  ])('opens Create for the event from "%s"', async (label, params) => {
    const { user, navigations, event } = await renderEvent({
      attendanceState: 'joined',
    });
    await user.press(getButton(label));
    expect(navigations).toEqual([
      { name: 'Create', params: { eventId: event.id, ...params } },
    ]);
  });

  it.each([
    [/^Get within 500\sm/, { attendanceState: 'joined', lat: 37.78 }],
    [/^Join to chat/, { attendanceState: null }],
    [/when the event starts/, { attendanceState: 'joined', state: 'upcoming' }],
  ] as const)('is disabled with the reason %s', async (reason, overrides) => {
    await renderEvent(overrides);
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(getButton('Go live')).toBeDisabled();
    expect(queryButton('Post to this event')).toBeNull();
  });

  it('is judged by a precise position', async () => {
    const { platform } = await renderEvent({ attendanceState: 'joined' });
    expect(platform.geolocation.watchModes).toContain('precise');
  });

  it('becomes possible when the attendee walks into range', async () => {
    const { platform } = await renderEvent({
      attendanceState: 'joined',
      lat: 37.78,
    });
    act(() => platform.geolocation.setFix({ lat: 37.779 }));
    expect(getButton('Go live')).toBeEnabled();
  });
});

describe('invites', () => {
  it("shares the organizer's link with its token", async () => {
    const { user, platform, event } = await renderEvent({
      isOrganizer: true,
      visibility: 'private',
      inviteToken: 'token',
    });
    await user.press(getButton('Invite'));
    expect(platform.sharing.sharedLinks[0]?.url).toContain(
      `/e/${event.id}?invite=token`,
    );
  });

  it('are not offered to the attendee of a private event', async () => {
    await renderEvent({ visibility: 'private', attendanceState: 'joined' });
    expect(queryButton('Invite')).toBeNull();
  });

  it('open a private event from a link', async () => {
    const event = buildEvent({ visibility: 'private' });
    mockApiError('get', '/events/{id}', 'not_found', 404);
    mockApi('get', '/events/{id}/posts', buildPage([buildPost()]));
    const requests = mockApi('post', '/events/{id}/invite-redemptions', event);
    await renderScreen(EventScreen, {
      name: 'Event',
      params: { eventId: event.id, invite: 'token' },
    });
    expect(await findButton(/^Photo by/)).toBeOnTheScreen();
    expect(requests[0]?.body).toEqual({ token: 'token' });
  });
});

test('hands the pin to the maps app', async () => {
  const { user, platform, event } = await renderEvent();
  await user.press(getButton('Directions'));
  expect(platform.links.destinations).toEqual([
    { lat: event.lat, lng: event.lng, name: 'The Panhandle' },
  ]);
});

test('shows the rules instead of the posts', async () => {
  const { user } = await renderEvent({ rules: 'No drones\nNo litter' });
  await user.press(getTab('Rules'));
  expect(await screen.findByText('No drones')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Photo by/ })).toBeNull();
});

test('lists replays under Streams', async () => {
  mockApi(
    'get',
    '/events/{id}/streams',
    buildPage([buildPost({ kind: 'live' })]),
  );
  const { user } = await renderEvent();
  await user.press(getTab('Streams'));
  expect(await findButton(/^Replay by/)).toBeOnTheScreen();
});

test('reports the event from its menu', async () => {
  const requests = mockApi('post', '/reports');
  const { user, event } = await renderEvent();
  await user.press(getButton('More options'));
  await user.press(await findButton('Report event'));
  await user.press(await screen.findByRole('radio', { name: /^Spam/ }));
  await user.press(getButton('Send report'));
  await screen.findByText('Thanks. Our editors will take a look.');
  expect(requests[0]?.body).toMatchObject({
    targetType: 'event',
    targetId: event.id,
  });
});

test('lets the organizer end an ongoing event', async () => {
  const { user, event } = await renderEvent({
    isOrganizer: true,
    attendanceState: 'joined',
  });
  mockApi('post', '/events/{id}/end', { ...event, state: 'ended' });
  await user.press(getButton('More options'));
  await user.press(await findButton('End event'));
  await screen.findByText('End this event now?');
  await user.press(getButton('End event'));
  expect(await screen.findByText('Ended')).toBeOnTheScreen();
});

test('drops an event that the viewer may no longer see', async () => {
  const { queryClient } = await renderEvent();
  mockApiError('get', '/events/{id}', 'not_found', 404);
  await act(() => queryClient.invalidateQueries({ queryKey: eventKeys.all }));
  expect(await screen.findByText('This isn’t available')).toBeOnTheScreen();
});
