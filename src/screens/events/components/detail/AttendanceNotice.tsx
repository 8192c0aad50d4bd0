import { useTranslation } from 'react-i18next';

import type { EventDetails } from '../../../../api/eventsApi';
import { Banner } from '../../../../components/common/Banner';
import { isEventOpen } from '../../eventRules';

/** Tells a removed or banned viewer what that means. */
export function AttendanceNotice({ event }: { event: EventDetails }) {
  const { t } = useTranslation();
  if (event.attendanceState === 'banned') {
    return (
      <Banner
        tone="danger"
        icon="ban"
        title={t('events.detail.bannedTitle')}
        message={t('events.detail.bannedMessage')}
      />
    );
  }
  if (event.attendanceState === 'removed' && isEventOpen(event)) {
    return (
      <Banner
        tone="warning"
        title={t('events.detail.removedTitle')}
        message={t('events.detail.removedMessage')}
      />
    );
  }
  return null;
}
