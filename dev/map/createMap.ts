import 'maplibre-gl/dist/maplibre-gl.css';
import './map.css';

import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';

setWorkerUrl(workerUrl);

/** Creates a north-up map without a style. Its container is `aria-busy` until it is fully drawn. */
export function createMap(
  container: HTMLElement,
  isInteractive: boolean,
): MapLibreMap {
  const map = new MapLibreMap({
    container,
    interactive: isInteractive,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    fadeDuration: 0,
    trackResize: false,
    locale: { 'Map.Title': 'Street map' },
  });
  map.touchZoomRotate.disableRotation();

  container.ariaBusy = 'true';
  map.on('render', () => {
    container.ariaBusy = 'true';
  });
  map.on('idle', () => {
    container.ariaBusy = 'false';
  });

  // A screen under the top of the stack has no size in a browser. On a phone it keeps its viewport.
  const resizeObserver = new ResizeObserver(() => {
    const { clientWidth, clientHeight } = container;
    const canvas = map.getCanvas();
    const isResized =
      clientWidth !== canvas.clientWidth ||
      clientHeight !== canvas.clientHeight;
    if (clientWidth > 0 && isResized) {
      map.resize();
    }
  });
  resizeObserver.observe(container);
  map.on('remove', () => resizeObserver.disconnect());
  return map;
}
