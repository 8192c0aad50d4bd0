import { sql } from 'kysely';

import type { Database } from '../../database/database.js';
import { toSearchText } from '../search-text.js';
import type { BundledPlace } from './bundled-place.js';
import { readCountries, readStates } from './read-regions.js';
import { readSettlements } from './read-settlements.js';

/** Building these once takes a fraction of the time of updating them row by row. */
const REBUILT_INDEX_NAMES = [
  'places_search_name',
  'places_position',
  'places_prominent_name',
  'places_name_trigrams',
  'place_aliases_search_name',
];

async function insertPlaces(
  database: Database,
  places: BundledPlace[],
): Promise<void> {
  const listValues = (getValue: (place: BundledPlace) => unknown) =>
    places.map(getValue);
  await sql`
    INSERT INTO places (
      id, kind, name, search_name, context, search_context, importance, is_prominent,
      lat, lng, radius_m, country_code, bounds, shape
    )
    SELECT
      unnest(${listValues(place => place.id)}::uuid[]),
      unnest(${listValues(place => place.kind)}::place_kind[]),
      unnest(${listValues(place => place.name)}::text[]),
      unnest(${listValues(place => toSearchText(place.name))}::text[]),
      unnest(${listValues(place => place.context)}::text[]),
      unnest(${listValues(place => place.searchContext)}::text[]),
      unnest(${listValues(place => place.importance)}::real[]),
      unnest(${listValues(place => place.isProminent)}::boolean[]),
      unnest(${listValues(place => place.lat)}::double precision[]),
      unnest(${listValues(place => place.lng)}::double precision[]),
      unnest(${listValues(place => place.radiusM)}::integer[]),
      unnest(${listValues(place => place.countryCode)}::text[]),
      string_to_array(unnest(${listValues(place => place.bounds?.join())}::text[]), ',')::double precision[],
      ST_GeomFromGeoJSON(unnest(${listValues(place => place.shape)}::text[]))
  `.execute(database.query);
}

async function insertAliases(
  database: Database,
  places: BundledPlace[],
): Promise<void> {
  const rows = places.flatMap(({ id, name, aliases }) => {
    const searchNames = new Set(
      aliases.filter(alias => alias !== name).map(toSearchText),
    );
    searchNames.delete('');
    searchNames.delete(toSearchText(name));
    return [...searchNames].map(searchName => ({ searchName, id }));
  });
  await sql`
    INSERT INTO place_aliases (search_name, place_id)
    SELECT unnest(${rows.map(row => row.searchName)}::text[]), unnest(${rows.map(row => row.id)}::uuid[])
  `.execute(database.query);
}

/** Drops the indexes for the duration of `operation`, and creates them again from their definitions. */
async function runWithoutIndexes(
  database: Database,
  operation: () => Promise<void>,
): Promise<void> {
  const { rows: indexes } = await sql<{ definition: string }>`
    SELECT pg_get_indexdef(unnest(${REBUILT_INDEX_NAMES}::regclass[])) AS definition
  `.execute(database.query);
  const indexNames = sql.join(REBUILT_INDEX_NAMES.map(name => sql.id(name)));
  await sql`DROP INDEX ${indexNames}`.execute(database.query);
  await operation();
  for (const { definition } of indexes) {
    await sql.raw(definition).execute(database.query);
  }
}

async function hasBundledPlaces(database: Database): Promise<boolean> {
  const country = await database.query
    .selectFrom('places')
    .select('id')
    .where('kind', '=', 'country')
    .limit(1)
    .executeTakeFirst();
  return country !== undefined;
}

/** Loads the worldwide places, unless they are there. A concurrent call waits for the first. */
export async function loadBundledPlaces(database: Database): Promise<void> {
  await database.runInTransaction(async () => {
    await sql`SELECT pg_advisory_xact_lock(hashtext('bundled_places'))`.execute(
      database.query,
    );
    if (await hasBundledPlaces(database)) {
      return;
    }
    await runWithoutIndexes(database, async () => {
      const states = await readStates();
      await insertPlaces(database, states);
      const settlements = await readSettlements();
      const countries = await readCountries(states, settlements);
      await insertPlaces(database, [...countries, ...settlements]);
      await insertAliases(database, [...countries, ...states, ...settlements]);
    });
    await sql`ANALYZE places, place_aliases`.execute(database.query);
  });
}
