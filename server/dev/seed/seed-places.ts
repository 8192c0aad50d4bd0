import { readFile } from 'node:fs/promises';

import { Database } from '../../src/database/database.js';
import { importPlaces } from '../../src/places/import/import-places.js';
import { parseGeoJson } from '../../src/places/import/parse-geojson.js';
import type { SeedContext } from './seed-context.js';

/** Parks, streets and neighbourhoods of the demo area. © OpenStreetMap contributors, ODbL. */
const DEMO_PLACES_URL = new URL('demo-places.geojson', import.meta.url);

export async function seedPlaces({ app }: SeedContext): Promise<void> {
  const { features } = parseGeoJson(await readFile(DEMO_PLACES_URL));
  await importPlaces(app.get(Database), features);
}
