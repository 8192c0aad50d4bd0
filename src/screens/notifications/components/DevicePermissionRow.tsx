import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/common/ListRow';
import { showErrorToast, showToast } from '../../../components/common/toast';
import { usePlatform } from '../../../platform/PlatformContext';

/** The way to alerts for a user who has joined no event, or who refused the system's prompt. */
export function DevicePermissionRow() {
  const { t } = useTranslation();
  const { permissions, pushService } = usePlatform();

  async function requestAlerts() {
    if (await pushService.requestPermission()) {
      showToast(t('notifications.settings.device.allowed'));
    } else {
      showToast(t('notifications.settings.device.denied'), {
        tone: 'info',
        action: {
          label: t('common.openSettings'),
          onPress: () => void permissions.openSettings().catch(showErrorToast),
        },
      });
    }
  }

  return (
    <ListRow
      icon="phone-portrait-outline"
      title={t('notifications.settings.device.title')}
      description={t('notifications.settings.device.description')}
      onPress={() => void requestAlerts().catch(showErrorToast)}
    />
  );
}
