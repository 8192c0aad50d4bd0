import type { MultiPolygon, Polygon, Position } from 'geojson';

const LITTLE_ENDIAN_MARKER = 1;
const POLYGON_TYPE = 3;
const MULTI_POLYGON_TYPE = 6;

function encodeHeader(type: number, partCount: number): Buffer {
  const header = Buffer.alloc(9);
  header.writeUInt8(LITTLE_ENDIAN_MARKER);
  header.writeUInt32LE(type, 1);
  header.writeUInt32LE(partCount, 5);
  return header;
}

function encodeRing(ring: Position[]): Buffer {
  const buffer = Buffer.alloc(4 + 16 * ring.length);
  let offset = buffer.writeUInt32LE(ring.length);
  for (const [lng = 0, lat = 0] of ring) {
    offset = buffer.writeDoubleLE(lat, buffer.writeDoubleLE(lng, offset));
  }
  return buffer;
}

/** Encodes as a MultiPolygon. PostGIS reads this form many times faster than GeoJSON. */
export function encodeWellKnownBinary(area: Polygon | MultiPolygon): Buffer {
  const polygons =
    area.type === 'Polygon' ? [area.coordinates] : area.coordinates;
  return Buffer.concat([
    encodeHeader(MULTI_POLYGON_TYPE, polygons.length),
    ...polygons.flatMap(rings => [
      encodeHeader(POLYGON_TYPE, rings.length),
      ...rings.map(encodeRing),
    ]),
  ]);
}
