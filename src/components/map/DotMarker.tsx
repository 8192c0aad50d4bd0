import { memo } from 'react';

import { usePlatform } from '../../platform/PlatformContext';
import type { ColorName } from '../../styles/colors';
import type { Coordinate } from '../../utils/geoTypes';
import { LOCATION_DOT_SIZE, LocationDot } from './LocationDot';

interface DotMarkerProps extends Coordinate {
  label: string;
  color?: ColorName;
}

export const DotMarker = memo(function DotMarkerContent({
  lat,
  lng,
  label,
  color = 'userDot',
}: DotMarkerProps) {
  const { MapMarker } = usePlatform();
  return (
    <MapMarker
      coordinate={{ lat, lng }}
      size={{ width: LOCATION_DOT_SIZE, height: LOCATION_DOT_SIZE }}
      anchor={{ x: 0.5, y: 0.5 }}
      appearanceKey={color}
      accessibilityLabel={label}
      zIndex={1}
    >
      <LocationDot color={color} />
    </MapMarker>
  );
});
