import type { AttendeeFilter } from '@event-companion/contract';
import { and, eq, getTableColumns, isNotNull, type SQL, sql } from 'drizzle-orm';
import { countWhere } from '../../core/columns';
import { only } from '../../core/database';
import type { Request, Result } from '../../core/domain';
import { matchesSearch, paging } from '../../core/paging';
import { users } from '../accounts/tables';
import { isActive, registrationType } from '../registrations/public';
import { eventWaitlist, registrations } from '../registrations/tables';

export const personColumns = { name: users.name, email: users.email, company: users.company };
export const hasSignedIn = isNotNull(users.authSubject).mapWith(Boolean);

/** Someone who cancelled and came back is not among the cancelled, and someone who cancelled twice is there once. */
const stayedCancelled = sql`${registrations}.status = 'cancelled' and ${registrations}.user_id is not null and not exists (
  select from ${registrations} later
  where later.event_id = ${registrations}.event_id and later.user_id = ${registrations}.user_id
    and (later.status <> 'cancelled' or (later.created_at, later.id) > (${registrations}.created_at, ${registrations}.id)))`;

export function matching(eventId: string, { q, status, type }: AttendeeFilter): SQL | undefined {
  return and(
    eq(registrations.eventId, eventId),
    status === 'cancelled' ? stayedCancelled : status ? eq(registrations.status, status) : isActive,
    type && sql`${registrationType} = ${type}`,
    matchesSearch(users.staffSearch, q),
  );
}

export async function listAttendees({
  db,
  event,
  query,
}: Request<'GET /events/:id/registrations'>): Promise<Result<'GET /events/:id/registrations'>> {
  const { after, orderBy, limit, toPage } = paging([users.publicSearch, registrations.id], 'asc', query.cursor, 50);
  const rows = await db
    .select({
      ...getTableColumns(registrations),
      ...personColumns,
      title: users.title,
      type: registrationType,
      hasSignedIn,
      sortName: users.publicSearch,
    })
    .from(registrations)
    .innerJoin(users, eq(users.id, registrations.userId))
    .where(and(matching(event.id, query), after))
    .orderBy(...orderBy)
    .limit(limit);
  return toPage(rows, (row) => [row.sortName, row.id]);
}

export async function countAttendees({
  db,
  event,
}: Request<'GET /events/:id/registrations/counts'>): Promise<Result<'GET /events/:id/registrations/counts'>> {
  return only(
    await db
      .select({
        expected: countWhere(sql`status = 'registered'`),
        checkedIn: countWhere(sql`status = 'checked_in'`),
        cancelled: countWhere(stayedCancelled),
        anonymous: countWhere(sql`status <> 'cancelled' and user_id is null`),
        waiting: sql<number>`(select count(*)::int from ${eventWaitlist} where subject_id = ${event.id})`,
      })
      .from(registrations)
      .where(eq(registrations.eventId, event.id)),
  );
}

export async function listWaiting({
  db,
  event,
  query,
}: Request<'GET /events/:id/waitlist'>): Promise<Result<'GET /events/:id/waitlist'>> {
  const { after, orderBy, limit, toPage } = paging([eventWaitlist.ticket], 'asc', query.cursor, 50);
  const rows = await db
    .select({
      ...getTableColumns(eventWaitlist),
      ...personColumns,
      position: sql<number>`(select count(*)::int from ${eventWaitlist} ahead
        where ahead.subject_id = ${event.id} and ahead.ticket <= ${eventWaitlist}.ticket)`,
    })
    .from(eventWaitlist)
    .innerJoin(users, eq(users.id, eventWaitlist.userId))
    .where(and(eq(eventWaitlist.subjectId, event.id), matchesSearch(users.staffSearch, query.q), after))
    .orderBy(...orderBy)
    .limit(limit);
  return toPage(rows, (row) => [row.ticket]);
}
