import { useEffect, useState } from 'react';

import { useIsScreenActive } from '../navigation/useIsScreenActive';
import { usePlatform } from '../platform/PlatformContext';
import type { DeviceFix } from '../platform/types/location';
import { findFixProblem, MAX_FIX_AGE_MS, type FixProblem } from './fixRules';
import { allowsLocation, useLocationStore } from './locationStore';

interface LiveFix {
  fix: DeviceFix;
  problem: Extract<FixProblem, 'mocked' | 'inaccurate'> | null;
}

/** The latest fix, for display, or null without a recent one. It changes every second: call it in a leaf. */
export function useLiveFix(): LiveFix | null {
  const { config, geolocation } = usePlatform();
  const isAllowed = useLocationStore(state => allowsLocation(state.permission));
  const isWatching = useIsScreenActive() && isAllowed;
  const [liveFix, setLiveFix] = useState<LiveFix | null>(null);

  useEffect(() => {
    if (!isWatching) {
      return undefined;
    }
    function handleFix(fix: DeviceFix) {
      const problem = findFixProblem(fix, config.allowsMockedFixes);
      if (problem !== 'stale' && problem !== 'invalid') {
        setLiveFix({ fix, problem });
      }
    }
    // A lost signal shows when the latest fix expires.
    return geolocation.watchPosition(handleFix, () => {});
  }, [config, geolocation, isWatching]);

  useEffect(() => {
    if (!liveFix) {
      return undefined;
    }
    const remainingMs = liveFix.fix.timestampMs + MAX_FIX_AGE_MS - Date.now();
    const timer = setTimeout(() => setLiveFix(null), remainingMs);
    return () => clearTimeout(timer);
  }, [liveFix]);

  return liveFix;
}
