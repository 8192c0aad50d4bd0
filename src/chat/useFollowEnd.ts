import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const END_TOLERANCE = 80;

/**
 * Keeps a list at its end as messages arrive or the keyboard opens, until the user scrolls up.
 * FlashList's own threshold gives up when one burst of messages is taller than the threshold.
 */
export function useFollowEnd(scrollToEnd: () => void) {
  const [isFollowing, setIsFollowing] = useState(true);
  const lastOffset = useRef(0);

  function trackScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd =
      contentSize.height - contentOffset.y - layoutMeasurement.height;
    if (distanceToEnd < END_TOLERANCE) {
      setIsFollowing(true);
    } else if (contentOffset.y < lastOffset.current) {
      setIsFollowing(false);
    }
    lastOffset.current = contentOffset.y;
  }

  function followEnd() {
    if (isFollowing) {
      scrollToEnd();
    }
  }

  function resumeFollowing() {
    setIsFollowing(true);
    scrollToEnd();
  }

  return {
    isFollowing,
    resumeFollowing,
    scrollProps: {
      onScroll: trackScroll,
      onContentSizeChange: followEnd,
      onLayout: followEnd,
    },
  };
}
