import { use, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarkerProps } from '../../types/map';
import { convertToCoordinate, convertToLatLng } from './coordinates';
import { LongPressTargetsContext } from './longPressTargets';

const REDRAW_DURATION_MS = 500;

/**
 * Returns true for a short time after `appearanceKey` changes. A tracked marker is rasterized on
 * every frame, which slows panning.
 */
function useIsRedrawing(appearanceKey: string): boolean {
  const [drawnKey, setDrawnKey] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(
      () => setDrawnKey(appearanceKey),
      REDRAW_DURATION_MS,
    );
    return () => {
      clearTimeout(timer);
      setDrawnKey(null);
    };
  }, [appearanceKey]);
  return drawnKey !== appearanceKey;
}

export function MapMarker({
  coordinate,
  size,
  anchor,
  appearanceKey,
  accessibilityLabel,
  zIndex = 0,
  onPress,
  onLongPress,
  onDragEnd,
  children,
}: MapMarkerProps) {
  const isRedrawing = useIsRedrawing(`${zIndex}:${appearanceKey}`);
  const longPressTargets = use(LongPressTargetsContext);

  useEffect(() => {
    if (!onLongPress) {
      return undefined;
    }
    const target = { coordinate, size, anchor, zIndex, onLongPress };
    longPressTargets?.add(target);
    return () => {
      longPressTargets?.delete(target);
    };
  }, [anchor, coordinate, longPressTargets, onLongPress, size, zIndex]);

  return (
    <Marker
      // Android reads zIndex only when it creates the marker.
      key={zIndex}
      zIndex={zIndex}
      coordinate={convertToLatLng(coordinate)}
      anchor={anchor}
      accessibilityLabel={accessibilityLabel}
      tracksViewChanges={isRedrawing}
      draggable={onDragEnd !== undefined}
      stopPropagation
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) =>
        onDragEnd?.(convertToCoordinate(nativeEvent.coordinate))
      }
    >
      <View collapsable={false} style={size}>
        {children}
      </View>
    </Marker>
  );
}
