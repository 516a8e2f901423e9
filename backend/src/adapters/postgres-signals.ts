import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { ShareSignals } from '../core/sockets';

/** Each running server holds one connection by this name, which is how `restore` sees that one is running. */
export const LISTENER_NAME = 'event-companion-signals';

/** Carries Socket.IO's broadcasts between the processes on one PostgreSQL database. */
export function postgresSignals(url: string): ShareSignals {
  const config = { connectionString: url, connectionTimeoutMillis: 10_000, keepAlive: true };

  return async (io, report) => {
    // One connection sends, so that signals arrive in order.
    const sender = new pg.Pool({ ...config, max: 1, idleTimeoutMillis: 0 }).on('error', () => undefined);

    // The adapter never gives a lost listener back, so taking it from a pool would use up a place at every restart.
    async function openListener(): Promise<pg.Client> {
      const client = new pg.Client({ ...config, application_name: LISTENER_NAME }).on('error', () => undefined);
      await client.connect();
      return Object.assign(client, { release: () => void client.end() });
    }
    const unused = [await openListener()];

    async function connect(): Promise<pg.Client> {
      const first = unused.pop();
      if (first) return first;
      const listener = await openListener();
      // Signals were missed meanwhile. An app whose connection drops reconnects and reads its screens again.
      for (const socket of io.sockets.sockets.values()) socket.conn.close();
      return listener;
    }

    const pool = { connect, query: sender.query.bind(sender) } as unknown as pg.Pool;
    io.adapter(createAdapter(pool, { errorHandler: report }));
    return () => sender.end();
  };
}
