import { describe, expect, it } from 'vitest';

import {
  buildSquare,
  createTestLayer,
  postLayer,
  postSubmission,
} from '../../../test/factories/layers.js';
import { insertPost } from '../../../test/factories/posts.js';
import { createTestUser } from '../../../test/factories/users.js';
import { startTestServer } from '../../../test/test-server.js';

const server = await startTestServer();
const owner = await createTestUser(server);

/** Builds a closed ring from `lng lat` pairs. */
const parseRing = text => {
  const ring = text.split(', ').map(pair => pair.split(' ').map(Number));
  return [...ring, ring[0]];
};
const buildPolygon = (...rings) => ({
  type: 'Polygon',
  coordinates: rings.map(parseRing),
});

const SQUARE = '10 10, 12 10, 12 12, 10 12';
const BOUNDARIES = {
  square: buildPolygon(SQUARE),
  clockwise: buildPolygon('10 10, 10 12, 12 12, 12 10'),
  triangle: buildPolygon('10 10, 12 10, 10 12'),
  holed: buildPolygon(SQUARE, '10.5 10.5, 11.5 10.5, 11.5 11.5, 10.5 11.5'),
  altitudes: buildPolygon('10 10 5, 12 10 5, 12 12 5, 10 12 5'),
  multipart: {
    type: 'MultiPolygon',
    coordinates: [[parseRing(SQUARE)], [parseRing('20 10, 22 10, 21 12')]],
  },
  crossing: buildPolygon(
    '178 -2, -178 -2, -178 2, 178 2',
    '-179.5 1, -179 1, -179 1.5, -179.5 1.5',
  ),
  beyondEast: buildPolygon('178 -2, 182 -2, 182 2, 178 2'),
  beyondWest: buildPolygon('-182 -2, -178 -2, -178 2, -182 2'),
  polar: buildPolygon('-180 -90, 180 -90, 180 -70, 0 -70, -180 -70'),
};

describe('regional eligibility', () => {
  it.each([
    ['square', 11, 11, 'approved'],
    ['square', 10, 11, 'approved'],
    ['square', 12, 12, 'approved'],
    ['square', 9.999, 11, 'post_outside_layer'],
    ['clockwise', 11, 11, 'approved'],
    ['triangle', 11.9, 11.9, 'post_outside_layer'],
    ['holed', 10.2, 10.2, 'approved'],
    ['holed', 11, 11, 'post_outside_layer'],
    ['altitudes', 11, 11, 'approved'],
    ['multipart', 11, 21, 'approved'],
    ['multipart', 11, 16, 'post_outside_layer'],
    ['crossing', 0, 179, 'approved'],
    ['crossing', 0, -179, 'approved'],
    ['crossing', 1.2, -179.2, 'post_outside_layer'],
    ['crossing', 1, 0, 'post_outside_layer'],
    ['beyondEast', 0, -179, 'approved'],
    ['beyondEast', 0, -177, 'post_outside_layer'],
    ['beyondWest', 0, 179, 'approved'],
    ['polar', -80, 45, 'approved'],
  ])('%s at (%d, %d) gives %s', async (name, lat, lng, expectedResult) => {
    const layer = await createTestLayer(owner, { boundary: BOUNDARIES[name] });
    const post = await insertPost(server, owner, { lat, lng });
    const { body } = await postSubmission(owner, layer, post);
    expect(body.state ?? body.code).toBe(expectedResult);
  });
});

describe('the bbox of a Layer', () => {
  it.each([
    ['multipart', [10, 10, 22, 12]],
    ['beyondEast', [178, -2, -178, 2]],
    ['polar', [-180, -90, 180, -70]],
  ])('encloses the %s boundary', async (name, expectedBbox) => {
    const layer = await createTestLayer(owner, { boundary: BOUNDARIES[name] });
    expect(layer.bbox).toEqual(expectedBbox);
  });
});

describe('an unusable boundary', () => {
  const selfIntersecting = buildPolygon('10 10, 11 11, 11 10, 10 11');
  const openRing = parseRing(SQUARE).slice(0, -1);
  const longRing = Array.from({ length: 10_001 }, () => [10, 10]);

  it.each([
    ['crosses itself', selfIntersecting, 'boundary_self_intersecting'],
    ['is open', { type: 'Polygon', coordinates: [openRing] }, 'boundary_open'],
    ['has two corners', buildPolygon('10 10, 11 11'), 'boundary_invalid'],
    ['has no area', buildPolygon('10 10, 10 10, 10 10'), 'boundary_invalid'],
    [
      'circles a pole',
      buildPolygon('0 80, 120 80, -120 80'),
      'boundary_invalid',
    ],
    [
      'has a hole outside it',
      buildPolygon(SQUARE, '20 10, 22 10, 21 12'),
      'boundary_invalid',
    ],
    [
      'has too many vertices',
      { type: 'Polygon', coordinates: [longRing] },
      'boundary_too_large',
    ],
    ['passes a pole', buildSquare(89, 0, 2), 'invalid_request'],
  ])('is refused when it %s', async (_description, boundary, expectedCode) => {
    const response = await postLayer(owner, { boundary });
    expect(response.body.code).toBe(expectedCode);
  });

  it('stores no Layer', async () => {
    const user = await createTestUser(server);
    await postLayer(user, { boundary: selfIntersecting });
    expect((await user.api.get('/layers?list=mine')).body.items).toEqual([]);
  });
});
