import { useCallback, useEffect, useState } from 'react';

import { usePlatform } from '../platform/PlatformContext';
import type { DeviceFix } from '../platform/types/location';
import { findFixProblem, MAX_FIX_AGE_MS, type FixProblem } from './fixRules';
import { usePreciseWatch } from './usePreciseWatch';

interface LiveFix {
  fix: DeviceFix;
  problem: Extract<FixProblem, 'mocked' | 'inaccurate'> | null;
}

/** The latest fix, for display, or null without a recent one. It changes every second: call it in a leaf. */
export function useLiveFix(): LiveFix | null {
  const { allowsMockedFixes } = usePlatform().config;
  const [liveFix, setLiveFix] = useState<LiveFix | null>(null);

  const handleFix = useCallback(
    (fix: DeviceFix) => {
      const problem = findFixProblem(fix, allowsMockedFixes);
      if (problem !== 'stale' && problem !== 'invalid') {
        setLiveFix({ fix, problem });
      }
    },
    [allowsMockedFixes],
  );
  usePreciseWatch(handleFix);

  // A lost signal shows when the latest fix expires.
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
