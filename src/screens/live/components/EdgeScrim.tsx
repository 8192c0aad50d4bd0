import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../../styles/theme';

/** The opacity at each fraction of the height. */
const STOPS = [
  [0, 0.7],
  [0.16, 0.5],
  [0.32, 0],
  [0.48, 0],
  [0.68, 0.55],
  [1, 0.85],
] as const;

/** Darkens the top and bottom of a video, so that text stays legible on any picture. */
export function EdgeScrim() {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View style={[StyleSheet.absoluteFill, styles.passive]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {STOPS.map(([offset, opacity]) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={colors.mediaBackground}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ passive: { pointerEvents: 'none' } });
