import { z } from 'zod';

import {
  latitudeSchema,
  longitudeSchema,
} from '../../common/common.schemas.js';
import { createLineSchema } from '../../common/text.schemas.js';
import { LIMITS } from '../../config/limits.js';
import { StartupError } from '../../errors/startup-error.js';
import type { SimpleGeometry } from '../geometry.js';
import { toSearchText } from '../search-text.js';

/** Compared without regard to case. */
const NAME_PROPERTIES = ['name', 'name:en', 'name_en', 'title'];
/** Values of OpenStreetMap's `place` tag. */
const NEIGHBOURHOOD_TAGS = new Set(['neighbourhood', 'quarter', 'suburb']);

const positionSchema = z.tuple([longitudeSchema, latitudeSchema], z.number());
const lineSchema = z.array(positionSchema).min(2);
const polygonSchema = z.array(z.array(positionSchema).min(3)).min(1);

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({
    type: z.literal('MultiPoint'),
    coordinates: z.array(positionSchema).min(1),
  }),
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({
    type: z.literal('MultiLineString'),
    coordinates: z.array(lineSchema).min(1),
  }),
  z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
  z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(polygonSchema).min(1),
  }),
]);

const featureSchema = z.object({
  type: z.literal('Feature'),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.unknown().optional(),
});
type RawFeature = z.infer<typeof featureSchema>;

const documentSchema = z.union([
  z
    .object({ features: z.array(featureSchema) })
    .transform(({ features }) => features),
  z.array(featureSchema),
  featureSchema.transform(feature => [feature]),
]);

const nameSchema = createLineSchema(LIMITS.maxPlaceNameLength);

export interface NamedFeature {
  name: string;
  kind: 'neighbourhood' | 'landmark';
  geometry: SimpleGeometry;
}

export interface ParsedGeoJson {
  features: NamedFeature[];
  /** One sentence for each feature that cannot become a place. */
  skipMessages: string[];
}

/** Removes a byte order mark. Windows PowerShell saves text as UTF-16. */
function decodeText(content: Buffer): string {
  const isUtf16 = content[0] === 0xff && content[1] === 0xfe;
  try {
    return new TextDecoder(isUtf16 ? 'utf-16le' : 'utf-8', {
      fatal: true,
    }).decode(content);
  } catch {
    throw new StartupError(
      'The file is not UTF-8 text. Save it as GeoJSON in UTF-8.',
    );
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new StartupError(
      `The file is not valid JSON: ${(error as Error).message}`,
    );
  }
}

function findName({ properties }: RawFeature): string | undefined {
  const entries = Object.entries(properties ?? {});
  return NAME_PROPERTIES.map(
    property => entries.find(([key]) => key.toLowerCase() === property)?.[1],
  ).find(
    (value): value is string =>
      typeof value === 'string' && toSearchText(value) !== '',
  );
}

function describeGeometryError({ issues }: z.ZodError): string {
  const isOutOfRange = issues.some(
    issue => 'origin' in issue && issue.origin === 'number',
  );
  return isOutOfRange
    ? 'has a coordinate out of range; export it as longitude and latitude in WGS 84 (EPSG:4326)'
    : 'has no valid point, line or polygon';
}

/** Returns the feature, or the reason to skip it. */
function parseFeature(feature: RawFeature): NamedFeature | string {
  const rawName = findName(feature);
  if (rawName === undefined) {
    return `has none of the properties ${NAME_PROPERTIES.join(', ')}`;
  }
  const name = nameSchema.safeParse(rawName);
  if (!name.success) {
    return `has an unusable name: ${name.error.issues.map(issue => issue.message).join(', ')}`;
  }
  const geometry = geometrySchema.safeParse(feature.geometry);
  if (!geometry.success) {
    return `(${name.data}) ${describeGeometryError(geometry.error)}`;
  }
  const isNeighbourhood = NEIGHBOURHOOD_TAGS.has(
    String(feature.properties?.place),
  );
  return {
    name: name.data,
    kind: isNeighbourhood ? 'neighbourhood' : 'landmark',
    geometry: geometry.data,
  };
}

/** Throws a `StartupError` when `content` is not GeoJSON with features. */
export function parseGeoJson(content: Buffer): ParsedGeoJson {
  const document = documentSchema.safeParse(parseJson(decodeText(content)));
  if (!document.success) {
    throw new StartupError(
      'The file is not a GeoJSON FeatureCollection or Feature. Each place must be a Feature with a "name" property.',
    );
  }
  const results = document.data.map(parseFeature);
  return {
    features: results.filter(result => typeof result !== 'string'),
    skipMessages: results.flatMap((result, index) =>
      typeof result === 'string' ? `Feature ${index + 1} ${result}.` : [],
    ),
  };
}
