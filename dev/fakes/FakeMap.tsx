import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import type {
  MapCamera,
  MapComponents,
  MapMarkerProps,
  MapViewport,
  MapViewProps,
} from '../../src/platform/types/map';
import type { BoundingBox } from '../../src/utils/geoTypes';
import { Listeners } from './Listeners';

const MAP_SIZE_POINTS = 400;
const ZOOM_0_SPAN_DEGREES = (360 * MAP_SIZE_POINTS) / 256;

function createViewport({ center, zoom }: MapCamera): MapViewport {
  const halfSpan = ZOOM_0_SPAN_DEGREES / 2 ** zoom / 2;
  const bounds = {
    west: Math.max(center.lng - halfSpan, -180),
    south: Math.max(center.lat - halfSpan, -85),
    east: Math.min(center.lng + halfSpan, 180),
    north: Math.min(center.lat + halfSpan, 85),
  };
  return { center, zoom, bounds };
}

function fitCamera({ west, south, east, north }: BoundingBox): MapCamera {
  const span = Math.max(east - west, north - south, 0.001);
  return {
    center: { lat: (south + north) / 2, lng: (west + east) / 2 },
    zoom: Math.log2(ZOOM_0_SPAN_DEGREES / span),
  };
}

/** Controls the fake maps of one platform. */
export class FakeMap {
  /** Where the map that moved last is now. */
  viewport: MapViewport | null = null;
  readonly gestureListeners = new Listeners<MapCamera>();

  /** Pans and zooms every interactive map, as the user would. */
  setCamera(camera: MapCamera): void {
    this.gestureListeners.emit(camera);
  }
}

/** Drag a marker with `fireEvent(marker, 'dragEnd', coordinate)`. */
function FakeMapMarker({
  accessibilityLabel,
  onPress,
  onLongPress,
  children,
}: MapMarkerProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      onLongPress={onLongPress}
    >
      {children}
    </Pressable>
  );
}

export function createFakeMapComponents(map: FakeMap): MapComponents {
  /** Press the map with `fireEvent.press(screen.getByTestId('map'), coordinate)`. */
  function FakeMapView({
    ref,
    initialCamera,
    isInteractive,
    style,
    onViewportChange,
    children,
  }: MapViewProps) {
    function moveCamera(camera: MapCamera) {
      map.viewport = createViewport(camera);
      onViewportChange?.(map.viewport);
    }
    const handleReady = useEffectEvent(() => moveCamera(initialCamera));
    const handleGesture = useEffectEvent((camera: MapCamera) => {
      if (isInteractive) {
        moveCamera(camera);
      }
    });

    useImperativeHandle(ref, () => ({
      moveCamera,
      fitBounds: bounds => moveCamera(fitCamera(bounds)),
    }));
    useEffect(() => {
      handleReady();
      return map.gestureListeners.subscribe(camera => handleGesture(camera));
    }, []);

    return (
      <View testID="map" style={style}>
        {children}
      </View>
    );
  }

  return {
    MapView: FakeMapView,
    MapMarker: FakeMapMarker,
    MapCircle: props => <View testID="map-circle" {...props} />,
    MapPolygon: props => <View testID="map-polygon" {...props} />,
    MapPolyline: props => <View testID="map-polyline" {...props} />,
  };
}
