import type { EventDetails } from '../../../api/eventsApi';
import { LIMITS } from '../../../config/limits';
import { useLocationStore } from '../../../location/locationStore';
import { usePreciseWatch } from '../../../location/usePreciseWatch';
import { getDistanceM } from '../../../utils/geo';
import { getPostingRestriction, type PostingRestriction } from '../eventRules';

/** An unknown position restricts nothing: Create takes its own fix, and the server judges that. */
export function usePostingRestriction(
  event: EventDetails,
): PostingRestriction | null {
  // A low-power fix can put an attendee who is within the radius outside it.
  usePreciseWatch();
  const isOutOfRange = useLocationStore(
    ({ position }) =>
      position !== null &&
      getDistanceM(position, event) > LIMITS.eventPostRadiusM,
  );
  return getPostingRestriction(event, isOutOfRange);
}
