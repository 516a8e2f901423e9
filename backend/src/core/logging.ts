import type { FastifyInstance } from 'fastify';
import { errorCode, rootCause } from './database';

/**
 * What may be logged of a failure. A failed query's own message lists its parameters, which are people's data. Its
 * cause does not, but may quote one value.
 */
export function describeFault(error: unknown): { code?: string; fault: string; at?: string[] } {
  const cause = rootCause(error);
  if (!(cause instanceof Error)) return { fault: typeof cause };
  const [summary = ''] = cause.message.split('\n');
  return {
    code: errorCode(error),
    fault: `${cause.name}: ${summary.replace(/(["']).*\1|\S+@\S+/g, '…')}`,
    at: cause.stack?.match(/(?<=^ {4}at ).*/gm) ?? undefined,
  };
}

/** One line per API call, by its route's pattern. Addresses hold search terms, sign-in codes and feed secrets. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, next) => {
    const route = request.routeOptions.url;
    if (route?.startsWith('/api/') && !route.endsWith('/health')) {
      const { method } = request;
      request.log.info({ method, route, status: reply.statusCode, ms: Math.round(reply.elapsedTime) }, 'request');
    }
    next();
  });
}
