import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

interface RowsResult extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>;
}

/** A handle for queries, the same on both engines and inside or outside a transaction. */
export type Db = Omit<PgDatabase<RowsResult>, 'transaction'>;

export interface Database {
  db: Db;
  /** For urgent requests: connections of their own on PostgreSQL, and the front of the queue on the embedded engine. */
  urgentDb: Db;
  /** Runs at READ COMMITTED. On the embedded engine, using the outer handle meanwhile would wait for ever. */
  transaction<T>(work: (tx: Db) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

/**
 * A query built once per connection. Building costs Drizzle more than running costs PostgreSQL, so the queries that
 * every request or a rush depends on are declared through this. The name must be unique in the server.
 */
export function prepared<Query>(name: string, build: (db: Db) => { prepare(name: string): Query }): (db: Db) => Query {
  const built = new WeakMap<Db, Query>();
  return (db) => {
    const query = built.get(db) ?? build(db).prepare(name);
    built.set(db, query);
    return query;
  };
}

/** The SQLSTATE of a failed query, or the system's code for a failed connection. */
export function errorCode(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  return errorCode(error.cause) ?? ('code' in error && typeof error.code === 'string' ? error.code : undefined);
}

export function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause instanceof Error ? rootCause(error.cause) : error;
}

export const UNIQUE_VIOLATION = '23505';
export const DEADLOCK = '40P01';

/** The row that an insert or an update by key must have returned. */
export function only<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('The query returned no row.');
  return row;
}
