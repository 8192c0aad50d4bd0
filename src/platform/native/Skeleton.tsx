import { useReducedMotion } from 'react-native-reanimated';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';

import type { SkeletonProps } from '../types/system';

const SHIMMER_DURATION_MS = 1200;

export function Skeleton({
  baseColor,
  highlightColor,
  children,
}: SkeletonProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <SkeletonPlaceholder
      backgroundColor={baseColor}
      highlightColor={highlightColor}
      speed={isMotionReduced ? 0 : SHIMMER_DURATION_MS}
    >
      {children}
    </SkeletonPlaceholder>
  );
}
