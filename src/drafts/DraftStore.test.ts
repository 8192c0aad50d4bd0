import AsyncStorage from '@react-native-async-storage/async-storage';

import { FakeFileSystem } from '../../dev/fakes/FakeFileSystem';
import {
  addPhotoDraft,
  DRAFT_OWNER_ID,
  loadStore,
} from '../../test/draftBuilders';
import { createDraft } from './draft';

const DIRECTORY = `/documents/drafts/${DRAFT_OWNER_ID}`;

afterEach(() => jest.restoreAllMocks());

async function storePhotoDraft() {
  const fileSystem = new FakeFileSystem();
  const store = await loadStore(fileSystem);
  const id = await addPhotoDraft(store, fileSystem, { caption: 'Figs' });
  return { fileSystem, store, id };
}

function failWrites() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValue(new Error('Disk full'));
}

test('restores a draft after a restart', async () => {
  const { fileSystem, store } = await storePhotoDraft();
  expect((await loadStore(fileSystem)).listDrafts()).toEqual(
    store.listDrafts(),
  );
});

test('moves captured media out of the cache', async () => {
  const { fileSystem, id } = await storePhotoDraft();
  expect(fileSystem.filePaths).toEqual([
    expect.stringMatching(`^${DIRECTORY}/${id}/.+\\.jpg$`),
  ]);
});

test('stores no absolute path', async () => {
  const { id } = await storePhotoDraft();
  const entry = await AsyncStorage.getItem(`drafts/${DRAFT_OWNER_ID}/${id}`);
  expect(entry).not.toContain('/documents');
});

test('stores the last of many quick edits', async () => {
  const { fileSystem, store, id } = await storePhotoDraft();
  await Promise.all(
    ['F', 'Fi', 'Fig'].map(caption => store.updateDraft(id, { caption })),
  );
  expect((await loadStore(fileSystem)).getDraft(id).caption).toBe('Fig');
});

test('does not store a draft without content', async () => {
  const store = await loadStore(new FakeFileSystem());
  const draft = createDraft({});
  store.addDraft(draft);
  await store.updateDraft(draft.id, { visibility: 'followers' });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('deletes the previous file after a retake', async () => {
  const { fileSystem, store, id } = await storePhotoDraft();
  const photo = fileSystem.createTemporaryFile('jpg', 'image/jpeg');
  const media = await store.attachMedia(id, photo);
  await store.updateDraft(id, {});
  expect(fileSystem.filePaths).toEqual([store.getMediaFile(id, media).path]);
});

test('keeps the previous file when a retake cannot be written', async () => {
  const { fileSystem, store, id } = await storePhotoDraft();
  const [previousPath] = fileSystem.filePaths;
  failWrites();
  const photo = fileSystem.createTemporaryFile('jpg', 'image/jpeg');
  await store.attachMedia(id, photo);
  await store.updateDraft(id, {});
  expect(fileSystem.filePaths).toContain(previousPath);
});

test('reports a failed write and keeps the change in memory', async () => {
  const { store, id } = await storePhotoDraft();
  failWrites();
  await store.updateDraft(id, { caption: 'Plums' });
  expect(store.state.getState().hasWriteFailed).toBe(true);
  expect(store.getDraft(id).caption).toBe('Plums');
});

test('deletes the entry and the file of a discarded draft', async () => {
  const { fileSystem, store, id } = await storePhotoDraft();
  await store.discardDraft(id);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(fileSystem.filePaths).toEqual([]);
});

test('does not revive a discarded draft with a late change', async () => {
  const { fileSystem, store, id } = await storePhotoDraft();
  await store.discardDraft(id);
  await store.updateDraft(id, { status: 'queued' });
  expect((await loadStore(fileSystem)).listDrafts()).toEqual([]);
});

test('deletes orphaned files at launch', async () => {
  const { fileSystem, id } = await storePhotoDraft();
  const expectedPaths = fileSystem.filePaths;
  fileSystem.writeFile(`${DIRECTORY}/no-entry/photo.jpg`);
  fileSystem.writeFile(`${DIRECTORY}/${id}/replaced.jpg`);
  await loadStore(fileSystem);
  expect(fileSystem.filePaths).toEqual(expectedPaths);
});

test('deletes no file when the entries cannot be read', async () => {
  const { fileSystem } = await storePhotoDraft();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(AsyncStorage, 'getAllKeys').mockRejectedValue(new Error('Locked'));
  const store = await loadStore(fileSystem);
  expect(store.state.getState().loadStatus).toBe('failed');
  expect(fileSystem.filePaths).toHaveLength(1);
});

test.each([
  ['truncated', '{"version":1,"draft":{"id":'],
  ['incomplete', '{"version":1,"draft":{"id":"other"}}'],
  [
    'newer',
    JSON.stringify({ version: 2, draft: createDraft({ id: 'other' }) }),
  ],
])('leaves a %s entry and its media untouched', async (_, entry) => {
  const fileSystem = new FakeFileSystem();
  const key = `drafts/${DRAFT_OWNER_ID}/other`;
  await AsyncStorage.setItem(key, entry);
  fileSystem.writeFile(`${DIRECTORY}/other/voice.m4a`);

  const store = await loadStore(fileSystem);
  await store.discardDraft(await addPhotoDraft(store, fileSystem));

  expect(store.state.getState().unreadableCount).toBe(1);
  expect(await AsyncStorage.getItem(key)).toBe(entry);
  expect(fileSystem.filePaths).toEqual([`${DIRECTORY}/other/voice.m4a`]);
});

test('hides a draft from another account', async () => {
  const { fileSystem } = await storePhotoDraft();
  expect((await loadStore(fileSystem, 'stranger')).listDrafts()).toEqual([]);
});

test('erases one account’s drafts and leaves the other’s', async () => {
  const { fileSystem, store } = await storePhotoDraft();
  await store.rememberVisibility('followers');
  const strangerStore = await loadStore(fileSystem, 'stranger');
  const strangerDraftId = await addPhotoDraft(strangerStore, fileSystem);

  await store.eraseDrafts();

  expect(await AsyncStorage.getAllKeys()).toEqual([
    `drafts/stranger/${strangerDraftId}`,
  ]);
  expect(fileSystem.filePaths).toEqual([expect.stringContaining('/stranger/')]);
});

test('remembers the last visibility across a restart', async () => {
  const { fileSystem, store } = await storePhotoDraft();
  await store.rememberVisibility('followers');
  const { lastVisibility } = (await loadStore(fileSystem)).state.getState();
  expect(lastVisibility).toBe('followers');
});
