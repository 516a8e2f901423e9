import { links } from '@event-companion/contract/shared/links';
import { and, eq, ne, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../../core/context';
import { only } from '../../core/database';
import type { Caller, Request, Result } from '../../core/domain';
import { paging } from '../../core/paging';
import { notFound } from '../../core/refusal';
import { users } from '../accounts/tables';
import { notify } from '../notifications/public';
import { registrations } from '../registrations/tables';
import { announceTies, between, eitherBlocks, endConnection, lockPair } from './pairs';
import { blocks, connections, memberReports } from './tables';

/** People block and report those whom they could have met, which stays true after the other hides or removes them. */
async function requireMet({ db }: Context, user: Caller, personId: string): Promise<void> {
  const sharedEvent = sql`exists (select from ${registrations} mine join ${registrations} theirs using (event_id)
    where mine.user_id = ${user.id} and theirs.user_id = ${personId})`;
  const connected = sql`exists (select from ${connections} where ${between(user.id, personId)})`;
  const met =
    user.role === 'organizer' ? undefined : sql`(${sharedEvent} or ${connected} or ${eitherBlocks(user.id, personId)})`;
  if (personId === user.id || (await db.$count(users, and(eq(users.id, personId), met))) === 0) throw notFound();
}

export async function block(request: Request<'PUT /me/blocks/:personId'>): Promise<Result<'PUT /me/blocks/:personId'>> {
  const { db, params, user } = request;
  await requireMet(request, user, params.personId);
  const connection = await lockPair(request, user.id, params.personId);
  await db.insert(blocks).values({ blockerId: user.id, blockedId: params.personId }).onConflictDoNothing();
  if (connection) await endConnection(request, connection);
  announceTies(request, [user.id]);
  return {};
}

export async function unblock(
  request: Request<'DELETE /me/blocks/:personId'>,
): Promise<Result<'DELETE /me/blocks/:personId'>> {
  const { db, params, user } = request;
  await db.delete(blocks).where(and(eq(blocks.blockerId, user.id), eq(blocks.blockedId, params.personId)));
  announceTies(request, [user.id]);
  return {};
}

export async function listBlocked({ db, query, user }: Request<'GET /me/blocks'>): Promise<Result<'GET /me/blocks'>> {
  const { after, orderBy, limit, toPage } = paging([users.name, users.id], 'asc', query.cursor);
  const rows = await db
    .select({ id: users.id, name: users.name })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, user.id), after))
    .orderBy(...orderBy)
    .limit(limit);
  return toPage(rows, (row) => [row.name, row.id]);
}

export async function report(request: Request<'POST /reports'>): Promise<Result<'POST /reports'>> {
  const { db, body, now, user } = request;
  await requireMet(request, user, body.personId);
  await request.services.limits.spend('outreach', user.id);
  const saved = only(
    await db
      .insert(memberReports)
      .values({ reporterId: user.id, reportedId: body.personId, reason: body.reason, createdAt: now })
      .returning(),
  );
  const organizers = await db.select({ id: users.id }).from(users).where(eq(users.role, 'organizer'));
  const handlers = organizers.map(({ id }) => id).filter((id) => id !== body.personId);
  await notify(request, handlers, {
    title: 'New report',
    body: 'A member has reported someone to the organizers.',
    target: links.reports,
  });
  request.markStale(handlers, '/reports');
  return saved;
}

/** An organizer neither sees nor closes a report about themselves. */
const notAbout = (user: Caller): SQL => ne(memberReports.reportedId, user.id);

export async function listReports({ db, query, user }: Request<'GET /reports'>): Promise<Result<'GET /reports'>> {
  const { id, reason, status, createdAt } = memberReports;
  const { after, orderBy, limit, toPage } = paging([createdAt, id], 'desc', query.cursor);
  const [reporter, reported] = [alias(users, 'reporter'), alias(users, 'reported')];
  const rows = await db
    .select({ id, reason, status, createdAt, reporter, reported })
    .from(memberReports)
    .innerJoin(reporter, eq(reporter.id, memberReports.reporterId))
    .innerJoin(reported, eq(reported.id, memberReports.reportedId))
    .where(and(notAbout(user), query.status && eq(status, query.status), after))
    .orderBy(...orderBy)
    .limit(limit);
  return toPage(rows, (row) => [row.createdAt, row.id]);
}

export async function settleReport({
  db,
  body,
  params,
  user,
}: Request<'PATCH /reports/:id'>): Promise<Result<'PATCH /reports/:id'>> {
  const changed = await db
    .update(memberReports)
    .set(body)
    .where(and(eq(memberReports.id, params.id), notAbout(user)))
    .returning({ id: memberReports.id });
  if (changed.length === 0) throw notFound();
  return {};
}
