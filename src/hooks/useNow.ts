import { useEffect, useState } from 'react';

import { getServerTimeMs } from '../utils/serverClock';

/** The server's time in milliseconds, refreshed every `intervalMs`. */
export function useNow(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(getServerTimeMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(getServerTimeMs()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return nowMs;
}
