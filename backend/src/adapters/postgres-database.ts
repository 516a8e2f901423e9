import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { type Database, type Db, errorCode } from '../core/database';
import { giveWay } from '../core/right-of-way';
import { StartError } from '../core/start-error';
import { checkBeforeMigrating, MIGRATIONS, type OpenOptions } from './migrations';

const MIGRATION_LOCK = 4_270_001;
/** PostgreSQL compiles any query that looks costly, anew each time, which takes longer than running a door list. */
export const CONNECTION_SET_UP = 'set jit = off';
/** More would not be faster, and each turn of the event loop, which a scan waits for, could bring a reply on every one. */
const CONNECTIONS = { ordinary: 8, urgent: 6 };
const config = { casing: 'snake_case' } as const;

async function migrateAlone(pool: pg.Pool, options: OpenOptions): Promise<void> {
  const client = await (async () => pool.connect())().catch((error: Error) => {
    const reason = error.message || errorCode(error);
    throw new StartError(`PostgreSQL cannot be opened: ${reason}. Check DATABASE_URL or --database-url.`);
  });
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    const db = drizzle(client);
    await checkBeforeMigrating(db as unknown as Db, options);
    if (options.migrate !== false) await migrate(db, MIGRATIONS);
  } finally {
    // Closing the connection gives the lock up.
    client.release(true);
  }
}

function openPool(url: string, max: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 60_000,
    keepAlive: true,
    onConnect: (client) => client.query(CONNECTION_SET_UP),
  });
  // A dropped connection fails the query that uses it, and the pool replaces it. Unheard, the event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

/** Its replies wait while a scan is under way, which keeps the work that follows from them out of the scan's turns. */
function ordinaryHandle(connection: pg.Pool | pg.PoolClient): Db {
  const query = (text: pg.QueryConfig, values: unknown[]): Promise<pg.QueryResult> =>
    connection.query(text, values).finally(giveWay);
  return drizzle({ query } as pg.Pool, config) as unknown as Db;
}

export async function openPostgres(url: string, options: OpenOptions = {}): Promise<Database & { pool: pg.Pool }> {
  const [pool, urgentPool] = [openPool(url, CONNECTIONS.ordinary), openPool(url, CONNECTIONS.urgent)];
  await migrateAlone(pool, options);

  // One handle per connection, so that prepared queries are built once inside transactions too.
  const handles = new WeakMap<pg.PoolClient, Db>();

  async function transaction<T>(work: (tx: Db) => Promise<T>): Promise<T> {
    const client = await pool.connect();
    const handle = handles.get(client) ?? ordinaryHandle(client);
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

  return {
    pool,
    db: ordinaryHandle(pool),
    urgentDb: drizzle(urgentPool, config) as unknown as Db,
    transaction,
    close: async () => void (await Promise.all([pool.end(), urgentPool.end()])),
  };
}
