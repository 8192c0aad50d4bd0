import { describe, expect, it } from 'vitest';

import { parseGeoJson } from './parse-geojson.js';

const POINT = { type: 'Point', coordinates: [11.58, 48.14] };

function createFeature(
  properties: object | null,
  geometry: object | null = POINT,
) {
  return { type: 'Feature', properties, geometry };
}

function parseDocument(document: object) {
  return parseGeoJson(Buffer.from(JSON.stringify(document)));
}

const FEATURE = createFeature({ name: 'Café Glück' });

describe('parseGeoJson', () => {
  it.each([
    ['a FeatureCollection', { type: 'FeatureCollection', features: [FEATURE] }],
    ['a bare Feature', FEATURE],
    ['an array of features', [FEATURE]],
    ['an upper-case NAME', createFeature({ NAME: ' Café  Glück ' })],
  ])('reads %s', (_, document) => {
    expect(parseDocument(document).features).toEqual([
      { name: 'Café Glück', kind: 'landmark', geometry: POINT },
    ]);
  });

  it.each(['utf8', 'utf16le'] as const)(
    'reads %s with a byte order mark',
    encoding => {
      const content = Buffer.from(`\ufeff${JSON.stringify(FEATURE)}`, encoding);
      expect(parseGeoJson(content).features).toMatchObject([
        { name: 'Café Glück' },
      ]);
    },
  );

  it.each([
    [createFeature(null), /^Feature 2 has none of the properties name/],
    [createFeature({ name: 'x'.repeat(101) }), /101 graphemes/],
    [createFeature({ name: 'Void' }, null), /\(Void\) has no valid point/],
    [
      createFeature(
        { name: 'Metres' },
        { type: 'Point', coordinates: [1289000, 6130000] },
      ),
      /WGS 84/,
    ],
  ])(
    'skips an unusable feature, and says why: %#',
    (feature, expectedMessage) => {
      expect(parseDocument([FEATURE, feature])).toMatchObject({
        features: [{ name: 'Café Glück' }],
        skipMessages: [expect.stringMatching(expectedMessage)],
      });
    },
  );

  it.each([
    [Buffer.from('{"type":'), /not valid JSON/],
    [Buffer.from(JSON.stringify(FEATURE), 'latin1'), /not UTF-8/],
    [Buffer.from(JSON.stringify(POINT)), /must be a Feature with a "name"/],
  ])(
    'refuses an unusable file, and says why: %#',
    (content, expectedMessage) => {
      expect(() => parseGeoJson(content)).toThrow(expectedMessage);
    },
  );
});
