import {
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import { tokenStorage } from './tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const entry = {
  service: 'app.hereabouts.session',
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

test('a stored token is read', async () => {
  jest
    .mocked(getGenericPassword)
    .mockResolvedValue({ ...entry, username: 'session', password: 'token' });
  expect(await tokenStorage.readToken()).toBe('token');
});

test('an empty keychain reads as null', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);
  expect(await tokenStorage.readToken()).toBeNull();
});

test('the token is stored for this device only', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(entry);
  await tokenStorage.writeToken('token');
  expect(setGenericPassword).toHaveBeenLastCalledWith('session', 'token', {
    service: entry.service,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('a refused write rejects', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);
  await expect(tokenStorage.writeToken('token')).rejects.toThrow(
    'did not store',
  );
});
