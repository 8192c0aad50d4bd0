import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/common/Banner';
import { showErrorToast } from '../../../components/common/toast';
import { MAX_ORIGIN_DISTANCE_M } from '../../../location/fixRules';
import { usePlatform } from '../../../platform/PlatformContext';
import { formatDistance } from '../../../utils/formatDistance';
import type { VerificationFailure } from '../hooks/useDraftVerification';

interface VerificationBannerProps {
  failure: VerificationFailure;
  message?: string;
}

export function VerificationBanner({
  failure,
  message,
}: VerificationBannerProps) {
  const { t } = useTranslation();
  const { deviceInfo, permissions } = usePlatform();
  const distance = formatDistance(
    MAX_ORIGIN_DISTANCE_M,
    deviceInfo.usesMetricSystem,
  );
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => void permissions.openSettings().catch(showErrorToast),
  };
  const needsSettings = failure === 'denied' || failure === 'approximate';

  return (
    <Banner
      tone="danger"
      title={t(`create.verification.${failure}`, { distance })}
      message={message}
      action={needsSettings ? settingsAction : undefined}
    />
  );
}
