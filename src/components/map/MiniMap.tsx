import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { MapPadding } from '../../platform/types/map';
import { createThemedStyles } from '../../styles/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/tokens';
import type { Coordinate } from '../../utils/geoTypes';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { ThemedMap } from './ThemedMap';

/** Lowers the centre, so that a pin standing on it appears centred. */
const PIN_PADDING: MapPadding = { top: 52, right: 0, bottom: 0, left: 0 };

interface MiniMapProps {
  center: Coordinate;
  zoom?: number;
  /** The accessible name. */
  label: string;
  /** A card in the top corner, clear of the map's attribution. */
  title?: string | null;
  detail?: string | null;
  padding?: MapPadding;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** Markers and shapes. */
  children?: ReactNode;
}

export function MiniMap({
  center,
  zoom = 15,
  label,
  title,
  detail,
  padding = PIN_PADDING,
  onPress,
  style,
  children,
}: MiniMapProps) {
  const styles = useStyles();
  const { lat, lng } = center;
  return (
    <View style={[styles.frame, style]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.passive]}>
        <ThemedMap
          key={[lat, lng, zoom].join()}
          initialCamera={{ center: { lat, lng }, zoom }}
          padding={padding}
          isInteractive={false}
        >
          {children}
        </ThemedMap>
      </View>
      <Touchable
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        onPress={onPress}
        style={styles.overlay}
      >
        {Boolean(title ?? detail) && (
          <View style={styles.card}>
            {Boolean(title) && (
              <AppText
                variant="chip"
                numberOfLines={2}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {title}
              </AppText>
            )}
            {Boolean(detail) && (
              <AppText
                variant="metadata"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {detail}
              </AppText>
            )}
          </View>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadow, spacing }) => ({
  frame: {
    minHeight: 128,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.mapLand,
  },
  passive: { pointerEvents: 'none' },
  overlay: { flexGrow: 1, alignItems: 'flex-start', padding: 10 },
  card: {
    ...shadow,
    maxWidth: '43%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: 14,
    backgroundColor: colors.background,
  },
}));
