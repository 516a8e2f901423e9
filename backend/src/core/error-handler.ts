import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { errorCode, rootCause } from './database';
import { describeFault } from './logging';
import { conflict, Refusal, tooLarge, unavailable } from './refusal';

const FOREIGN_KEY_VIOLATION = '23503';
/** PostgreSQL's classes for connections, resources, shutdown, I/O and a read-only standby, then the system's own. */
const OUTAGE_CODE = /^(08|53|57|58|25006|ECONN|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)/;
/** The driver gives these no code. */
const OUTAGE_MESSAGE =
  /^(connect |Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

function refusalFor(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const code = errorCode(error) ?? '';
  if (error.statusCode === 413) return tooLarge('That is more than the server takes in one request.');
  if (error.statusCode && error.statusCode < 500) return new Refusal(422, 'INVALID', 'The request could not be read.');
  if (code === FOREIGN_KEY_VIOLATION) return conflict('GONE', 'Something this refers to no longer exists.');
  if (OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test((rootCause(error) as Error).message)) return unavailable();
  return undefined;
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal =
    refusalFor(error) ?? new Refusal(500, 'SERVER_ERROR', 'Something went wrong on the server. Try again.');
  if (refusal.status >= 500)
    request.log.error({ route: request.routeOptions.url, ...describeFault(error) }, 'request failed');
  void reply.status(refusal.status).send(refusal.body);
}
