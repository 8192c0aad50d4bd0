import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { getPositionNorth } from '../../test/draftBuilders';
import { acquireFix, SAMPLING_TIMEOUT_MS } from './acquireFix';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startWithWeakSignal(signal?: AbortSignal) {
  const platform = createFakePlatform();
  platform.geolocation.setFix({ accuracyM: 300 });
  const result = acquireFix(platform, signal);
  await jest.advanceTimersByTimeAsync(0);
  return { geolocation: platform.geolocation, result };
}

test('samples until the accuracy is good enough', async () => {
  const { geolocation, result } = await startWithWeakSignal();
  await jest.advanceTimersByTimeAsync(SAMPLING_TIMEOUT_MS - 1);
  geolocation.setFix({ accuracyM: 100 });
  expect(await result).toMatchObject({ fix: { accuracyM: 100 } });
});

test('gives up after 20 seconds', async () => {
  const { result } = await startWithWeakSignal();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await result).toEqual({ status: 'unconfirmed' });
});

test('samples in the precise mode', async () => {
  const { geolocation } = await startWithWeakSignal();
  expect(geolocation.watchModes).toEqual(['precise']);
});

test('skips an accurate fix that is over a minute old', async () => {
  const { geolocation, result } = await startWithWeakSignal();
  geolocation.emitFix({ accuracyM: 5, timestampMs: Date.now() - 61_000 });
  geolocation.setFix({ accuracyM: 40 });
  expect(await result).toMatchObject({ fix: { accuracyM: 40 } });
});

test('dates a fix from the future to the present', async () => {
  const { geolocation, result } = await startWithWeakSignal();
  geolocation.emitFix({ accuracyM: 5, timestampMs: Date.now() + 600_000 });
  expect(await result).toMatchObject({ fix: { timestampMs: Date.now() } });
});

test('refuses a mocked fix at once', async () => {
  const { geolocation, result } = await startWithWeakSignal();
  geolocation.setFix({ accuracyM: 5, isMocked: true });
  expect(await result).toEqual({ status: 'mocked' });
});

test('releases the receiver when it is cancelled', async () => {
  const controller = new AbortController();
  const { geolocation, result } = await startWithWeakSignal(controller.signal);
  controller.abort();
  expect(await result).toEqual({ status: 'cancelled' });
  expect(geolocation.watchModes).toEqual([]);
});

test('takes a new fix after the user has walked 400 m', async () => {
  const platform = createFakePlatform();
  await acquireFix(platform);
  platform.geolocation.setFix(getPositionNorth(400));
  expect(await acquireFix(platform)).toMatchObject({
    fix: getPositionNorth(400),
  });
});

test('asks for precise location, and fails if it stays approximate', async () => {
  const platform = createFakePlatform();
  platform.permissions.setStatus('location', 'approximate');
  expect(await acquireFix(platform)).toEqual({ status: 'approximate' });
  expect(platform.permissions.requestedNames).toEqual(['location']);
});

test('fails without the location permission', async () => {
  const platform = createFakePlatform();
  platform.permissions.setStatus('location', 'blocked');
  expect(await acquireFix(platform)).toEqual({ status: 'denied' });
});
