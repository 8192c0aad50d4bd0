import { useDraftValue } from '../../../drafts/useDrafts';
import { useCurrentPosition } from '../../../location/position';
import type { Coordinate } from '../../../utils/geoTypes';

/** About where the post will be pinned: where its media was captured, or else where the user is. */
export function useDraftPosition(draftId: string): Coordinate | null {
  const origin = useDraftValue(draftId, draft => draft.media?.origin);
  const position = useCurrentPosition();
  return origin ?? position;
}
