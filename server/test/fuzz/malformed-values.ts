import fc from 'fast-check';

import { resolveSchema, type Schema } from './api-operations.js';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const numbers = fc.oneof(
  fc.constantFrom(0, -1, 0.5, 1e-7, 5e-324, 90, -90, 180, -180, 1e21, -1e308),
  fc.constantFrom(2 ** 15, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 2 ** 63),
  fc.double(),
);

export const texts = fc.oneof(
  fc.constantFrom('', ' ', '\0', 'a\0b', '\ud800', 'a\udc00', '\r\n', '\u202e'),
  fc.constantFrom('%', '_', '\\', "'", '"', '{a,b}', 'a & !(b:*', '[', '$1'),
  fc.constantFrom('__proto__', 'İß', 'ﷺ'.repeat(30), '👨‍👩‍👧‍👦'.repeat(30)),
  fc.constantFrom('a'.repeat(5000), `a${'\u0301'.repeat(2000)}`),
  fc.string({ unit: 'binary', maxLength: 30 }),
);

const times = fc.constantFrom(
  '0000-01-01T00:00:00Z',
  '1970-01-01T00:00:00Z',
  '2027-02-30T00:00:00Z',
  '2999-12-31T23:59:59.999999999Z',
  '9999-12-31T23:59:59-23:59',
);

const wrongTypes = fc.oneof(
  fc.constantFrom<unknown>(undefined, null, true, [], {}, [[]], [null]),
  numbers,
  texts,
);

const latitudes = fc.oneof(
  fc.constantFrom(-90, 90, 0, 5e-324, 89.9999999),
  fc.double({ min: -90, max: 90, noNaN: true }),
);
const longitudes = latitudes.map(latitude => latitude * 2);

const boundaries = fc
  .array(fc.tuple(longitudes, latitudes), { minLength: 3, maxLength: 6 })
  .map(ring => ({ type: 'Polygon', coordinates: [[...ring, ring[0]]] }));

/** Well-formed encodings of forged content, for the fields that the server decodes. */
const FORGED_VALUES: Record<string, fc.Arbitrary<unknown>> = {
  bbox: fc
    .tuple(longitudes, latitudes, longitudes, latitudes)
    .map(edges => edges.join(',')),
  boundary: boundaries,
  clusterKey: fc
    .tuple(
      fc.constantFrom('post', 'live', 'event'),
      fc.nat(64),
      fc.oneof(fc.nat(8), fc.maxSafeNat()).map(prefix => prefix.toString(36)),
    )
    .map(parts => parts.join('.')),
  cursor: fc
    .oneof(
      numbers,
      wrongTypes,
      fc.tuple(fc.oneof(times, numbers, texts), fc.constant(NIL_UUID)),
    )
    .map(sortKey =>
      Buffer.from(JSON.stringify(sortKey ?? null)).toString('base64url'),
    ),
  lat: latitudes,
  lng: longitudes,
};

function corruptFile(file: Buffer): fc.Arbitrary<Buffer> {
  const offsets = fc.nat(file.length - 1);
  return fc.oneof(
    offsets.map(length => file.subarray(0, length)),
    offsets.map(offset =>
      Buffer.from(file).fill(0xff, offset, Math.min(offset + 4, file.length)),
    ),
  );
}

function mutateProperty(
  validValue: object,
  properties: Record<string, Schema>,
  realIds: string[],
): fc.Arbitrary<object> {
  return fc
    .constantFrom(...Object.entries(validValue))
    .chain(([name, value]) =>
      mutateValue(
        name,
        resolveSchema(properties[name] ?? {}),
        value,
        realIds,
      ).map(mutatedValue => ({ ...validValue, [name]: mutatedValue })),
    );
}

/** Values that are likely to pass validation, and so to reach the service. */
function mutateWithinType(
  schema: Schema,
  validValue: unknown,
  realIds: string[],
): fc.Arbitrary<unknown> {
  if (Buffer.isBuffer(validValue)) {
    return corruptFile(validValue);
  }
  if (Array.isArray(validValue)) {
    const itemSchema = resolveSchema(schema.items ?? {});
    return fc.oneof(
      fc.array(mutateWithinType(itemSchema, validValue[0], realIds)),
      fc.constant(new Array(10_000).fill(validValue[0])),
    );
  }
  if (typeof validValue === 'object' && validValue) {
    return mutateProperty(validValue, schema.properties ?? {}, realIds);
  }
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  switch (schema.format ?? schema.type) {
    case 'uuid':
      return fc.constantFrom(...realIds, NIL_UUID);
    case 'date-time':
      return times;
    case 'integer':
    case 'number':
      return fc.oneof(numbers, fc.constantFrom(schema.minimum, schema.maximum));
    default:
      return texts;
  }
}

/** Replacements for `validValue`. An array in a query string is a repeated parameter. */
export function mutateValue(
  name: string,
  schema: Schema,
  validValue: unknown,
  realIds: string[],
): fc.Arbitrary<unknown> {
  const withinType = mutateWithinType(schema, validValue, realIds);
  return fc.oneof(
    { arbitrary: FORGED_VALUES[name] ?? withinType, weight: 4 },
    { arbitrary: withinType, weight: 3 },
    { arbitrary: wrongTypes, weight: 2 },
    { arbitrary: fc.constant([validValue, validValue]), weight: 1 },
  );
}
