import type { FastifyInstance } from 'fastify';
import { type Database, errorCode } from '../core/database';
import { StartError } from '../core/start-error';

/** Under the ten seconds that Docker waits before it kills. */
const GRACE_MS = 8000;

async function drain(app: FastifyInstance): Promise<void> {
  // A connection that was busy when closing began would otherwise stay open for its keep-alive time.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

function explain(error: unknown, host: string, port: number): unknown {
  const advice = {
    EADDRINUSE: `Port ${port} is in use. Choose another with --port.`,
    EACCES: `This account may not listen on port ${port}. Choose one above 1023 with --port.`,
    EADDRNOTAVAIL: `${host} is not an address of this machine. Check HOST.`,
  }[errorCode(error) ?? ''];
  return advice ? new StartError(advice) : error;
}

/** Listens, and on SIGINT or SIGTERM finishes the requests under way before closing the database. */
export async function listenUntilStopped(
  app: FastifyInstance,
  database: Database,
  host: string,
  port: number,
): Promise<void> {
  let stopping: Promise<void> | undefined;
  const stop = (): Promise<void> => (stopping ??= drain(app).then(() => database.close()));
  try {
    await app.listen({ host, port });
  } catch (error) {
    await stop();
    throw explain(error, host, port);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void stop().then(() => process.exit(0)));
}
