import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import GoogleMap, {
  type LongPressEvent,
  type MapPressEvent,
  PROVIDER_GOOGLE,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapViewport, MapViewProps } from '../../types/map';
import {
  convertToCoordinate,
  convertToNativeCamera,
  listBoundsPoints,
} from './coordinates';
import {
  findLongPressTarget,
  type LongPressTarget,
  LongPressTargetsContext,
} from './longPressTargets';
import { MAP_STYLES } from './mapStyles';

type CameraCommand = (map: GoogleMap) => void;

/** Resolves to null when the native view is gone, which makes both queries reject. */
async function readViewport(map: GoogleMap): Promise<MapViewport | null> {
  try {
    const [{ center, zoom = 0 }, { northEast, southWest }] = await Promise.all([
      map.getCamera(),
      map.getMapBoundaries(),
    ]);
    const bounds = {
      west: southWest.longitude,
      south: southWest.latitude,
      east: northEast.longitude,
      north: northEast.latitude,
    };
    return { center: convertToCoordinate(center), zoom, bounds };
  } catch {
    return null;
  }
}

export function MapView({
  ref,
  initialCamera,
  colorScheme,
  isInteractive,
  padding,
  style,
  onViewportChange,
  onPress,
  children,
}: MapViewProps) {
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<GoogleMap>(null);
  const isReadyRef = useRef(false);
  const pendingCommandRef = useRef<CameraCommand>(null);
  const [longPressTargets] = useState(() => new Set<LongPressTarget>());
  // iOS moves the camera whenever this prop changes.
  const [firstCamera] = useState(() => convertToNativeCamera(initialCamera));

  useImperativeHandle(ref, () => {
    // The native map drops a command that arrives before it is ready.
    function runWhenReady(command: CameraCommand) {
      if (isReadyRef.current && mapRef.current) {
        command(mapRef.current);
      } else {
        pendingCommandRef.current = command;
      }
    }
    return {
      moveCamera: (camera, { animated }) =>
        runWhenReady(map =>
          animated && !isMotionReduced
            ? map.animateCamera(convertToNativeCamera(camera))
            : map.setCamera(convertToNativeCamera(camera)),
        ),
      fitBounds: (bounds, { animated, padding: edgePadding }) =>
        runWhenReady(map =>
          map.fitToCoordinates(listBoundsPoints(bounds), {
            animated: animated && !isMotionReduced,
            edgePadding,
          }),
        ),
    };
  }, [isMotionReduced]);

  async function reportViewport() {
    if (!isReadyRef.current || !mapRef.current || !onViewportChange) {
      return;
    }
    const viewport = await readViewport(mapRef.current);
    if (viewport) {
      onViewportChange(viewport);
    }
  }

  // A new padding changes the bounds without a camera movement.
  const handlePaddingChange = useEffectEvent(() => void reportViewport());
  useEffect(() => handlePaddingChange(), [padding?.top, padding?.bottom]);

  function handleReady() {
    isReadyRef.current = true;
    if (mapRef.current) {
      pendingCommandRef.current?.(mapRef.current);
      pendingCommandRef.current = null;
    }
    void reportViewport();
  }

  function handlePress({ nativeEvent }: MapPressEvent) {
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(convertToCoordinate(nativeEvent.coordinate));
    }
  }

  async function handleLongPress({ nativeEvent }: LongPressEvent) {
    const press = convertToCoordinate(nativeEvent.coordinate);
    const viewport = mapRef.current && (await readViewport(mapRef.current));
    if (viewport) {
      findLongPressTarget(
        longPressTargets,
        press,
        viewport.zoom,
      )?.onLongPress();
    }
  }

  return (
    <View style={style} pointerEvents={isInteractive ? 'auto' : 'none'}>
      <LongPressTargetsContext value={longPressTargets}>
        <GoogleMap
          ref={mapRef}
          provider={PROVIDER_GOOGLE}
          style={StyleSheet.absoluteFill}
          initialCamera={firstCamera}
          customMapStyle={MAP_STYLES[colorScheme]}
          // Google's own dark scheme would recolour the custom style.
          userInterfaceStyle="light"
          mapPadding={padding}
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          rotateEnabled={false}
          pitchEnabled={false}
          moveOnMarkerPress={false}
          poiClickEnabled={false}
          showsIndoors={false}
          showsMyLocationButton={false}
          toolbarEnabled={false}
          zoomControlEnabled={false}
          onMapReady={handleReady}
          onRegionChangeComplete={() => void reportViewport()}
          onPress={handlePress}
          onLongPress={event => void handleLongPress(event)}
        >
          {children}
        </GoogleMap>
      </LongPressTargetsContext>
    </View>
  );
}
