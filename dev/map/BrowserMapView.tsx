import type { Map as MapLibreMap, MapMouseEvent } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';

import type {
  MapPadding,
  MapViewHandle,
  MapViewProps,
} from '../../src/platform/types/map';
import { createBaseMapStyle } from './baseMapStyle';
import { createMap } from './createMap';
import { convertLngLat, createMapHandle, readViewport } from './mapCamera';
import { MapContext } from './MapContext';

const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

export function BrowserMapView({
  ref,
  initialCamera,
  colorScheme,
  isInteractive,
  padding = NO_PADDING,
  style,
  onViewportChange,
  onPress,
  children,
}: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);

  const showInitialCamera = useEffectEvent((newMap: MapLibreMap) => {
    createMapHandle(newMap, padding).moveCamera(initialCamera, {
      animated: false,
    });
  });
  const reportViewport = useEffectEvent((movedMap: MapLibreMap) => {
    onViewportChange?.(readViewport(movedMap, padding));
  });
  const handleClick = useEffectEvent(
    ({ lngLat, originalEvent }: MapMouseEvent) => {
      if (originalEvent.target instanceof HTMLCanvasElement) {
        onPress?.(convertLngLat(lngLat));
      }
    },
  );

  useLayoutEffect(() => {
    if (!containerRef.current) {
      return;
    }
    const newMap = createMap(containerRef.current, isInteractive);
    showInitialCamera(newMap);
    newMap.on('moveend', () => reportViewport(newMap));
    newMap.on('click', event => handleClick(event));
    setMap(newMap);
    return () => newMap.remove();
  }, [isInteractive]);

  useEffect(() => {
    map?.setStyle(createBaseMapStyle(colorScheme));
  }, [map, colorScheme]);

  useEffect(() => {
    if (map) {
      reportViewport(map);
    }
  }, [map, padding.top, padding.bottom]);

  useImperativeHandle<MapViewHandle | null, MapViewHandle | null>(
    ref,
    () => map && createMapHandle(map, padding),
    [map, padding],
  );

  return (
    <View style={style} testID="map">
      <div ref={containerRef} className="map-container" />
      <div
        className="map-attribution"
        style={{ left: padding.left, bottom: padding.bottom }}
      />
      {map && <MapContext value={map}>{children}</MapContext>}
    </View>
  );
}
