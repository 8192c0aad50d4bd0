import { buildCurrentUser } from '../../test/builders';
import { mockApi, mockApiError } from '../../test/mockApi';
import { axiosInstance, setCredentials } from './axiosInstance';
import { api } from './client';

afterEach(() => setCredentials(null));

test('encodes a path parameter', async () => {
  const requests = mockApi('get', '/handles/{handle}/availability', {
    isAvailable: true,
  });
  await api.get('/handles/{handle}/availability', { path: { handle: 'a/b?' } });
  expect(requests[0].config.url).toBe('/handles/a%2Fb%3F/availability');
});

test('applies the default timeout', async () => {
  const requests = mockApi('get', '/me', buildCurrentUser());
  await api.get('/me');
  expect(requests[0].config.timeout).toBe(axiosInstance.defaults.timeout);
});

test.each([
  ['network', true],
  ['timeout', true],
  ['handle_taken', false],
] as const)('rejects with the code %s', async (code, isTransient) => {
  mockApiError('get', '/me', code);
  await expect(api.get('/me')).rejects.toMatchObject({ code, isTransient });
});

test('does not report an aborted request as a network failure', async () => {
  const controller = new AbortController();
  controller.abort();
  await expect(
    api.get('/me', { signal: controller.signal }),
  ).rejects.toMatchObject({ name: 'CanceledError' });
});

test('ignores a late 401 for the previous account', async () => {
  const onRejected = jest.fn();
  mockApiError('get', '/me', 'unauthenticated', 401);
  setCredentials({ token: 'previous', onRejected });
  const request = api.get('/me');
  setCredentials({ token: 'current', onRejected });
  await request.catch(() => {});
  expect(onRejected).not.toHaveBeenCalled();
});
