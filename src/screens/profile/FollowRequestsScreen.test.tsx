import { screen } from '@testing-library/react-native';

import { buildPage } from '../../../test/builders';
import { mockApi, mockApiError } from '../../../test/mockApi';
import { buildPerson } from '../../../test/peopleBuilders';
import { renderScreen } from '../../../test/render';
import { FollowRequestsScreen } from './FollowRequestsScreen';

const ana = buildPerson({ handle: 'ana' });

/** The server has no request left once the button `name` has been pressed. */
async function answerRequest(name: string) {
  mockApi('get', '/me/follow-requests', buildPage([ana]));
  const { user } = await renderScreen(FollowRequestsScreen, {
    name: 'FollowRequests',
  });
  const button = await screen.findByRole('button', { name });
  mockApi('get', '/me/follow-requests', buildPage([]));
  await user.press(button);
}

test('Accept makes the user a follower', async () => {
  const requests = mockApi('post', '/me/follow-requests/{id}/accept');

  await answerRequest('Accept @ana');

  await screen.findByText('@ana now follows you');
  expect(requests[0]?.path).toEqual({ id: ana.id });
});

test('Decline deletes the request', async () => {
  const requests = mockApi('delete', '/me/follow-requests/{id}');

  await answerRequest('Decline @ana');

  await screen.findByText('No requests');
  expect(requests[0]?.path).toEqual({ id: ana.id });
});

test('a request that was withdrawn leaves the list', async () => {
  mockApiError('post', '/me/follow-requests/{id}/accept', 'not_found', 404);

  await answerRequest('Accept @ana');

  expect(await screen.findByText('No requests')).toBeOnTheScreen();
});
