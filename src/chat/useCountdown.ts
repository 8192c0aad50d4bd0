import { useEffect, useReducer } from 'react';

import { getServerTimeMs } from '../utils/serverClock';

/** The whole seconds until the server time `endTimeMs`. It renders again only while counting. */
export function useCountdown(endTimeMs: number): number {
  const [tickCount, tick] = useReducer((count: number) => count + 1, 0);
  const remainingSec = Math.ceil((endTimeMs - getServerTimeMs()) / 1000);
  const isCounting = remainingSec > 0;

  useEffect(() => {
    if (!isCounting) {
      return undefined;
    }
    const timer = setTimeout(tick, (endTimeMs - getServerTimeMs()) % 1000);
    return () => clearTimeout(timer);
  }, [endTimeMs, isCounting, tickCount]);

  return Math.max(0, remainingSec);
}
