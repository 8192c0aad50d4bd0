import type { MapEvent } from '../../../../api/mapApi';
import type { Post } from '../../../../api/types';

type StripItem = Post | MapEvent;

export const MAX_STRIP_ITEM_COUNT = 10;

const LEADING_POST_COUNT = 2;

/** Posts keep their rank, live streams first. One ongoing event joins them near the start, and other events follow. */
export function orderStripItems(
  posts: Post[],
  events: MapEvent[],
): StripItem[] {
  const ongoingEvent = events.find(event => event.state === 'ongoing');
  return [
    ...posts.slice(0, LEADING_POST_COUNT),
    ...(ongoingEvent ? [ongoingEvent] : []),
    ...posts.slice(LEADING_POST_COUNT),
    ...events.filter(event => event !== ongoingEvent),
  ];
}
