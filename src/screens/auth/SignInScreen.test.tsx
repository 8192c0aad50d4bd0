import { screen, waitFor } from '@testing-library/react-native';

import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { buildCurrentUser } from '../../../test/builders';
import { mockApi, mockApiError } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import type { OperatorUrls } from '../../platform/types/system';
import { SignInScreen } from './SignInScreen';

function renderSignIn(operatorUrls: Partial<OperatorUrls> = {}) {
  const platform = createFakePlatform();
  Object.assign(platform.config.operatorUrls, operatorUrls);
  return renderScreen(SignInScreen, { name: 'SignIn', platform });
}

async function submitEmail(email: string) {
  const context = await renderSignIn();
  await context.user.paste(screen.getByLabelText('Email address'), email);
  await context.user.press(
    screen.getByRole('button', { name: 'Email me a code' }),
  );
  return context;
}

test('opens code entry for the trimmed, lower-cased address', async () => {
  mockApi('post', '/auth/email-codes');
  const { navigations } = await submitEmail(' Ana@Example.com ');
  await waitFor(() =>
    expect(navigations).toMatchObject([
      { name: 'CodeEntry', params: { email: 'ana@example.com' } },
    ]),
  );
});

test('explains a malformed address without a request', async () => {
  await submitEmail('ana@example');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
});

test('retries when the server was unreachable', async () => {
  mockApiError('post', '/auth/email-codes', 'network');
  const { user, navigations } = await submitEmail('ana@example.com');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockApi('post', '/auth/email-codes');
  await user.press(retryButton);
  await waitFor(() => expect(navigations).toHaveLength(1));
});

test('signs in with the session that a Google token yields', async () => {
  const result = { token: 'token', user: buildCurrentUser() };
  mockApi('post', '/auth/google-sessions', result);
  const { user, platform, session } = await renderSignIn();
  platform.googleSignIn.idToken = 'id-token';
  await user.press(
    screen.getByRole('button', { name: 'Continue with Google' }),
  );
  await waitFor(() => expect(session.signIn).toHaveBeenCalledWith(result));
});

test('shows no error when Google sign-in is cancelled', async () => {
  const { user, platform } = await renderSignIn();
  platform.googleSignIn.idToken = null;
  await user.press(
    screen.getByRole('button', { name: 'Continue with Google' }),
  );
  await screen.findByRole('button', {
    name: 'Continue with Google',
    busy: false,
  });
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['Terms of Service', 'https://example.com/terms'],
  ['Privacy Policy', 'https://example.com/privacy'],
])('the link %s opens %s', async (name, expectedUrl) => {
  const { user, platform } = await renderSignIn();
  await user.press(screen.getByRole('link', { name }));
  expect(platform.links.openedUrls).toEqual([expectedUrl]);
});

test('leaves an unset document out of the agreement', async () => {
  await renderSignIn({ terms: null });
  expect(screen.getByRole('link')).toHaveTextContent('Privacy Policy');
  expect(screen.queryByText('and')).toBeNull();
});

test('has no agreement when neither document is set', async () => {
  await renderSignIn({ terms: null, privacy: null });
  expect(screen.queryByText(/^By continuing/)).toBeNull();
});

test('reports a link that the phone cannot open', async () => {
  const { user, platform } = await renderSignIn();
  jest
    .spyOn(platform.links, 'openUrl')
    .mockRejectedValue(new Error('No browser'));
  await user.press(screen.getByRole('link', { name: 'Privacy Policy' }));
  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
});
