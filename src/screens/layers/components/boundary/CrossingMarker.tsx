import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../../components/common/Icon';
import { usePlatform } from '../../../../platform/PlatformContext';
import { createThemedStyles } from '../../../../styles/theme';
import type { Coordinate } from '../../../../utils/geoTypes';

const SIZE = { width: 22, height: 22 };

export function CrossingMarker({ coordinate }: { coordinate: Coordinate }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { MapMarker } = usePlatform();
  return (
    <MapMarker
      coordinate={coordinate}
      size={SIZE}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={1}
      appearanceKey="crossing"
      accessibilityLabel={t('layers.boundary.crossingMarker')}
    >
      <View style={styles.disc}>
        <Icon name="close" size={16} color="onFill" />
      </View>
    </MapMarker>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  disc: {
    ...SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
}));
