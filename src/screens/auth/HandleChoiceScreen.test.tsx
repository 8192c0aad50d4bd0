import { screen, waitFor } from '@testing-library/react-native';

import { buildCurrentUser } from '../../../test/builders';
import { mockApi, mockApiError } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { HandleChoiceScreen } from './HandleChoiceScreen';

async function enterHandle(text: string, isAvailable = true) {
  mockApi('get', '/handles/{handle}/availability', { isAvailable });
  const { user } = await renderScreen(HandleChoiceScreen, {
    name: 'HandleChoice',
  });
  await user.paste(screen.getByLabelText('Handle'), text);
  return () => user.press(screen.getByRole('button', { name: 'Continue' }));
}

test('saves the handle lower-cased and without its @', async () => {
  const requests = mockApi('patch', '/me', buildCurrentUser());
  const submit = await enterHandle('@Ana_B');
  await submit();
  await waitFor(() => expect(requests[0]?.body).toEqual({ handle: 'ana_b' }));
});

test('confirms an available handle', async () => {
  await enterHandle('ana');
  expect(await screen.findByText('@ana is available.')).toBeOnTheScreen();
});

test('reports a taken handle while the user types', async () => {
  await enterHandle('ana', false);
  expect(await screen.findByRole('alert')).toHaveTextContent(/is taken/);
});

test('reports a handle that was taken after its check', async () => {
  mockApiError('patch', '/me', 'handle_taken', 409);
  const submit = await enterHandle('ana');
  await submit();
  expect(await screen.findByRole('alert')).toHaveTextContent(/is taken/);
});

test.each([
  ['an', /at least 3/],
  ['a'.repeat(21), /no more than 20/],
  ['ana b', /only the letters/],
])('refuses %s with its cause', async (text, expectedText) => {
  const submit = await enterHandle(text);
  await submit();
  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});
