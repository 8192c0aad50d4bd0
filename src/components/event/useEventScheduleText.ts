import { useTranslation } from 'react-i18next';

import type { MapEvent } from '../../api/mapApi';
import { usePlatform } from '../../platform/PlatformContext';
import { getServerTimeMs } from '../../utils/serverClock';
import { formatSchedule } from './eventTime';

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
