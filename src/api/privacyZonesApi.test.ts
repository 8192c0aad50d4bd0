import { buildPrivacyZone } from '../../test/peopleBuilders';
import { getDistanceM } from '../utils/geo';
import { findPrivacyZone } from './privacyZonesApi';

const center = { lat: 10, lng: 20 };
const point = { lat: 10.002, lng: 20 };
const distanceM = getDistanceM(center, point);

test('a point on a zone’s edge is inside it', () => {
  const zone = buildPrivacyZone({ ...center, radiusM: distanceM });
  expect(findPrivacyZone([zone], point)).toBe(zone);
});

test('a point one metre past the edge is outside', () => {
  const zone = buildPrivacyZone({ ...center, radiusM: distanceM - 1 });
  expect(findPrivacyZone([zone], point)).toBeUndefined();
});

test('a zone reaches across the antimeridian', () => {
  const zone = buildPrivacyZone({ lat: 0, lng: 179.9995, radiusM: 200 });
  expect(findPrivacyZone([zone], { lat: 0, lng: -179.9995 })).toBe(zone);
});
