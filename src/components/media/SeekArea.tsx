import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { sizes } from '../../styles/tokens';
import { formatDuration } from '../../utils/formatTime';
import type { Playback } from './usePlayback';

/** A screen reader's swipe moves by this fraction of the duration. */
const ACCESSIBLE_STEP_FRACTION = 0.1;
const DRAG_THRESHOLD = 6;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekAreaProps {
  playback: Pick<Playback, 'positionSec' | 'durationSec' | 'seekTo'>;
  style?: StyleProp<ViewStyle>;
  /** Draws the track for a fraction from 0 to 1, which follows the finger during a drag. */
  children: (fraction: number) => ReactNode;
}

function clampFraction(fraction: number): number {
  return Math.min(1, Math.max(0, fraction || 0));
}

/** Makes a track seekable by tap, drag and screen reader. */
export function SeekArea({ playback, style, children }: SeekAreaProps) {
  const { t } = useTranslation();
  const { positionSec, durationSec, seekTo } = playback;
  const [width, setWidth] = useState(0);
  const [dragFraction, setDragFraction] = useState<number | null>(null);
  const playedFraction = clampFraction(positionSec / durationSec);

  function seekToFraction(fraction: number) {
    seekTo(clampFraction(fraction) * durationSec);
  }

  const tap = useTapGesture({
    runOnJS: true,
    onActivate: ({ x }) => seekToFraction(x / width),
  });
  const pan = usePanGesture({
    runOnJS: true,
    // A vertical drag scrolls the screen instead.
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: ({ x }) => setDragFraction(clampFraction(x / width)),
    onDeactivate: ({ x }) => seekToFraction(x / width),
    onFinalize: () => setDragFraction(null),
  });
  const gesture = useCompetingGestures(pan, tap);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t('posts.player.position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSec)}
        aria-valuenow={Math.round(playedFraction * durationSec)}
        aria-valuetext={t('posts.player.positionText', {
          position: formatDuration(positionSec),
          duration: formatDuration(Math.round(durationSec)),
        })}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          seekToFraction(
            playedFraction +
              (actionName === 'increment' ? 1 : -1) * ACCESSIBLE_STEP_FRACTION,
          )
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.area, style]}
      >
        {children(dragFraction ?? playedFraction)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
