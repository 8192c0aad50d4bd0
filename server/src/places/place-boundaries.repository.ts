import { Injectable } from '@nestjs/common';
import type { MultiPolygon } from 'geojson';
import { type RawBuilder, sql } from 'kysely';

import { LIMITS } from '../config/limits.js';
import { Database } from '../database/database.js';
import type { PlaceRow } from './place.query.js';

/** The bundled coastlines are coarse, so a state reaches this far into the sea. */
const COAST_MARGIN_DEGREES = 0.05;
/** About 10 cm. Rounding to it also repairs a self-intersection that simplifying has caused. */
const PRECISION_DEGREES = 1e-6;
const INITIAL_TOLERANCE_DEGREES = 1e-5;

/** Adds the margin to the states that `isMember` selects, except where it covers another state. */
function selectRegionShape(isMember: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    WITH members AS (
      SELECT id, ST_SimplifyPreserveTopology(shape, ${COAST_MARGIN_DEGREES / 5}) AS shape
      FROM places WHERE kind = 'state' AND ${isMember}
    ), widened AS (
      SELECT ST_Union(ST_Buffer(part.geom, ${COAST_MARGIN_DEGREES}, 'quad_segs=1')) AS shape
      FROM members, ST_Dump(members.shape) AS part
    )
    SELECT ST_Intersection(
      ST_Difference(widened.shape, coalesce(neighbours.shape, ST_GeomFromText('POLYGON EMPTY', 4326))),
      ST_MakeEnvelope(-180, -90, 180, 90, 4326)
    )
    FROM widened, LATERAL (
      SELECT ST_Union(ST_MakeValid(places.shape)) AS shape FROM places
      WHERE kind = 'state' AND id NOT IN (SELECT id FROM members)
        AND ST_Intersects(widened.shape, places.shape)
    ) AS neighbours
  `;
}

function selectFullShape({ id, kind }: PlaceRow): RawBuilder<unknown> {
  switch (kind) {
    case 'country':
      return selectRegionShape(
        sql`country_code = (SELECT country_code FROM places WHERE id = ${id})`,
      );
    case 'state':
      return selectRegionShape(sql`id = ${id}`);
    default:
      return sql`SELECT shape FROM places WHERE id = ${id}`;
  }
}

@Injectable()
export class PlaceBoundariesRepository {
  constructor(private readonly database: Database) {}

  async findBoundary(placeId: string): Promise<MultiPolygon | undefined> {
    const row = await this.database.query
      .selectFrom('placeBoundaries')
      .select(sql<MultiPolygon>`ST_AsGeoJSON(boundary, 6)::json`.as('boundary'))
      .where('placeId', '=', placeId)
      .executeTakeFirst();
    return row?.boundary;
  }

  /** Stores the place's polygon, simplified with a doubling tolerance until it fits the limit. */
  async insertBoundary(place: PlaceRow): Promise<void> {
    const maxVertexCount = LIMITS.maxBoundaryVertexCount;
    await sql`
      WITH RECURSIVE attempts (shape, tolerance) AS (
        SELECT ST_ReducePrecision((${selectFullShape(place)}), ${PRECISION_DEGREES}),
          ${INITIAL_TOLERANCE_DEGREES}::double precision
        UNION ALL
        SELECT ST_ReducePrecision(ST_MakeValid(ST_Simplify(shape, tolerance)), ${PRECISION_DEGREES}),
          tolerance * 2
        FROM attempts WHERE ST_NPoints(shape) > ${maxVertexCount}
      )
      INSERT INTO place_boundaries (place_id, boundary)
      SELECT ${place.id}, ST_Multi(ST_CollectionExtract(shape, 3))
      FROM attempts WHERE ST_NPoints(shape) <= ${maxVertexCount}
      ON CONFLICT DO NOTHING
    `.execute(this.database.query);
  }
}
