export type PermissionName = 'camera' | 'microphone' | 'location';

/**
 * `requestable`: the system prompt may still appear.
 * `blocked`: only Settings can grant it. Android reports this from `requestPermission` alone.
 * `approximate`: location is granted without precise accuracy.
 */
export type PermissionStatus =
  'granted' | 'requestable' | 'blocked' | 'approximate';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  /** For `location`, also asks to upgrade an approximate grant to a precise one. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
