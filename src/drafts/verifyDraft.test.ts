import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import {
  buildFix,
  getPositionNorth,
  loadStore,
} from '../../test/draftBuilders';
import { SAMPLING_TIMEOUT_MS } from '../location/acquireFix';
import { createDraft } from './draft';
import { attachCapture, enqueueDraft, verifyDraft } from './verifyDraft';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function capturePhoto(platform = createFakePlatform()) {
  const store = await loadStore(platform.fileSystem);
  const draft = createDraft({});
  const { id } = draft;
  store.addDraft(draft);

  async function retakePhoto() {
    const photo = platform.fileSystem.createTemporaryFile('jpg', 'image/jpeg');
    await attachCapture(store, platform, id, photo);
    await jest.advanceTimersByTimeAsync(SAMPLING_TIMEOUT_MS);
  }

  async function verifyAt(distanceM: number) {
    platform.geolocation.setHasSignal(true);
    platform.geolocation.setFix({
      ...getPositionNorth(distanceM),
      accuracyM: 8,
    });
    return verifyDraft(platform, store.getDraft(id));
  }

  await retakePhoto();
  return { store, id, retakePhoto, verifyAt };
}

test('verifies at the new fix within 250 m of the capture', async () => {
  const { verifyAt } = await capturePhoto();
  expect(await verifyAt(250)).toMatchObject({ fix: getPositionNorth(250) });
});

test('refuses a first submission far from the capture', async () => {
  const { verifyAt } = await capturePhoto();
  expect(await verifyAt(400)).toEqual({ status: 'tooFar' });
});

test('accepts the new spot after a retake there', async () => {
  const { retakePhoto, verifyAt } = await capturePhoto();
  await verifyAt(400);
  await retakePhoto();
  expect(await verifyAt(400)).toMatchObject({ status: 'verified' });
});

test('allows for the error of an inaccurate capture position', async () => {
  const platform = createFakePlatform();
  platform.geolocation.setFix({ accuracyM: 300 });
  const { verifyAt } = await capturePhoto(platform);
  expect(await verifyAt(400)).toMatchObject({ status: 'verified' });
});

test('ties a capture without a position to its first verified fix', async () => {
  const platform = createFakePlatform();
  platform.geolocation.setHasSignal(false);
  const { store, id, verifyAt } = await capturePhoto(platform);
  await enqueueDraft(store, id, buildFix(getPositionNorth(1000)));
  await jest.advanceTimersByTimeAsync(300_000);
  expect(await verifyAt(0)).toEqual({ status: 'tooFar' });
});

test('does not let repeated verification move a draft in steps', async () => {
  const { store, id, verifyAt } = await capturePhoto();
  await enqueueDraft(store, id, buildFix(getPositionNorth(200)));
  await jest.advanceTimersByTimeAsync(300_000);
  expect(await verifyAt(400)).toEqual({ status: 'tooFar' });
});

test('keeps an unexpired fix when the user has moved on', async () => {
  const { store, id, verifyAt } = await capturePhoto();
  const fix = buildFix();
  await enqueueDraft(store, id, fix);
  expect(await verifyAt(400)).toEqual({ status: 'verified', fix });
});
