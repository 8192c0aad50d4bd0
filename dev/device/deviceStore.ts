import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import {
  DEVICE_STORAGE_KEY,
  type DeviceState,
  FRESH_INSTALL_STATE,
} from './deviceState';

/** The panel and the phone's frame each hold a copy, kept equal through `localStorage`. */
export const useDeviceStore = create<DeviceState>()(
  persist(() => FRESH_INSTALL_STATE, { name: DEVICE_STORAGE_KEY }),
);

window.addEventListener('storage', event => {
  if (event.key === DEVICE_STORAGE_KEY) {
    void useDeviceStore.persist.rehydrate();
  }
});

export function updateDeviceState(changes: Partial<DeviceState>): void {
  useDeviceStore.setState(changes);
}

export function updatePermissions(
  changes: Partial<DeviceState['permissions']>,
): void {
  useDeviceStore.setState(({ permissions }) => ({
    permissions: { ...permissions, ...changes },
  }));
}

/** Calls `applyState` now and after every change. */
export function observeDeviceState(
  applyState: (state: DeviceState) => void,
): void {
  applyState(useDeviceStore.getState());
  useDeviceStore.subscribe(applyState);
}
