import { createReadStream } from 'node:fs';
import { appendFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { type SQL, sql } from 'drizzle-orm';
import type { MigrationMeta } from 'drizzle-orm/migrator';
import { z } from 'zod';
import type { Db } from '../core/database';
import { StartError } from '../core/start-error';
import { appliedMigrations, splitMigrations } from './migrations';

const BATCH_ROWS = 2000;
/** Signals on their way between processes. */
const TRANSIENT_TABLE = 'socket_io_attachments';

/**
 * A dump is this summary and a file per table. Each line is one row in PostgreSQL's own text form, which both engines
 * read back exactly. Tables are found in the catalogue, so a new one cannot be left out.
 */
export const dumpSummary = z.object({
  migrations: z.array(z.number()),
  rowCounts: z.record(z.string().regex(/^\w+$/), z.number()),
  sequences: z.record(z.string().regex(/^\w+$/), z.string()),
});
export type DumpSummary = z.output<typeof dumpSummary>;

const named = (name: string): SQL => sql`public.${sql.identifier(name)}`;
const fileOf = (directory: string, table: string): string => join(directory, `${table}.jsonl`);

async function select<Column extends string>(db: Db, query: SQL): Promise<Record<Column, string>[]> {
  return (await db.execute(query)).rows as Record<Column, string>[];
}

async function tableNames(db: Db): Promise<string[]> {
  const rows = await select<'name'>(db, sql`select tablename as name from pg_tables where schemaname = 'public'`);
  return rows.map((row) => row.name).sort();
}

/** Whether anyone has used this database. A server that was only started has made just its `chapter` row. */
export async function holdsData(db: Db): Promise<boolean> {
  for (const table of await tableNames(db)) {
    if (table === 'chapter' || table === TRANSIENT_TABLE) continue;
    if ((await select(db, sql`select 1 from ${named(table)} limit 1`)).length > 0) return true;
  }
  return false;
}

async function dumpTable(tx: Db, table: string, file: string): Promise<number> {
  await writeFile(file, '');
  await tx.execute(
    sql`declare dump no scroll cursor for select whole_row::text as line from ${named(table)} whole_row`,
  );
  let count = 0;
  for (let more = true; more;) {
    const rows = await select<'line'>(tx, sql.raw(`fetch ${BATCH_ROWS} from dump`));
    await appendFile(file, rows.map((row) => `${JSON.stringify(row.line)}\n`).join(''));
    count += rows.length;
    more = rows.length === BATCH_ROWS;
  }
  await tx.execute(sql`close dump`);
  return count;
}

/** Writes every table as it was at one instant. It must be the first work of its transaction. */
export async function dumpDatabase(tx: Db, directory: string): Promise<DumpSummary> {
  await tx.execute(sql`set transaction isolation level repeatable read, read only`);
  await tx.execute(sql`set local datestyle = 'ISO'`);
  const summary: DumpSummary = { migrations: await appliedMigrations(tx), rowCounts: {}, sequences: {} };
  for (const table of await tableNames(tx)) {
    if (table !== TRANSIENT_TABLE) summary.rowCounts[table] = await dumpTable(tx, table, fileOf(directory, table));
  }
  const sequences = await select<'name' | 'value'>(
    tx,
    sql`select sequencename as name, last_value::text as value from pg_sequences
        where schemaname = 'public' and last_value is not null`,
  );
  for (const { name, value } of sequences) summary.sequences[name] = value;
  return summary;
}

async function loadTable(tx: Db, table: string, file: string): Promise<number> {
  const stored = await select<'name'>(
    tx,
    sql`select column_name as name from information_schema.columns
        where table_schema = 'public' and table_name = ${table} and is_generated = 'NEVER'`,
  );
  const columns = sql.join(
    stored.map((column) => sql.identifier(column.name)),
    sql`, `,
  );
  const batch: string[] = [];
  const flush = (): Promise<unknown> =>
    tx.execute(sql`
      insert into ${named(table)} (${columns}) overriding system value
      select ${columns} from unnest(array(
        select line::${named(table)} from json_array_elements_text(${`[${batch.splice(0).join()}]`}::text::json) line))`);
  let count = 0;
  for await (const line of createInterface({ input: createReadStream(file) })) {
    count++;
    if (batch.push(line) === BATCH_ROWS) await flush();
  }
  await flush();
  return count;
}

async function runAll(tx: Db, statements: { statement: string }[]): Promise<void> {
  for (const { statement } of statements) await tx.execute(sql.raw(statement));
}

const statementsOf = (migrations: MigrationMeta[]): { statement: string }[] =>
  migrations.flatMap((migration) => migration.sql.map((statement) => ({ statement })));

/** In this order tables go before the sequences that they own. */
const DROP_SCHEMA_OBJECTS = sql`
  select format('drop %s if exists public.%I cascade', case relkind when 'r' then 'table' else 'sequence' end, relname) as statement
  from pg_class where relnamespace = 'public'::regnamespace and relkind in ('r', 'S')
  union all
  select format('drop type if exists public.%I cascade', typname)
  from pg_type where typnamespace = 'public'::regnamespace and typtype = 'e'
  order by statement desc`;

const foreignKeys = (change: SQL): SQL =>
  sql`select ${change} as statement from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`;

/** Replaces all that a migrated database holds: rebuilds the dump's own schema, fills it, and migrates it from there. */
export async function loadDatabase(tx: Db, directory: string, summary: DumpSummary): Promise<void> {
  const { done, due } = splitMigrations(summary.migrations, 'backup');
  await runAll(tx, await select(tx, DROP_SCHEMA_OBJECTS));
  await runAll(tx, statementsOf(done));

  // With the foreign keys off meanwhile, tables load in any order. Putting them back checks every row.
  const addKeys = await select<'statement'>(
    tx,
    foreignKeys(
      sql`format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))`,
    ),
  );
  await runAll(
    tx,
    await select(tx, foreignKeys(sql`format('alter table %s drop constraint %I', conrelid::regclass, conname)`)),
  );
  for (const [table, count] of Object.entries(summary.rowCounts)) {
    if ((await loadTable(tx, table, fileOf(directory, table))) !== count)
      throw new StartError(`The backup is damaged: rows of ${table} are missing. The database was not changed.`);
  }
  await runAll(tx, addKeys);
  for (const [name, value] of Object.entries(summary.sequences))
    await tx.execute(sql`select setval(${`public."${name}"`}::text::regclass, ${value}::text::bigint)`);
  await runAll(tx, statementsOf(due));
  await tx.execute(sql`analyze`);
}
