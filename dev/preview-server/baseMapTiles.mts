import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { VectorTile } from '@mapbox/vector-tile';
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature, Position } from 'geojson';
import { PbfReader } from 'pbf';
import { feature as convertTopology } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { unwrapLongitudes } from '../map/longitudes.mts';

const MODULE_DIRECTORY = path.join(import.meta.dirname, '../../node_modules');
const COUNTRIES_PATH = path.join(
  MODULE_DIRECTORY,
  'world-atlas/countries-10m.json',
);
/** Central San Francisco from OpenStreetMap, at zoom 15 only. Files are named `zoom-x-y.mvt`. */
const STREET_TILE_DIRECTORY = path.join(
  MODULE_DIRECTORY,
  '@mapbox/mvt-fixtures/real-world/sanfrancisco',
);

const MIN_ZOOM_BY_STREET_LAYER = {
  landuse: 10,
  water: 10,
  road: 10,
  place_label: 12,
  building: 14,
  road_label: 14,
};

interface LayerIndex {
  name: string;
  minZoom: number;
  index: GeoJSONVT;
}

let layerIndexes: LayerIndex[] | undefined;

/** world-atlas rings jump across the antimeridian, which a planar renderer draws as a band. */
function unwrapRing(ring: Position[]): Position[] {
  const coordinates = ring.map(([lng = 0, lat = 0]) => ({ lat, lng }));
  const unwrapped = unwrapLongitudes(coordinates, 0).map(({ lat, lng }) => [
    lng,
    lat,
  ]);
  const firstLng = unwrapped.at(0)?.[0] ?? 0;
  const lastLng = unwrapped.at(-1)?.[0] ?? 0;
  const circlesSouthPole = Math.abs(lastLng - firstLng) > 180;
  return circlesSouthPole
    ? [...unwrapped, [lastLng, -90], [firstLng, -90]]
    : unwrapped;
}

function readCountries(): Feature[] {
  const topology = JSON.parse(
    readFileSync(COUNTRIES_PATH, 'utf8'),
  ) as Topology<{ countries: GeometryCollection }>;
  const { features } = convertTopology(topology, topology.objects.countries);
  return features
    .flatMap(({ geometry }) => {
      if (geometry.type === 'MultiPolygon') {
        return geometry.coordinates;
      }
      return geometry.type === 'Polygon' ? [geometry.coordinates] : [];
    })
    .map(rings => ({
      type: 'Feature',
      properties: {},
      geometry: { type: 'Polygon', coordinates: rings.map(unwrapRing) },
    }));
}

function readStreetLayer(layerName: string): Feature[] {
  return readdirSync(STREET_TILE_DIRECTORY).flatMap(fileName => {
    const [zoom = 0, x = 0, y = 0] = path
      .parse(fileName)
      .name.split('-')
      .map(Number);
    const bytes = readFileSync(path.join(STREET_TILE_DIRECTORY, fileName));
    const layer = new VectorTile(new PbfReader(bytes)).layers[layerName];
    return layer
      ? Array.from({ length: layer.length }, (_, index) =>
          layer.feature(index).toGeoJSON(x, y, zoom),
        )
      : [];
  });
}

function indexLayer(
  name: string,
  minZoom: number,
  features: Feature[],
): LayerIndex {
  const index = new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { maxZoom: 15, indexMaxZoom: 0 },
  );
  return { name, minZoom, index };
}

/** Encodes one vector tile of the offline base map. The first call indexes the source data. */
export function renderTile(zoom: number, x: number, y: number): Uint8Array {
  layerIndexes ??= [
    indexLayer('country', 0, readCountries()),
    ...Object.entries(MIN_ZOOM_BY_STREET_LAYER).map(([name, minZoom]) =>
      indexLayer(name, minZoom, readStreetLayer(name)),
    ),
  ];
  const layers = layerIndexes.flatMap(({ name, minZoom, index }) => {
    const tile = zoom >= minZoom ? index.getTile(zoom, x, y) : null;
    return tile ? [[name, tile] as const] : [];
  });
  return fromGeojsonVt(Object.fromEntries(layers), {
    version: 2,
    extent: 4096,
  });
}
