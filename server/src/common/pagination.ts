import { type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';

import {
  createQueryNumberSchema,
  dateInputSchema,
  idSchema,
} from './common.schemas.js';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;
const MAX_CURSOR_LENGTH = 1000;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

function decodeCursor(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    // The sort key schema refuses this.
    return null;
  }
}

/** The `cursor` and `limit` query parameters of a list. A cursor holds the last row's sort key. */
export function createPageQuerySchema<SortKey>(
  sortKeySchema: z.ZodType<SortKey>,
) {
  return z.object({
    cursor: z
      .string()
      .max(MAX_CURSOR_LENGTH)
      .transform(decodeCursor)
      .pipe(sortKeySchema)
      .optional(),
    limit: createQueryNumberSchema(z.int().min(1).max(MAX_PAGE_SIZE)).default(
      DEFAULT_PAGE_SIZE,
    ),
  });
}

/** For lists sorted by a time, with an id to break ties. */
export const pageQuerySchema = createPageQuerySchema(
  z.tuple([dateInputSchema, idSchema]),
);
export type PageQuery = z.infer<typeof pageQuerySchema>;

interface TimeOrder {
  timeColumn: string;
  idColumn: string;
  direction: 'asc' | 'desc';
}

/** Sorts `query` and selects one page, plus one row that tells `buildPage` whether more follow. */
export function paginateByTime<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { timeColumn, idColumn, direction }: TimeOrder,
  { cursor, limit }: PageQuery,
): SelectQueryBuilder<Tables, Table, Row> {
  const time = sql.ref(timeColumn);
  const id = sql.ref(idColumn);
  const firstPage = query
    .orderBy(time, direction)
    .orderBy(id, direction)
    .limit(limit + 1);
  if (!cursor) {
    return firstPage;
  }
  const operator = direction === 'asc' ? sql`>` : sql`<`;
  return firstPage.where(
    sql<boolean>`(${time}, ${id}) ${operator} (${cursor[0]}, ${cursor[1]})`,
  );
}

/** Builds a page from up to `limit + 1` rows. */
export function buildPage<Row, Item>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
  toItem: (row: Row) => Item,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(row => toItem(row)),
    nextCursor:
      lastRow === undefined
        ? null
        : Buffer.from(JSON.stringify(getSortKey(lastRow))).toString(
            'base64url',
          ),
  };
}
