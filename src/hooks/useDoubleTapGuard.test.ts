import { renderHook } from '@testing-library/react-native';

import { useDoubleTapGuard } from './useDoubleTapGuard';

beforeEach(() => jest.useFakeTimers());

test.each([
  [499, 1],
  [500, 2],
])('runs two actions %d ms apart %d time(s)', (intervalMs, expectedCount) => {
  const action = jest.fn();
  const { result } = renderHook(useDoubleTapGuard);
  result.current(action);
  jest.advanceTimersByTime(intervalMs);
  result.current(action);
  expect(action).toHaveBeenCalledTimes(expectedCount);
});
