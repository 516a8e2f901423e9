import { and, eq, ne, not, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import type { Caller, Request, Result } from '../../core/domain';
import { matchesSearch, paging } from '../../core/paging';
import { notFound } from '../../core/refusal';
import { type UserRow, users } from '../accounts/tables';
import { findRegistration, notRegistered } from '../registrations/public';
import { registrations } from '../registrations/tables';
import { between, eitherBlocks } from './pairs';
import { awaitsAnswerFrom, readConnections } from './read-connections';
import { connections } from './tables';

/** The people whom `userId` finds in an event's networking list. */
function isListed(eventId: string, userId: string): SQL | undefined {
  return and(
    eq(users.networkingVisible, true),
    ne(users.id, userId),
    sql`exists (select from ${registrations} r
      where r.event_id = ${eventId} and r.user_id = ${users.id} and r.status = 'checked_in')`,
    not(eitherBlocks(userId, users.id)),
  );
}

async function requireTakingPart(context: Context, eventId: string, user: Caller): Promise<void> {
  if (user.role !== 'organizer' && !(await findRegistration(context, eventId, user.id))) throw notRegistered();
}

export async function findListed(
  context: Context,
  eventId: string,
  user: Caller,
  personId: string,
): Promise<UserRow | undefined> {
  await requireTakingPart(context, eventId, user);
  const [person] = await context.db
    .select()
    .from(users)
    .where(and(eq(users.id, personId), isListed(eventId, user.id)));
  return person;
}

export async function listAttendees(
  request: Request<'GET /events/:id/attendees'>,
): Promise<Result<'GET /events/:id/attendees'>> {
  const { db, event, query, user } = request;
  await requireTakingPart(request, event.id, user);
  const { after, orderBy, limit, toPage } = paging([users.publicSearch, users.id], 'asc', query.cursor, 50);
  const { id, name, title, company, photoUrl, publicSearch } = users;
  const awaitsAnswer = sql<boolean>`${awaitsAnswerFrom(user.id)} is true`;
  const rows = await db
    .select({ id, name, title, company, photoUrl, publicSearch, connectionStatus: connections.status, awaitsAnswer })
    .from(users)
    .leftJoin(connections, between(user.id, users.id))
    .where(and(isListed(event.id, user.id), matchesSearch(publicSearch, query.q), after))
    .orderBy(...orderBy)
    .limit(limit);
  return toPage(rows, (row) => [row.publicSearch, row.id]);
}

export async function showPerson(request: Request<'GET /people/:id'>): Promise<Result<'GET /people/:id'>> {
  const { params, query, user } = request;
  const [connection = null] = await readConnections(request, user.id, between(user.id, params.id));
  const person =
    connection?.person ?? (query.eventId ? await findListed(request, query.eventId, user, params.id) : undefined);
  if (!person) throw notFound('This person is not in networking.');
  return { person, connection };
}
