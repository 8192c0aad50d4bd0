import type { DeviceState } from './deviceState';

/** A file that replaces the next capture. */
export interface NextCapture {
  bytes: Uint8Array<ArrayBuffer>;
  mimeType: string;
}

/** What the panel and the end-to-end tests can do to the running phone. */
export interface DeviceControls {
  getState(): DeviceState;
  updateState(changes: Partial<DeviceState>): void;
  setNextCapture(capture: NextCapture): void;
  setIsInBackground(isInBackground: boolean): void;
  pressBackButton(): void;
  openLink(url: string): void;
  pressNotification(url: string): void;
  listFilePaths(): Promise<string[]>;
}

declare global {
  interface Window {
    device: DeviceControls;
  }
}
