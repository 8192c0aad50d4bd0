import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';

import { Database } from '../../database/database.js';
import type { Rings } from './unwrap-boundary.js';

function selectParts(polygons: Rings[]) {
  const geoJson = JSON.stringify({
    type: 'MultiPolygon',
    coordinates: polygons,
  });
  return sql<{
    geom: string;
  }>`ST_Dump(ST_GeomFromGeoJSON(${geoJson}::text))`.as('parts');
}

@Injectable()
export class BoundariesRepository {
  constructor(private readonly database: Database) {}

  /** Returns the reason that GEOS gives for the first invalid polygon. */
  async findInvalidityReason(polygons: Rings[]): Promise<string | undefined> {
    const row = await this.database.query
      .selectFrom(selectParts(polygons))
      .select(sql<string>`ST_IsValidReason(geom)`.as('reason'))
      .where(sql<boolean>`NOT (ST_IsValidDetail(geom)).valid`)
      .executeTakeFirst();
    return row?.reason;
  }

  /** Merges valid polygons into one MultiPolygon, split at the antimeridian, as hex EWKB. */
  async mergePolygons(polygons: Rings[]): Promise<string> {
    const { geometry } = await this.database.query
      .selectFrom(selectParts(polygons))
      .select(
        sql<string>`ST_Multi(ST_Union(wrap_longitudes(geom)))`.as('geometry'),
      )
      .executeTakeFirstOrThrow();
    return geometry;
  }
}
