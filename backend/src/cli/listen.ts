import type { FastifyInstance } from 'fastify';
import { type Database, errorCode } from '../core/database';
import { StartError } from '../core/start-error';

/** Listens, and on SIGINT or SIGTERM finishes the requests under way before closing the database. */
export async function listenUntilStopped(
  app: FastifyInstance,
  database: Database,
  host: string,
  port: number,
): Promise<void> {
  let stopping: Promise<void> | undefined;
  const stop = (): Promise<void> => (stopping ??= app.close().then(() => database.close()));
  try {
    await app.listen({ host, port });
  } catch (error) {
    await stop();
    throw errorCode(error) === 'EADDRINUSE'
      ? new StartError(`Port ${port} is in use. Choose another with --port.`)
      : error;
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void stop().then(() => process.exit(0)));
}
