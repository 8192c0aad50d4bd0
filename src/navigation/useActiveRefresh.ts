import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useIsScreenActive } from './useIsScreenActive';

const REFRESH_INTERVAL_MS = 30_000;

/**
 * Refetches the queries under `queryKey` when the screen returns to view and while it stays there.
 * An event's state changes with time alone, and other attendees keep posting.
 */
export function useActiveRefresh(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  const isActive = useIsScreenActive();
  const refreshQueries = useEffectEvent(() => {
    void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  });

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    refreshQueries();
    const timer = setInterval(refreshQueries, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive]);
}
