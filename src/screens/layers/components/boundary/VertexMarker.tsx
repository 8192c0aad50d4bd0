import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlatform } from '../../../../platform/PlatformContext';
import { createThemedStyles } from '../../../../styles/theme';
import { pinShadow, sizes } from '../../../../styles/tokens';
import type { Coordinate } from '../../../../utils/geoTypes';

const FRAME_SIZE = { width: sizes.touchTarget, height: sizes.touchTarget };
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface VertexMarkerProps {
  coordinate: Coordinate;
  index: number;
  isSelected: boolean;
  onPress: () => void;
  onDragEnd: (coordinate: Coordinate) => void;
}

export function VertexMarker({
  index,
  isSelected,
  ...markerProps
}: VertexMarkerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { MapMarker } = usePlatform();
  return (
    <MapMarker
      {...markerProps}
      size={FRAME_SIZE}
      anchor={CENTER_ANCHOR}
      zIndex={2}
      appearanceKey={String(isSelected)}
      accessibilityLabel={t(
        isSelected
          ? 'layers.boundary.selectedVertex'
          : 'layers.boundary.vertex',
        { number: index + 1 },
      )}
    >
      <View style={styles.frame}>
        <View style={[styles.dot, isSelected && styles.selectedDot]} />
      </View>
    </MapMarker>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  frame: { ...FRAME_SIZE, alignItems: 'center', justifyContent: 'center' },
  dot: {
    ...pinShadow,
    width: 18,
    height: 18,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.action,
    backgroundColor: colors.pinRim,
  },
  selectedDot: {
    width: 24,
    height: 24,
    borderColor: colors.pinRim,
    backgroundColor: colors.action,
  },
}));
