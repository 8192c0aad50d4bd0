import { Injectable } from '@nestjs/common';
import { type RawBuilder, sql } from 'kysely';

import type { Coordinate } from '../common/common.schemas.js';
import { Database } from '../database/database.js';
import { toPoint } from '../database/expressions.js';
import type { PlaceKind } from '../database/tables.generated.js';
import {
  type Bounds,
  getBoundsAround,
  isInBounds,
  selectDistanceM,
  splitAtAntimeridian,
} from './bounds.js';
import { HAS_POLYGON, selectVisiblePlaces } from './place.query.js';

/** No city is named from farther away, and none has a larger radius. */
export const MAX_CITY_DISTANCE_M = 30_000;
/** The bundled coastlines are coarse: a coastal point can lie this far outside its state. */
const MAX_STATE_DISTANCE_DEGREES = 0.1;

export interface NearbyPlace {
  id: string;
  kind: PlaceKind;
  name: string;
  searchName: string;
  context: string;
  searchContext: string;
  countryCode: string | null;
  radiusM: number;
  /** To the polygon or line, if the place has one: 0 inside a polygon. */
  distanceM: number;
}

const NEARBY_PLACE_COLUMNS = sql`
  places.id, places.kind, places.name, places.search_name, places.context,
  places.search_context, places.country_code, places.radius_m
`;

function overlapsBounds(bounds: Bounds): RawBuilder<unknown> {
  const boxTests = splitAtAntimeridian(bounds).map(
    ({ west, south, east, north }) =>
      sql`places.shape && ST_MakeEnvelope(${west}, ${south}, ${east}, ${north}, 4326)`,
  );
  return sql`(${sql.join(boxTests, sql` OR `)})`;
}

/** Finds the places at and around a coordinate. */
@Injectable()
export class SurroundingsRepository {
  constructor(private readonly database: Database) {}

  /** Returns the state and its country, or nothing at sea. */
  async listRegions(coordinate: Coordinate): Promise<NearbyPlace[]> {
    const point = toPoint(coordinate);
    const { rows } = await sql<NearbyPlace>`
      WITH nearest_state AS (
        SELECT id, country_code FROM places
        WHERE kind = 'state' AND ST_DWithin(shape, ${point}, ${MAX_STATE_DISTANCE_DEGREES})
        ORDER BY ST_Distance(shape, ${point}) LIMIT 1
      )
      SELECT ${NEARBY_PLACE_COLUMNS}, 0 AS distance_m
      FROM nearest_state JOIN places USING (country_code)
      WHERE places.kind IN ('country', 'state')
        AND (places.kind = 'country' OR places.id = nearest_state.id)
      ORDER BY places.kind DESC
    `.execute(this.database.query);
    return rows;
  }

  /**
   * Returns the nearby cities and neighbourhoods, without those across a border. The data lists
   * overseas territories as countries, so a state with no city of its country keeps its own.
   */
  async listSettlements(
    coordinate: Coordinate,
    state?: NearbyPlace,
  ): Promise<NearbyPlace[]> {
    const distanceM = selectDistanceM(
      coordinate,
      sql`places.lat`,
      sql`places.lng`,
    );
    const isOnSameSide = state
      ? sql`CASE WHEN EXISTS (SELECT FROM nearby WHERE country_code = ${state.countryCode})
          THEN country_code = ${state.countryCode}
          ELSE ST_DWithin((SELECT shape FROM places WHERE id = ${state.id}), point, 0.01)
        END`
      : sql`true`;
    const { rows } = await sql<NearbyPlace>`
      WITH nearby AS (
        SELECT ${NEARBY_PLACE_COLUMNS}, ${distanceM} AS distance_m, ST_Point(lng, lat, 4326) AS point
        FROM places
        WHERE kind IN ('city', 'neighbourhood') AND NOT ${HAS_POLYGON}
          AND ${isInBounds('places', getBoundsAround(coordinate, MAX_CITY_DISTANCE_M))}
          AND ${distanceM} <= ${MAX_CITY_DISTANCE_M}
      )
      SELECT ${NEARBY_PLACE_COLUMNS}, distance_m FROM nearby AS places
      WHERE ${isOnSameSide}
      ORDER BY distance_m / radius_m, id
    `.execute(this.database.query);
    return rows;
  }

  async listImportedPlaces(
    coordinate: Coordinate,
    maxDistanceM: number,
  ): Promise<NearbyPlace[]> {
    const point = toPoint(coordinate);
    const { rows } = await sql<NearbyPlace>`
      SELECT ${NEARBY_PLACE_COLUMNS}, distance_m
      FROM places, ST_Distance(shape::geography, ${point}::geography, false) AS distance_m
      WHERE import_key IS NOT NULL
        AND ${overlapsBounds(getBoundsAround(coordinate, maxDistanceM))}
        AND distance_m <= ${maxDistanceM}
      ORDER BY distance_m, id
    `.execute(this.database.query);
    return rows;
  }

  findCommunityPlace(
    coordinate: Coordinate,
    maxDistanceM: number,
    viewerId: string,
  ): Promise<{ name: string; distanceM: number } | undefined> {
    const distanceM = selectDistanceM(
      coordinate,
      sql`first_post.lat`,
      sql`first_post.lng`,
    );
    return selectVisiblePlaces(this.database.query, viewerId)
      .select(distanceM.as('distanceM'))
      .where('places.kind', '=', sql.lit('community'))
      .where(isInBounds('places', getBoundsAround(coordinate, maxDistanceM)))
      .where(distanceM, '<=', maxDistanceM)
      .orderBy('distanceM')
      .limit(1)
      .executeTakeFirst();
  }
}
