import { useEffect, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs, spacing } from '../../../../styles/tokens';
import { findDetent, type Detent, type DetentHeights } from './detents';

const TIMING = {
  duration: durationsMs.medium,
  easing: Easing.out(Easing.cubic),
};

/** Follows the finger on the UI thread, and tells React only when a drag starts and ends. */
export function useSheetDrag(
  heights: DetentHeights,
  detent: Detent,
  onDetentChange: (detent: Detent) => void,
) {
  const restingHeight = heights[detent];
  const visibleHeight = useSharedValue(restingHeight);
  const [isDragging, setIsDragging] = useState(false);

  useEffect(() => {
    visibleHeight.set(withTiming(restingHeight, TIMING));
  }, [visibleHeight, restingHeight]);

  function endDrag(nextDetent: Detent) {
    onDetentChange(nextDetent);
    setIsDragging(false);
  }

  const gesture = usePanGesture({
    activeOffsetY: [-spacing.sm, spacing.sm],
    // Leaves a sideways swipe to the card strip.
    failOffsetX: [-spacing.lg, spacing.lg],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setIsDragging, true);
    },
    onUpdate: ({ changeY }) => {
      'worklet';
      visibleHeight.set(
        clamp(visibleHeight.get() - changeY, heights.collapsed, heights.list),
      );
    },
    onDeactivate: ({ velocityY }) => {
      'worklet';
      const nextDetent = findDetent(heights, visibleHeight.get(), velocityY);
      visibleHeight.set(withTiming(heights[nextDetent], TIMING));
      scheduleOnRN(endDrag, nextDetent);
    },
  });

  return { gesture, visibleHeight, isDragging };
}
