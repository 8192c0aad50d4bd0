import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../../components/common/IconButton';
import { StatusPill } from '../../../../components/common/StatusPill';
import { showToast } from '../../../../components/common/toast';
import { DiscMarker } from '../../../../components/map/DiscMarker';
import { STREET_ZOOM } from '../../../../components/map/mapGeometry';
import { ThemedMap } from '../../../../components/map/ThemedMap';
import { getCurrentPosition } from '../../../../location/position';
import { useLocationPermission } from '../../../../location/useLocationPermission';
import type { MapViewHandle } from '../../../../platform/types/map';
import { createThemedStyles } from '../../../../styles/theme';
import type { Coordinate } from '../../../../utils/geoTypes';

const WORLD_CAMERA = { center: { lat: 25, lng: 0 }, zoom: 1 };

interface PinMapProps {
  pin: Coordinate | null;
  onChange: (pin: Coordinate) => void;
}

export function PinMap({ pin, onChange }: PinMapProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const mapRef = useRef<MapViewHandle>(null);
  const { isDenied, enableLocation } = useLocationPermission();

  function movePinToUser() {
    const position = getCurrentPosition();
    if (position) {
      onChange(position);
      mapRef.current?.moveCamera(
        { center: position, zoom: STREET_ZOOM },
        { animated: true },
      );
    } else if (isDenied) {
      enableLocation();
    } else {
      showToast(t('events.pin.noPosition'), { tone: 'info' });
    }
  }

  return (
    <View style={styles.frame}>
      <ThemedMap
        ref={mapRef}
        initialCamera={pin ? { center: pin, zoom: STREET_ZOOM } : WORLD_CAMERA}
        onPress={onChange}
      >
        {pin && (
          <DiscMarker
            variant="event"
            id="venue"
            label={t('events.pin.marker')}
            lat={pin.lat}
            lng={pin.lng}
            onDragEnd={onChange}
          />
        )}
      </ThemedMap>
      <View style={styles.hint}>
        <StatusPill icon="hand-left-outline" label={t('events.pin.hint')} />
      </View>
      <IconButton
        variant="floating"
        icon="locate"
        label={t('events.pin.useLocation')}
        onPress={movePinToUser}
        style={styles.locate}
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
  locate: { position: 'absolute', right: spacing.md, bottom: spacing.xxl },
}));
