import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { errorCode } from './database';
import { conflict, Refusal, tooLarge, unavailable } from './refusal';

const FOREIGN_KEY_VIOLATION = '23503';
const OUTAGE = /^(08|53|57P|ECONN|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN)/;

function refusalFor(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const code = errorCode(error) ?? '';
  if (error.statusCode === 413) return tooLarge('That is more than the server takes in one request.');
  if (error.statusCode && error.statusCode < 500) return new Refusal(422, 'INVALID', 'The request could not be read.');
  if (code === FOREIGN_KEY_VIOLATION) return conflict('GONE', 'Something this refers to no longer exists.');
  if (OUTAGE.test(code)) return unavailable();
  return undefined;
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal =
    refusalFor(error) ?? new Refusal(500, 'SERVER_ERROR', 'Something went wrong on the server. Try again.');
  if (refusal.status >= 500) {
    // A failed query's own message lists its parameters, which are people's data; its cause does not.
    const fault = error.cause instanceof Error ? error.cause : error;
    request.log.error(
      { route: request.routeOptions.url, code: errorCode(error), stack: fault.stack },
      'request failed',
    );
  }
  void reply.status(refusal.status).send(refusal.body);
}
