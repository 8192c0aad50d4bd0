import { useRef, useState } from 'react';

import type {
  MapCamera,
  MapViewHandle,
  MapViewport,
} from '../../platform/types/map';
import type { BoundingBox } from '../../utils/geoTypes';
import { fitCamera, getViewportSize } from './mapGeometry';

export type MapCameraControls = ReturnType<typeof useMapCamera>;

/** Pass `mapRef` and `setViewport` to the map. `viewport` is null until the map is ready. */
export function useMapCamera() {
  const mapRef = useRef<MapViewHandle>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);

  function moveCamera(camera: MapCamera, { animated } = { animated: true }) {
    mapRef.current?.moveCamera(camera, { animated });
  }

  function showBounds(bounds: BoundingBox, maxZoom?: number) {
    if (viewport) {
      moveCamera(fitCamera(bounds, getViewportSize(viewport), maxZoom));
    }
  }

  return { mapRef, viewport, setViewport, moveCamera, showBounds };
}
