import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCurrentPosition } from '../../location/position';
import { useLocationPermission } from '../../location/useLocationPermission';
import { usePreciseWatch } from '../../location/usePreciseWatch';
import type { MapCamera, MapViewProps } from '../../platform/types/map';
import { createThemedStyles } from '../../styles/theme';
import type { Coordinate } from '../../utils/geoTypes';
import { IconButton } from '../common/IconButton';
import { StatusPill } from '../common/StatusPill';
import { showToast } from '../common/toast';
import { ThemedMap } from './ThemedMap';

const WORLD_CAMERA = { center: { lat: 25, lng: 0 }, zoom: 1 };

interface PointPickerMapProps extends Pick<
  MapViewProps,
  'ref' | 'onViewportChange' | 'children'
> {
  /** Null shows the whole world. */
  initialCamera: MapCamera | null;
  hint: string;
  onPress: (coordinate: Coordinate) => void;
  /** Receives the user's position, which may be out of view. */
  onLocate: (position: Coordinate) => void;
  /** Floating buttons above the locate button. */
  buttons?: ReactNode;
}

/** A map on which the user chooses a point by tapping it or by standing there. */
export function PointPickerMap({
  initialCamera,
  hint,
  onLocate,
  buttons,
  ...mapProps
}: PointPickerMapProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDenied, enableLocation } = useLocationPermission();
  usePreciseWatch();

  function locateUser() {
    const position = getCurrentPosition();
    if (position) {
      onLocate(position);
    } else if (isDenied) {
      enableLocation();
    } else {
      showToast(t('common.location.unknown'), { tone: 'info' });
    }
  }

  return (
    <View style={styles.frame}>
      <ThemedMap {...mapProps} initialCamera={initialCamera ?? WORLD_CAMERA} />
      <View style={styles.hint}>
        <StatusPill icon="hand-left-outline" label={hint} />
      </View>
      <View style={styles.buttons}>
        {buttons}
        <IconButton
          variant="floating"
          icon="locate"
          label={t('common.location.use')}
          onPress={locateUser}
        />
      </View>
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
