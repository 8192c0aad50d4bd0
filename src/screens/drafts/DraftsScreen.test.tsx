import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { listAnnouncements } from '../../../test/announcements';
import {
  addPhotoDraft,
  buildFix,
  DRAFT_OWNER_ID,
  getPositionNorth,
  loadStore,
} from '../../../test/draftBuilders';
import { mockApiError, mockPendingApi } from '../../../test/mockApi';
import {
  mockPublishing,
  renderWithUploader,
} from '../../../test/renderComposer';
import type { Draft } from '../../drafts/draftSchema';
import { DraftsScreen } from './DraftsScreen';

const POSTED_MESSAGE = 'Your post is on the map';

let requests: ReturnType<typeof mockPublishing>;

beforeEach(() => {
  requests = mockPublishing();
});

afterEach(() => jest.restoreAllMocks());

async function renderDrafts(
  fields: Partial<Draft>,
  { userId = DRAFT_OWNER_ID, platform = createFakePlatform() } = {},
) {
  const store = await loadStore(platform.fileSystem, userId);
  const id = await addPhotoDraft(store, platform.fileSystem, fields);
  const result = await renderWithUploader(DraftsScreen, {
    name: 'Drafts',
    platform,
  });

  async function press(name: string) {
    const buttons = await screen.findAllByRole('button', { name });
    await result.user.press(buttons[buttons.length - 1]);
  }

  return { ...result, id, press };
}

const buildExpiredFields = (): Partial<Draft> => ({
  status: 'queued',
  fix: buildFix({ timestampMs: Date.now() - 600_000 }),
});

test('neither lists nor uploads another account’s draft', async () => {
  await renderDrafts(
    { status: 'queued', fix: buildFix() },
    { userId: 'other' },
  );
  expect(await screen.findByText('No drafts')).toBeOnTheScreen();
  expect(requests.uploadRequests).toEqual([]);
});

test('opens a saved draft in Create', async () => {
  const { press, navigations, id } = await renderDrafts({});
  await press('Continue editing');
  expect(navigations).toMatchObject([
    { name: 'Create', params: { draftId: id } },
  ]);
});

test('discards a draft after a confirmation', async () => {
  const { press, platform } = await renderDrafts({});
  await press('Discard');
  await screen.findByText('Discard this draft?');
  await press('Discard');
  await screen.findByText('No drafts');
  expect(platform.fileSystem.filePaths).toEqual([]);
});

test('uploads an expired draft only after the user confirms the location', async () => {
  const { press } = await renderDrafts(buildExpiredFields());
  await screen.findByText('Confirm your location again');
  expect(requests.uploadRequests).toEqual([]);
  await press('Confirm location');
  expect(await screen.findByText(POSTED_MESSAGE)).toBeOnTheScreen();
});

test('announces that a draft has expired', async () => {
  await renderDrafts(buildExpiredFields());
  await screen.findByText('Confirm your location again');
  expect(listAnnouncements()).toEqual(['Confirm your location again']);
});

test('refuses to verify again over 250 m away', async () => {
  const platform = createFakePlatform();
  platform.geolocation.setFix(getPositionNorth(300));
  const { press } = await renderDrafts(buildExpiredFields(), { platform });
  await press('Confirm location');
  expect(await screen.findByText(/Go back to within 250/)).toBeOnTheScreen();
});

test('posts without a Layer that refused the draft', async () => {
  const { press } = await renderDrafts({
    status: 'refused',
    refusalCode: 'post_outside_layer',
    layer: { id: 'layer-1', name: 'Buena Vista Park' },
    fix: buildFix(),
  });
  await screen.findByText(/made outside the Layer/);
  await press('Post without the Layer');
  await screen.findByText(POSTED_MESSAGE);
  expect(requests.postRequests[0]?.body).not.toHaveProperty('layerId');
});

test('offers no retry for a damaged file', async () => {
  await renderDrafts({ status: 'refused', refusalCode: 'media_corrupt' });
  await screen.findByText(/That file is damaged/);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('retries a failed upload', async () => {
  mockApiError('post', '/media', 'network');
  const { user } = await renderDrafts({ status: 'queued', fix: buildFix() });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockPublishing();
  await user.press(retryButton);
  expect(await screen.findByText(POSTED_MESSAGE)).toBeOnTheScreen();
});

test('announces that an upload has failed', async () => {
  mockApiError('post', '/media', 'network');
  await renderDrafts({ status: 'queued', fix: buildFix() });
  await screen.findByRole('button', { name: 'Retry' });
  expect(listAnnouncements()).toContain('Couldn’t get through. Retrying…');
});

test('says that editing takes a draft out of the queue', async () => {
  mockPendingApi('post', '/media');
  const { press } = await renderDrafts({ status: 'queued', fix: buildFix() });
  await press('Edit');
  expect(await screen.findByText(/^Upload stopped/)).toBeOnTheScreen();
});

test('allows no edit while the post may already exist', async () => {
  mockPendingApi('post', '/posts');
  await renderDrafts({ status: 'queued', fix: buildFix() });
  await screen.findByText('Dropping your pin…');
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('says that an unreadable draft was kept', async () => {
  await AsyncStorage.setItem(`drafts/${DRAFT_OWNER_ID}/newer`, '{"version":9}');
  await renderDrafts({});
  expect(await screen.findByText('1 draft can’t be opened')).toBeOnTheScreen();
});

test('loads the drafts again after a failed load', async () => {
  const platform = createFakePlatform();
  const { fileSystem } = platform;
  await addPhotoDraft(await loadStore(fileSystem), fileSystem, {
    caption: 'Figs',
  });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(AsyncStorage, 'getAllKeys').mockRejectedValueOnce(new Error());
  const { user } = await renderWithUploader(DraftsScreen, {
    name: 'Drafts',
    platform,
  });
  await user.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Figs')).toBeOnTheScreen();
});
