div.map-container {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

.map-container canvas {
  outline: none;
}

.map-shape {
  position: absolute;
  inset: 0;
  z-index: -1;
  width: 100%;
  height: 100%;
  pointer-events: none;
  fill-rule: evenodd;
  stroke-linecap: round;
  stroke-linejoin: round;
}

/* Below the shapes, which are below the markers. */
.map-container .maplibregl-canvas {
  z-index: -2;
}

.map-attribution {
  position: absolute;
  right: 0;
  container-type: inline-size;
  padding: 3px 12px;
  color: #8a8478;
  font: 8px sans-serif;
  pointer-events: none;
}

.map-attribution::after {
  content: '© OpenStreetMap contributors, Natural Earth';
}

@container (max-width: 120px) {
  .map-attribution::after {
    content: '© OpenStreetMap';
    white-space: nowrap;
  }
}
