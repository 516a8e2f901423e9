import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import pg from 'pg';
import { openInMemory } from '../src/adapters/embedded-database';
import { openPostgres } from '../src/adapters/postgres-database';
import type { Database } from '../src/core/database';

export type Engine = 'postgres' | 'embedded';

/** Races need real PostgreSQL: the embedded engine has one connection and hides them all. */
export const hasPostgres = Boolean(process.env.TEST_POSTGRES_URL);

/** Makes an empty database in a throwaway cluster and returns its address. */
export async function createDatabase(clusterUrl = process.env.TEST_POSTGRES_URL ?? ''): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(clusterUrl);
  await admin.connect();
  await admin.query(`create database ${name}`).finally(() => admin.end());
  return clusterUrl.replace(/\w+$/, name);
}

/** A new, migrated database: on the engine asked for, else on `TEST_ENGINE`, else on PostgreSQL where it is installed. */
export async function openTestDatabase(engine = process.env.TEST_ENGINE as Engine | undefined): Promise<Database> {
  if (engine === 'postgres' || (!engine && hasPostgres)) return openPostgres(await createDatabase());
  const snapshot = process.env.TEST_EMBEDDED_SNAPSHOT;
  return openInMemory(snapshot ? new Blob([await readFile(snapshot)]) : undefined);
}
