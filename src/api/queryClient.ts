import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './ApiError';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT &&
          error instanceof ApiError &&
          error.isTransient,
      },
      // An action taken offline fails at once instead of running unexpectedly on reconnect.
      mutations: { networkMode: 'always' },
    },
  });
}
