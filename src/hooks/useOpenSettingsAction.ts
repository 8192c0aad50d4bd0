import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '../components/common/Button';
import { showErrorToast } from '../components/common/toast';
import { usePlatform } from '../platform/PlatformContext';

/** The "Open Settings" button beside a denied permission. */
export function useOpenSettingsAction(): ButtonAction {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  return {
    label: t('common.openSettings'),
    onPress: () => void permissions.openSettings().catch(showErrorToast),
  };
}
