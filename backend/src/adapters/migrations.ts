import { sql } from 'drizzle-orm';
import { type MigrationMeta, readMigrationFiles } from 'drizzle-orm/migrator';
import type { Db } from '../core/database';
import { MIGRATIONS_DIR } from '../core/package-paths';
import type { Settings } from '../core/services';
import { StartError, wrongMode } from '../core/start-error';

export const MIGRATIONS = { migrationsFolder: MIGRATIONS_DIR };

export interface OpenOptions {
  /** A database of the other kind is refused. */
  mode?: Settings['mode'];
  /** Leaves an older database as it is, as a backup before an upgrade must. */
  migrate?: false;
}

async function hasTable(db: Db, name: string): Promise<boolean> {
  return (await db.execute(sql`select 1 where to_regclass(${name}) is not null`)).rows.length > 0;
}

/** The time stamps that name the migrations this database has had, oldest first. */
export async function appliedMigrations(db: Db): Promise<number[]> {
  if (!(await hasTable(db, 'drizzle.__drizzle_migrations'))) return [];
  const { rows } = await db.execute(sql`select created_at from drizzle.__drizzle_migrations order by created_at`);
  return rows.map((row) => Number(row.created_at));
}

/** This release's migrations, split at those applied. Refuses data that has had one this release does not know. */
export function splitMigrations(applied: number[], subject: string): { done: MigrationMeta[]; due: MigrationMeta[] } {
  const known = readMigrationFiles(MIGRATIONS);
  if (applied.some((stamp, index) => stamp !== known[index]?.folderMillis)) throw newerRelease(subject);
  return { done: known.slice(0, applied.length), due: known.slice(applied.length) };
}

export function newerRelease(subject: string): StartError {
  return new StartError(
    `This ${subject} comes from a newer release of Event Companion. Nothing was changed. Install that release or a later one.`,
  );
}

/** Only reads, so that a database that is refused is left as it was. */
export async function checkBeforeMigrating(db: Db, { mode }: OpenOptions): Promise<void> {
  splitMigrations(await appliedMigrations(db), 'database');
  if (!mode || !(await hasTable(db, 'public.chapter'))) return;
  const { rows } = await db.execute(sql`select 1 from chapter where mode <> ${mode}`);
  if (rows.length > 0) throw wrongMode(mode);
}
