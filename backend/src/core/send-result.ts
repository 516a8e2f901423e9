import type { Endpoint } from '@event-companion/contract';
import { create as attachment } from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { type FileReply, type RedirectReply, Repeated, Serialised } from './replies';

function sendFile(reply: FastifyReply, file: FileReply): FastifyReply {
  if (file.name) reply.header('content-disposition', attachment(file.name.replace(/[\p{Cc}/\\]/gu, ' ')));
  return reply
    .type(file.type)
    .header('cache-control', file.immutable ? 'private, max-age=31536000, immutable' : 'no-store')
    .header('content-security-policy', "sandbox; default-src 'none'")
    .send(file.bytes);
}

function sendRedirect(reply: FastifyReply, { location, cookie }: RedirectReply): FastifyReply {
  if (cookie) reply.header('set-cookie', cookie);
  return reply.header('cache-control', 'no-store').redirect(location);
}

export function sendResult(
  request: FastifyRequest,
  reply: FastifyReply,
  endpoint: Endpoint,
  result: unknown,
): FastifyReply {
  if (endpoint.output === 'file') return sendFile(reply, result as FileReply);
  if (endpoint.output === 'redirect') return sendRedirect(reply, result as RedirectReply);
  if (result instanceof Serialised) {
    reply.headers({ etag: result.etag, 'cache-control': 'private, no-cache', vary: 'accept-encoding' });
    if (request.headers['if-none-match'] === result.etag) return reply.status(304).send();
    reply.type('application/json; charset=utf-8');
    const takesGzip = request.headers['accept-encoding']?.includes('gzip');
    return takesGzip ? reply.header('content-encoding', 'gzip').send(result.gzip) : reply.send(result.json);
  }
  const [status, value] =
    result instanceof Repeated ? [200, result.value as unknown] : [endpoint.status ?? 200, result];
  return reply.status(status).header('cache-control', 'no-store').send(endpoint.output.parse(value));
}
