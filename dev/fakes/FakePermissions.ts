import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/platform/types/permissions';
import type { ActivityListener } from './DeviceActivity';

/** Everything starts granted. The prompt for a `requestable` permission gets `promptAnswer`. */
export class FakePermissions implements Permissions {
  promptAnswer: PermissionStatus = 'granted';
  readonly requestedNames: PermissionName[] = [];
  openSettingsCount = 0;
  private readonly statuses = new Map<PermissionName, PermissionStatus>();

  constructor(private readonly onActivity?: ActivityListener) {}

  getStatus(name: PermissionName): PermissionStatus {
    return this.statuses.get(name) ?? 'granted';
  }

  setStatus(name: PermissionName, status: PermissionStatus): void {
    this.statuses.set(name, status);
  }

  checkPermission(name: PermissionName): Promise<PermissionStatus> {
    return Promise.resolve(this.getStatus(name));
  }

  requestPermission(name: PermissionName): Promise<PermissionStatus> {
    this.requestedNames.push(name);
    if (this.getStatus(name) === 'requestable') {
      this.setStatus(name, this.promptAnswer);
    }
    return this.checkPermission(name);
  }

  openSettings(): Promise<void> {
    this.openSettingsCount += 1;
    this.onActivity?.({ type: 'settings' });
    return Promise.resolve();
  }
}
