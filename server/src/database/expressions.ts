import { type Expression, sql } from 'kysely';

import type { Coordinate } from '../common/common.schemas.js';

/** `count(*)` as a number. node-postgres returns the native bigint as a string. */
export const ROW_COUNT = sql<number>`count(*)::integer`;

/** Matches `column` against a list with one parameter. Unlike `IN`, it accepts an empty list. */
export function isAnyUuid(
  column: string,
  ids: readonly string[],
): Expression<boolean> {
  return sql<boolean>`${sql.ref(column)} = ANY(${ids}::uuid[])`;
}

/**
 * True when `column` contains `text`, ignoring case and accents. A `gin_trgm_ops` index on
 * `fold_text(column)` serves it.
 */
export function containsText(
  column: string,
  text: string,
): Expression<boolean> {
  // Escaped after folding, which can itself produce a wildcard from a full-width one.
  const escapedText = sql`regexp_replace(fold_text(${text}), '([\\\\%_])', '\\\\\\1', 'g')`;
  return sql<boolean>`fold_text(${sql.ref(column)}) LIKE '%' || ${escapedText} || '%'`;
}

export function toPoint({ lat, lng }: Coordinate): Expression<unknown> {
  return sql`ST_Point(${lng}, ${lat}, 4326)`;
}
