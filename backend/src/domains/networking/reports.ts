import { links } from '@event-companion/contract/shared/links';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { only } from '../../core/database';
import type { Caller, Request, Result } from '../../core/domain';
import { paging } from '../../core/paging';
import { notFound } from '../../core/refusal';
import { organizerIds } from '../accounts/public';
import { users } from '../accounts/tables';
import { notify } from '../notifications/public';
import { requireMet } from './blocks';
import { memberReports } from './tables';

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
  const handlers = (await organizerIds(request)).filter((id) => id !== body.personId);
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
