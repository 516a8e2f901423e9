import type { Endpoints, Params, Parsed, Route, Unparsed } from '@event-companion/contract';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Socket } from 'socket.io';
import type { UserRow } from '../domains/accounts/tables';
import type { EventRow } from '../domains/events/tables';
import type { Context } from './context';
import type { FileReply, RedirectReply, Repeated, Serialised } from './replies';
import type { Services } from './services';

export type Caller = UserRow & { tokenHash: string };

export interface Upload {
  name: string;
  bytes: Buffer;
}

/** A request whose input is parsed and whose caller has the access that its endpoint declares. */
export interface Request<R extends Route> extends Context {
  params: Params<R>;
  query: Parsed<R, 'query'>;
  body: Parsed<R, 'body'>;
  user: Endpoints[R] extends { access: 'public' } ? undefined : Caller;
  upload: Endpoints[R] extends { uploadLimit: number } ? Upload : undefined;
  /**
   * The event that the request is about, read without a lock: that of the record `:id` names if its table is in a
   * domain's `records`, or that of `eventId` in the body. Reading it on any other request is a fault and throws.
   */
  event: EventRow;
}

export type Result<R extends Route> = Endpoints[R] extends { output: 'file' }
  ? FileReply
  : Endpoints[R] extends { output: 'redirect' }
    ? RedirectReply
    : Unparsed<R, 'output'> | Repeated<Unparsed<R, 'output'>> | Serialised<R>;

export type Handler<R extends Route> = (request: Request<R>) => Promise<Result<R>>;

export interface Mounted {
  route: Route;
  handler: (request: never) => Promise<unknown>;
  inTransaction: boolean;
  urgent: boolean;
}

/**
 * Pairs a route with its handler. Every method but GET runs in one transaction. Turn that off for a handler that is
 * a single statement, or that does slow work (pictures, PDFs, parsing) and opens `request.transaction` itself.
 * An urgent handler has right of way, and outside a transaction never waits for a connection behind other requests.
 */
export function handle<R extends Route>(
  route: R,
  handler: NoInfer<Handler<R>>,
  options: { inTransaction?: false; urgent?: true } = {},
): Mounted {
  const { inTransaction = !route.startsWith('GET '), urgent = false } = options;
  return { route, handler, inTransaction, urgent };
}

/** A table whose rows belong to an event. `owner` access needs `userId`. */
export type EventRecords = PgTable & { id: PgColumn; eventId: PgColumn; userId?: PgColumn };

export interface Domain {
  handlers: Mounted[];
  /**
   * Tables by the first segment of their paths, as `sessions` for `/sessions/:id`. A missing record is a 404 before
   * the handler runs, and so is one in a draft event, except for organizers.
   */
  records?: Record<string, EventRecords>;
  /** Listens on each signed-in socket. */
  onSocket?: (socket: Socket, user: Caller, services: Services) => void;
  /** Runs in the transaction that deletes an account, for whatever the foreign keys' own rules do not cover. */
  beforeAccountDeleted?: (context: Context, user: UserRow) => Promise<void>;
}
