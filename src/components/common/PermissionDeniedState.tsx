import { useTranslation } from 'react-i18next';

import { useOpenSettingsAction } from '../../hooks/useOpenSettingsAction';
import type { PermissionName } from '../../platform/types/permissions';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

const permissionIcons: Record<PermissionName, IconName> = {
  camera: 'camera-outline',
  microphone: 'mic-off-outline',
  location: 'location-outline',
};

interface PermissionDeniedStateProps {
  permission: PermissionName;
  isCompact?: boolean;
}

export function PermissionDeniedState({
  permission,
  isCompact,
}: PermissionDeniedStateProps) {
  const { t } = useTranslation();
  const settingsAction = useOpenSettingsAction();
  return (
    <EmptyState
      icon={permissionIcons[permission]}
      title={t(`common.permission.${permission}.title`)}
      message={t(`common.permission.${permission}.message`)}
      action={settingsAction}
      isCompact={isCompact}
    />
  );
}
