import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Route } from '@event-companion/contract';
import { sql } from 'drizzle-orm';
import type { Db } from '../src/core/database';
import type { CallInput } from './person';

export const FIXTURES_DIR = fileURLToPath(new URL('../../fixtures', import.meta.url));

export const FILES = { dataDir: 'data-dir.tar.br', backup: 'backup.tar.gz', facts: 'facts.json' };

type Rows = Record<string, object[]>;

/** What the release that made a fixture knew about it. Later code must still read facts of every earlier shape. */
export interface Facts {
  madeAt: string;
  rows: Rows;
  /** Reads that succeeded. */
  reads: { route: Route; token: string; input: CallInput<Route> }[];
  eventId: string;
  /** Registered, and not yet checked in. */
  guest: { token: string; qrToken: string };
  document: { url: string; text: string };
  /** The browser storage of a door volunteer who has a credential, and has seen `guest` while offline. */
  device: { storage: { name: string; value: string }[]; shortCode: string };
}

export interface FormatFixture {
  name: string;
  dataDir: string;
  backup: string;
  facts: Facts;
}

export function formatFixtures(): FormatFixture[] {
  const folders = readdirSync(FIXTURES_DIR, { withFileTypes: true }).filter((entry) => entry.isDirectory());
  return folders.map(({ name }) => ({
    name,
    dataDir: join(FIXTURES_DIR, name, FILES.dataDir),
    backup: join(FIXTURES_DIR, name, FILES.backup),
    facts: JSON.parse(readFileSync(join(FIXTURES_DIR, name, FILES.facts), 'utf8')) as Facts,
  }));
}

/** Every row of every table, read apart from the code that backs up and restores. */
export async function allRows(db: Db): Promise<Rows> {
  await db.execute(sql`set local timezone = 'UTC'`);
  const tables = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  const rows: Rows = {};
  for (const { name } of tables.rows) {
    const found = await db.execute<{ row: object }>(sql`select to_jsonb(t) as row from ${sql.identifier(name)} t`);
    rows[name] = found.rows.map(({ row }) => row);
  }
  return rows;
}
