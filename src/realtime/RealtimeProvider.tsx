import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { meKeys } from '../api/meApi';
import { useIsForeground } from '../hooks/useIsForeground';
import { useIsOnline } from '../hooks/useIsOnline';
import { usePlatform } from '../platform/PlatformContext';
import { createRealtimeConnection } from './RealtimeClient';
import { RealtimeContext } from './useRealtime';

const REFUSAL_RETRY_DELAY_MS = 15_000;

/** Holds the session's one socket. */
export function RealtimeProvider({
  token,
  children,
}: {
  token: string;
  children: ReactNode;
}) {
  const { apiUrl } = usePlatform().config;
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [refusalCount, setRefusalCount] = useState(0);
  const [connection] = useState(() =>
    createRealtimeConnection(apiUrl, token, () =>
      setRefusalCount(count => count + 1),
    ),
  );

  useEffect(
    () => (isOnline ? connection.disconnect : undefined),
    [connection, isOnline],
  );

  // The socket stays open in the background for as long as the system allows, so notifications arrive.
  useEffect(() => {
    if (isOnline && isForeground) {
      connection.connect();
    }
  }, [connection, isForeground, isOnline]);

  // A refusal usually means a revoked session, and the 401 of this request then signs the user out.
  useEffect(() => {
    if (refusalCount === 0) {
      return undefined;
    }
    void queryClient.invalidateQueries({ queryKey: meKeys.user });
    const timer = setTimeout(connection.connect, REFUSAL_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [connection, queryClient, refusalCount]);

  return <RealtimeContext value={connection}>{children}</RealtimeContext>;
}
