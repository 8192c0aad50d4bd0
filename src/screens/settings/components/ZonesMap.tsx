import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { PrivacyZone } from '../../../api/privacyZonesApi';
import {
  fitCamera,
  removeOverlappingPins,
} from '../../../components/map/mapGeometry';
import { MiniMap } from '../../../components/map/MiniMap';
import { spacing } from '../../../styles/tokens';
import { getBounds, getCircleBounds } from '../../../utils/geo';
import { ZoneArea } from './ZoneArea';

export const ZONES_MAP_HEIGHT = 260;
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

function listCorners(zone: PrivacyZone) {
  const { west, south, east, north } = getCircleBounds(zone, zone.radiusM);
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

export function ZonesMap({ zones }: { zones: PrivacyZone[] }) {
  const { t } = useTranslation();
  const width = useWindowDimensions().width - 2 * spacing.screen;
  const bounds = getBounds(zones.flatMap(listCorners));
  if (!bounds) {
    return null;
  }
  const camera = fitCamera(bounds, { width, height: ZONES_MAP_HEIGHT });
  const pinnedZones = removeOverlappingPins(zones, camera.zoom);
  return (
    <MiniMap
      {...camera}
      label={t('settings.zones.map')}
      padding={NO_PADDING}
      style={styles.map}
    >
      {zones.map(zone => (
        <ZoneArea
          key={zone.id}
          center={zone}
          radiusM={zone.radiusM}
          hasPin={pinnedZones.includes(zone)}
        />
      ))}
    </MiniMap>
  );
}

const styles = StyleSheet.create({
  map: { height: ZONES_MAP_HEIGHT },
});
