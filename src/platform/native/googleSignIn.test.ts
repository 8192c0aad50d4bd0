import {
  GoogleSignin,
  type SignInResponse,
} from '@react-native-google-signin/google-signin';
import Config from 'react-native-config';

import { setOperatingSystem } from '../../../test/setOperatingSystem';
import { googleSignIn } from './googleSignIn';

jest.mock('react-native-config', () => ({}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const { configure, signIn, signOut } = jest.mocked(GoogleSignin);

function createSuccess(idToken: string | null): SignInResponse {
  const user = {
    id: '1',
    email: 'ada@example.com',
    name: null,
    photo: null,
    familyName: null,
    givenName: null,
  };
  return {
    type: 'success',
    data: { user, idToken, scopes: [], serverAuthCode: null },
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  setOperatingSystem('android');
  Config.GOOGLE_WEB_CLIENT_ID = 'web-client';
});

test('a completed sign-in resolves to the ID token', async () => {
  signIn.mockResolvedValue(createSuccess('id-token'));
  expect(await googleSignIn.requestIdToken()).toBe('id-token');
});

test('a cancelled sign-in resolves to null', async () => {
  signIn.mockResolvedValue({ type: 'cancelled', data: null });
  expect(await googleSignIn.requestIdToken()).toBeNull();
});

test('a sign-in without an ID token rejects', async () => {
  signIn.mockResolvedValue(createSuccess(null));
  await expect(googleSignIn.requestIdToken()).rejects.toThrow('no idToken');
});

test('missing settings are named', async () => {
  setOperatingSystem('ios');
  await expect(googleSignIn.requestIdToken()).rejects.toThrow(
    'GOOGLE_IOS_CLIENT_ID, GOOGLE_IOS_URL_SCHEME',
  );
});

test('signOut configures the client first', async () => {
  await googleSignIn.signOut();
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
    signOut.mock.invocationCallOrder[0] ?? 0,
  );
});

test('signOut does nothing in a build without Google settings', async () => {
  Config.GOOGLE_WEB_CLIENT_ID = '';
  await googleSignIn.signOut();
  expect(signOut).not.toHaveBeenCalled();
});
