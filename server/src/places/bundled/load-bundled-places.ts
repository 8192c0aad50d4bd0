import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../database/database.js';
import { runWithoutIndexes } from '../../database/run-without-indexes.js';
import { toSearchText } from '../search-text.js';
import type { BundledPlace } from './bundled-place.js';
import { readCountries, readStates } from './read-regions.js';
import { readSettlements } from './read-settlements.js';

/**
 * Sends a column as one tab-separated text, which is several times faster than an array parameter.
 * The bundled data has no tabs.
 */
function selectColumn<Row>(
  rows: Row[],
  getValue: (row: Row) => string | number | boolean | undefined,
): RawBuilder<unknown> {
  return sql`string_to_table(${rows.map(getValue).join('\t')}, E'\t')`;
}

async function insertPlaces(
  database: Database,
  places: BundledPlace[],
): Promise<void> {
  await sql`
    INSERT INTO places (
      id, kind, name, search_name, context, search_context, importance, is_prominent,
      lat, lng, radius_m, country_code, bounds, shape
    )
    SELECT
      ${selectColumn(places, place => place.id)}::uuid,
      ${selectColumn(places, place => place.kind)}::place_kind,
      ${selectColumn(places, place => place.name)},
      ${selectColumn(places, place => toSearchText(place.name))},
      ${selectColumn(places, place => place.context)},
      ${selectColumn(places, place => place.searchContext)},
      ${selectColumn(places, place => place.importance)}::real,
      ${selectColumn(places, place => place.isProminent)}::boolean,
      ${selectColumn(places, place => place.lat)}::double precision,
      ${selectColumn(places, place => place.lng)}::double precision,
      ${selectColumn(places, place => place.radiusM)}::integer,
      ${selectColumn(places, place => place.countryCode)},
      nullif(string_to_array(${selectColumn(places, place => place.bounds?.join())}, ','), '{}')::double precision[],
      ST_GeomFromWKB(nullif(decode(${selectColumn(places, place => place.shape?.toString('hex'))}, 'hex'), ''), 4326)
  `.execute(database.query);
}

function listAliasRows({ id, name, aliases }: BundledPlace) {
  const otherNames = aliases.filter(alias => alias !== name);
  if (otherNames.length === 0) {
    return [];
  }
  const searchNames = new Set(otherNames.map(toSearchText));
  searchNames.delete('');
  searchNames.delete(toSearchText(name));
  return [...searchNames].map(searchName => ({ searchName, id }));
}

async function insertAliases(
  database: Database,
  places: BundledPlace[],
): Promise<void> {
  const rows = places.flatMap(listAliasRows);
  await sql`
    INSERT INTO place_aliases (search_name, place_id)
    SELECT ${selectColumn(rows, row => row.searchName)}, ${selectColumn(rows, row => row.id)}::uuid
  `.execute(database.query);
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
    await database.lockKey('bundled-places');
    if (await hasBundledPlaces(database)) {
      return;
    }
    await runWithoutIndexes(database, ['places', 'place_aliases'], async () => {
      const states = await readStates();
      await insertPlaces(database, states);
      const settlements = await readSettlements();
      const countries = await readCountries(states, settlements);
      await insertPlaces(database, countries);
      await insertPlaces(database, settlements);
      await insertAliases(database, [...countries, ...states, ...settlements]);
    });
    await sql`ANALYZE places (kind, search_name, is_prominent, lat, lng, import_key), place_aliases`.execute(
      database.query,
    );
  });
}
