import { LIMITS } from '../../../config/limits';
import { usePlatform } from '../../../platform/PlatformContext';
import { useTheme } from '../../../styles/theme';
import type { Coordinate } from '../../../utils/geoTypes';

/** The circle within which attendees can post. Render it inside a map. */
export function EventArea({ center }: { center: Coordinate }) {
  const { MapCircle } = usePlatform();
  const { colors } = useTheme();
  return (
    <MapCircle
      center={{ lat: center.lat, lng: center.lng }}
      radiusM={LIMITS.eventPostRadiusM}
      fillColor={colors.eventArea}
      strokeColor={colors.event}
      strokeWidth={1}
    />
  );
}
