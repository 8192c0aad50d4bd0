import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

export type DoubleTapGuard = (action: () => void) => void;

/**
 * Returns a function that runs `action` unless it ran one within the last 500 ms. A queue needs it,
 * because the second tap of a double tap lands on the item that replaced the decided one.
 */
export function useDoubleTapGuard(): DoubleTapGuard {
  const lastRunAtMs = useRef(-Infinity);
  return action => {
    const nowMs = Date.now();
    // The difference is negative after the clock is set back.
    if (Math.abs(nowMs - lastRunAtMs.current) >= DOUBLE_TAP_INTERVAL_MS) {
      lastRunAtMs.current = nowMs;
      action();
    }
  };
}
