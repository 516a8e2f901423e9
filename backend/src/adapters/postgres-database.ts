import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Database, Db } from '../core/database';
import { MIGRATIONS_DIR } from '../core/package-paths';

const MIGRATION_LOCK = 4_270_001;
const config = { casing: 'snake_case' } as const;

async function migrateAlone(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    // Closing the connection gives the lock up.
    client.release(true);
  }
}

export async function openPostgres(url: string): Promise<Database & { pool: pg.Pool }> {
  const pool = new pg.Pool({
    connectionString: url,
    max: 16,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 60_000,
  });
  // A dropped connection fails the query that uses it, and the pool replaces it. Unheard, the event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  await migrateAlone(pool);

  // One handle per connection, so that prepared queries are built once inside transactions too.
  const handles = new WeakMap<pg.PoolClient, Db>();

  async function transaction<T>(work: (tx: Db) => Promise<T>): Promise<T> {
    const client = await pool.connect();
    const handle = handles.get(client) ?? (drizzle(client, config) as unknown as Db);
    handles.set(client, handle);
    let broken = false;
    try {
      await client.query('begin');
      const result = await work(handle);
      const { command } = await client.query('commit');
      if (command !== 'COMMIT') throw new Error('The transaction was rolled back after a failed statement.');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return { pool, db: drizzle(pool, config) as unknown as Db, transaction, close: () => pool.end() };
}
