import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  useMapContent,
  useMapEvents,
  useMapPosts,
  type MapEvent,
  type MapQuery,
} from '../../../api/mapApi';
import { useIsScreenActive } from '../../../navigation/useIsScreenActive';
import type { MapViewport } from '../../../platform/types/map';
import { readMapCache, updateMapCache } from '../mapCache';
import { useMapCache } from './useMapCache';

export type ViewContent = ReturnType<typeof useViewContent>;

type ViewQuery<Data> = Pick<
  UseQueryResult<Data>,
  'data' | 'isPlaceholderData' | 'isPaused'
>;

const NO_EVENTS: MapEvent[] = [];

/** The server's answer for the current view. */
function getCurrentData<Data>({ data, isPlaceholderData }: ViewQuery<Data>) {
  return isPlaceholderData ? undefined : data;
}

/** The previous view's answer stays while the next one loads, but not while the app is offline. */
function getDisplayedData<Data>(query: ViewQuery<Data>) {
  return query.isPaused ? getCurrentData(query) : query.data;
}

/** The pins, posts and events in view. The cache stands in for any that the server has not answered. */
export function useViewContent(
  viewport: MapViewport | null,
  query: MapQuery | null,
  { isFiltered, isListOpen }: { isFiltered: boolean; isListOpen: boolean },
) {
  const isActive = useIsScreenActive();
  const [cache, updateCache] = useMapCache();
  const contentQuery = useMapContent(query, isActive);
  const content = getDisplayedData(contentQuery);
  const hasEvents = content !== undefined && content.eventCount > 0;
  const isPolling = !isListOpen;
  const postsQuery = useMapPosts(query, { enabled: isActive, isPolling });
  const eventsQuery = useMapEvents(query, {
    enabled: isActive && hasEvents,
    isPolling,
  });

  const pins = getCurrentData(contentQuery)?.pins;
  const posts = getCurrentData(postsQuery);
  const events = hasEvents ? getCurrentData(eventsQuery) : NO_EVENTS;
  useEffect(() => {
    if (viewport && pins && !isFiltered) {
      updateCache(previousCache =>
        updateMapCache(previousCache, viewport, { pins, posts, events }),
      );
    }
  }, [viewport, pins, posts, events, isFiltered, updateCache]);

  const cachedItems =
    viewport && !isFiltered ? readMapCache(cache, viewport) : {};
  const displayedEvents = hasEvents
    ? getDisplayedData(eventsQuery)
    : content && NO_EVENTS;

  return {
    contentQuery,
    /** Undefined while the pins come from the cache. */
    content,
    pins: content?.pins ?? cachedItems.pins ?? [],
    posts: {
      ...postsQuery,
      data: getDisplayedData(postsQuery) ?? cachedItems.posts,
    },
    events: { ...eventsQuery, data: displayedEvents ?? cachedItems.events },
  };
}
