import { useTranslation } from 'react-i18next';

import type { MapEvent } from '../../api/mapApi';
import { usePlatform } from '../../platform/PlatformContext';
import { formatSchedule } from '../../screens/events/eventTime';
import { getServerTimeMs } from '../../utils/serverClock';

/** The start of an upcoming event, or the state of any other. */
export function useEventScheduleText({
  state,
  startAt,
  timeZone,
}: Pick<MapEvent, 'state' | 'startAt' | 'timeZone'>): string {
  const { t } = useTranslation();
  const { deviceInfo } = usePlatform();
  return state === 'upcoming'
    ? formatSchedule(
        { startAt, endAt: null, timeZone },
        deviceInfo,
        getServerTimeMs(),
      )
    : t(`events.state.${state}`);
}
