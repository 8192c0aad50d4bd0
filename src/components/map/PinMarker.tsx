import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../styles/theme';
import type { Coordinate } from '../../utils/geoTypes';
import { getPinFrame, Pin, type PinProps } from './Pin';

/** Every field is a primitive or a stable callback, so that `memo` can skip a marker that has not changed. */
export interface MarkerProps extends Coordinate {
  /** Passed back to the press handlers. */
  id: string;
  /** The accessible name. */
  label: string;
  isSelected?: boolean;
  onPress?: (id: string) => void;
  onLongPress?: (id: string) => void;
  onDragEnd?: (coordinate: Coordinate) => void;
}

interface PinMarkerProps extends MarkerProps, PinProps {
  /** Identifies what `children` shows, since the marker is redrawn only when its look changes. */
  contentKey: string;
}

export function PinMarker({
  id,
  lat,
  lng,
  label,
  contentKey,
  onPress,
  onLongPress,
  onDragEnd,
  ...pin
}: PinMarkerProps) {
  const { MapMarker } = usePlatform();
  const { scheme } = useTheme();
  const { size, discColor, count, isPick, isLive, isSelected } = pin;
  const restingZIndex = isLive ? 3 : 2;

  return (
    <MapMarker
      {...getPinFrame(size)}
      coordinate={{ lat, lng }}
      accessibilityLabel={label}
      appearanceKey={[
        scheme,
        contentKey,
        size,
        discColor,
        count,
        isPick,
        isLive,
        isSelected,
      ].join()}
      zIndex={isSelected ? 4 : restingZIndex}
      onPress={onPress && (() => onPress(id))}
      onLongPress={onLongPress && (() => onLongPress(id))}
      onDragEnd={onDragEnd}
    >
      <Pin {...pin} />
    </MapMarker>
  );
}
