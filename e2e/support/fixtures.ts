import {
  type BrowserContext,
  expect,
  test as baseTest,
} from '@playwright/test';

import {
  DEVICE_STORAGE_KEY,
  type DeviceState,
  FRESH_INSTALL_STATE,
  GRANTED_PERMISSIONS,
} from '../../dev/device/deviceState';
import type { Coordinate } from '../../src/utils/geoTypes';
import { type Account, createAccount } from './api';
import { collectErrors } from './collectErrors';
import { Device } from './Device';
import { allocateLocation } from './testLocations';

interface DeviceOptions extends Partial<Omit<DeviceState, 'permissions'>> {
  permissions?: Partial<DeviceState['permissions']>;
  /** Signs the phone in and grants its permissions. Without it, the phone is a fresh install. */
  account?: Account;
  /** The deep link that launches the app. */
  link?: string;
}

interface Fixtures {
  /** Where this test's phones stand, far from every other test's. */
  location: Coordinate;
  /** A new account without content. */
  account: Account;
  /** Launches the app on a new phone. The test fails if the phone logs an error. */
  openDevice: (options?: DeviceOptions) => Promise<Device>;
}

function buildStorageState(origin: string, state: DeviceState) {
  const value = JSON.stringify({ state, version: 0 });
  return {
    cookies: [],
    origins: [{ origin, localStorage: [{ name: DEVICE_STORAGE_KEY, value }] }],
  };
}

export const test = baseTest.extend<Fixtures>({
  location: ({}, provide, { workerIndex }) =>
    provide(allocateLocation(workerIndex)),

  account: async ({}, provide) => provide(await createAccount()),

  openDevice: async ({ browser, baseURL, location }, provide) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await provide(
      async ({ account, link, permissions, ...stateOverrides } = {}) => {
        const context = await browser.newContext({
          storageState: buildStorageState(baseURL ?? '', {
            ...FRESH_INSTALL_STATE,
            sessionToken: account?.token ?? null,
            permissions: {
              ...(account
                ? GRANTED_PERMISSIONS
                : FRESH_INSTALL_STATE.permissions),
              ...permissions,
            },
            position: location,
            ...stateOverrides,
          }),
        });
        contexts.push(context);
        collectErrors(context, errors);
        const device = new Device(await context.newPage());
        await device.launchApp(link);
        return device;
      },
    );

    await Promise.all(contexts.map(context => context.close()));
    expect(errors, 'console errors and uncaught exceptions').toEqual([]);
  },
});

export { expect };
