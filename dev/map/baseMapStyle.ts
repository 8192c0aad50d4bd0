import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';

const LIGHT_PALETTE = {
  water: '#CFE4F2',
  land: '#F4F0E9',
  border: '#D9D0C2',
  park: '#D3E9C9',
  building: '#EAE4DA',
  road: '#FFFFFF',
  label: '#857A6C',
};

const DARK_PALETTE: typeof LIGHT_PALETTE = {
  water: '#0A1119',
  land: '#1A1D23',
  border: '#3A404B',
  park: '#1B3024',
  building: '#22262E',
  road: '#323742',
  label: '#8B93A1',
};

const MAJOR_ROAD_CLASSES = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
];
const MINOR_ROAD_CLASSES = [
  'street',
  'street_limited',
  'link',
  'motorway_link',
  'pedestrian',
];

function matchClasses(classes: string[]): ExpressionSpecification {
  return ['in', ['get', 'class'], ['literal', classes]];
}

function selectSourceLayer(sourceLayer: string) {
  return { id: sourceLayer, source: 'base', 'source-layer': sourceLayer };
}

function createRoadLayer(
  classes: string[],
  widthAtZoom15: number,
  color: string,
): LayerSpecification {
  return {
    ...selectSourceLayer('road'),
    id: `road-${classes.join('-')}`,
    type: 'line',
    filter: matchClasses(classes),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': [
        'interpolate',
        ['exponential', 1.7],
        ['zoom'],
        11,
        widthAtZoom15 / 10,
        15,
        widthAtZoom15,
        19,
        widthAtZoom15 * 8,
      ],
    },
  };
}

/** The style has no `glyphs` URL, so MapLibre draws labels with local fonts. */
export function createBaseMapStyle(
  colorScheme: 'light' | 'dark',
): StyleSpecification {
  const palette = colorScheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const labelPaint = {
    'text-color': palette.label,
    'text-halo-color': palette.land,
    'text-halo-width': 1,
  };
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      base: {
        type: 'vector',
        tiles: [`${location.origin}/preview/tiles/{z}/{x}/{y}`],
        maxzoom: 15,
      },
    },
    layers: [
      {
        id: 'ocean',
        type: 'background',
        paint: { 'background-color': palette.water },
      },
      {
        ...selectSourceLayer('country'),
        type: 'fill',
        paint: {
          'fill-color': palette.land,
          'fill-outline-color': palette.border,
        },
      },
      {
        ...selectSourceLayer('landuse'),
        type: 'fill',
        filter: matchClasses(['park', 'pitch', 'grass', 'wood']),
        paint: { 'fill-color': palette.park },
      },
      {
        ...selectSourceLayer('water'),
        type: 'fill',
        paint: { 'fill-color': palette.water },
      },
      {
        ...selectSourceLayer('building'),
        type: 'fill',
        paint: { 'fill-color': palette.building, 'fill-antialias': false },
      },
      createRoadLayer(['path', 'service'], 1.2, palette.road),
      createRoadLayer(MINOR_ROAD_CLASSES, 5, palette.road),
      createRoadLayer(MAJOR_ROAD_CLASSES, 8, palette.road),
      {
        ...selectSourceLayer('road_label'),
        type: 'symbol',
        layout: {
          'symbol-placement': 'line',
          'symbol-spacing': 400,
          'text-field': ['get', 'name'],
          'text-font': ['sans-serif'],
          'text-size': 10,
          'text-padding': 16,
        },
        paint: labelPaint,
      },
      {
        ...selectSourceLayer('place_label'),
        type: 'symbol',
        maxzoom: 14,
        layout: {
          'text-field': ['get', 'name'],
          'text-font': ['sans-serif'],
          'text-size': 10,
          'text-transform': 'uppercase',
          'text-letter-spacing': 0.08,
          'text-max-width': 7,
          'text-padding': 12,
        },
        paint: labelPaint,
      },
    ],
  };
}
