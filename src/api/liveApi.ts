import {
  type QueryClient,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import { api } from './client';
import { invalidatePostLists } from './postsApi';
import type { Schemas } from './types';

export type Stream = Schemas['Stream'];

export const liveKeys = {
  stream: (id: string) => ['live', id] as const,
};

function storeStream(queryClient: QueryClient, stream: Stream): void {
  queryClient.setQueryData(liveKeys.stream(stream.id), stream);
}

export function useStartStream() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['StreamCreation']) =>
      api.post('/live', { body }),
    onSuccess: stream => {
      storeStream(queryClient, stream);
      void invalidatePostLists(queryClient);
    },
  });
}
