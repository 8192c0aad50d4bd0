import type { ComponentType, ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { BoundingBox, Coordinate } from '../../utils/geoTypes';

export interface MapCamera {
  center: Coordinate;
  /** Web Mercator zoom level: the world is `256 * 2 ** zoom` points wide. */
  zoom: number;
}

export interface MapViewport extends MapCamera {
  /** On phones, the area inside the map's `padding`. */
  bounds: BoundingBox;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewHandle {
  moveCamera(camera: MapCamera, options: { animated: boolean }): void;
  fitBounds(
    bounds: BoundingBox,
    options: { animated: boolean; padding: MapPadding },
  ): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialCamera: MapCamera;
  colorScheme: 'light' | 'dark';
  /** False disables every gesture, for a mini-map. */
  isInteractive: boolean;
  /** The area that overlays cover. The camera centre and the attribution stay inside the rest. */
  padding?: MapPadding;
  style?: StyleProp<ViewStyle>;
  /** Called once when the map is ready, then after each camera movement ends. */
  onViewportChange?: (viewport: MapViewport) => void;
  /** Not called for a press on a marker. */
  onPress?: (coordinate: Coordinate) => void;
  /** `MapMarker`, `MapCircle`, `MapPolygon` and `MapPolyline` elements. */
  children?: ReactNode;
}

export interface MapMarkerProps {
  coordinate: Coordinate;
  /** The fixed frame in points, badges included. Android clips content outside it. */
  size: { width: number; height: number };
  /** The point of the frame that sits on `coordinate`, as fractions of `size`. */
  anchor: { x: number; y: number };
  /** The phone draws a marker as a bitmap, and redraws it when this value changes. */
  appearanceKey: string;
  accessibilityLabel: string;
  zIndex?: number;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (coordinate: Coordinate) => void;
  children: ReactNode;
}

interface StrokeProps {
  strokeColor: string;
  strokeWidth: number;
}

export interface MapCircleProps extends StrokeProps {
  center: Coordinate;
  radiusM: number;
  fillColor: string;
}

export interface MapPolygonProps extends StrokeProps {
  outerRing: Coordinate[];
  holes?: Coordinate[][];
  fillColor: string;
}

export interface MapPolylineProps extends StrokeProps {
  coordinates: Coordinate[];
}

export interface MapComponents {
  MapView: ComponentType<MapViewProps>;
  MapMarker: ComponentType<MapMarkerProps>;
  MapCircle: ComponentType<MapCircleProps>;
  MapPolygon: ComponentType<MapPolygonProps>;
  MapPolyline: ComponentType<MapPolylineProps>;
}
