import { searchWords } from '@event-companion/contract/shared/search';
import { and, asc, type Column, desc, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { invalid } from './refusal';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** A list that is always sent whole. */
export function wholeList<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

type KeyValue = string | number | Date;

interface Paging {
  /** Add to the query's conditions. */
  after: SQL | undefined;
  orderBy: SQL[];
  limit: number;
  /** `keyOf` gives a row's values for the columns that order the list. */
  toPage<Row>(rows: Row[], keyOf: (row: Row) => KeyValue[]): Page<Row>;
}

function keySchema(column: Column): z.ZodType<string | number> {
  if (column.dataType === 'date') return z.iso.datetime().regex(/^[12]/);
  if (column.dataType === 'number') return z.int32().or(z.int().refine(() => column.getSQLType().startsWith('big')));
  return column.getSQLType() === 'uuid' ? z.uuid() : z.string().regex(/^[^\0]*$/);
}

function readCursor(cursor: string, columns: Column[]): (string | number)[] {
  try {
    const values = z.array(z.unknown()).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    return columns.map((column, index) => keySchema(column).parse(values[index]));
  } catch {
    throw invalid({ cursor: 'That cursor did not come from this list.' });
  }
}

/** Pages by key, so that rows added meanwhile cause no repeats. The columns together must be unique and not null. */
export function paging(columns: Column[], direction: 'asc' | 'desc', cursor: string | undefined, size = 100): Paging {
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  return {
    after: cursor ? sql`${columns} ${beyond} ${readCursor(cursor, columns)}` : undefined,
    orderBy: columns.map(direction === 'asc' ? asc : desc),
    limit: size + 1,
    toPage(rows, keyOf) {
      const last = rows.length > size ? rows[size - 1] : undefined;
      const nextCursor = last === undefined ? null : Buffer.from(JSON.stringify(keyOf(last))).toString('base64url');
      return { items: rows.slice(0, size), nextCursor };
    },
  };
}

/** Rows whose folded column holds every word of a search, in any order. */
export function matchesSearch(folded: Column, query: string | undefined): SQL | undefined {
  return and(...searchWords(query ?? '').map((word) => sql`strpos(${folded}, ${word}) > 0`));
}
