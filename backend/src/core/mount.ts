import { type Endpoint, endpoints, id as uuid, type Method } from '@event-companion/contract';
import { API_PREFIX } from '@event-companion/contract/shared/paths';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { EventRow } from '../domains/events/tables';
import { gateFor } from './access';
import { Context } from './context';
import type { Caller, Domain, EventRecords, Mounted, Upload } from './domain';
import { readUpload } from './read-upload';
import { forbidden, notFound, parseInput, signedOut } from './refusal';
import { giveWay, withRightOfWay } from './right-of-way';
import { sendResult } from './send-result';
import type { Services } from './services';

/** The person that an auth token belongs to, if it is still good. */
export type Authenticate = (context: Context, token: string) => Promise<Caller | undefined>;

class RequestContext extends Context {
  params: Record<string, string> = {};
  query: unknown;
  body: { eventId?: unknown } | undefined;
  user: Caller | undefined;
  upload: Upload | undefined;
  foundEvent: EventRow | undefined;

  get event(): EventRow {
    if (!this.foundEvent) throw new Error('This request is not about an event.');
    return this.foundEvent;
  }
}

/** Ids are compared as text here and there, so they are brought to the letter case that PostgreSQL gives them. */
function readParams(params: Record<string, string>): Record<string, string> {
  const entries = Object.entries(params).map(([name, value]): [string, string] => {
    if (name !== 'id' && !name.endsWith('Id')) return [name, value];
    if (!uuid.safeParse(value).success) throw notFound();
    return [name, value.toLowerCase()];
  });
  return Object.fromEntries(entries);
}

function mountOne(
  app: FastifyInstance,
  services: Services,
  authenticate: Authenticate,
  records: Record<string, EventRecords>,
  mounted: Mounted,
): void {
  const endpoint: Endpoint = endpoints[mounted.route];
  const { access } = endpoint;
  const [method, path] = mounted.route.split(' ') as [Method, string];
  const segment = /^\/([\w-]+)\/:id\b/.exec(path)?.[1] ?? '';
  const pathGate = segment === 'events' || records[segment] ? gateFor(access, segment, records[segment]) : undefined;
  const bodyNamesEvent = endpoint.body instanceof z.ZodObject && 'eventId' in endpoint.body.shape;
  const bodyGate = !pathGate && bodyNamesEvent ? gateFor(access, 'events') : undefined;
  const needsRecord = !['public', 'member', 'organizer'].includes(access);
  if (needsRecord && !pathGate && !bodyGate)
    throw new Error(`${mounted.route} names no record to judge "${access}" by.`);

  async function handler(request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
    const context = new RequestContext(services, mounted);
    const proceed = (): Promise<FastifyReply> => answer(context, request, reply);
    // Monitors and offline apps ask for health, which costs one query a second however many ask.
    if (mounted.route === 'GET /health') return proceed();
    if (access === 'public') return services.limits.publicCall(mounted.route, request.ip, proceed);

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    context.user = token ? await authenticate(context, token) : undefined;
    if (!context.user) throw signedOut();
    if (context.user.role === 'organizer') return proceed();
    if (access === 'organizer') throw forbidden();
    return endpoint.uploadLimit ? services.limits.upload(context.user.id, proceed) : proceed();
  }

  async function answer(context: RequestContext, request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
    context.params = readParams(request.params as Record<string, string>);
    if (pathGate) context.foundEvent = await pathGate(context.db, context.user, context.params.id ?? '');

    const multipart = endpoint.uploadLimit ? await readUpload(request, endpoint.uploadLimit) : undefined;
    context.upload = multipart?.upload;
    if (endpoint.query) context.query = parseInput(endpoint.query, request.query);
    if (endpoint.body) context.body = parseInput(endpoint.body, multipart?.fields ?? request.body ?? {}) as object;

    const eventId = context.body?.eventId;
    if (bodyGate && typeof eventId === 'string') context.foundEvent = await bodyGate(context.db, context.user, eventId);
    // Staff are staff of one event, so only an organizer may leave an optional `eventId` out.
    const needsNoEvent = access === 'staff' && context.user?.role === 'organizer';
    if (needsRecord && !context.foundEvent && !needsNoEvent) throw forbidden();

    const run = (): Promise<unknown> => mounted.handler(context as never);
    return sendResult(request, reply, endpoint, await (mounted.inTransaction ? context.transaction(run) : run()));
  }

  app.route({
    method,
    url: API_PREFIX + path,
    handler: (request, reply) =>
      mounted.urgent ? withRightOfWay(() => handler(request, reply)) : giveWay().then(() => handler(request, reply)),
  });
}

/** Serves every endpoint of the contract. One without a handler stops the server from starting. */
export function mountDomains(
  app: FastifyInstance,
  services: Services,
  authenticate: Authenticate,
  domains: Domain[],
): void {
  const handlers = domains.flatMap((domain) => domain.handlers);
  const unhandled = Object.keys(endpoints).filter((route) => !handlers.some((mounted) => mounted.route === route));
  if (unhandled.length > 0) throw new Error(`No handler for ${unhandled.join(', ')}.`);
  const records = Object.fromEntries(domains.flatMap((domain) => Object.entries(domain.records ?? {})));
  for (const mounted of handlers) mountOne(app, services, authenticate, records, mounted);
}
