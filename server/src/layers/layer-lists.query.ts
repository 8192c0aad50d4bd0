import { type RawBuilder, sql } from 'kysely';

import type { Coordinate } from '../common/common.schemas.js';
import { LIMITS } from '../config/limits.js';
import { fromVisiblePosts } from './layer.query.js';
import type { LayerListQuery } from './layers.schemas.js';

/** A regional Layer is nearby by its boundary; a thematic one by a visible approved post. */
function selectNearbyIds(viewerId: string, { lat, lng }: Coordinate) {
  const circle = sql`build_circle(${lat}, ${lng}, ${LIMITS.localRadiusM})`;
  return sql`
    SELECT id FROM layers WHERE ST_Intersects(boundary, ${circle})
    UNION ALL
    SELECT layers.id FROM layer_areas
    JOIN layers ON layers.id = layer_areas.layer_id AND layers.type = 'thematic'
    CROSS JOIN LATERAL (
      SELECT ${fromVisiblePosts(viewerId)}
        AND approved.post_area = layer_areas.area
        AND ST_Intersects(${circle}, ST_Point(posts.lng, posts.lat, 4326))
      LIMIT 1
    ) AS nearby_post
    WHERE ST_Intersects(layer_areas.extent, ${circle})`;
}

/** The condition on `layers` for one of the lists that `GET /layers` offers. */
export function isInList(
  list: Exclude<LayerListQuery['list'], 'all'>,
  viewerId: string,
  origin: Coordinate | undefined,
): RawBuilder<boolean> {
  const nearby = origin ? [selectNearbyIds(viewerId, origin)] : [];
  const followed = sql`SELECT layer_id FROM layer_follows WHERE follower_id = ${viewerId}`;
  const mine = sql`SELECT layer_id FROM layer_moderators WHERE user_id = ${viewerId} AND state = 'active'`;
  const sources = {
    nearby,
    followed: [followed],
    mine: [mine],
    suggested: [...nearby, followed, mine],
  }[list];
  return sql<boolean>`layers.id = ANY(ARRAY(${sql.join(sources, sql` UNION ALL `)}))`;
}
