import { useTranslation } from 'react-i18next';

import { DiscMarker } from '../../../components/map/DiscMarker';
import { usePlatform } from '../../../platform/PlatformContext';
import { useTheme } from '../../../styles/theme';
import type { Coordinate } from '../../../utils/geoTypes';

interface ZoneAreaProps {
  center: Coordinate;
  radiusM: number;
  hasPin?: boolean;
  /** Makes the centre draggable. */
  onMove?: (center: Coordinate) => void;
}

/** A privacy zone's circle and centre. Render it inside a map. */
export function ZoneArea({
  center,
  radiusM,
  hasPin = true,
  onMove,
}: ZoneAreaProps) {
  const { t } = useTranslation();
  const { MapCircle } = usePlatform();
  const { colors } = useTheme();
  const { lat, lng } = center;
  return (
    <>
      <MapCircle
        center={{ lat, lng }}
        radiusM={radiusM}
        fillColor={colors.boundaryArea}
        strokeColor={colors.accent}
        strokeWidth={2}
      />
      {hasPin && (
        <DiscMarker
          variant="privacyZone"
          id="center"
          label={t('settings.zones.center')}
          lat={lat}
          lng={lng}
          onDragEnd={onMove}
        />
      )}
    </>
  );
}
