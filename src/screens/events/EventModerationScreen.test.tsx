import { screen, waitFor } from '@testing-library/react-native';

import { buildPage, buildUserSummary, createId } from '../../../test/builders';
import { findButton } from '../../../test/buttonQueries';
import { buildEvent } from '../../../test/eventBuilders';
import { mockApi, mockApiError } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { getTab } from '../../../test/tabQueries';
import { EventModerationScreen } from './EventModerationScreen';

const troll = buildUserSummary({ handle: 'troll' });
const attendeePage = buildPage([
  { user: troll, joinedAt: new Date().toISOString() },
]);

async function renderModeration(tab = 'People') {
  const event = buildEvent({ isOrganizer: true, rules: 'No drones' });
  mockApi('get', '/events/{id}', event);
  const listRequests = mockApi(
    'get',
    '/events/{id}/moderation/attendees',
    attendeePage,
  );
  const result = await renderScreen(EventModerationScreen, {
    name: 'EventModeration',
    params: { eventId: event.id },
  });
  await findButton('Actions for @troll');
  await result.user.press(getTab(tab));
  const pressButton = async (name: string | RegExp) =>
    result.user.press(await findButton(name));
  return { ...result, event, listRequests, pressButton };
}

test('bans an attendee and deletes their messages in one action', async () => {
  const banRequests = mockApi('put', '/events/{id}/bans/{userId}');
  const deleteRequests = mockApi(
    'delete',
    '/chats/{roomType}/{roomId}/senders/{senderId}/messages',
  );
  const { pressButton } = await renderModeration();
  await pressButton('Actions for @troll');
  await pressButton(/^Ban and delete messages/);
  await pressButton('Ban and delete');
  await screen.findByText(/^@troll is banned/);
  expect(banRequests[0]?.path.userId).toBe(troll.id);
  expect(deleteRequests[0]?.path.senderId).toBe(troll.id);
});

test('searches the attendees on the server', async () => {
  const { user, listRequests } = await renderModeration();
  await user.paste(screen.getByLabelText('Search by name or handle'), ' tro ');
  await waitFor(() =>
    expect(listRequests.at(-1)?.query).toMatchObject({ query: 'tro' }),
  );
});

test('unbans from the Banned tab', async () => {
  mockApi('delete', '/events/{id}/bans/{userId}');
  const { user, pressButton } = await renderModeration('Banned');
  await pressButton('Unban @troll');
  await screen.findByText('Unban @troll?');
  await user.press(screen.getByLabelText('Unban'));
  expect(await screen.findByText('@troll can join again')).toBeOnTheScreen();
});

test('removes a redacted post', async () => {
  const row = {
    id: createId(),
    author: troll,
    createdAt: new Date().toISOString(),
    post: null,
  };
  mockApi('get', '/events/{id}/moderation/posts', buildPage([row]));
  const requests = mockApi('delete', '/events/{id}/posts/{postId}');
  const { pressButton } = await renderModeration('Posts');
  await screen.findByText('A post you can’t see');
  await pressButton('Actions for @troll');
  await pressButton(/^Remove post from event/);
  await pressButton('Remove');
  await screen.findByText('Post removed from the event');
  expect(requests[0]?.path.postId).toBe(row.id);
});

test('restores slow mode when the change fails', async () => {
  mockApiError('patch', '/events/{id}', 'service_unavailable', 503);
  const { user } = await renderModeration('Settings');
  await user.press(screen.getByRole('radio', { name: /^30\ss/ }));
  await screen.findByRole('alert');
  expect(
    await screen.findByRole('radio', { name: 'Off', checked: true }),
  ).toBeOnTheScreen();
});

test('saves edited rules', async () => {
  const { user, event, pressButton } = await renderModeration('Settings');
  const requests = mockApi('patch', '/events/{id}', {
    ...event,
    rules: 'No litter',
  });
  await user.paste(screen.getByLabelText('Rules'), 'No litter');
  await pressButton('Save rules');
  await screen.findByText('Rules saved');
  expect(requests[0]?.body).toEqual({ rules: 'No litter' });
});

test('asks before unsaved rules are lost, from any tab', async () => {
  const { user, pressButton } = await renderModeration('Settings');
  await user.paste(screen.getByLabelText('Rules'), 'No litter');
  await user.press(getTab('People'));
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
