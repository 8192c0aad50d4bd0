import { act } from '@testing-library/react-native';

import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { addPhotoDraft, loadStore } from '../../test/draftBuilders';
import { mockApi, mockApiError } from '../../test/mockApi';
import { renderComponent, setOnline } from '../../test/render';
import { DeletedAccountCleanup } from './DeletedAccountCleanup';

const STATUS_ROUTE = '/users/{id}/deletion-status';

/** Stores one draft for each user, then runs the cleanup. */
async function renderCleanup(...userIds: string[]) {
  const platform = createFakePlatform();
  const { fileSystem } = platform;
  for (const userId of userIds) {
    await addPhotoDraft(await loadStore(fileSystem, userId), fileSystem);
  }
  await renderComponent(<DeletedAccountCleanup />, { platform });
  return fileSystem;
}

test('erases the drafts of a deleted account', async () => {
  mockApi('get', STATUS_ROUTE, { isDeleted: true });
  const fileSystem = await renderCleanup('ana');
  expect((await loadStore(fileSystem, 'ana')).listDrafts()).toEqual([]);
});

test('erases the media of the deleted account only', async () => {
  mockApi('get', STATUS_ROUTE, ({ path }) => ({
    isDeleted: path.id === 'ana',
  }));
  const fileSystem = await renderCleanup('ana', 'ben');
  expect(fileSystem.filePaths).toEqual([expect.stringContaining('/ben/')]);
});

test.each([
  ['network', undefined],
  ['unauthenticated', 401],
  ['not_found', 404],
] as const)('erases nothing after the error %s', async (code, status) => {
  mockApiError('get', STATUS_ROUTE, code, status);
  const fileSystem = await renderCleanup('ana');
  expect(fileSystem.filePaths).toHaveLength(1);
});

test('repeats a failed request after reconnecting', async () => {
  mockApiError('get', STATUS_ROUTE, 'network');
  const fileSystem = await renderCleanup('ana');
  setOnline(false);
  mockApi('get', STATUS_ROUTE, { isDeleted: true });
  setOnline(true);
  await act(async () => {});
  expect(fileSystem.filePaths).toEqual([]);
});
