import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/common/Banner';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MAX_ORIGIN_DISTANCE_M } from '../../location/fixRules';
import { usePlatform } from '../../platform/PlatformContext';
import { formatDistance } from '../../utils/formatDistance';
import { useDraftValue } from '../useDrafts';

/** Says why the queue gave a draft back. It renders nothing for any other draft. */
export function FailureBanner({ draftId }: { draftId: string }) {
  const { t } = useTranslation();
  const { usesMetricSystem } = usePlatform().deviceInfo;
  const isExpired = useDraftValue(draftId, draft => draft.status === 'expired');
  const refusalCode = useDraftValue(draftId, draft => draft.refusalCode);
  useAnnouncement(isExpired ? t('create.status.expired') : null);

  if (isExpired) {
    return (
      <Banner
        tone="warning"
        icon="time"
        title={t('create.status.expired')}
        message={t('create.status.expiredMessage', {
          distance: formatDistance(MAX_ORIGIN_DISTANCE_M, usesMetricSystem),
        })}
      />
    );
  }
  return (
    refusalCode && (
      <Banner
        tone="danger"
        title={t([`errors.${refusalCode}`, 'errors.unknown'])}
      />
    )
  );
}
