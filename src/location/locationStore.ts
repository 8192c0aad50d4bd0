import { create } from 'zustand';

import type { PermissionStatus } from '../platform/types/permissions';
import { getDistanceM } from '../utils/geo';
import type { Coordinate } from '../utils/geoTypes';

const POSITION_STEP_M = 10;
const COARSE_POSITION_STEP_M = 500;

interface LocationState {
  /** Null until the first check has finished. */
  permission: PermissionStatus | null;
  position: Coordinate | null;
  coarsePosition: Coordinate | null;
}

export const useLocationStore = create<LocationState>(() => ({
  permission: null,
  position: null,
  coarsePosition: null,
}));

export function allowsLocation(permission: PermissionStatus | null): boolean {
  return permission === 'granted' || permission === 'approximate';
}

export function setLocationPermission(permission: PermissionStatus): void {
  useLocationStore.setState(
    allowsLocation(permission)
      ? { permission }
      : { permission, position: null, coarsePosition: null },
  );
}

function advancePosition(
  previous: Coordinate | null,
  next: Coordinate,
  stepM: number,
): Coordinate {
  return previous && getDistanceM(previous, next) < stepM ? previous : next;
}

/** Ignores movement below each position's step, so that GPS jitter renders nothing. */
export function recordPosition({ lat, lng }: Coordinate): void {
  useLocationStore.setState(({ position, coarsePosition }) => ({
    position: advancePosition(position, { lat, lng }, POSITION_STEP_M),
    coarsePosition: advancePosition(
      coarsePosition,
      { lat, lng },
      COARSE_POSITION_STEP_M,
    ),
  }));
}
