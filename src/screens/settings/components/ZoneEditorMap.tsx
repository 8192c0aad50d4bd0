import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../../components/common/IconButton';
import { StatusPill } from '../../../components/common/StatusPill';
import { showToast } from '../../../components/common/toast';
import { fitCamera } from '../../../components/map/mapGeometry';
import { ThemedMap } from '../../../components/map/ThemedMap';
import { useMapCamera } from '../../../components/map/useMapCamera';
import { PlacePickerSheet } from '../../../components/place/PlacePickerSheet';
import { getCurrentPosition } from '../../../location/position';
import { useLocationPermission } from '../../../location/useLocationPermission';
import { createThemedStyles } from '../../../styles/theme';
import { getCircleBounds } from '../../../utils/geo';
import type { Coordinate } from '../../../utils/geoTypes';
import { ZoneArea } from './ZoneArea';

const WORLD_CAMERA = { center: { lat: 25, lng: 0 }, zoom: 1 };

interface ZoneEditorMapProps {
  center: Coordinate | null;
  radiusM: number;
  onMove: (center: Coordinate) => void;
}

/** The camera follows the circle whenever it moves or changes size. */
export function ZoneEditorMap({ center, radiusM, onMove }: ZoneEditorMapProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { mapRef, viewport, setViewport, showBounds } = useMapCamera();
  const { isDenied, enableLocation } = useLocationPermission();
  const [isSearchVisible, setIsSearchVisible] = useState(false);
  const bounds = center && getCircleBounds(center, radiusM);
  const isReady = viewport !== null;

  const showZone = useEffectEvent(() => bounds && showBounds(bounds));
  useEffect(() => {
    showZone();
  }, [isReady, center, radiusM]);

  function moveToUser() {
    const position = getCurrentPosition();
    if (position) {
      onMove(position);
    } else if (isDenied) {
      enableLocation();
    } else {
      showToast(t('settings.zones.noPosition'), { tone: 'info' });
    }
  }

  return (
    <View style={styles.frame}>
      <ThemedMap
        ref={mapRef}
        initialCamera={
          bounds ? fitCamera(bounds, { width, height: width }) : WORLD_CAMERA
        }
        onViewportChange={setViewport}
        onPress={onMove}
      >
        {center && (
          <ZoneArea center={center} radiusM={radiusM} onMove={onMove} />
        )}
      </ThemedMap>
      <View style={styles.hint}>
        <StatusPill
          icon="hand-left-outline"
          label={t('settings.zones.mapHint')}
        />
      </View>
      <View style={styles.buttons}>
        <IconButton
          variant="floating"
          icon="search"
          label={t('settings.zones.search')}
          onPress={() => setIsSearchVisible(true)}
        />
        <IconButton
          variant="floating"
          icon="locate"
          label={t('settings.zones.useLocation')}
          onPress={moveToUser}
        />
      </View>
      <PlacePickerSheet
        isVisible={isSearchVisible}
        onClose={() => setIsSearchVisible(false)}
        onSelect={onMove}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.mapLand,
  },
  hint: { padding: spacing.md, pointerEvents: 'none' },
  buttons: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.xxl,
    gap: spacing.sm,
  },
}));
