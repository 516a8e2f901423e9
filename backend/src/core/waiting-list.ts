import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  bigserial,
  type ExtraConfigColumn,
  index,
  type PgColumn,
  type PgTable,
  type PgTableExtraConfigValue,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../domains/accounts/tables';
import { time } from './columns';
import type { Context } from './context';

/** The columns of a waiting-list table. `subject` is the id of what people wait for. A domain may add its own. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from the builders
export function waitingColumns(subject: () => AnyPgColumn) {
  return {
    /** Rises with each arrival, so the order holds for people who join in the same millisecond. */
    ticket: bigserial({ mode: 'number' }).primaryKey(),
    subjectId: uuid().notNull().references(subject, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: time().notNull(),
  };
}

type ColumnName = keyof ReturnType<typeof waitingColumns>;

/** The third argument of a waiting list's `pgTable`. */
export function waitingIndexes(table: Record<ColumnName, ExtraConfigColumn>): PgTableExtraConfigValue[] {
  return [uniqueIndex().on(table.userId, table.subjectId), index().on(table.subjectId, table.ticket)];
}

type WaitingTable = PgTable & Record<ColumnName, PgColumn>;

export interface WaitingPlace {
  subjectId: string;
  userId: string;
  /** 1 is next in line. */
  position: number;
}

/** What became of the person whose turn it was: given a place, passed over but still in line, or taken off the list. */
export type Turn = 'admitted' | 'skipped' | 'dropped';

/** First come, first served. Callers hold a lock on the subject while they join or move a list. */
export class WaitingList<Table extends WaitingTable> {
  readonly #table: WaitingTable;

  constructor(table: Table) {
    this.#table = table;
  }

  /** Puts a person at the back. One who already waits keeps their place. `own` fills the domain's own columns. */
  async join(
    context: Context,
    subjectId: string,
    userId: string,
    own: Omit<Table['$inferInsert'], ColumnName>,
  ): Promise<{ position: number; isNew: boolean }> {
    const added = await context.db
      .insert(this.#table)
      .values({ ...own, subjectId, userId, createdAt: context.now })
      .onConflictDoNothing()
      .returning({ ticket: this.#table.ticket });
    return { position: (await this.position(context, subjectId, userId)) ?? 0, isNew: added.length > 0 };
  }

  async position(context: Context, subjectId: string, userId: string): Promise<number | undefined> {
    return (await this.places(context, this.#placeOf(subjectId, userId)))[0]?.position;
  }

  /** The places that match a condition on the table, in order of arrival. */
  places({ db }: Context, condition: SQL | undefined): Promise<WaitingPlace[]> {
    const table = this.#table;
    return db
      .select({
        subjectId: sql<string>`${table.subjectId}`,
        userId: sql<string>`${table.userId}`,
        position: sql<number>`(select count(*)::int from ${table} ahead
          where ahead.subject_id = ${table}.subject_id and ahead.ticket <= ${table}.ticket)`,
      })
      .from(table)
      .where(condition)
      .orderBy(table.ticket);
  }

  /** Returns whether the person was waiting. */
  async leave(context: Context, subjectId: string, userId: string): Promise<boolean> {
    return (await this.remove(context, this.#placeOf(subjectId, userId))).length > 0;
  }

  /** Takes everyone who matches a condition off their lists. */
  async remove({ db }: Context, condition: SQL | undefined): Promise<Table['$inferSelect'][]> {
    return db.delete(this.#table).where(condition).returning();
  }

  /**
   * Offers `free` places (null for no limit) to the people in line, in order. `offer` gives the person the place or
   * says why not. Returns the entries admitted, and the ids of everyone whose position may have changed.
   */
  async moveUp(
    context: Context,
    subjectId: string,
    free: number | null,
    offer: (entry: Table['$inferSelect']) => Promise<Turn> | Turn,
  ): Promise<{ admitted: Table['$inferSelect'][]; affectedIds: string[] }> {
    if (free !== null && free <= 0) return { admitted: [], affectedIds: [] };
    const table = this.#table;
    const line = await context.db
      .select(getTableColumns(table))
      .from(table)
      .where(eq(table.subjectId, subjectId))
      .orderBy(table.ticket);
    const admitted: Table['$inferSelect'][] = [];
    const leaving: unknown[] = [];
    for (const entry of line) {
      if (admitted.length === free) break;
      const turn = await offer(entry);
      if (turn === 'admitted') admitted.push(entry);
      if (turn !== 'skipped') leaving.push(entry.ticket);
    }
    if (leaving.length === 0) return { admitted, affectedIds: [] };
    await this.remove(context, sql`${table.ticket} = any(${sql.param(leaving)})`);
    return { admitted, affectedIds: line.map((entry) => String(entry.userId)) };
  }

  #placeOf(subjectId: string, userId: string): SQL | undefined {
    return and(eq(this.#table.subjectId, subjectId), eq(this.#table.userId, userId));
  }
}
