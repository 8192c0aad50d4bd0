import {
  acquireFix,
  sampleFixes,
  type FixResult,
  type LocationServices,
} from '../location/acquireFix';
import {
  getRemainingValidityMs,
  isAccurate,
  isNearOrigin,
} from '../location/fixRules';
import type { DeviceFix } from '../platform/types/location';
import type { Draft } from './draftSchema';
import type { Capture, DraftStore } from './DraftStore';

export type DraftVerification = FixResult | { status: 'tooFar' };

/** Stores the capture, and records in the background where it was made. */
export async function attachCapture(
  store: DraftStore,
  services: LocationServices,
  id: string,
  capture: Capture,
): Promise<void> {
  const { fileName } = await store.attachMedia(id, capture);
  void sampleFixes(services, {
    onSample: fix => store.refineOrigin(id, fileName, fix),
  });
}

/** Takes a new fix, and refuses it when it is too far from where the media was captured. */
export async function verifyDraft(
  services: LocationServices,
  { media, fix: previousFix }: Draft,
  signal?: AbortSignal,
): Promise<DraftVerification> {
  const result = await acquireFix(services, signal);
  if (
    result.status !== 'verified' ||
    !media?.origin ||
    isNearOrigin(result.fix, media.origin)
  ) {
    return result;
  }
  // A user who edits a queued draft while moving on keeps the fix that it was queued with.
  return previousFix && getRemainingValidityMs(previousFix) > 0
    ? { status: 'verified', fix: previousFix }
    : { status: 'tooFar' };
}

/** Queues the draft. Its first verified fix stays its origin, so repeated verification cannot move it in steps. */
export function enqueueDraft(
  store: DraftStore,
  id: string,
  fix: DeviceFix,
): Promise<void> {
  const { media } = store.getDraft(id);
  if (media && !(media.origin && isAccurate(media.origin))) {
    store.refineOrigin(id, media.fileName, fix);
  }
  return store.updateDraft(id, { status: 'queued', fix, refusalCode: null });
}
