import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../styles/theme';

interface ScrimProps {
  /** The opacity at each fraction of the height. */
  stops: readonly (readonly [offset: number, opacity: number])[];
}

/** Darkens media with a vertical gradient, so that text stays legible on any picture. It fills its parent. */
export function Scrim({ stops }: ScrimProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View style={[StyleSheet.absoluteFill, styles.passive]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {stops.map(([offset, opacity]) => (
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
