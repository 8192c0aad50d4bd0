import { FakeFileSystem } from '../../dev/fakes/FakeFileSystem';
import { addPhotoDraft, buildFix, loadStore } from '../../test/draftBuilders';
import { FakePublishingServer } from '../../test/FakePublishingServer';
import { ApiError } from '../api/ApiError';
import { STALL_TIMEOUT_MS, UploadQueue } from './UploadQueue';
import { enqueueDraft } from './verifyDraft';

const MINUTE_MS = 60_000;

let fileSystem: FakeFileSystem;
let server: FakePublishingServer;

beforeEach(() => {
  jest.useFakeTimers();
  fileSystem = new FakeFileSystem();
  server = new FakePublishingServer();
});
afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs: number) =>
  jest.advanceTimersByTimeAsync(durationMs);

async function launchApp({ isOnline = true, userId = 'author' } = {}) {
  const store = await loadStore(fileSystem, userId);
  const queue = new UploadQueue(store, server);
  const onPosted = jest.fn();
  queue.setIsOnline(isOnline);
  return { store, queue, onPosted, stop: queue.start(onPosted) };
}

async function submitDraft(options?: { isOnline: boolean }) {
  const app = await launchApp(options);
  const id = await addPhotoDraft(app.store, fileSystem);
  const fix = buildFix();
  await enqueueDraft(app.store, id, fix);
  return { ...app, id, fix, getStatus: () => app.store.getDraft(id).status };
}

test('posts a queued draft and deletes its file', async () => {
  const { id, onPosted } = await submitDraft();
  await advanceTime(2000);
  expect(onPosted.mock.calls).toEqual([[expect.objectContaining({ id })]]);
  expect(fileSystem.filePaths).toEqual([]);
});

test('does not send a draft that was only saved', async () => {
  await addPhotoDraft((await launchApp()).store, fileSystem);
  await advanceTime(MINUTE_MS);
  expect(server.uploadCount).toBe(0);
});

test('reports upload progress', async () => {
  server.uploadDurationMs = 4000;
  const { queue, id } = await submitDraft();
  await advanceTime(1000);
  expect(queue.transfers.getState()[id]).toEqual({
    phase: 'uploading',
    progress: 0.25,
  });
});

test('posts at the original fix after reconnecting within five minutes', async () => {
  const { queue, fix } = await submitDraft({ isOnline: false });
  await advanceTime(4 * MINUTE_MS);
  queue.setIsOnline(true);
  await advanceTime(2000);
  expect(server.posts).toMatchObject([
    { fixAt: new Date(fix.timestampMs).toISOString() },
  ]);
});

test('expires a draft that stays offline for five minutes', async () => {
  const { queue, getStatus } = await submitDraft({ isOnline: false });
  await advanceTime(5 * MINUTE_MS);
  expect(getStatus()).toBe('expired');
  queue.setIsOnline(true);
  expect(server.uploadCount).toBe(0);
});

test('does not count the upload toward the five minutes', async () => {
  server.uploadDurationMs = 12 * MINUTE_MS;
  const { getStatus } = await submitDraft();
  await advanceTime(13 * MINUTE_MS);
  expect(getStatus()).toBe('posted');
});

test('does not make a draft wait behind a slow upload', async () => {
  server.uploadDurationMs = 10 * MINUTE_MS;
  const { store } = await submitDraft();
  await enqueueDraft(store, await addPhotoDraft(store, fileSystem), buildFix());
  await advanceTime(11 * MINUTE_MS);
  expect(server.posts).toHaveLength(2);
});

test('leaves one post after a lost response, even once the fix has expired', async () => {
  server.losesPostResponses = true;
  const { getStatus } = await submitDraft();
  await advanceTime(10 * MINUTE_MS);
  server.losesPostResponses = false;
  await advanceTime(MINUTE_MS);
  expect(getStatus()).toBe('posted');
  expect(server.posts).toHaveLength(1);
  expect(server.uploadCount).toBe(1);
});

