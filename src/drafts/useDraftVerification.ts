import { useEffect, useRef, useState } from 'react';

import { findPrivacyZone, usePrivacyZones } from '../api/privacyZonesApi';
import { confirmZoneVisibility } from '../components/post/confirmZoneVisibility';
import { useLocationPermission } from '../location/useLocationPermission';
import { usePlatform } from '../platform/PlatformContext';
import type { DeviceFix } from '../platform/types/location';
import { logError } from '../utils/logError';
import { useDraftServices } from './useDrafts';
import { verifyDraft, type DraftVerification } from './verifyDraft';

export type VerificationFailure = Exclude<
  DraftVerification['status'],
  'verified' | 'cancelled'
>;

export function isPermissionFailure(failure: VerificationFailure | null) {
  return failure === 'denied' || failure === 'approximate';
}

/** Takes the fix for a post at the user's request. Unmounting cancels it. */
export function useDraftVerification(draftId: string) {
  const platform = usePlatform();
  const { store } = useDraftServices();
  const { data: zones = [] } = usePrivacyZones();
  const controller = useRef<AbortController | null>(null);
  const [isVerifying, setIsVerifying] = useState(false);
  const [failure, setFailure] = useState<VerificationFailure | null>(null);

  const isGranted = useLocationPermission().status === 'granted';

  useEffect(() => () => controller.current?.abort(), []);

  /** The fix can lie in a zone that the form did not know of, such as when the position arrived late. */
  async function confirmAudience(fix: DeviceFix): Promise<boolean> {
    const { hasAcceptedZoneWarning, visibility } = store.getDraft(draftId);
    const zone = findPrivacyZone(zones, fix);
    if (!zone || hasAcceptedZoneWarning || visibility === 'private') {
      return true;
    }
    const isConfirmed = await confirmZoneVisibility(zone, visibility);
    if (isConfirmed) {
      await store.updateDraft(draftId, {
        visibility,
        hasAcceptedZoneWarning: true,
      });
    }
    return isConfirmed;
  }

  /** Resolves to null when there is nothing to post. `failure` then says why, unless the user backed out. */
  async function verifyLocation(): Promise<DeviceFix | null> {
    controller.current?.abort();
    controller.current = new AbortController();
    setFailure(null);
    setIsVerifying(true);
    const result = await verifyDraft(
      platform,
      store.getDraft(draftId),
      controller.current.signal,
    ).catch((error: unknown): DraftVerification => {
      logError(error);
      return { status: 'unconfirmed' };
    });
    setIsVerifying(false);
    if (result.status === 'verified') {
      return (await confirmAudience(result.fix)) ? result.fix : null;
    }
    setFailure(result.status === 'cancelled' ? null : result.status);
    return null;
  }

  return {
    isVerifying,
    // The user can grant the permission in Settings and return.
    failure: isGranted && isPermissionFailure(failure) ? null : failure,
    verifyLocation,
    cancelVerification: () => controller.current?.abort(),
    clearFailure: () => setFailure(null),
  };
}
