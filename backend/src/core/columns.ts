import { type Column, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { type ExtraConfigColumn, index, type IndexBuilder, timestamp, uuid } from 'drizzle-orm/pg-core';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from these builders */
export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Kept to the millisecond, so that a time survives a trip through a Date and a cursor. Set it from the clock. */
export const time = () => timestamp({ withTimezone: true, precision: 3 });
/* eslint-enable @typescript-eslint/explicit-function-return-type */

/**
 * For a column that can refer to an upload: an address, or a JSON list of items with a `url`. A hash index takes an
 * address of any length, and leaves out the rows that have none.
 */
export function uploadIndex(column: ExtraConfigColumn): IndexBuilder {
  return index().using(column.columnType === 'PgJsonb' ? 'gin' : 'hash', column);
}

/** `column = any(ids)` with one parameter, where `inArray` would take one per id and fail past 65,535. */
export function isAnyOf(column: Column, values: readonly string[] | Placeholder): SQL {
  return sql`${column} = any(${Array.isArray(values) ? sql.param(values) : values})`;
}

export function countWhere(condition: SQL): SQL<number> {
  return sql<number>`(count(*) filter (where ${condition}))::int`;
}

/** Splits rows into inserts that stay under PostgreSQL's limit on parameters. */
export function inBatches<Row>(rows: readonly Row[], size = 1000): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / size) }, (_, index) =>
    rows.slice(index * size, (index + 1) * size),
  );
}
