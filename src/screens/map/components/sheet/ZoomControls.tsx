import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { IconButton } from '../../../../components/common/IconButton';
import { MAX_ZOOM } from '../../../../components/map/mapGeometry';
import { LIMITS } from '../../../../config/limits';
import { usePlatform } from '../../../../platform/PlatformContext';
import type { MapViewport } from '../../../../platform/types/map';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../../../styles/tokens';
import { formatDistance } from '../../../../utils/formatDistance';
import { getDistanceM } from '../../../../utils/geo';
import { WORLD_ZOOM } from '../../localArea';

const ZOOM_STEP = 2;
const BUTTON_SIZE = 36;

interface ZoomControlsProps {
  viewport: MapViewport;
  isLocal: boolean;
  onZoomChange: (zoom: number) => void;
}

/** Changes the listed area without a pinch, which a screen reader's user cannot make. */
export function ZoomControls({
  viewport: { center, bounds, zoom },
  isLocal,
  onZoomChange,
}: ZoomControlsProps) {
  const { t } = useTranslation();
  const { usesMetricSystem } = usePlatform().deviceInfo;
  const edgeDistanceM = getDistanceM(center, {
    lat: center.lat,
    lng: bounds.east,
  });
  const radiusM = isLocal
    ? Math.min(edgeDistanceM, LIMITS.localRadiusM)
    : edgeDistanceM;

  return (
    <View style={styles.row}>
      <AppText
        variant="metadata"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.text}
      >
        {t('map.list.span', {
          distance: formatDistance(
            Number((2 * radiusM).toPrecision(2)),
            usesMetricSystem,
          ),
        })}
      </AppText>
      <IconButton
        icon="remove"
        variant="soft"
        size={BUTTON_SIZE}
        label={t('map.list.zoomOut')}
        isDisabled={zoom <= WORLD_ZOOM}
        onPress={() => onZoomChange(Math.max(zoom - ZOOM_STEP, WORLD_ZOOM))}
      />
      <IconButton
        icon="add"
        variant="soft"
        size={BUTTON_SIZE}
        label={t('map.list.zoomIn')}
        isDisabled={zoom >= MAX_ZOOM}
        onPress={() => onZoomChange(Math.min(zoom + ZOOM_STEP, MAX_ZOOM))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
