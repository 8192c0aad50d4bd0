import type { Page, Route } from '@playwright/test';

import type {} from '../../dev/device/DeviceControls';
import type { DeviceState } from '../../dev/device/deviceState';
import type { DeviceActivity } from '../../dev/fakes/DeviceActivity';

/** The status of a simulated outage, which the console check tells apart from a real 500. */
const OUTAGE_STATUS = 503;

/** One simulated phone that runs the app. */
export class Device {
  constructor(readonly page: Page) {}

  /** Starts or restarts the app, optionally from a deep link. Storage and files are kept. */
  async launchApp(link?: string): Promise<void> {
    const query = link ? `?link=${encodeURIComponent(link)}` : '';
    await this.page.goto(`/device.html${query}`);
    await this.page.waitForFunction(() => 'device' in window);
  }

  /** Changes the position, accuracy, connectivity or any other part of the phone's state. */
  updateState(changes: Partial<DeviceState>): Promise<void> {
    return this.page.evaluate(
      state => window.device.updateState(state),
      changes,
    );
  }

  async setPermissions(
    changes: Partial<DeviceState['permissions']>,
  ): Promise<void> {
    const { permissions } = await this.readState();
    await this.updateState({ permissions: { ...permissions, ...changes } });
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.updateState({ isOffline });
  }

  setIsInBackground(isInBackground: boolean): Promise<void> {
    return this.page.evaluate(
      value => window.device.setIsInBackground(value),
      isInBackground,
    );
  }

  /** The next photo, video or voice recording yields these bytes. */
  setNextCapture(content: Buffer, mimeType: string): Promise<void> {
    return this.page.evaluate(
      capture => window.device.setNextCapture(capture),
      { bytes: new Uint8Array(content), mimeType },
    );
  }

  /** Reaches the app's own `BackHandler` listeners. The navigator has none in a browser. */
  pressBackButton(): Promise<void> {
    return this.page.evaluate(() => window.device.pressBackButton());
  }

  openLink(url: string): Promise<void> {
    return this.page.evaluate(value => window.device.openLink(value), url);
  }

  pressNotification(url: string): Promise<void> {
    return this.page.evaluate(
      value => window.device.pressNotification(value),
      url,
    );
  }

  readState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.device.getState());
  }

  /** Lists the shares, directions or notifications so far, oldest first. */
  async listActivities<Type extends DeviceActivity['type']>(type: Type) {
    const { activities } = await this.readState();
    return activities.filter(
      (activity): activity is Extract<DeviceActivity, { type: Type }> =>
        activity.type === type,
    );
  }

  /** Waits until AsyncStorage holds `text`. The query cache is written up to a second late. */
  async waitUntilStored(text: string): Promise<void> {
    await this.page.waitForFunction(
      expectedText => JSON.stringify(localStorage).includes(expectedText),
      text,
      { polling: 100 },
    );
  }

  listFilePaths(): Promise<string[]> {
    return this.page.evaluate(() => window.device.listFilePaths());
  }

  /** Makes the API answer 503 for paths that start with `pathPrefix`, until `restoreRequests`. */
  failRequests(pathPrefix: string): Promise<void> {
    return this.interceptRequests(pathPrefix, route =>
      route.fulfill({
        status: OUTAGE_STATUS,
        headers: { 'Access-Control-Allow-Origin': '*' },
      }),
    );
  }

  /** Leaves matching requests unanswered, which holds a screen in its loading state. */
  stallRequests(pathPrefix: string): Promise<void> {
    return this.interceptRequests(pathPrefix, () => undefined);
  }

  restoreRequests(): Promise<void> {
    return this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  private async interceptRequests(
    pathPrefix: string,
    handleRoute: (route: Route) => unknown,
  ): Promise<void> {
    await this.page.route(
      url =>
        url.origin === process.env.E2E_API_URL &&
        url.pathname.startsWith(pathPrefix),
      handleRoute,
    );
  }
}
