import { type RawBuilder, sql } from 'kysely';

import type { Coordinate } from '../common/common.schemas.js';
import { LIMITS } from '../config/limits.js';
import { getBoundsAround } from '../places/bounds.js';
import { isLayerVisible } from '../visibility/layer-visibility.js';
import { selectAreas } from './layer-areas.query.js';
import { fromVisiblePosts } from './layer.query.js';
import type { LayerListQuery } from './layers.schemas.js';

type ListName = Exclude<LayerListQuery['list'], 'all'>;

interface ListSource {
  /** Selects the ids of the source's Layers, and possibly others. */
  candidateIds: RawBuilder<unknown>;
  /** Decides for one row of `layers`. */
  isMember: RawBuilder<unknown>;
}

function createExactSource(ids: RawBuilder<unknown>): ListSource {
  return { candidateIds: ids, isMember: sql`layers.id IN (${ids})` };
}

/** A regional Layer is nearby by its boundary; a thematic one by a visible approved post. */
function createNearbySource(
  viewerId: string,
  { lat, lng }: Coordinate,
): ListSource {
  const circle = sql`build_circle(${lat}, ${lng}, ${LIMITS.localRadiusM})`;
  const nearbyAreas = selectAreas(
    getBoundsAround({ lat, lng }, LIMITS.localRadiusM),
  );
  return {
    candidateIds: sql`
      SELECT id FROM layers WHERE boundary && ${circle}
      UNION SELECT layer_id FROM layer_areas WHERE extent && ${circle}`,
    isMember: sql`CASE layers.type
      WHEN 'regional' THEN ST_Intersects(layers.boundary, ${circle})
      ELSE EXISTS (
        SELECT ${fromVisiblePosts(viewerId)}
          AND approved.post_area = ANY(${nearbyAreas})
          AND ST_Intersects(${circle}, ST_Point(posts.lng, posts.lat, 4326))
      )
    END`,
  };
}

function listSources(
  list: ListName,
  viewerId: string,
  origin: Coordinate | undefined,
): ListSource[] {
  const nearby = origin ? [createNearbySource(viewerId, origin)] : [];
  const followed = createExactSource(
    sql`SELECT layer_id FROM layer_follows WHERE follower_id = ${viewerId}`,
  );
  const mine = createExactSource(
    sql`SELECT layer_id FROM layer_moderators WHERE user_id = ${viewerId} AND state = 'active'`,
  );
  return {
    nearby,
    followed: [followed],
    mine: [mine],
    suggested: [followed, mine, ...nearby],
  }[list];
}

interface ListPage {
  list: ListName;
  origin: Coordinate | undefined;
  /** The other conditions on `layers`, the cursor's included. */
  condition: RawBuilder<unknown>;
  rowCount: number;
}

/**
 * True for the first `rowCount` Layers of a list that `GET /layers` offers. OFFSET 0 sorts the
 * candidates first, so that the costly membership test stops once the page is full.
 */
export function isInListPage(
  viewerId: string,
  { list, origin, condition, rowCount }: ListPage,
): RawBuilder<boolean> {
  const sources = listSources(list, viewerId, origin);
  const candidateIds = sql.join(
    sources.map(source => source.candidateIds),
    sql` UNION `,
  );
  const isMember = sql.join(
    sources.map(source => source.isMember),
    sql` OR `,
  );
  const order = sql`ORDER BY follower_count DESC, id DESC`;
  return sql<boolean>`layers.id = ANY(ARRAY(
    SELECT id FROM (
      SELECT id, owner_id, type, boundary, follower_count FROM layers
      WHERE id = ANY(ARRAY(${candidateIds})) AND ${condition} ${order} OFFSET 0
    ) AS layers
    WHERE coalesce((${isMember}) AND ${isLayerVisible(viewerId)}, false)
    ${order} LIMIT ${rowCount}
  ))`;
}