test.each([
  ['during the upload', 500],
  ['before the post request arrives', 1050],
  ['before the post response arrives', 1150],
])('leaves one post after a restart %s', async (_, elapsedMs) => {
  const { stop, id } = await submitDraft();
  await advanceTime(elapsedMs);
  stop();
  const { store } = await launchApp();
  await advanceTime(2000);
  expect(store.getDraft(id).status).toBe('posted');
  expect(server.posts).toHaveLength(1);
});

test.each([70, 150, 400, 1100, 1170])(
  'leaves one post when connectivity flaps every %d ms',
  async periodMs => {
    const { queue, onPosted } = await submitDraft();
    for (let flapCount = 1; flapCount <= 20; flapCount += 1) {
      await advanceTime(periodMs);
      server.isReachable = flapCount % 2 === 0;
      queue.setIsOnline(server.isReachable);
    }
    await advanceTime(MINUTE_MS);
    expect(server.posts).toHaveLength(1);
    expect(onPosted).toHaveBeenCalledTimes(1);
  },
);

test('asks for a new fix once the server confirms that no post exists', async () => {
  const { queue, store, id } = await submitDraft();
  await advanceTime(1050);
  server.isReachable = false;
  queue.setIsOnline(false);
  await advanceTime(10 * MINUTE_MS);
  expect(store.getDraft(id).status).toBe('queued');

  server.isReachable = true;
  queue.setIsOnline(true);
  await advanceTime(1000);
  expect(store.getDraft(id)).toMatchObject({
    status: 'expired',
    mayBePosted: false,
  });
});

test('uploads again when the server has swept the media', async () => {
  const { getStatus } = await submitDraft();
  await advanceTime(1050);
  server.uploads.clear();
  await advanceTime(5000);
  expect(getStatus()).toBe('posted');
  expect(server.uploadCount).toBe(2);
});

test('doubles the delay between attempts', async () => {
  server.isReachable = false;
  await submitDraft();
  // Each attempt takes 1 s, so they start at 0, 2, 5, 10 and 19 s.
  await advanceTime(18_000);
  expect(server.uploadCount).toBe(4);
});

test('ends a backoff on request', async () => {
  server.isReachable = false;
  const { queue } = await submitDraft();
  await advanceTime(12_000);
  queue.retryNow();
  expect(server.uploadCount).toBe(5);
});

test('restarts an upload that makes no progress', async () => {
  server.uploadDurationMs = 15 * MINUTE_MS;
  server.isStalled = true;
  await submitDraft();
  await advanceTime(STALL_TIMEOUT_MS + 1000);
  expect(server.uploadCount).toBe(2);
});

test('keeps a draft that its Layer refuses, and posts it without another upload', async () => {
  server.postError = new ApiError('post_outside_layer', 'Outside', 422);
  const { store, id, getStatus } = await submitDraft();
  await advanceTime(MINUTE_MS);
  expect(store.getDraft(id).refusalCode).toBe('post_outside_layer');

  server.postError = null;
  await enqueueDraft(store, id, buildFix());
  await advanceTime(1000);
  expect(getStatus()).toBe('posted');
  expect(server.uploadCount).toBe(1);
});

test('keeps the file of refused media and does not retry', async () => {
  server.uploadError = new ApiError('media_corrupt', 'Truncated', 422);
  await submitDraft();
  await advanceTime(MINUTE_MS);
  expect(server.uploadCount).toBe(1);
  expect(fileSystem.filePaths).toHaveLength(1);
});

test('does not post a draft that is discarded during its upload', async () => {
  const { store, id } = await submitDraft();
  await advanceTime(500);
  await store.discardDraft(id);
  await advanceTime(MINUTE_MS);
  expect(server.postRequests).toEqual([]);
});

test('sends a draft only while its own account is signed in', async () => {
  const { stop } = await submitDraft();
  await advanceTime(500);
  stop();
  const strangerApp = await launchApp({ userId: 'stranger' });
  await advanceTime(MINUTE_MS);
  expect(server.postRequests).toEqual([]);

  strangerApp.stop();
  await launchApp();
  await advanceTime(2000);
  expect(server.posts).toHaveLength(1);
});
