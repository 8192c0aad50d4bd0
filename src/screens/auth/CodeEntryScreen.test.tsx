import { act, screen, waitFor } from '@testing-library/react-native';

import { buildCurrentUser } from '../../../test/builders';
import { mockApi, mockApiError } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { CodeEntryScreen } from './CodeEntryScreen';

const email = 'ana@example.com';
const result = { token: 'token', user: buildCurrentUser() };
const renderCodeEntry = () =>
  renderScreen(CodeEntryScreen, { name: 'CodeEntry', params: { email } });

async function pasteCode(text: string) {
  const context = await renderCodeEntry();
  await context.user.paste(screen.getByLabelText('Sign-in code'), text);
  return context;
}

afterEach(() => jest.useRealTimers());

test('submits a code that is pasted with spaces', async () => {
  const requests = mockApi('post', '/auth/sessions', result);
  await pasteCode(' 123 456 ');
  await waitFor(() =>
    expect(requests[0]?.body).toEqual({ email, code: '123456' }),
  );
});

test.each([
  ['code_invalid', /isn’t right/],
  ['code_expired', /has expired/],
  ['code_attempts_exceeded', /Too many tries/],
] as const)('explains the refusal %s', async (code, expectedText) => {
  mockApiError('post', '/auth/sessions', code);
  await pasteCode('123456');
  expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
});

test('offers a new code at once when the code has expired', async () => {
  mockApiError('post', '/auth/sessions', 'code_expired');
  mockApi('post', '/auth/email-codes');
  const { user } = await pasteCode('123456');
  await user.press(
    await screen.findByRole('button', { name: 'Send a new code' }),
  );
  expect(await screen.findByText('We sent a new code.')).toBeOnTheScreen();
});

test('retries the same code when the server was unreachable', async () => {
  mockApiError('post', '/auth/sessions', 'network');
  const { user } = await pasteCode('123456');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  const requests = mockApi('post', '/auth/sessions', result);
  await user.press(retryButton);
  await waitFor(() => expect(requests[0]?.body.code).toBe('123456'));
});

test('disables resending at first', async () => {
  await renderCodeEntry();
  expect(
    screen.getByRole('button', { name: /Send a new code in/ }),
  ).toBeDisabled();
});

test('enables resending after 30 seconds', async () => {
  jest.useFakeTimers();
  await renderCodeEntry();
  act(() => jest.advanceTimersByTime(30_000));
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});
