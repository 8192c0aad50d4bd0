import type { Coordinate } from '../../src/utils/geoTypes';

/** A one-degree grid from 40°S to 40°N, whose points are at least 85 km apart. */
const ROW_COUNT = 80;
const COLUMN_COUNT = 340;
export const LOCATION_COUNT = ROW_COUNT * COLUMN_COUNT;
const LOCATIONS_PER_WORKER = 300;
const METERS_PER_DEGREE = 111_320;

let allocatedCount = 0;

/** Returns a location that no other test of this run uses, so that tests can share a database. */
export function allocateLocation(workerIndex: number): Coordinate {
  const firstIndex = Number(process.env.E2E_FIRST_LOCATION_INDEX);
  const index =
    (firstIndex + workerIndex * LOCATIONS_PER_WORKER + allocatedCount) %
    LOCATION_COUNT;
  allocatedCount += 1;
  return {
    lat: Math.floor(index / COLUMN_COUNT) - (ROW_COUNT - 1) / 2,
    lng: (index % COLUMN_COUNT) - (COLUMN_COUNT - 1) / 2,
  };
}

export function offsetLocation(
  { lat, lng }: Coordinate,
  { northM = 0, eastM = 0 },
): Coordinate {
  return {
    lat: lat + northM / METERS_PER_DEGREE,
    lng: lng + eastM / (METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180)),
  };
}
