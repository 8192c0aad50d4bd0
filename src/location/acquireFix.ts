import type { PlatformServices } from '../platform/PlatformServices';
import type { DeviceFix } from '../platform/types/location';
import { findFixProblem } from './fixRules';
import { setLocationPermission } from './locationStore';

export const SAMPLING_TIMEOUT_MS = 20_000;

export type LocationServices = Pick<
  PlatformServices,
  'config' | 'geolocation' | 'permissions'
>;

export type FixResult =
  | { status: 'verified'; fix: DeviceFix }
  | { status: 'unconfirmed' | 'mocked' | 'approximate' | 'denied' }
  | { status: 'cancelled' };

interface SamplingOptions {
  signal?: AbortSignal;
  /** Receives every recent, genuine fix, whatever its accuracy. */
  onSample?: (fix: DeviceFix) => void;
}

/** Watches the receiver until a fix passes every rule, for at most `SAMPLING_TIMEOUT_MS`. */
export function sampleFixes(
  { config, geolocation }: LocationServices,
  { signal, onSample }: SamplingOptions = {},
): Promise<FixResult> {
  if (signal?.aborted) {
    return Promise.resolve({ status: 'cancelled' });
  }
  return new Promise(resolve => {
    const cancelSampling = () => finishSampling({ status: 'cancelled' });
    const timer = setTimeout(
      () => finishSampling({ status: 'unconfirmed' }),
      SAMPLING_TIMEOUT_MS,
    );
    const stopWatching = geolocation.watchPosition('precise', handleFix);
    signal?.addEventListener('abort', cancelSampling);

    function finishSampling(result: FixResult) {
      clearTimeout(timer);
      stopWatching();
      signal?.removeEventListener('abort', cancelSampling);
      resolve(result);
    }

    function handleFix(reportedFix: DeviceFix) {
      // A receiver that stamps satellite time runs ahead of a slow device clock.
      const timestampMs = Math.min(reportedFix.timestampMs, Date.now());
      const fix = { ...reportedFix, timestampMs };
      const problem = findFixProblem(fix, config.allowsMockedFixes);
      if (problem === null || problem === 'inaccurate') {
        onSample?.(fix);
      }
      if (problem === null) {
        finishSampling({ status: 'verified', fix });
      } else if (problem === 'mocked') {
        finishSampling({ status: 'mocked' });
      }
    }
  });
}

/** Asks for precise location if the app lacks it, then takes a new fix. */
export async function acquireFix(
  services: LocationServices,
  signal?: AbortSignal,
): Promise<FixResult> {
  const permission = await services.permissions.requestPermission('location');
  setLocationPermission(permission);
  if (permission === 'granted') {
    return sampleFixes(services, { signal });
  }
  return { status: permission === 'approximate' ? 'approximate' : 'denied' };
}
