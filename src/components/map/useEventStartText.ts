import moment from 'moment-timezone';
import { useTranslation } from 'react-i18next';

import type { MapEvent } from '../../api/mapApi';
import { formatDay } from '../../utils/formatTime';

/** "Happening now", or the day on which the event starts at its venue. */
export function useEventStartText({
  state,
  startAt,
  timeZone,
}: Pick<MapEvent, 'state' | 'startAt' | 'timeZone'>): string {
  const { t } = useTranslation();
  return state === 'upcoming'
    ? formatDay(moment.tz(startAt, timeZone))
    : t(`map.eventState.${state}`);
}
