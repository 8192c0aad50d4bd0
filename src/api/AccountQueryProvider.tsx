import {
  persistQueryClientSave,
  PersistQueryClientProvider,
} from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';

import { logError } from '../utils/logError';
import { hasToken } from './axiosInstance';
import { createQueryClient } from './queryClient';
import { createPersistOptions } from './queryPersistence';

interface AccountQueryProviderProps {
  /** Null while signed out. Pass it as `key` too, so that each account gets its own client. */
  token: string | null;
  children: ReactNode;
}

export function AccountQueryProvider({
  token,
  children,
}: AccountQueryProviderProps) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(() => token !== null && hasToken(token)),
  );

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      // The account from sign-in enters the cache before the persister has subscribed to changes.
      onSuccess={() =>
        void persistQueryClientSave({ queryClient, ...persistOptions }).catch(
          logError,
        )
      }
    >
      {children}
    </PersistQueryClientProvider>
  );
}
