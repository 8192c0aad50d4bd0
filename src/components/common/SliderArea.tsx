import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { sizes } from '../../styles/tokens';

const DRAG_THRESHOLD = 6;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderAreaProps {
  label: string;
  /** From 0 to `maxValue`. */
  value: number;
  maxValue: number;
  /** What a screen reader says for `value`. */
  valueText: string;
  /** A screen reader's swipe changes `value` by this much. */
  step: number;
  /** Called after a tap, a swipe, or the end of a drag. */
  onChange: (value: number) => void;
  /** Called while the finger moves. */
  onDrag?: (value: number) => void;
  style?: StyleProp<ViewStyle>;
  /** Draws the track for a fraction from 0 to 1, which follows the finger during a drag. */
  children: (fraction: number) => ReactNode;
}

function clampFraction(fraction: number): number {
  return Math.min(1, Math.max(0, fraction || 0));
}

/** Makes a track adjustable by tap, drag and screen reader. */
export function SliderArea({
  label,
  value,
  maxValue,
  valueText,
  step,
  onChange,
  onDrag,
  style,
  children,
}: SliderAreaProps) {
  const [width, setWidth] = useState(0);
  const [dragFraction, setDragFraction] = useState<number | null>(null);
  const valueFraction = clampFraction(value / maxValue);

  function setFraction(fraction: number) {
    onChange(clampFraction(fraction) * maxValue);
  }

  const tap = useTapGesture({
    runOnJS: true,
    onActivate: ({ x }) => setFraction(x / width),
  });
  const pan = usePanGesture({
    runOnJS: true,
    // A vertical drag scrolls the screen instead.
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: ({ x }) => {
      const fraction = clampFraction(x / width);
      setDragFraction(fraction);
      onDrag?.(fraction * maxValue);
    },
    onDeactivate: ({ x }) => setFraction(x / width),
    onFinalize: () => setDragFraction(null),
  });
  const gesture = useCompetingGestures(pan, tap);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS gives role="slider" no trait, so VoiceOver could not adjust it.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={Math.round(maxValue)}
        aria-valuenow={Math.round(valueFraction * maxValue)}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          setFraction(
            (value + (actionName === 'increment' ? step : -step)) / maxValue,
          )
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.area, style]}
      >
        {children(dragFraction ?? valueFraction)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
