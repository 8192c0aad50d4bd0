import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/common/Banner';
import { useOpenSettingsAction } from '../../hooks/useOpenSettingsAction';
import { MAX_ORIGIN_DISTANCE_M } from '../../location/fixRules';
import { usePlatform } from '../../platform/PlatformContext';
import { formatDistance } from '../../utils/formatDistance';
import {
  isPermissionFailure,
  type VerificationFailure,
} from '../useDraftVerification';

interface VerificationBannerProps {
  failure: VerificationFailure;
  message?: string;
}

export function VerificationBanner({
  failure,
  message,
}: VerificationBannerProps) {
  const { t } = useTranslation();
  const { deviceInfo } = usePlatform();
  const distance = formatDistance(
    MAX_ORIGIN_DISTANCE_M,
    deviceInfo.usesMetricSystem,
  );
  const settingsAction = useOpenSettingsAction();

  return (
    <Banner
      tone="danger"
      title={t(`create.verification.${failure}`, { distance })}
      message={message}
      action={isPermissionFailure(failure) ? settingsAction : undefined}
    />
  );
}
