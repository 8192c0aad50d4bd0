import { screen } from '@testing-library/react-native';

import { buildPage, buildUserSummary } from '../../../test/builders';
import { buildEvent } from '../../../test/eventBuilders';
import { mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { EventAttendeesScreen } from './EventAttendeesScreen';

test("opens an attendee's profile", async () => {
  const event = buildEvent();
  mockApi('get', '/events/{id}', event);
  mockApi(
    'get',
    '/events/{id}/attendees',
    buildPage([{ user: buildUserSummary(), joinedAt: event.startAt }]),
  );
  const { user, navigations } = await renderScreen(EventAttendeesScreen, {
    name: 'EventAttendees',
    params: { eventId: event.id },
  });
  await user.press(await screen.findByRole('button', { name: /@tidewalker/ }));
  expect(navigations).toEqual([
    { name: 'UserProfile', params: { handle: 'tidewalker' } },
  ]);
});
