import type { MapEvent } from '../../../../api/mapApi';
import type { Post } from '../../../../api/types';

export type StripItem = Post | MapEvent;

export const MAX_STRIP_ITEM_COUNT = 10;

/** Keeps a city full of events from pushing every photo out of sight. */
const MAX_LEADING_EVENT_COUNT = 1;

/** What is happening now comes first: live streams, an ongoing event, posts, then the other events. */
export function orderStripItems(
  posts: Post[],
  events: MapEvent[],
): StripItem[] {
  const leadingEvents = events
    .filter(event => event.state === 'ongoing')
    .slice(0, MAX_LEADING_EVENT_COUNT);
  return [
    ...posts.filter(post => post.isLive),
    ...leadingEvents,
    ...posts.filter(post => !post.isLive),
    ...events.filter(event => !leadingEvents.includes(event)),
  ];
}
