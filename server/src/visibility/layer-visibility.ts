import { type RawBuilder, sql } from 'kysely';

import { isNotBlocked, type UserRef } from './relations.js';

/** The one rule for who may see a Layer. The query must have `layers` in scope. */
export function isLayerVisible(viewer: UserRef): RawBuilder<boolean> {
  return sql<boolean>`(
    ${isNotBlocked(viewer, 'layers.ownerId')}
    AND (SELECT owners.suspended_at IS NULL FROM users AS owners WHERE owners.id = layers.owner_id)
  )`;
}
