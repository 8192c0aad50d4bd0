import { ApiError } from '../api/ApiError';
import { getFailureChanges, getRetryDelayMs } from './uploadTransitions';

test.each([
  ['network', null],
  ['timeout', null],
  ['storage_unavailable', 503],
  ['rate_limited', 429],
  ['unauthenticated', 401],
  ['unknown', 403],
] as const)('leaves a draft queued after %s', (code, status) => {
  expect(getFailureChanges(new ApiError(code, code, status))).toEqual({});
});

test('treats a proxy’s 413 as media that is too large', () => {
  expect(getFailureChanges(new ApiError('unknown', '', 413))).toMatchObject({
    refusalCode: 'media_too_large',
  });
});

test('drops a draft whose post has since been deleted', () => {
  const error = new ApiError('post_deleted', '', 410);
  expect(getFailureChanges(error)).toMatchObject({ status: 'discarded' });
});

test('caps the retry delay at 30 seconds', () => {
  expect(getRetryDelayMs(20, new ApiError('network', ''))).toBe(30_000);
});

test('waits as long as a rate limit asks', () => {
  const error = new ApiError('rate_limited', '', 429, 45);
  expect(getRetryDelayMs(1, error)).toBe(45_000);
});
