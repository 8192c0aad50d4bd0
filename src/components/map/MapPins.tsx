import useLatestCallback from 'use-latest-callback';

import type { MapPin } from '../../api/mapApi';
import { DiscMarker } from './DiscMarker';
import { getPinCount, getPinLabel } from './pinText';
import { PostMarker } from './PostMarker';

interface MapPinsProps {
  pins: readonly MapPin[];
  /** The id of the selected post or event. */
  selectedId?: string;
  onPress: (pin: MapPin) => void;
  onLongPress?: (pin: MapPin) => void;
}

/** The id of the post or event that fronts `pin`. */
export function getCoverId(pin: MapPin): string {
  return pin.type === 'event' ? pin.eventId : pin.postId;
}

/** Markers take only primitives and stable callbacks, so a new response renders only those that changed. */
export function MapPins({
  pins,
  selectedId,
  onPress,
  onLongPress,
}: MapPinsProps) {
  function callWithPin(id: string, handler?: (pin: MapPin) => void) {
    const pin = pins.find(candidate => candidate.id === id);
    if (pin) {
      handler?.(pin);
    }
  }
  const handlePress = useLatestCallback((id: string) =>
    callWithPin(id, onPress),
  );
  const handleLongPress = useLatestCallback((id: string) =>
    callWithPin(id, onLongPress),
  );

  return pins.map(pin => {
    const markerProps = {
      id: pin.id,
      lat: pin.lat,
      lng: pin.lng,
      label: getPinLabel(pin),
      count: getPinCount(pin),
      isSelected: getCoverId(pin) === selectedId,
      onPress: handlePress,
      onLongPress: onLongPress && handleLongPress,
    };
    return pin.type === 'event' ? (
      <DiscMarker key={pin.id} {...markerProps} variant="event" />
    ) : (
      <PostMarker
        key={pin.id}
        {...markerProps}
        kind={pin.kind}
        thumbUrl={pin.thumbUrl}
        isPick={pin.editorPick}
        isLive={pin.type === 'live'}
      />
    );
  });
}
