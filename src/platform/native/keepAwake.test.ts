import { keepAwake } from './keepAwake';

let mockIsAwake = false;

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => (mockIsAwake = true),
  deactivateKeepAwake: () => (mockIsAwake = false),
}));

test('the screen stays awake until the last lock is released', () => {
  const releaseFirst = keepAwake.keepScreenAwake();
  const releaseSecond = keepAwake.keepScreenAwake();
  releaseFirst();
  expect(mockIsAwake).toBe(true);
  releaseSecond();
  expect(mockIsAwake).toBe(false);
});
