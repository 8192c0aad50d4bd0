import { type Expression, type RawBuilder, sql } from 'kysely';

/** `count(*)` as a number. node-postgres returns the native bigint as a string. */
export const rowCount = sql<number>`count(*)::integer`;

/** Matches `column` against a list with one parameter. Unlike `IN`, it accepts an empty list. */
export function isAnyUuid(
  column: string,
  ids: readonly string[],
): Expression<boolean> {
  return sql<boolean>`${sql.ref(column)} = ANY(${ids}::uuid[])`;
}
