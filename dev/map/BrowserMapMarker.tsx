import { Marker } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import { Pressable } from 'react-native';

import type { MapMarkerProps } from '../../src/platform/types/map';
import { convertLngLat } from './mapCamera';
import { useMap } from './MapContext';

function createMarker(): Marker {
  const element = document.createElement('div');
  // The Pressable inside carries the role and the label.
  element.role = 'presentation';
  element.ariaLabel = '';
  return new Marker({ element, anchor: 'top-left' });
}

export function BrowserMapMarker({
  coordinate: { lat, lng },
  size,
  anchor,
  accessibilityLabel,
  zIndex = 0,
  onPress,
  onLongPress,
  onDragEnd,
  children,
}: MapMarkerProps) {
  const map = useMap();
  const [marker] = useState(createMarker);
  const [hasMoved, setHasMoved] = useState(false);
  const isDraggable = onDragEnd !== undefined;
  const offsetX = -anchor.x * size.width;
  const offsetY = -anchor.y * size.height;

  const reportDragEnd = useEffectEvent(() => {
    onDragEnd?.(convertLngLat(marker.getLngLat()));
  });

  useEffect(() => {
    marker.setLngLat({ lat, lng }).setOffset([offsetX, offsetY]);
    marker.getElement().style.zIndex = String(zIndex);
  }, [marker, lat, lng, offsetX, offsetY, zIndex]);

  useEffect(() => {
    marker.addTo(map).setDraggable(isDraggable);
    const subscriptions = [
      map.on('dragstart', () => setHasMoved(true)),
      marker.on('dragstart', () => setHasMoved(true)),
      marker.on('dragend', () => reportDragEnd()),
    ];
    return () => {
      subscriptions.forEach(subscription => subscription.unsubscribe());
      marker.remove();
    };
  }, [marker, map, isDraggable]);

  // A drag that starts on the marker also ends on it, which the browser reports as a click.
  return createPortal(
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      style={size}
      onPointerDown={() => setHasMoved(false)}
      onFocus={() => setHasMoved(false)}
      onPress={hasMoved ? undefined : onPress}
      onLongPress={hasMoved ? undefined : onLongPress}
    >
      {children}
    </Pressable>,
    marker.getElement(),
  );
}
