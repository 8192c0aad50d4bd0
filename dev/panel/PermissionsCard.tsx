import type { PermissionStatus } from '../../src/platform/types/permissions';
import {
  updateDeviceState,
  updatePermissions,
  useDeviceStore,
} from '../device/deviceStore';
import { Card } from './Card';
import { Choice } from './Choice';

const STATUS_OPTIONS = {
  Ask: 'requestable',
  Allow: 'granted',
  Deny: 'blocked',
} as const;

export function PermissionsCard() {
  const { permissions, promptAnswer, allowsNotifications } = useDeviceStore();

  return (
    <Card title="Permissions">
      <Choice<PermissionStatus>
        label="Location"
        value={permissions.location}
        options={{ ...STATUS_OPTIONS, Approx: 'approximate' }}
        onChange={location => updatePermissions({ location })}
      />
      <Choice<PermissionStatus>
        label="Camera"
        value={permissions.camera}
        options={STATUS_OPTIONS}
        onChange={camera => updatePermissions({ camera })}
      />
      <Choice<PermissionStatus>
        label="Microphone"
        value={permissions.microphone}
        options={STATUS_OPTIONS}
        onChange={microphone => updatePermissions({ microphone })}
      />
      <Choice<PermissionStatus>
        label="When asked"
        value={promptAnswer}
        options={{ Allow: 'granted', Deny: 'blocked' }}
        onChange={value => updateDeviceState({ promptAnswer: value })}
      />
      <Choice
        label="Notifications"
        value={allowsNotifications}
        options={{ Allow: true, Deny: false }}
        onChange={value => updateDeviceState({ allowsNotifications: value })}
      />
    </Card>
  );
}
