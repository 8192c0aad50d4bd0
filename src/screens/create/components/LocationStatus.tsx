import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/common/Banner';
import { showErrorToast } from '../../../components/common/toast';
import { LIMITS } from '../../../config/limits';
import { useDraftValue } from '../../../drafts/useDrafts';
import { isNearOrigin } from '../../../location/fixRules';
import { useLiveFix } from '../../../location/useLiveFix';
import { useLocationPermission } from '../../../location/useLocationPermission';
import { usePlatform } from '../../../platform/PlatformContext';
import { formatDistance } from '../../../utils/formatDistance';
import { getDistanceM } from '../../../utils/geo';

/** Says whether a post could be verified right now, and with what accuracy. */
export function LocationStatus({ draftId }: { draftId: string }) {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const { status, isDenied, enableLocation, requestLocation } =
    useLocationPermission();

  async function enablePreciseLocation() {
    if ((await requestLocation()) !== 'granted') {
      await permissions.openSettings();
    }
  }

  if (isDenied) {
    return (
      <Banner
        tone="warning"
        icon="location"
        title={t('create.location.denied')}
        message={t('create.location.deniedMessage')}
        action={{
          label: t(
            status === 'blocked'
              ? 'common.openSettings'
              : 'create.location.turnOn',
          ),
          onPress: enableLocation,
        }}
      />
    );
  }
  if (status === 'approximate') {
    return (
      <Banner
        tone="warning"
        icon="location"
        title={t('create.location.approximate')}
        message={t('create.location.approximateMessage')}
        action={{
          label: t('create.location.turnOn'),
          onPress: () => void enablePreciseLocation().catch(showErrorToast),
        }}
      />
    );
  }
  return <AccuracyBanner draftId={draftId} />;
}

function AccuracyBanner({ draftId }: { draftId: string }) {
  const { t } = useTranslation();
  const { usesMetricSystem } = usePlatform().deviceInfo;
  const liveFix = useLiveFix();
  const origin = useDraftValue(draftId, draft => draft.media?.origin);
  const describeDistance = (distanceM: number) => ({
    distance: formatDistance(distanceM, usesMetricSystem),
  });

  if (!liveFix) {
    return <Banner icon="locate" title={t('create.location.searching')} />;
  }
  const { fix, problem } = liveFix;
  const detail = t('create.location.accuracy', describeDistance(fix.accuracyM));

  if (problem === 'mocked') {
    return (
      <Banner
        tone="warning"
        icon="warning"
        title={t('create.location.mocked')}
      />
    );
  }
  if (problem === 'inaccurate') {
    return (
      <Banner
        tone="warning"
        icon="locate"
        title={t('create.location.weak')}
        detail={detail}
        message={t(
          'create.location.weakMessage',
          describeDistance(LIMITS.maxFixAccuracyM),
        )}
      />
    );
  }
  if (origin && !isNearOrigin(fix, origin)) {
    return (
      <Banner
        tone="warning"
        icon="walk"
        title={t('create.location.moved')}
        message={t(
          'create.location.movedMessage',
          describeDistance(getDistanceM(fix, origin)),
        )}
      />
    );
  }
  return (
    <Banner
      tone="verified"
      icon="shield-checkmark"
      title={t('create.location.confirmed')}
      detail={detail}
    />
  );
}
